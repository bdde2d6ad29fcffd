import type { CalendarService } from './CalendarService';

export function createDeviceCalendarService(): CalendarService {
  return {};
}
