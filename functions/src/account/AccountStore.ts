import type { StoredRecord } from '../../../src/domain/records';
import type { Entitlement } from '../../../src/domain/server/protocol';

/** Content of the counter document `users/{uid}`. */
export interface AccountState {
  /** Sequence number of the latest record write. */
  sequence: number;
  recordCount: number;
  /** Highest `schemaVersion` with which a record was written. */
  schemaVersion: number;
  missingPhotoIds: string[];
}

export const EMPTY_ACCOUNT_STATE: AccountState = {
  sequence: 0,
  recordCount: 0,
  schemaVersion: 0,
  missingPhotoIds: [],
};

export interface SequencedRecord {
  sequence: number;
  record: StoredRecord;
}

export interface PhotoExpiry {
  photoId: string;
  /** Null while a record references the photo. */
  expiresAt: Date | null;
}

export interface AccountChanges {
  state?: Partial<AccountState>;
  records?: SequencedRecord[];
  photoExpiries?: PhotoExpiry[];
  photo?: PhotoExpiry & { jpeg: Buffer };
  /** Binds the purchase to the account and grants Pro. An existing binding is a conflict. */
  purchaseId?: string;
}

interface AccountSnapshot {
  state: AccountState;
  /** Atomic. Rejects with a `ConflictError` if another commit followed this snapshot's read. */
  commitChanges: (changes: AccountChanges) => Promise<void>;
}

/** The documents of one user. Reads of several documents omit those that do not exist. */
export interface AccountStore {
  readAccount(): Promise<AccountSnapshot>;
  readEntitlement(): Promise<Entitlement>;
  readRecords(recordKeys: string[]): Promise<StoredRecord[]>;
  /** Ascending, with `afterSequence < sequence <= lastSequence`. */
  listRecords(
    afterSequence: number,
    lastSequence: number,
    limit: number,
  ): Promise<SequencedRecord[]>;
  listRecordsWithPhotos(photoIds: string[]): Promise<StoredRecord[]>;
  readPhotoExpiries(photoIds: string[]): Promise<PhotoExpiry[]>;
  readPhoto(photoId: string): Promise<Buffer | undefined>;
  countPhotos(): Promise<number>;
  readPurchaseOwner(purchaseId: string): Promise<'none' | 'thisAccount' | 'otherAccount'>;
}
