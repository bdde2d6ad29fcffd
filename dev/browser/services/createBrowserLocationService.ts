import { createDeviceLocationService } from '../../../src/services/location/createDeviceLocationService';
import type { LocationService } from '../../../src/services/location/LocationService';
import { createFakeLocationService } from '../../fakes/createFakeLocationService';
import type { Permission } from '../../fakes/permissions';

/** expo-location supports the browser's geolocation, so only a forced denial needs the fake. */
export function createBrowserLocationService(
  deniedPermissions: ReadonlySet<Permission>,
): LocationService {
  return deniedPermissions.has('location')
    ? createFakeLocationService(deniedPermissions)
    : createDeviceLocationService();
}
