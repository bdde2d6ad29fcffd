import { createDevicePhotoPicker } from '../../../src/services/photos/createDevicePhotoPicker';
import type { PhotoPicker } from '../../../src/services/photos/PhotoPicker';
import { createFakePhotoPicker } from '../../fakes/createFakePhotoPicker';
import type { Permission } from '../../fakes/permissions';

/** The device adapter's libraries work in a browser, where they grant every permission. */
export function createBrowserPhotoPicker(deniedPermissions: ReadonlySet<Permission>): PhotoPicker {
  return deniedPermissions.has('photos')
    ? createFakePhotoPicker(deniedPermissions)
    : createDevicePhotoPicker();
}
