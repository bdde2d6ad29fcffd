import { SCHEMA_VERSION, type StoredRecord } from '../../domain/records';
import { getErrorReason } from '../../domain/server/CallableError';
import type { RecordRejection, SyncResponse } from '../../domain/server/protocol';
import { selectAccountState } from '../account/accountState';
import { selectUnreadableKeys } from '../runtimeSlice';
import type { AppThunk } from '../storeTypes';
import { adaptPageSize } from './adaptPageSize';
import { writeEntitlement } from './entitlement';
import { enqueueAllRecords, listPendingRecords, writeSyncResult } from './syncQueue';
import { assertSessionActive, type SyncSession, updateSessionState } from './syncSession';
import { serverReportReceived, taskStatusChanged } from './syncSlice';
import { enqueueMissingPhotos } from './transferPhotos';

/** Pulls everything again, once per unreadable key, to replace the records that the key held. */
function resetCursorIfUnreadable(session: SyncSession): AppThunk {
  return async (dispatch, getState) => {
    const unreadableKeys = selectUnreadableKeys(getState());
    const { recoveredKeys } = selectAccountState(getState());
    if (unreadableKeys.every((key) => recoveredKeys.includes(key))) return;
    await dispatch(
      updateSessionState(session, () => ({ cursor: 0, recoveredKeys: unreadableKeys })),
    );
  };
}

/** Resolves with null after resetting a cursor that the server refused. */
function exchangePage(
  session: SyncSession,
  records: StoredRecord[],
): AppThunk<Promise<SyncResponse | null>> {
  return async (dispatch, getState) => {
    assertSessionActive(getState(), session);
    const request = {
      schemaVersion: SCHEMA_VERSION,
      cursor: selectAccountState(getState()).cursor,
      pageSize: getState().sync.pageSize,
    };
    const writeCursor = (cursor: number) =>
      dispatch(updateSessionState(session, () => ({ cursor })));
    let response: SyncResponse;
    try {
      response = await dispatch(
        adaptPageSize(session, () =>
          records.length > 0
            ? session.callServer('syncPush', { ...request, records })
            : session.callServer('syncPull', request),
        ),
      );
    } catch (error) {
      if (getErrorReason(error) !== 'invalidCursor') throw error;
      assertSessionActive(getState(), session);
      await dispatch(enqueueAllRecords());
      await writeCursor(0);
      return null;
    }

    const rejectedIndexes = new Set(response.rejections.map(({ index }) => index));
    const acknowledgedRecords = records.filter((_record, index) => !rejectedIndexes.has(index));
    // Pro precedes the profiles that need it, and a photo is queued before its record is dequeued.
    await dispatch(writeEntitlement(session, response.entitlement));
    await dispatch(enqueueMissingPhotos(session, response.missingPhotoIds));
    await dispatch(writeSyncResult(session, acknowledgedRecords, response.records));
    // The cursor is last: an interruption before it only repeats the page.
    if (response.cursor !== request.cursor) {
      await writeCursor(response.cursor);
      dispatch(taskStatusChanged({ name: 'records', failureCount: 0 }));
    }
    return response;
  };
}

/** Pushes and pulls until both sides are current. A rejected record stays queued for the next run. */
export function exchangeRecords(session: SyncSession): AppThunk {
  return async (dispatch, getState, { repository }) => {
    await dispatch(resetCursorIfUnreadable(session));
    const rejections = new Map<StoredRecord, RecordRejection['reason']>();
    const listNextPage = () => listPendingRecords(repository, rejections, getState().sync.pageSize);
    let completedCount = 0;
    let hasMore = true;
    let records = listNextPage();

    while (hasMore || records.length > 0) {
      const response = await dispatch(exchangePage(session, records));
      assertSessionActive(getState(), session);
      for (const { index, reason } of response?.rejections ?? []) {
        const record = records[index];
        if (record) rejections.set(record, reason);
      }
      hasMore = response?.hasMore ?? true;
      completedCount += response ? records.length + response.records.length : 0;
      const totalCount = hasMore ? null : completedCount + repository.getPendingKeys().size;
      dispatch(taskStatusChanged({ name: 'records', completedCount, totalCount }));
      records = listNextPage();
    }
    await dispatch(updateSessionState(session, () => ({ lastSyncAt: Date.now() })));
    dispatch(serverReportReceived({ recordRejections: [...rejections.values()] }));
  };
}
