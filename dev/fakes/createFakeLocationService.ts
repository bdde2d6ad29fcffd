import type { Coordinates } from '../../src/domain/destinations';
import type { LocationService, PositionResult } from '../../src/services/location/LocationService';
import type { Permission } from './permissions';

const INNSBRUCK_STATION: Coordinates = { lat: 47.2633, lng: 11.4008 };

/** As on a phone, there is no position until the first request has been granted. */
export function createFakeLocationService(
  deniedPermissions: ReadonlySet<Permission>,
  position = INNSBRUCK_STATION,
): LocationService {
  let result: PositionResult = { status: 'denied' };
  return {
    getPosition: async () => result,
    async requestPosition() {
      result = deniedPermissions.has('location')
        ? { status: 'denied' }
        : { status: 'located', position };
      return result;
    },
  };
}
