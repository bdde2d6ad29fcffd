import { MAX_PUSH_RECORD_COUNT } from '../../domain/inputLimits';
import { selectAccountState, selectUnsyncedCount } from '../../store/account/accountState';
import { useAppSelector } from '../storeHooks';
import { useIsOnline } from '../useConnectivity';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';

export type SyncPhase = 'offline' | 'running' | 'failed' | 'pending' | 'synced';

/** Describes the sync status of the signed-in user. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const { lastSyncAt } = useAppSelector(selectAccountState);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const { records, photos } = useAppSelector((state) => state.sync.tasks);
  const failure = records.failure ?? photos.failure;
  // The reported state alone can be wrong, so it only explains a failed request.
  const isOffline = !isOnline && (failure === 'unreachable' || failure === 'timeout');

  function getPhase(): SyncPhase {
    if (records.isRunning || photos.isRunning) return 'running';
    if (failure) return isOffline ? 'offline' : 'failed';
    return unsyncedCount > 0 || lastSyncAt === null ? 'pending' : 'synced';
  }

  function getProgress(): { text: string; ratio?: number } | undefined {
    const isLongExchange = records.isRunning && records.completedCount >= MAX_PUSH_RECORD_COUNT;
    const { isRunning, completedCount, totalCount } = isLongExchange ? records : photos;
    if (!isRunning || totalCount === 0) return undefined;
    if (totalCount === null) return { text: t('account.progress.unbounded', { completedCount }) };
    return {
      text: t(`account.progress.${isLongExchange ? 'records' : 'photos'}`, {
        completedCount,
        totalCount,
      }),
      ratio: completedCount / totalCount,
    };
  }

  const phase = getPhase();
  return {
    phase,
    title: t(`account.phase.${phase}`),
    progress: getProgress(),
    isOffline,
    failureText: failure ? t(`account.failure.${isOffline ? 'offline' : failure}`) : undefined,
    pendingText:
      unsyncedCount > 0 ? t('account.pendingCount', { count: unsyncedCount }) : undefined,
    lastSyncText:
      lastSyncAt === null
        ? t('account.neverSynced')
        : t('account.lastSync', { time: formatTimestamp(lastSyncAt) }),
  };
}
