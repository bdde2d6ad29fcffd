import { useMemo } from 'react';

import { tipCatalog } from '../../data/tips';
import type { NotificationTexts } from '../../domain/notifications/planNotifications';
import { getDailyTip } from '../../domain/tips/dailyTip';
import { useDestinationLookup } from '../useDestinationLookup';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';

/** The result changes identity with the language and with the destinations. */
export function useNotificationTexts(): NotificationTexts {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const getDestination = useDestinationLookup();
  return useMemo(
    () => ({
      channelNames: { reminders: t('notifications.reminders'), tips: t('notifications.tip') },
      getReminderText: (trip) => ({
        title: t('notifications.reminderTitle', { name: getDestination(trip.destinationId).name }),
        body: trip.note || t('notifications.reminderBody'),
      }),
      getTipText: (date) => ({
        title: t('notifications.tip'),
        body: getDailyTip(tipCatalog, date)[language],
      }),
    }),
    [getDestination, language, t],
  );
}
