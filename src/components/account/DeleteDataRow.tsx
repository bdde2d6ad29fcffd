import { useLocalDataRemoval } from '../../hooks/account/useLocalDataRemoval';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsSignedIn } from '../../store/account/accountState';
import { ListRow } from '../ui/ListRow';

export function DeleteDataRow() {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const { getUnsyncedWarning, removeLocalData } = useLocalDataRemoval();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  const confirmDeletion = useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.deleteData.title'),
      message: isSignedIn
        ? [t('account.deleteData.signedInMessage'), getUnsyncedWarning()]
            .filter(Boolean)
            .join('\n\n')
        : t('account.deleteData.signedOutMessage'),
      confirmLabel: t('account.deleteData.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeLocalData();
    showToast({ message: t('account.deleteData.success') });
  });

  return (
    <ListRow
      icon="trash-outline"
      isDestructive
      title={t('account.deleteData.action')}
      subtitle={t('account.deleteData.hint')}
      onPress={confirmDeletion}
      testID="delete-all-data"
    />
  );
}
