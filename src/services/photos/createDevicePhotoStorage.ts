import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from './PhotoStorage';

const EXTENSION = '.jpg';

// The document directory moves on iOS updates, so it is resolved on every access.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (photoId: string) => new File(getPhotoDirectory(), photoId + EXTENSION);

export function createDevicePhotoStorage(): PhotoStorage {
  return {
    async getPhotoUri(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? file.uri : null;
    },
    async readPhoto(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? file.bytes() : null;
    },
    async writePhoto(photoId, jpegBytes) {
      getPhotoDirectory().create({ idempotent: true });
      // An interrupted write must not leave a truncated file under the final name.
      const temporaryFile = new File(Paths.cache, `${photoId}.partial`);
      temporaryFile.write(jpegBytes);
      await temporaryFile.move(getPhotoFile(photoId), { overwrite: true });
    },
    async removePhoto(photoId) {
      const file = getPhotoFile(photoId);
      if (file.exists) file.delete();
    },
    async listPhotoIds() {
      const directory = getPhotoDirectory();
      if (!directory.exists) return [];
      return directory
        .list()
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name }) => name.slice(0, -EXTENSION.length));
    },
  };
}
