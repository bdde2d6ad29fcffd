/** Private JPEG files, addressed by `photoId` and never by path. */
export interface PhotoStorage {
  /** Returns a URI that is valid until the app restarts, or null when the photo is absent. */
  getPhotoUri(photoId: string): Promise<string | null>;
  readPhoto(photoId: string): Promise<Uint8Array<ArrayBuffer> | null>;
  writePhoto(photoId: string, jpegBytes: Uint8Array<ArrayBuffer>): Promise<void>;
  removePhoto(photoId: string): Promise<void>;
  listPhotoIds(): Promise<string[]>;
}
