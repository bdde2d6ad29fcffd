import { isLiveRecord, type StoredRecord, type Unstamped } from './records';

/** A local edit: the next content of a record, or its tombstone. */
export interface RecordChange {
  record: Unstamped<StoredRecord>;
  /** The app generated the content, so it must not outrank a user's edit from any device. */
  isDefault?: boolean;
  /**
   * The change follows from an edit of another record. It outranks only the version that it
   * replaces, so it neither revives a record that another device deleted nor overwrites its edit.
   */
  isCascade?: boolean;
}

export interface RecordTransition {
  previous: StoredRecord | undefined;
  next: StoredRecord;
}

export const DEFAULT_UPDATED_AT = 0;

export function createSaveChange(record: Unstamped): RecordChange {
  return { record };
}

export function createDefaultChange(record: Unstamped): RecordChange {
  return { record, isDefault: true };
}

export function createDeleteChange(
  { kind, id }: Pick<StoredRecord, 'kind' | 'id'>,
  mergedIntoId?: string,
): RecordChange {
  return { record: { kind, id, isDeleted: true, ...(mergedIntoId && { mergedIntoId }) } };
}

export function markAsCascade(change: RecordChange): RecordChange {
  return { ...change, isCascade: true };
}

/**
 * Assigns `updatedAt` so that the result outranks `previous` even when the clock is slow.
 * Returns undefined when `change` is a default and a live record exists.
 */
export function stampChange(
  change: RecordChange,
  previous: StoredRecord | undefined,
  nowMs: number,
): StoredRecord | undefined {
  if (change.isDefault && isLiveRecord(previous)) return undefined;
  const minimumUpdatedAt = previous ? previous.updatedAt + 1 : DEFAULT_UPDATED_AT;
  return {
    ...change.record,
    updatedAt:
      change.isDefault || change.isCascade ? minimumUpdatedAt : Math.max(nowMs, minimumUpdatedAt),
  };
}

/** Returns the change that reverts `transition`. */
export function invertTransition({ previous, next }: RecordTransition): RecordChange {
  return previous ? { record: previous } : createDeleteChange(next);
}
