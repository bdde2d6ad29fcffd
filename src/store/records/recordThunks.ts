import { createSchemaSelector, type RecordSchema } from '../../domain/createSchemaSelector';
import { retainUnknownAttendees } from '../../domain/profileAliases';
import {
  invertTransition,
  stampChange,
  type RecordChange,
  type RecordTransition,
} from '../../domain/recordChanges';
import { getRecordKey, isLiveVisit, type StoredRecord } from '../../domain/records';
import type { RecordEntry } from '../../services/storage/recordPages';
import type { RecordRepository } from '../../services/storage/recordRepository';
import { unreadableKeysChanged } from '../runtimeSlice';
import type { AppThunk, RootState } from '../storeTypes';
import { assertTransitionsAllowed, type RuleExemptions } from './changeRules';
import { recordsCleared, recordsWritten } from './recordsReducer';

/**
 * The only write path for records. `buildEntries` runs under the write lock and sees the latest
 * state. It applies no rule and no validation: local edits use `commitChanges`, while sync and
 * backup restore pass the validated output of `mergeRecords`. An entry whose `record` is the stored
 * object changes only its pending flag.
 */
export function writeEntries(
  buildEntries: (state: RootState, repository: RecordRepository) => RecordEntry[],
): AppThunk<Promise<RecordTransition[]>> {
  return (dispatch, getState, { repository, enqueueRecordWrite }) =>
    enqueueRecordWrite(async () => {
      const entries = buildEntries(getState(), repository);
      if (entries.length === 0) return [];
      const nextRecords = new Map(entries.map(({ record }) => [getRecordKey(record), record]));
      const transitions = Array.from(nextRecords, ([recordKey, next]) => ({
        previous: repository.getRecord(recordKey),
        next,
      })).filter(({ previous, next }) => previous !== next);
      await repository.write(entries);
      dispatch(recordsWritten({ transitions, pendingCount: repository.getPendingKeys().size }));
      return transitions;
    });
}

/** The JSON round trip drops undefined fields, so the record in memory equals the stored one. */
function validateRecord(record: StoredRecord, schema: RecordSchema): StoredRecord {
  return schema.parse(JSON.parse(JSON.stringify(record)));
}

/**
 * Stamps, validates and writes local edits atomically, and queues them for sync. Pass a function
 * when the changes depend on the current state. Resolves with the changes that undo the commit.
 * Rejects with a `RuleViolationError` or `StorageWriteError`, in which case nothing has changed.
 */
export function commitChanges(
  changes: RecordChange[] | ((state: RootState) => RecordChange[]),
  exemptions: RuleExemptions = {},
): AppThunk<Promise<RecordChange[]>> {
  return async (dispatch) => {
    const writtenTransitions = await dispatch(
      writeEntries((state, repository) => {
        const nowMs = Date.now();
        const transitionsByKey = new Map<string, RecordTransition>();
        const resolvedChanges = typeof changes === 'function' ? changes(state) : changes;
        const selectSchema = createSchemaSelector(resolvedChanges.length);
        for (const change of resolvedChanges) {
          const recordKey = getRecordKey(change.record);
          const previous = repository.getRecord(recordKey);
          let next = stampChange(change, previous, nowMs);
          if (isLiveVisit(next) && isLiveVisit(previous)) {
            next = retainUnknownAttendees(next, previous, state.records.tables.profile);
          }
          if (next)
            transitionsByKey.set(recordKey, {
              previous,
              next: validateRecord(next, selectSchema(next)),
            });
        }
        const transitions = [...transitionsByKey.values()];
        assertTransitionsAllowed(state, transitions, exemptions);
        return transitions.map(({ next }) => ({ record: next, isPending: true }));
      }),
    );
    return writtenTransitions.map(invertTransition);
  };
}

/** Removes every record from this device without writing tombstones. */
export function clearRecords(): AppThunk {
  return (dispatch, _getState, { repository, enqueueRecordWrite }) =>
    enqueueRecordWrite(async () => {
      await repository.clear();
      dispatch(recordsCleared());
      dispatch(unreadableKeysChanged([]));
    });
}
