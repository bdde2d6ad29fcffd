import { getCoordinates, type Destination } from '../destinations';
import type { IsoDate } from '../isoDate';
import type { Trip } from '../records';

/** An all-day event. An absent value is an empty string, so that an update clears the field. */
export interface CalendarEvent {
  title: string;
  date: IsoDate;
  location: string;
  notes: string;
}

export function createCalendarEvent(trip: Trip, destination: Destination): CalendarEvent {
  const coordinates = getCoordinates(destination);
  return {
    title: destination.name,
    date: trip.date,
    location: coordinates ? `${coordinates.lat},${coordinates.lng}` : (destination.town ?? ''),
    notes: trip.note ?? '',
  };
}
