import type { CalendarService } from '../../src/services/calendar/CalendarService';
import type { Permission } from './permissions';

export function createFakeCalendarService(
  _deniedPermissions: ReadonlySet<Permission>,
): CalendarService {
  return {};
}
