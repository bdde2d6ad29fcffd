import type { CalendarEvent } from '../../domain/trips/calendarEvent';

export interface ExportedEvent {
  calendarEventId: string;
  /** The content that the app wrote last. */
  event: CalendarEvent;
}

export interface CalendarService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Resolves with the `calendarEventId`, or with null when the device has no writable calendar. */
  createEvent(event: CalendarEvent): Promise<string | null>;
  /** Resolves with false when the event no longer exists. */
  updateEvent(exportedEvent: ExportedEvent, event: CalendarEvent): Promise<boolean>;
  /** Does nothing when the event no longer exists. */
  deleteEvent(exportedEvent: ExportedEvent): Promise<void>;
}
