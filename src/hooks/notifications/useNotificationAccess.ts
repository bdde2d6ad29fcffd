import { useQuery } from '@tanstack/react-query';

import { selectSettings, updateSettings } from '../../store/device/settings';
import { selectNotificationsEnabled } from '../../store/notifications/notificationSettings';
import { useAppSelector, useAppStore } from '../storeHooks';
import { useFeedback } from '../useFeedback';
import { useForegroundEffect } from '../useForegroundEffect';
import { useProGate } from '../useProGate';
import { useServices } from '../useServices';
import { useTranslation } from '../useTranslation';
import { useNotificationTexts } from './useNotificationTexts';

interface NotificationAccess {
  isLocked: boolean;
  /** Pro, the setting and the system permission all allow notifications. */
  isActive: boolean;
  /**
   * Requests what `isActive` lacks and resolves with the outcome. With `isForReminder`, switching
   * the setting on does not subscribe the user to the daily tip.
   */
  enableNotifications: (options?: { isForReminder: boolean }) => Promise<boolean>;
}

export function useNotificationAccess(): NotificationAccess {
  const { t } = useTranslation();
  const store = useAppStore();
  const { notifications } = useServices();
  const { requestConfirmation } = useFeedback();
  const { isLocked, runWithPro } = useProGate();
  const { channelNames } = useNotificationTexts();
  const isEnabled = useAppSelector(selectNotificationsEnabled);
  const { data: hasPermission = true, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    networkMode: 'always',
    gcTime: Infinity,
  });
  useForegroundEffect(() => void refetch());

  async function requestPermission(): Promise<boolean> {
    await notifications.setChannels(channelNames);
    const isGranted = await notifications.requestPermission();
    await refetch();
    if (isGranted) return true;
    const isConfirmed = await requestConfirmation({
      title: t('notifications.denied.title'),
      message: t('notifications.denied.message'),
      confirmLabel: t('notifications.denied.confirm'),
    });
    if (isConfirmed) await notifications.openSystemSettings();
    return false;
  }

  return {
    isLocked,
    isActive: isEnabled && hasPermission,
    async enableNotifications(options) {
      if (isLocked) runWithPro();
      if (isLocked || !(await requestPermission())) return false;
      if (selectSettings(store.getState()).notifications) return true;
      await store.dispatch(
        updateSettings({ notifications: true, isDailyTipEnabled: !options?.isForReminder }),
      );
      return true;
    },
  };
}
