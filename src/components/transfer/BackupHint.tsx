import { useNavigation } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsBackupHintDue, updateBackupStatus } from '../../store/transfer/backupStatus';
import { Banner } from '../ui/Banner';

export function BackupHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(selectIsBackupHintDue);
  const dismissHint = useAsyncHandler(() =>
    dispatch(updateBackupStatus({ isHintDismissed: true })),
  );
  if (!isDue) return null;
  return (
    <Banner
      icon="shield-checkmark"
      title={t('data.hint.title')}
      message={t('data.hint.message')}
      actions={[{ label: t('data.backup.create'), onPress: () => navigation.navigate('Data') }]}
      onDismiss={dismissHint}
      testID="backup-hint"
    />
  );
}
