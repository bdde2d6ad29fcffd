import type { SyncPhase } from '../../hooks/account/useSyncSummary';
import type { IconName } from '../ui/Icon';

export const SYNC_ICONS: Record<SyncPhase, IconName> = {
  offline: 'cloud-offline-outline',
  running: 'sync-outline',
  failed: 'alert-circle-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
};
