import { createRandomId } from '../../src/domain/recordIds';
import type { CalendarEvent } from '../../src/domain/trips/calendarEvent';
import type { CalendarService } from '../../src/services/calendar/CalendarService';
import type { Permission } from './permissions';

interface FakeCalendarService extends CalendarService {
  eventsById: Map<string, CalendarEvent>;
}

export function createFakeCalendarService(
  deniedPermissions: ReadonlySet<Permission>,
): FakeCalendarService {
  const eventsById = new Map<string, CalendarEvent>();
  const hasPermission = async () => !deniedPermissions.has('calendar');
  return {
    eventsById,
    hasPermission,
    requestPermission: hasPermission,
    async createEvent(event) {
      const calendarEventId = createRandomId();
      eventsById.set(calendarEventId, event);
      return calendarEventId;
    },
    async updateEvent({ calendarEventId }, event) {
      if (!eventsById.has(calendarEventId)) return false;
      eventsById.set(calendarEventId, event);
      return true;
    },
    async deleteEvent({ calendarEventId }) {
      eventsById.delete(calendarEventId);
    },
  };
}
