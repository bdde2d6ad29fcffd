import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';

import { isLiveRecord, type Trip } from '../../domain/records';
import type { CalendarEvent } from '../../domain/trips/calendarEvent';
import type { ExportedEvent } from '../../services/calendar/CalendarService';
import { defineDeviceValue } from '../device/defineDeviceValue';
import type { AppThunk, RootState } from '../storeTypes';
import { selectTripTable } from './tripSelectors';

const { selectValue, updateValue } = defineDeviceValue<{
  eventsByTripId: Record<string, ExportedEvent>;
}>('calendarExports', { eventsByTripId: {} });

const enqueueCalendarTask = pLimit(1);

function selectExportedEvents(state: RootState): Readonly<Record<string, ExportedEvent>> {
  return selectValue(state).eventsByTripId;
}

export function selectIsTripExported(state: RootState, tripId: string): boolean {
  return tripId in selectExportedEvents(state);
}

function setExportedEvent(tripId: string, exportedEvent: ExportedEvent | null): AppThunk {
  return updateValue(({ eventsByTripId: { [tripId]: _previous, ...otherEvents } }) => ({
    eventsByTripId: exportedEvent ? { ...otherEvents, [tripId]: exportedEvent } : otherEvents,
  }));
}

/** Updates the trip's event if the calendar still holds it, and creates one otherwise. */
export function exportTripEvent(
  tripId: string,
  event: CalendarEvent,
): AppThunk<Promise<'created' | 'updated' | 'denied' | 'noCalendar'>> {
  return (dispatch, getState, { services: { calendar } }) =>
    enqueueCalendarTask(async () => {
      if (!(await calendar.requestPermission())) return 'denied';
      const previous = selectExportedEvents(getState())[tripId];
      const isUpdated = previous !== undefined && (await calendar.updateEvent(previous, event));
      const calendarEventId = isUpdated
        ? previous.calendarEventId
        : await calendar.createEvent(event);
      if (calendarEventId === null) return 'noCalendar';
      await dispatch(setExportedEvent(tripId, { calendarEventId, event }));
      return isUpdated ? 'updated' : 'created';
    });
}

/**
 * Applies edits and deletions of trips to their exported events. It never prompts for permission
 * and never re-creates an event that the user deleted. Clearing the app's data leaves no tombstone,
 * so the calendar keeps those events.
 */
export function reconcileCalendarEvents(createEvent: (trip: Trip) => CalendarEvent): AppThunk {
  return async (dispatch, getState, { services: { calendar } }) => {
    // Queued, so that the ids include an export that is still running.
    const tripIds = await enqueueCalendarTask(() => Object.keys(selectExportedEvents(getState())));
    async function reconcileEvent(tripId: string): Promise<void> {
      const previous = selectExportedEvents(getState())[tripId];
      const record = selectTripTable(getState())[tripId];
      const event = isLiveRecord(record) ? createEvent(record) : undefined;
      if (!previous || shallowEqual(event, previous.event)) return;
      if (record && !(await calendar.hasPermission())) return;

      if (record && !event) await calendar.deleteEvent(previous);
      const isUpdated = event !== undefined && (await calendar.updateEvent(previous, event));
      await dispatch(setExportedEvent(tripId, isUpdated ? { ...previous, event } : null));
    }
    // One task per event, so that an event that the calendar rejects does not block the others.
    await Promise.all(tripIds.map((tripId) => enqueueCalendarTask(reconcileEvent, tripId)));
  };
}
