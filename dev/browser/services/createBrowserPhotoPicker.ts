import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodeJpeg } from '../../../src/services/photos/encodeJpeg';
import type { PhotoPicker } from '../../../src/services/photos/PhotoPicker';
import type { Permission } from '../../fakes/permissions';

/** Opens the file chooser for both sources. */
export function createBrowserPhotoPicker(deniedPermissions: ReadonlySet<Permission>): PhotoPicker {
  return {
    async pickPhoto() {
      if (deniedPermissions.has('photos')) return { status: 'denied' };
      const asset = (await launchImageLibraryAsync()).assets?.[0];
      return asset
        ? { status: 'picked', jpegBytes: await encodeJpeg(asset.uri) }
        : { status: 'cancelled' };
    },
    getPendingPhoto: async () => ({ status: 'cancelled' }),
  };
}
