import type { LocationService } from '../../../src/services/location/LocationService';
import type { Permission } from '../../fakes/permissions';

export function createBrowserLocationService(
  _deniedPermissions: ReadonlySet<Permission>,
): LocationService {
  return {};
}
