import { type CallableErrorReason, getErrorReason } from '../../domain/server/CallableError';
import { StorageWriteError } from '../../services/storage/storageErrors';
import { endSession } from '../account/sessionThunks';
import type { AppThunk } from '../storeTypes';
import { isSessionActive, type SyncSession } from './syncSession';
import { type SyncFailure, type SyncTaskName, taskStatusChanged } from './syncSlice';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

const FAILURE_BY_REASON: Partial<Record<CallableErrorReason, SyncFailure>> = {
  unreachable: 'unreachable',
  // The SDK sends no token when it could not reach Auth to refresh it.
  unauthenticated: 'unreachable',
  timeout: 'timeout',
  appOutdated: 'appOutdated',
  deletionInProgress: 'deletionInProgress',
};

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Runs `task`, publishes its status, and resolves with whether it succeeded. */
export function runSyncTask(
  session: SyncSession,
  name: SyncTaskName,
  task: AppThunk,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    function finishTask(failure: SyncFailure | null): boolean {
      if (!isSessionActive(getState(), session)) return false;
      const failureCount = failure ? getState().sync.tasks[name].failureCount + 1 : 0;
      dispatch(taskStatusChanged({ name, isRunning: false, failure, failureCount }));
      return failure === null;
    }

    if (!isSessionActive(getState(), session)) return false;
    dispatch(taskStatusChanged({ name, isRunning: true, completedCount: 0, totalCount: 0 }));
    try {
      await dispatch(task);
      return finishTask(null);
    } catch (error) {
      if (!isSessionActive(getState(), session)) return false;
      if (error instanceof StorageWriteError) return finishTask('storageWrite');
      const reason = getErrorReason(error);
      if (reason === undefined) services.crashReporter.reportError(error);
      finishTask((reason && FAILURE_BY_REASON[reason]) ?? 'serverError');
      if (reason === 'accountDeleted' || reason === 'tokenRevoked')
        await dispatch(endSession(reason));
      return false;
    }
  };
}
