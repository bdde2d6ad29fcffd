import { addDays } from 'date-fns/addDays';

import { MAX_ACCOUNT_PHOTO_COUNT } from '../../../src/domain/inputLimits';
import {
  getRecordKey,
  listReferencedPhotoIds,
  type StoredRecord,
} from '../../../src/domain/records';
import { PHOTO_RETENTION_DAYS } from '../../../src/domain/server/photoRetention';
import type { AccountStore, PhotoExpiry } from '../account/AccountStore';

/** Firestore's TTL policy deletes a photo document once its `expiresAt` has passed. */
export function createPhotoExpiry(photoId: string, isReferenced: boolean): PhotoExpiry {
  return { photoId, expiresAt: isReferenced ? null : addDays(new Date(), PHOTO_RETENTION_DAYS) };
}

function collectPhotoIds(records: StoredRecord[]): Set<string> {
  return new Set(records.flatMap(listReferencedPhotoIds));
}

/** Returns the photo bookkeeping for a commit that overwrites `replacedRecords` with `acceptedRecords`. */
export async function planPhotoRetention(
  store: AccountStore,
  previousMissingIds: string[],
  acceptedRecords: StoredRecord[],
  replacedRecords: StoredRecord[],
): Promise<{ missingPhotoIds: string[]; photoExpiries: PhotoExpiry[] }> {
  const referencedIds = collectPhotoIds(acceptedRecords);
  const releasedIds = collectPhotoIds(replacedRecords);
  for (const photoId of referencedIds) releasedIds.delete(photoId);

  const replacedKeys = new Set(replacedRecords.map(getRecordKey));
  const referencingRecords = await store.listRecordsWithPhotos([...releasedIds]);
  const otherRecords = referencingRecords.filter(
    (record) => !replacedKeys.has(getRecordKey(record)),
  );
  for (const photoId of collectPhotoIds(otherRecords)) releasedIds.delete(photoId);

  const missingIds = new Set([...previousMissingIds, ...referencedIds]);
  const photoExpiries: PhotoExpiry[] = [];
  for (const { photoId, expiresAt } of await store.readPhotoExpiries([
    ...referencedIds,
    ...releasedIds,
  ])) {
    missingIds.delete(photoId);
    const isReferenced = referencedIds.has(photoId);
    const wasReferenced = expiresAt === null;
    if (isReferenced !== wasReferenced)
      photoExpiries.push(createPhotoExpiry(photoId, isReferenced));
  }
  return {
    // The limit keeps the counter document below Firestore's 1 MiB.
    missingPhotoIds: [...missingIds]
      .filter((photoId) => !releasedIds.has(photoId))
      .slice(-MAX_ACCOUNT_PHOTO_COUNT),
    photoExpiries,
  };
}
