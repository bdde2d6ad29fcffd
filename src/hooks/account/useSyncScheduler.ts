import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { AppThunk } from '../../store/storeTypes';
import { selectUnverifiedReceipt, submitReceipt } from '../../store/sync/entitlement';
import { exchangeRecords } from '../../store/sync/exchangeRecords';
import { getRetryDelayMs, runSyncTask } from '../../store/sync/runSyncTask';
import type { SyncSession } from '../../store/sync/syncSession';
import type { SyncTaskName } from '../../store/sync/syncSlice';
import { transferPhotos } from '../../store/sync/transferPhotos';
import { useAppDispatch, useAppSelector, useAppStore } from '../storeHooks';
import { useForegroundEffect } from '../useForegroundEffect';
import { PHOTO_URI_QUERY_KEY } from '../usePhotoUri';

/** Outlasts the screen transition and the animation of the new total. */
const CHANGE_DEBOUNCE_MS = 1_500;
/** The server sends no notifications, so the open app polls for the changes of other devices. */
const POLL_INTERVAL_MS = 60_000;

/** Returns a function that starts a sync task unless it is running. */
export function useSyncRequest(): (name?: SyncTaskName) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (name = 'records') =>
      void queryClient.invalidateQueries({ queryKey: ['sync', name] }, { cancelRefetch: false }),
    [queryClient],
  );
}

interface SyncTaskOptions {
  name: SyncTaskName;
  task: AppThunk;
  isEnabled?: boolean;
  pollIntervalMs?: number;
  onSuccess?: () => void;
}

/** Runs `task` on mount, on reconnect and, with backoff, after a failure; never twice at once. */
function useSyncTask(
  session: SyncSession,
  { name, task, isEnabled = true, pollIntervalMs, onSuccess }: SyncTaskOptions,
): boolean {
  const dispatch = useAppDispatch();
  const failureCount = useAppSelector((state) => state.sync.tasks[name].failureCount);
  const { data: hasSucceeded = false } = useQuery({
    queryKey: ['sync', name, session.sessionId],
    async queryFn() {
      const isSuccess = await dispatch(runSyncTask(session, name, task));
      if (isSuccess) onSuccess?.();
      return isSuccess;
    },
    enabled: isEnabled,
    // The reported connection state can be wrong, so it never prevents an attempt.
    networkMode: 'always',
    refetchOnReconnect: true,
    // Unlike a retry delay, an interval leaves the query idle, so a request can start it earlier.
    retry: false,
    refetchInterval: failureCount > 0 ? getRetryDelayMs(failureCount) : pollIntervalMs,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  return hasSucceeded;
}

/** Subscribes to the store directly, so that a save causes no render here. */
function usePendingChangeEffect(onChange: () => void): void {
  const store = useAppStore();
  useEffect(() => {
    let { records } = store.getState();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      if (store.getState().records === records) return;
      records = store.getState().records;
      clearTimeout(timer);
      if (records.pendingCount > 0) timer = setTimeout(() => onChange(), CHANGE_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [onChange, store]);
}

/** The three tasks are separate queries, so that neither photos nor a receipt delay records. */
export function useSyncScheduler(session: SyncSession): void {
  const queryClient = useQueryClient();
  const requestSync = useSyncRequest();
  const hasReceipt = useAppSelector(selectUnverifiedReceipt) !== null;

  function invalidatePhoto(photoId: string): void {
    for (const queryKey of [[...PHOTO_URI_QUERY_KEY, photoId], PHOTO_URI_QUERY_KEY])
      void queryClient.invalidateQueries({ queryKey, exact: true });
  }

  const areRecordsSynced = useSyncTask(session, {
    name: 'records',
    task: exchangeRecords(session),
    pollIntervalMs: POLL_INTERVAL_MS,
    onSuccess: () => requestSync('photos'),
  });
  useSyncTask(session, {
    name: 'photos',
    task: transferPhotos(session, invalidatePhoto),
    isEnabled: areRecordsSynced,
  });
  useSyncTask(session, { name: 'receipt', task: submitReceipt(session), isEnabled: hasReceipt });
  usePendingChangeEffect(requestSync);
  useForegroundEffect(requestSync);
  // The result of this attempt confirms or refutes a reported loss of connection.
  useEffect(() => onlineManager.subscribe(() => requestSync()), [requestSync]);
}
