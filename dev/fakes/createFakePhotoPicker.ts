import type { PhotoPicker } from '../../src/services/photos/PhotoPicker';
import type { Permission } from './permissions';

/** The start-of-image and end-of-image markers. */
const EMPTY_JPEG = [0xff, 0xd8, 0xff, 0xd9];

export function createFakePhotoPicker(deniedPermissions: ReadonlySet<Permission>): PhotoPicker {
  return {
    pickPhoto: async () =>
      deniedPermissions.has('photos')
        ? { status: 'denied' }
        : { status: 'picked', jpegBytes: new Uint8Array(EMPTY_JPEG) },
    getPendingPhoto: async () => ({ status: 'cancelled' }),
  };
}
