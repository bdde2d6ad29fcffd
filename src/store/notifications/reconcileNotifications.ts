import pLimit from 'p-limit';

import {
  planNotifications,
  type NotificationTexts,
} from '../../domain/notifications/planNotifications';
import { selectSettings } from '../device/settings';
import type { AppThunk } from '../storeTypes';
import { selectTrips } from '../trips/tripSelectors';
import { selectNotificationsEnabled } from './notificationSettings';

const enqueueReconciliation = pLimit(1);

/** Makes the system's schedule equal to the plan, changing only the entries that differ. */
export function reconcileNotifications(texts: NotificationTexts): AppThunk {
  return (_dispatch, getState, { services: { notifications } }) =>
    enqueueReconciliation(async () => {
      const isActive =
        selectNotificationsEnabled(getState()) && (await notifications.hasPermission());
      if (isActive) await notifications.setChannels(texts.channelNames);
      const fingerprintsById = await notifications.listScheduled();
      const plan = isActive
        ? planNotifications({
            trips: selectTrips(getState()),
            isDailyTipEnabled: selectSettings(getState()).isDailyTipEnabled,
            texts,
            nowMs: Date.now(),
          })
        : [];

      // Cancelling first keeps the number of pending notifications within the iOS limit.
      for (const scheduledId of fingerprintsById.keys()) {
        if (!plan.some(({ id }) => id === scheduledId))
          await notifications.cancelNotification(scheduledId);
      }
      for (const notification of plan) {
        const fingerprint = JSON.stringify(notification);
        if (fingerprintsById.get(notification.id) !== fingerprint)
          await notifications.scheduleNotification(notification, fingerprint);
      }
    });
}
