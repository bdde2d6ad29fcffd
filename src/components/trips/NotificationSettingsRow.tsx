import { useNotificationAccess } from '../../hooks/notifications/useNotificationAccess';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSettings, updateSettings } from '../../store/device/settings';
import { SwitchRow } from '../ui/ListRow';

export function NotificationSettingsRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLocked, isActive, enableNotifications } = useNotificationAccess();
  const { isDailyTipEnabled } = useAppSelector(selectSettings);
  const toggleNotifications = useAsyncHandler((isEnabled: boolean) =>
    isEnabled ? enableNotifications() : dispatch(updateSettings({ notifications: false })),
  );
  const toggleDailyTip = useAsyncHandler((isEnabled: boolean) =>
    dispatch(updateSettings({ isDailyTipEnabled: isEnabled })),
  );
  return (
    <>
      <SwitchRow
        title={t('notifications.title')}
        subtitle={t('notifications.subtitle')}
        icon="notifications-outline"
        isLocked={isLocked}
        value={isActive}
        onChange={toggleNotifications}
        testID="settings-notifications"
      />
      {isActive && (
        <SwitchRow
          title={t('notifications.tip')}
          subtitle={t('notifications.tipTime')}
          icon="bulb-outline"
          value={isDailyTipEnabled}
          onChange={toggleDailyTip}
          testID="settings-daily-tip"
        />
      )}
    </>
  );
}
