import { MAX_PUSH_RECORD_COUNT } from '../../domain/inputLimits';
import { getErrorReason } from '../../domain/server/CallableError';
import type { AppThunk } from '../storeTypes';
import { isSessionActive, type SyncSession } from './syncSession';
import { pageSizeChanged } from './syncSlice';

const SHRINK_FACTOR = 0.2;
const MAX_GROWTH_FACTOR = 2;
/** Half the timeout. Pages grow until a response takes this long. */
const TARGET_DURATION_MS = 5_000;

/** Runs `sendRequest`. A timeout shrinks the following pages, and a fast response enlarges them. */
export function adaptPageSize<Response>(
  session: SyncSession,
  sendRequest: () => Promise<Response>,
): AppThunk<Promise<Response>> {
  return async (dispatch, getState) => {
    function scalePageSize(factor: number): void {
      if (!isSessionActive(getState(), session)) return;
      const pageSize = Math.ceil(getState().sync.pageSize * factor);
      dispatch(pageSizeChanged(Math.min(pageSize, MAX_PUSH_RECORD_COUNT)));
    }

    const startedAt = Date.now();
    try {
      const response = await sendRequest();
      const growthFactor = TARGET_DURATION_MS / (Date.now() - startedAt);
      if (growthFactor > 1) scalePageSize(Math.min(growthFactor, MAX_GROWTH_FACTOR));
      return response;
    } catch (error) {
      if (getErrorReason(error) === 'timeout') scalePageSize(SHRINK_FACTOR);
      throw error;
    }
  };
}
