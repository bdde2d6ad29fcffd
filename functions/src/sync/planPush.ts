import { MAX_ACCOUNT_RECORD_COUNT } from '../../../src/domain/inputLimits';
import { mergeRecords } from '../../../src/domain/mergeRecords';
import { getRecordKey, type StoredRecord } from '../../../src/domain/records';
import type { AccountStore } from '../account/AccountStore';
import type { ValidatedRecords } from './validateRecords';

/** Merges the pushed records with their stored versions, without writing. */
export async function planPush(store: AccountStore, recordCount: number, pushed: ValidatedRecords) {
  const recordKeys = new Set([...pushed.indexByRecord.keys()].map(getRecordKey));
  const storedRecords = await store.readRecords([...recordKeys]);
  const storedByKey = new Map(storedRecords.map((record) => [getRecordKey(record), record]));
  const listStoredVersions = (records: StoredRecord[]) =>
    records.flatMap((record) => storedByKey.get(getRecordKey(record)) ?? []);

  const rejections = [...pushed.rejections];
  const admittedRecords: StoredRecord[] = [];
  const newKeys = new Set<string>();
  for (const [record, index] of pushed.indexByRecord) {
    const recordKey = getRecordKey(record);
    const isStored = storedByKey.has(recordKey);
    if (!isStored && recordCount + newKeys.size < MAX_ACCOUNT_RECORD_COUNT) newKeys.add(recordKey);
    if (isStored || newKeys.has(recordKey)) admittedRecords.push(record);
    else rejections.push({ index, reason: 'recordLimitReached' });
  }

  const { accepted, superseded } = mergeRecords((key) => storedByKey.get(key), admittedRecords);
  return {
    acceptedRecords: accepted,
    /** Stored versions that `acceptedRecords` overwrite. */
    replacedRecords: listStoredVersions(accepted),
    /** Stored versions that outrank the pushed version. */
    winningRecords: listStoredVersions(superseded),
    recordCount: recordCount + newKeys.size,
    rejections,
  };
}
