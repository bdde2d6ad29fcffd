import * as Location from 'expo-location';

import { createDeviceLocationService } from './createDeviceLocationService';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const service = createDeviceLocationService();
const FIX = { coords: { latitude: 47.26, longitude: 11.39 } };
const EXPECTED_RESULT = { status: 'located', position: { lat: 47.26, lng: 11.39 } };

beforeEach(() => {
  jest.clearAllMocks();
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(FIX);
});
afterEach(() => jest.useRealTimers());

test('getPosition neither prompts nor reads a position without permission', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await service.getPosition()).toEqual({ status: 'denied' });
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(location.getLastKnownPositionAsync).not.toHaveBeenCalled();
});

test('getPosition prefers a recent fix', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(FIX);
  expect(await service.getPosition()).toEqual(EXPECTED_RESULT);
  expect(location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 600_000 });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
  ['getPosition', false],
  ['requestPosition', true],
])(
  '%s takes a balanced fix with mayShowUserSettingsDialog %s',
  async (method, mayShowUserSettingsDialog) => {
    expect(await service[method]()).toEqual(EXPECTED_RESULT);
    expect(location.getCurrentPositionAsync.mock.calls).toEqual([
      [{ accuracy: 3, mayShowUserSettingsDialog }],
    ]);
  },
);

test('requestPosition reports a refused prompt', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await service.requestPosition()).toEqual({ status: 'denied' });
  expect(location.requestForegroundPermissionsAsync.mock.calls).toEqual([[]]);
});

test('requestPosition reports disabled location services as unavailable', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await service.requestPosition()).toEqual({ status: 'unavailable' });
});

test('requestPosition times out after 15 s without a fix', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const result = service.requestPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ status: 'unavailable' });
});
