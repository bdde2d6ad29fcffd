import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationService } from './NotificationService';

export function createDeviceNotificationService(): NotificationService {
  return {
    async setChannels({ reminders, tips }) {
      if (Platform.OS !== 'android') return;
      await setNotificationChannelAsync('reminders', {
        name: reminders,
        importance: AndroidImportance.HIGH,
      });
      await setNotificationChannelAsync('tips', { name: tips, importance: AndroidImportance.LOW });
    },
    hasPermission: async () => (await getPermissionsAsync()).granted,
    requestPermission: async () => (await requestPermissionsAsync()).granted,
    openSystemSettings: () => Linking.openSettings(),
    async listScheduled() {
      const requests = await getAllScheduledNotificationsAsync();
      return new Map(
        requests.map(({ identifier, content }) => [identifier, content.data?.fingerprint]),
      );
    },
    async scheduleNotification({ id, channel, triggerAtMs, title, body, tripId }, fingerprint) {
      await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: channel === 'reminders',
          data: { fingerprint, ...(tripId && { tripId }) },
        },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAtMs, channelId: channel },
      });
    },
    cancelNotification: (id) => cancelScheduledNotificationAsync(id),
    subscribeToNotifications(onOpenTrip) {
      function handleResponse(response: NotificationResponse | null): void {
        const tripId = response?.notification.request.content.data?.tripId;
        if (typeof tripId !== 'string') return;
        clearLastNotificationResponse();
        onOpenTrip(tripId);
      }

      setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          // Android shows no banner for a silent notification.
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
