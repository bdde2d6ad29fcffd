export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; jpegBytes: Uint8Array<ArrayBuffer> } | { status: 'cancelled' | 'denied' };

/** Supplies photos as JPEG within the size limits and without metadata. Rejects an unreadable image. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the result of a pick during which Android ended the activity. */
  getPendingPhoto(): Promise<PhotoPickResult>;
}
