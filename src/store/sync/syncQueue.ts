import { mergeRecords } from '../../domain/mergeRecords';
import { DEFAULT_UPDATED_AT } from '../../domain/recordChanges';
import { getRecordKey, isTombstone, type StoredRecord } from '../../domain/records';
import { storedRecordSchema } from '../../domain/recordSchemas';
import { CallableError } from '../../domain/server/CallableError';
import type { RecordRepository } from '../../services/storage/recordRepository';
import { writeEntries } from '../records/recordThunks';
import { assertSessionActive, type SyncSession } from './syncSession';

export function enqueueAllRecords() {
  return writeEntries((_state, repository) =>
    repository
      .listRecords()
      .filter((record) => !repository.getPendingKeys().has(getRecordKey(record)))
      .map((record) => ({ record, isPending: true })),
  );
}

/** A demoted tombstone still hides a bundled item or aliases a merged profile, but deletes no record. */
export function demoteTombstones() {
  return writeEntries((_state, repository) =>
    repository
      .listRecords()
      .filter(isTombstone)
      .map((tombstone) => ({
        record: { ...tombstone, updatedAt: DEFAULT_UPDATED_AT },
        isPending: true,
      })),
  );
}

export function listPendingRecords(
  repository: RecordRepository,
  excludedRecords: ReadonlyMap<StoredRecord, unknown>,
  limit: number,
): StoredRecord[] {
  const records: StoredRecord[] = [];
  for (const recordKey of repository.getPendingKeys()) {
    const record = repository.getRecord(recordKey);
    if (record && !excludedRecords.has(record)) records.push(record);
    if (records.length === limit) break;
  }
  return records;
}

/** The server accepted the record, so a validation failure means that its schema is newer. */
function validateIncomingRecord(record: StoredRecord): StoredRecord {
  const { data } = storedRecordSchema.safeParse(record);
  if (!data) throw new CallableError('appOutdated', 'response.records has an unknown format');
  return data;
}

/** Merges `incomingRecords`, and dequeues each acknowledged version that is still the local one. */
export function writeSyncResult(
  session: SyncSession,
  acknowledgedRecords: StoredRecord[],
  incomingRecords: StoredRecord[],
) {
  return writeEntries((state, { getRecord }) => {
    assertSessionActive(state, session);
    const { accepted } = mergeRecords(getRecord, incomingRecords.map(validateIncomingRecord));
    return acknowledgedRecords
      .filter((record) => getRecord(getRecordKey(record)) === record)
      .concat(accepted)
      .map((record) => ({ record, isPending: false }));
  });
}
