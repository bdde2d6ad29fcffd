import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';

import {
  getRecordKey,
  listReferencedPhotoIds,
  type StoredRecord,
} from '../../../src/domain/records';
import { CallableError } from '../../../src/domain/server/CallableError';
import { commitIfUnchanged } from '../commitIfUnchanged';
import {
  type AccountChanges,
  type AccountState,
  type AccountStore,
  EMPTY_ACCOUNT_STATE,
} from './AccountStore';
import { getAccountReferences } from './getAccountReferences';

/** Firestore's limit for the values of `array-contains-any`. */
const MAX_DISJUNCTION_COUNT = 30;

interface CounterDocument extends AccountState {
  /** Incremented by every commit, because a write that changes no field keeps `updateTime`. */
  revision: number;
  isDeleting?: true;
}

function parseRecord(document: DocumentSnapshot): StoredRecord {
  return JSON.parse(document.get('payload') as string) as StoredRecord;
}

/** `verifyUser` rejects once the Auth user `uid` is deleted. */
export function createFirestoreAccountStore(
  firestore: Firestore,
  uid: string,
  verifyUser: () => Promise<unknown>,
): AccountStore {
  const { counter, records, photos, entitlement, purchases } = getAccountReferences(firestore, uid);

  function getPurchaseReference(purchaseId: string) {
    return purchases.doc(createHash('sha256').update(purchaseId).digest('hex'));
  }

  async function readDocuments(collection: CollectionReference, ids: string[], field: string) {
    if (ids.length === 0) return [];
    const references = ids.map((id) => collection.doc(id));
    const documents = await firestore.getAll(...references, { fieldMask: [field] });
    return documents.filter((document) => document.exists);
  }

  function createBatch(changes: AccountChanges) {
    const batch = firestore.batch();
    for (const { sequence, record } of changes.records ?? [])
      batch.set(records.doc(getRecordKey(record)), {
        sequence,
        payload: JSON.stringify(record),
        photoIds: listReferencedPhotoIds(record),
      });
    for (const { photoId, expiresAt } of changes.photoExpiries ?? [])
      batch.update(photos.doc(photoId), { expiresAt });
    if (changes.photo) {
      const { photoId, ...fields } = changes.photo;
      batch.set(photos.doc(photoId), fields);
    }
    if (changes.purchaseId !== undefined) {
      batch.create(getPurchaseReference(changes.purchaseId), { uid });
      batch.set(entitlement, { proUnlocked: true });
    }
    return batch;
  }

  return {
    async readAccount() {
      const snapshot = await counter.get();
      // A deletion that finished during this request also leaves no counter document.
      if (!snapshot.exists) await verifyUser();
      const { revision, isDeleting, ...state }: CounterDocument = {
        ...EMPTY_ACCOUNT_STATE,
        revision: 0,
        ...snapshot.data(),
      };
      if (isDeleting)
        throw new CallableError('deletionInProgress', 'deleteAccount has not finished');
      return {
        state,
        commitChanges: (changes) =>
          commitIfUnchanged(createBatch(changes), snapshot, {
            ...state,
            ...changes.state,
            revision: revision + 1,
          }),
      };
    },
    async readEntitlement() {
      return { proUnlocked: (await entitlement.get()).get('proUnlocked') === true };
    },
    async readRecords(recordKeys) {
      return (await readDocuments(records, recordKeys, 'payload')).map(parseRecord);
    },
    async listRecords(afterSequence, lastSequence, limit) {
      const query = records.orderBy('sequence').startAfter(afterSequence).endAt(lastSequence);
      const { docs } = await query.limit(limit).get();
      return docs.map((document) => ({
        sequence: document.get('sequence') as number,
        record: parseRecord(document),
      }));
    },
    async listRecordsWithPhotos(photoIds) {
      const queries = [];
      for (let index = 0; index < photoIds.length; index += MAX_DISJUNCTION_COUNT) {
        const chunk = photoIds.slice(index, index + MAX_DISJUNCTION_COUNT);
        queries.push(records.where('photoIds', 'array-contains-any', chunk).get());
      }
      return (await Promise.all(queries)).flatMap(({ docs }) => docs.map(parseRecord));
    },
    async readPhotoExpiries(photoIds) {
      return (await readDocuments(photos, photoIds, 'expiresAt')).map((document) => ({
        photoId: document.id,
        expiresAt: (document.get('expiresAt') as Timestamp | null)?.toDate() ?? null,
      }));
    },
    async readPhoto(photoId) {
      return (await photos.doc(photoId).get()).get('jpeg') as Buffer | undefined;
    },
    async countPhotos() {
      return (await photos.count().get()).data().count;
    },
    async readPurchaseOwner(purchaseId) {
      const purchase = await getPurchaseReference(purchaseId).get();
      if (!purchase.exists) return 'none';
      return purchase.get('uid') === uid ? 'thisAccount' : 'otherAccount';
    },
  };
}
