import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';

import { createDeviceCalendarService } from './createDeviceCalendarService';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: jest.fn(async () => ({ granted: false })),
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
}));

const library = ExpoCalendar as unknown as Record<string, jest.Mock>;
const service = createDeviceCalendarService();
// The 23-hour day in Europe.
const event = { title: 'Kühtai', date: '2027-03-28', location: '47.2,11', notes: '' };
const exportedEvent = { calendarEventId: 'event-1', event: { ...event, date: '2027-03-02' } };
const expectedDetails = {
  title: 'Kühtai',
  location: '47.2,11',
  notes: '',
  allDay: true,
  ...(Platform.OS === 'android'
    ? {
        startDate: new Date('2027-03-28T00:00:00Z'),
        endDate: new Date('2027-03-29T00:00:00Z'),
        timeZone: 'UTC',
      }
    : { startDate: new Date(2027, 2, 28), endDate: new Date(2027, 2, 28, 23, 59, 59) }),
};

function createCalendar(overrides: object) {
  const createEvent = jest.fn(async () => ({ id: 'event-1' }));
  const listEvents = jest.fn(async (): Promise<object[]> => []);
  return { allowsModifications: true, isVisible: true, createEvent, listEvents, ...overrides };
}

const readOnlyCalendar = createCalendar({ allowsModifications: false, isPrimary: true });
const hiddenCalendar = createCalendar({ isVisible: false, isPrimary: true });
const defaultCalendar = createCalendar({ isPrimary: false });
const primaryCalendar = createCalendar({ isPrimary: true });
const writableCalendars = [hiddenCalendar, defaultCalendar, primaryCalendar];
const deviceEvent = { ...event, id: 'event-1', update: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  library.getCalendars.mockResolvedValue([readOnlyCalendar, ...writableCalendars]);
  library.getDefaultCalendarSync.mockReturnValue(defaultCalendar);
  primaryCalendar.listEvents.mockResolvedValue([{ id: 'unrelated' }, deviceEvent]);
});

test('checks and requests full access', async () => {
  expect([await service.hasPermission(), await service.requestPermission()]).toEqual([false, true]);
  expect(library.getCalendarPermissions.mock.calls).toEqual([[]]);
  expect(library.requestCalendarPermissions.mock.calls).toEqual([[]]);
});

test('creates an all-day event in the default (iOS) or visible primary (Android) calendar', async () => {
  const expectedCalendar = Platform.OS === 'ios' ? defaultCalendar : primaryCalendar;
  expect(await service.createEvent(event)).toBe('event-1');
  expect(library.getCalendars.mock.calls).toEqual([['event']]);
  expect(library.getDefaultCalendarSync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(expectedCalendar.createEvent.mock.calls).toEqual([[expectedDetails]]);
});

test('createEvent resolves with null without a writable calendar', async () => {
  library.getCalendars.mockResolvedValue([readOnlyCalendar]);
  expect(await service.createEvent(event)).toBeNull();
});

test('updates the event found around its previous date', async () => {
  expect(await service.updateEvent(exportedEvent, event)).toBe(true);
  for (const { listEvents } of writableCalendars)
    expect(listEvents.mock.calls).toEqual([[new Date(2027, 0, 1), new Date(2027, 4, 1)]]);
  expect(readOnlyCalendar.listEvents).not.toHaveBeenCalled();
  expect(deviceEvent.update.mock.calls).toEqual([[expectedDetails]]);
});

test('deletes the event', async () => {
  await service.deleteEvent(exportedEvent);
  expect(deviceEvent.delete.mock.calls).toEqual([[]]);
});

test('a renamed event is found, but not an unrelated event with the same id', async () => {
  primaryCalendar.listEvents.mockResolvedValue([{ ...deviceEvent, title: 'Skiing' }]);
  expect(await service.updateEvent(exportedEvent, event)).toBe(true);
  primaryCalendar.listEvents.mockResolvedValue([
    { ...deviceEvent, title: 'Dentist', location: '' },
  ]);
  await service.deleteEvent(exportedEvent);
  expect(deviceEvent.delete).not.toHaveBeenCalled();
});

test('an event that no longer exists is neither updated nor an error', async () => {
  primaryCalendar.listEvents.mockResolvedValue([{ id: 'unrelated' }]);
  expect(await service.updateEvent(exportedEvent, event)).toBe(false);
  await expect(service.deleteEvent(exportedEvent)).resolves.toBeUndefined();
});
