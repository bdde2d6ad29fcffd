import { randomBytes, randomUUID } from 'node:crypto';

import { FAKE_RECEIPT_PREFIX } from '../../../dev/fakes/fakeReceipt';
import type { StoredRecord, Tombstone, Visit } from '../../../src/domain/records';
import { createVisit } from '../../helpers/recordFactories';

/** Returns an `uploadPhoto` request with the JPEG signature followed by random bytes. */
export function createPhotoUpload(photoId: string, byteCount = 64) {
  const jpeg = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
  return { photoId, jpegBase64: jpeg.toString('base64') };
}

export function createReceipt(): string {
  return FAKE_RECEIPT_PREFIX + randomUUID();
}

export function createVisits(visitCount: number): Visit[] {
  return Array.from({ length: visitCount }, () => createVisit());
}

export function createTombstone({ kind, id, updatedAt }: StoredRecord): Tombstone {
  return { kind, id, updatedAt: updatedAt + 1, isDeleted: true };
}
