import type { LocationService } from '../../src/services/location/LocationService';
import type { Permission } from './permissions';

export function createFakeLocationService(
  _deniedPermissions: ReadonlySet<Permission>,
): LocationService {
  return {};
}
