import { z } from 'zod';

import { MAX_ACCOUNT_PHOTO_COUNT, MAX_PHOTO_BYTES } from '../../../src/domain/inputLimits';
import { CallableError } from '../../../src/domain/server/CallableError';
import type { CallableRequest, CallableResponse } from '../../../src/domain/server/protocol';
import type { AccountStore } from '../account/AccountStore';
import { retryOnConflict } from '../retryOnConflict';
import { createPhotoExpiry } from './photoRetention';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function decodeJpeg(jpegBase64: string): Buffer {
  const byteCount = Buffer.byteLength(jpegBase64, 'base64');
  if (byteCount > MAX_PHOTO_BYTES)
    throw new CallableError(
      'photoTooLarge',
      `jpegBase64 must encode at most ${MAX_PHOTO_BYTES} bytes, received ${byteCount}`,
    );
  const jpeg = Buffer.from(jpegBase64, 'base64');
  const hasSignature = jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
  if (!hasSignature || !z.base64().safeParse(jpegBase64).success)
    throw new CallableError('invalidPhoto', 'jpegBase64 must be a base64-encoded JPEG');
  return jpeg;
}

async function isPhotoReferenced(store: AccountStore, photoId: string): Promise<boolean> {
  return (await store.listRecordsWithPhotos([photoId])).length > 0;
}

export async function uploadPhoto(
  store: AccountStore,
  { photoId, jpegBase64 }: CallableRequest<'uploadPhoto'>,
): Promise<null> {
  const jpeg = decodeJpeg(jpegBase64);
  await retryOnConflict(async () => {
    const { state, commitChanges } = await store.readAccount();
    const [[storedPhoto], photoCount, isReferenced] = await Promise.all([
      store.readPhotoExpiries([photoId]),
      store.countPhotos(),
      isPhotoReferenced(store, photoId),
    ]);
    if (!storedPhoto && photoCount >= MAX_ACCOUNT_PHOTO_COUNT)
      throw new CallableError(
        'photoLimitReached',
        `an account holds at most ${MAX_ACCOUNT_PHOTO_COUNT} photos`,
      );
    await commitChanges({
      state: { missingPhotoIds: state.missingPhotoIds.filter((id) => id !== photoId) },
      photo: { ...createPhotoExpiry(photoId, isReferenced), jpeg },
    });
  });
  return null;
}

/** A referenced photo that is absent joins `missingPhotoIds`, so that a device uploads it again. */
export function downloadPhoto(
  store: AccountStore,
  { photoId }: CallableRequest<'downloadPhoto'>,
): Promise<CallableResponse<'downloadPhoto'>> {
  return retryOnConflict(async () => {
    const jpeg = await store.readPhoto(photoId);
    if (jpeg) return { jpegBase64: jpeg.toString('base64') };

    const { state, commitChanges } = await store.readAccount();
    if (!state.missingPhotoIds.includes(photoId) && (await isPhotoReferenced(store, photoId))) {
      const missingPhotoIds = [...state.missingPhotoIds, photoId].slice(-MAX_ACCOUNT_PHOTO_COUNT);
      await commitChanges({ state: { missingPhotoIds } });
    }
    throw new CallableError('photoNotFound', `no photo has photoId ${photoId}`);
  });
}
