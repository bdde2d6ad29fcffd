import { addCalendarDays, formatIsoDate, parseIsoDate, type IsoDate } from '../isoDate';
import type { Trip } from '../records';

export type NotificationChannel = 'reminders' | 'tips';

interface NotificationText {
  title: string;
  body: string;
}

export interface PlannedNotification extends NotificationText {
  id: string;
  channel: NotificationChannel;
  triggerAtMs: number;
  /** The trip that a tap opens. */
  tripId?: string;
}

export interface NotificationTexts {
  channelNames: Record<NotificationChannel, string>;
  getReminderText: (trip: Trip) => NotificationText;
  getTipText: (date: IsoDate) => NotificationText;
}

interface NotificationPlanInput {
  /** In chronological order. */
  trips: readonly Trip[];
  isDailyTipEnabled: boolean;
  texts: NotificationTexts;
  nowMs: number;
}

const REMINDER_HOUR = 8;
const TIP_HOUR = 9;
const TIP_DAY_COUNT = 30;
/** iOS keeps at most 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;

function getLocalTimeMs(date: IsoDate, hour: number): number {
  return parseIsoDate(date).setHours(hour);
}

function getNextOccurrenceDate(hour: number, nowMs: number): IsoDate {
  const today = formatIsoDate(nowMs);
  return getLocalTimeMs(today, hour) > nowMs ? today : addCalendarDays(today, 1);
}

/** Returns the earliest trip date whose reminder time is still ahead. */
export function getFirstReminderDate(nowMs: number): IsoDate {
  return getNextOccurrenceDate(REMINDER_HOUR, nowMs);
}

/** Returns the future notifications in the device's current time zone. Reminders take precedence. */
export function planNotifications({
  trips,
  isDailyTipEnabled,
  texts,
  nowMs,
}: NotificationPlanInput): PlannedNotification[] {
  const firstReminderDate = getFirstReminderDate(nowMs);
  const reminders = trips
    .filter((trip) => trip.status === 'planned' && trip.reminder && trip.date >= firstReminderDate)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((trip): PlannedNotification => ({
      id: `trip-${trip.id}`,
      channel: 'reminders',
      triggerAtMs: getLocalTimeMs(trip.date, REMINDER_HOUR),
      tripId: trip.id,
      ...texts.getReminderText(trip),
    }));
  if (!isDailyTipEnabled) return reminders;

  const firstTipDate = getNextOccurrenceDate(TIP_HOUR, nowMs);
  const tipCount = Math.min(TIP_DAY_COUNT, MAX_NOTIFICATION_COUNT - reminders.length);
  const tips = Array.from({ length: tipCount }, (_, dayCount): PlannedNotification => {
    const date = addCalendarDays(firstTipDate, dayCount);
    return {
      id: `tip-${date}`,
      channel: 'tips',
      triggerAtMs: getLocalTimeMs(date, TIP_HOUR),
      ...texts.getTipText(date),
    };
  });
  return [...reminders, ...tips];
}
