import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { addCalendarDays, parseIsoDate } from '../../domain/isoDate';
import type { CalendarEvent } from '../../domain/trips/calendarEvent';
import type { CalendarService, ExportedEvent } from './CalendarService';

/** An event that the user moved further than this in the calendar app counts as deleted. */
const SEARCH_RANGE_DAYS = 60;

/** Android requires consecutive UTC midnights for an all-day event; iOS, times on the local day. */
function createEventDetails({ date, ...texts }: CalendarEvent) {
  const dates =
    Platform.OS === 'android'
      ? { startDate: new Date(date), endDate: new Date(addCalendarDays(date, 1)), timeZone: 'UTC' }
      : {
          startDate: parseIsoDate(date),
          endDate: new Date(parseIsoDate(date).setHours(23, 59, 59)),
        };
  return { ...texts, ...dates, allDay: true };
}

async function listWritableCalendars(): Promise<ExpoCalendar[]> {
  return (await getCalendars(EntityTypes.EVENT)).filter((calendar) => calendar.allowsModifications);
}

async function findTargetCalendar(): Promise<ExpoCalendar | undefined> {
  const calendars = await listWritableCalendars();
  if (calendars.length > 0 && Platform.OS === 'ios') return getDefaultCalendarSync();
  // Android has no default calendar, and an event in a hidden one would not be displayed.
  const visibleCalendars = calendars.filter((calendar) => calendar.isVisible);
  return visibleCalendars.find((calendar) => calendar.isPrimary) ?? visibleCalendars[0];
}

/**
 * `ExpoCalendarEvent.get` is unsuitable: iOS resolves an `eventIdentifier` although `id` is the
 * `calendarItemIdentifier`, and Android throws a TypeError for a deleted event. So is the top-level
 * `listEvents`: its results lack the JavaScript prototype whose `update` serialises the arguments.
 */
async function findEvent({
  calendarEventId,
  event: { date, title, location },
}: ExportedEvent): Promise<ExpoCalendarEvent | undefined> {
  const startDate = parseIsoDate(addCalendarDays(date, -SEARCH_RANGE_DAYS));
  const endDate = parseIsoDate(addCalendarDays(date, SEARCH_RANGE_DAYS));
  const eventLists = await Promise.all(
    (await listWritableCalendars()).map((calendar) => calendar.listEvents(startDate, endDate)),
  );
  // Android ids are row numbers, so one restored from another phone can match an unrelated event.
  return eventLists
    .flat()
    .find(
      (candidate) =>
        candidate.id === calendarEventId &&
        (candidate.title === title || (location !== '' && candidate.location === location)),
    );
}

/** Requests full access, because write-only access cannot update an event. */
export function createDeviceCalendarService(): CalendarService {
  return {
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,
    async createEvent(event) {
      const calendar = await findTargetCalendar();
      return calendar ? (await calendar.createEvent(createEventDetails(event))).id : null;
    },
    async updateEvent(exportedEvent, event) {
      const deviceEvent = await findEvent(exportedEvent);
      await deviceEvent?.update(createEventDetails(event));
      return deviceEvent !== undefined;
    },
    async deleteEvent(exportedEvent) {
      await (await findEvent(exportedEvent))?.delete();
    },
  };
}
