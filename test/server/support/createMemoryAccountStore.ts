import {
  type AccountChanges,
  type AccountStore,
  EMPTY_ACCOUNT_STATE,
  type PhotoExpiry,
  type SequencedRecord,
} from '../../../functions/src/account/AccountStore';
import { ConflictError } from '../../../functions/src/retryOnConflict';
import { getRecordKey, listReferencedPhotoIds } from '../../../src/domain/records';

/** One account in memory, for running the server's handlers in volume without the emulators. */
export function createMemoryAccountStore(): AccountStore {
  let state = EMPTY_ACCOUNT_STATE;
  const entries = new Map<string, SequencedRecord>();
  const photoExpiries = new Map<string, PhotoExpiry>();
  const jpegs = new Map<string, Buffer>();
  const purchaseIds = new Set<string>();

  function applyChanges(changes: AccountChanges): void {
    state = { ...state, ...changes.state };
    for (const entry of changes.records ?? []) entries.set(getRecordKey(entry.record), entry);
    for (const expiry of changes.photoExpiries ?? []) photoExpiries.set(expiry.photoId, expiry);
    if (changes.photo) {
      const { jpeg, ...expiry } = changes.photo;
      jpegs.set(expiry.photoId, jpeg);
      photoExpiries.set(expiry.photoId, expiry);
    }
    if (changes.purchaseId !== undefined) purchaseIds.add(changes.purchaseId);
  }

  return {
    async readAccount() {
      const snapshotState = state;
      return {
        state,
        async commitChanges(changes) {
          if (state !== snapshotState) throw new ConflictError();
          applyChanges(changes);
        },
      };
    },
    readEntitlement: async () => ({ proUnlocked: purchaseIds.size > 0 }),
    readRecords: async (recordKeys) => recordKeys.flatMap((key) => entries.get(key)?.record ?? []),
    listRecords: async (afterSequence, lastSequence, limit) =>
      [...entries.values()]
        .filter(({ sequence }) => sequence > afterSequence && sequence <= lastSequence)
        .sort((left, right) => left.sequence - right.sequence)
        .slice(0, limit),
    listRecordsWithPhotos: async (photoIds) =>
      [...entries.values()]
        .map(({ record }) => record)
        .filter((record) => listReferencedPhotoIds(record).some((id) => photoIds.includes(id))),
    readPhotoExpiries: async (photoIds) => photoIds.flatMap((id) => photoExpiries.get(id) ?? []),
    readPhoto: async (photoId) => jpegs.get(photoId),
    countPhotos: async () => jpegs.size,
    readPurchaseOwner: async (purchaseId) => (purchaseIds.has(purchaseId) ? 'thisAccount' : 'none'),
  };
}
