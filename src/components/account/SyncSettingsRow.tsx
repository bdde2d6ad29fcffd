import { useNavigation } from '@react-navigation/native';

import { useSyncSummary } from '../../hooks/account/useSyncSummary';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccountState } from '../../store/account/accountState';
import { ListRow } from '../ui/ListRow';
import { SYNC_ICONS } from './syncIcons';

export function SyncSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectFirebase } = useServices();
  const { user, signOutReason } = useAppSelector(selectAccountState);
  const { phase, title, progress, pendingText, lastSyncText } = useSyncSummary();

  function getSubtitle(): string {
    if (!connectFirebase) return t('account.unavailableTitle');
    if (!user) return t(signOutReason ? 'account.row.sessionEnded' : 'account.row.signedOut');
    return `${title}\n${progress?.text ?? pendingText ?? lastSyncText}`;
  }

  return (
    <ListRow
      icon={user ? SYNC_ICONS[phase] : 'cloud-outline'}
      title={t('account.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Account')}
      testID="settings-account"
    />
  );
}
