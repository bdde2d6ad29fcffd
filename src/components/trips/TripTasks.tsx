import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useNotificationTexts } from '../../hooks/notifications/useNotificationTexts';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCalendarEventFactory } from '../../hooks/trips/useCalendarEventFactory';
import { useClockValue } from '../../hooks/useClockValue';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { selectSettings } from '../../store/device/settings';
import { selectNotificationsEnabled } from '../../store/notifications/notificationSettings';
import { reconcileNotifications } from '../../store/notifications/reconcileNotifications';
import { selectHasProfile } from '../../store/selectors/profileSelectors';
import { reconcileCalendarEvents } from '../../store/trips/calendarExports';
import { selectTripTable } from '../../store/trips/tripSelectors';

/** Keeps scheduled notifications and exported calendar events current, and opens tapped reminders. */
export function TripTasks() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { notifications, crashReporter } = useServices();
  const texts = useNotificationTexts();
  const createEvent = useCalendarEventFactory();
  const hasProfile = useAppSelector(selectHasProfile);
  const tripTable = useAppSelector(selectTripTable);
  const isEnabled = useAppSelector(selectNotificationsEnabled);
  const { isDailyTipEnabled } = useAppSelector(selectSettings);
  const zoneOffset = useClockValue((nowMs) => new Date(nowMs).getTimezoneOffset());
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundEffect(() => setForegroundCount((count) => count + 1));

  const reportError = useEffectEvent((error: unknown) => crashReporter.reportError(error));
  const openTrip = useEffectEvent((tripId: string) => {
    if (hasProfile) navigation.navigate('TripDetail', { tripId });
  });

  useEffect(() => {
    dispatch(reconcileNotifications(texts)).catch(reportError);
  }, [dispatch, texts, tripTable, isEnabled, isDailyTipEnabled, zoneOffset, foregroundCount]);
  useEffect(() => {
    dispatch(reconcileCalendarEvents(createEvent)).catch(reportError);
  }, [dispatch, createEvent, tripTable, foregroundCount]);
  useEffect(() => notifications.subscribeToNotifications(openTrip), [notifications]);

  return null;
}
