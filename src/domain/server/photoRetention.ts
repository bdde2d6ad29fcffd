/** Device and server keep a photo for this long after its last reference is gone. */
export const PHOTO_RETENTION_DAYS = 30;
