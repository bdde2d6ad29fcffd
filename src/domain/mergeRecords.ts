import { stringify } from 'safe-stable-stringify';

import { compareStrings } from './ordering';
import { DEFAULT_UPDATED_AT } from './recordChanges';
import { getRecordKey, isTombstone, type StoredRecord } from './records';

export interface MergeResult {
  /** Incoming versions that are new or outrank the current version. The caller writes these. */
  accepted: StoredRecord[];
  /** Incoming versions that equal the current version. */
  unchanged: StoredRecord[];
  /** Incoming versions that the current version outranks. */
  superseded: StoredRecord[];
}

function compareContent(left: StoredRecord, right: StoredRecord): number {
  // Most ties are identical copies, which the native serialiser recognises several times faster.
  return JSON.stringify(left) === JSON.stringify(right)
    ? 0
    : compareStrings(stringify(left), stringify(right));
}

/**
 * Total order over the versions of one record; positive when `left` wins. The newer `updatedAt`
 * wins, then a tombstone, then the greater canonical JSON. A tombstone with `DEFAULT_UPDATED_AT`
 * loses to every live version.
 */
export function compareVersions(left: StoredRecord, right: StoredRecord): number {
  const tombstoneRank = left.updatedAt === DEFAULT_UPDATED_AT ? -1 : 1;
  return (
    left.updatedAt - right.updatedAt ||
    tombstoneRank * (Number(isTombstone(left)) - Number(isTombstone(right))) ||
    compareContent(left, right)
  );
}

/** Last-writer-wins merge. Of several incoming versions of one record, only the winner is reported. */
export function mergeRecords(
  getCurrentRecord: (recordKey: string) => StoredRecord | undefined,
  incomingRecords: Iterable<StoredRecord>,
): MergeResult {
  const incomingByKey = new Map<string, StoredRecord>();
  for (const record of incomingRecords) {
    const recordKey = getRecordKey(record);
    const otherVersion = incomingByKey.get(recordKey);
    if (!otherVersion || compareVersions(record, otherVersion) > 0)
      incomingByKey.set(recordKey, record);
  }

  const result: MergeResult = { accepted: [], unchanged: [], superseded: [] };
  for (const [recordKey, record] of incomingByKey) {
    const currentRecord = getCurrentRecord(recordKey);
    const order = currentRecord ? compareVersions(record, currentRecord) : 1;
    if (order > 0) result.accepted.push(record);
    else if (order === 0) result.unchanged.push(record);
    else result.superseded.push(record);
  }
  return result;
}
