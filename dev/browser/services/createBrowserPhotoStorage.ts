import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoStorage } from '../../../src/services/photos/PhotoStorage';

export function createBrowserPhotoStorage(): PhotoStorage {
  const store = createStore('gipfelplus-photos', 'photos');
  const objectUrls = new Map<string, string>();
  return {
    async getPhotoUri(photoId) {
      const blob = await get<Blob>(photoId, store);
      if (!blob) return null;
      const objectUrl = objectUrls.get(photoId) ?? URL.createObjectURL(blob);
      objectUrls.set(photoId, objectUrl);
      return objectUrl;
    },
    async readPhoto(photoId) {
      const blob = await get<Blob>(photoId, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    writePhoto: (photoId, jpegBytes) =>
      set(photoId, new Blob([jpegBytes], { type: 'image/jpeg' }), store),
    async removePhoto(photoId) {
      await del(photoId, store);
      objectUrls.delete(photoId);
    },
    listPhotoIds: () => keys<string>(store),
  };
}
