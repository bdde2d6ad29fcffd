import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { selectStorageNotice, updateStorageNotice } from '../../store/device/storageNotice';
import { selectUnreadableKeys } from '../../store/runtimeSlice';
import { Banner } from '../ui/Banner';

/** Reports unreadable storage keys until the user dismisses the notice for those keys. */
export function StorageNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unreadableKeys = useAppSelector(selectUnreadableKeys);
  const { dismissedKeys } = useAppSelector(selectStorageNotice);
  const dismissNotice = useAsyncHandler(() =>
    dispatch(updateStorageNotice({ dismissedKeys: unreadableKeys })),
  );
  if (unreadableKeys.every((key) => dismissedKeys.includes(key))) return null;
  return (
    <Banner
      tone="danger"
      message={t('errors.unreadable', { count: unreadableKeys.length })}
      onDismiss={dismissNotice}
    />
  );
}
