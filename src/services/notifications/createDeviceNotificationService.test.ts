import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceNotificationService } from './createDeviceNotificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = ExpoNotifications as unknown as Record<string, jest.Mock>;
const service = createDeviceNotificationService();
const createResponse = (data: object) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

test('creates two channels on Android and none on iOS', async () => {
  await service.setChannels({ reminders: 'Erinnerungen', tips: 'Tipps' });
  const androidCalls = [
    ['reminders', { name: 'Erinnerungen', importance: 6 }],
    ['tips', { name: 'Tipps', importance: 4 }],
  ];
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? androidCalls : [],
  );
});

test('only requestPermission prompts, and openSystemSettings opens the app settings', async () => {
  expect([await service.hasPermission(), await service.requestPermission()]).toEqual([false, true]);
  expect(library.requestPermissionsAsync.mock.calls).toEqual([[]]);
  const openSettingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await service.openSystemSettings();
  expect(openSettingsSpy.mock.calls).toEqual([[]]);
});

test.each([
  ['reminders', { tripId: '1' }, true],
  ['tips', {}, false],
] as const)('schedules with a DATE trigger on the channel %s', async (channel, data, sound) => {
  const text = { title: 'Title', body: 'Body' };
  await service.scheduleNotification({ id: 'a', channel, triggerAtMs: 9, ...text, ...data }, 'f');
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(library.scheduleNotificationAsync.mock.calls[0][0]).toStrictEqual({
    identifier: 'a',
    content: { ...text, sound, data: { fingerprint: 'f', ...data } },
    trigger: { type: 'date', date: 9, channelId: channel },
  });
});

test('lists and cancels by identifier', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'a', content: { data: { fingerprint: 'f' } } },
    { identifier: 'b', content: { data: null } },
  ]);
  expect([...(await service.listScheduled())]).toEqual([
    ['a', 'f'],
    ['b', undefined],
  ]);
  await service.cancelNotification('a');
  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['a']]);
});

test('reports the reminder that started the app and later taps, but no tip', () => {
  const onOpenTrip = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse({ tripId: 'initial' }));
  const unsubscribe = service.subscribeToNotifications(onOpenTrip);
  const { calls, results } = library.addNotificationResponseReceivedListener.mock;
  const [[emitResponse]] = calls;
  emitResponse(createResponse({ fingerprint: 'tip' }));
  emitResponse(createResponse({ tripId: 'later' }));
  unsubscribe();

  expect(onOpenTrip.mock.calls).toEqual([['initial'], ['later']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(results[0].value.remove).toHaveBeenCalledTimes(1);
});

test('displays a notification that arrives in the foreground', async () => {
  service.subscribeToNotifications(jest.fn());
  expect(await library.setNotificationHandler.mock.calls[0][0].handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});
