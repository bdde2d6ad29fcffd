import { selectBackupStatus } from '../../store/transfer/backupStatus';
import { useAppSelector } from '../storeHooks';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { lastBackupDate } = useAppSelector(selectBackupStatus);
  return lastBackupDate
    ? t('data.backup.last', { date: formatDate(lastBackupDate) })
    : t('data.backup.none');
}
