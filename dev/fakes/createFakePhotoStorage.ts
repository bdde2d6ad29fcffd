import type { PhotoStorage } from '../../src/services/photos/PhotoStorage';

export function createFakePhotoStorage(): PhotoStorage {
  const photos = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    getPhotoUri: async (photoId) => (photos.has(photoId) ? `file:///photos/${photoId}.jpg` : null),
    readPhoto: async (photoId) => photos.get(photoId) ?? null,
    writePhoto: async (photoId, jpegBytes) => void photos.set(photoId, jpegBytes),
    removePhoto: async (photoId) => void photos.delete(photoId),
    listPhotoIds: async () => [...photos.keys()],
  };
}
