import { MAX_PUSH_RECORD_COUNT } from '../../domain/inputLimits';
import { getErrorReason } from '../../domain/server/CallableError';
import type { AppThunk } from '../storeTypes';
import { isSessionActive, type SyncSession } from './syncSession';
import { pageSizeChanged } from './syncSlice';

const SHRINK_FACTOR = 0.2;
const GROWTH_FACTOR = 2;
/** After a response this fast, a page of `GROWTH_FACTOR` times the size takes half the timeout. */
const FAST_RESPONSE_MS = 2_500;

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
      if (Date.now() - startedAt < FAST_RESPONSE_MS) scalePageSize(GROWTH_FACTOR);
      return response;
    } catch (error) {
      if (getErrorReason(error) === 'timeout') scalePageSize(SHRINK_FACTOR);
      throw error;
    }
  };
}
