import { useCallback } from 'react';

import type { Trip } from '../../domain/records';
import { createCalendarEvent, type CalendarEvent } from '../../domain/trips/calendarEvent';
import { useDestinationLookup } from '../useDestinationLookup';
import { useTranslation } from '../useTranslation';

/** The status of a device calendar event is read-only, so its title states a cancellation. */
export function useCalendarEventFactory(): (trip: Trip) => CalendarEvent {
  const { t } = useTranslation();
  const getDestination = useDestinationLookup();
  return useCallback(
    (trip) => {
      const event = createCalendarEvent(trip, getDestination(trip.destinationId));
      return trip.status === 'cancelled'
        ? { ...event, title: t('trips.calendar.cancelledTitle', { name: event.title }) }
        : event;
    },
    [getDestination, t],
  );
}
