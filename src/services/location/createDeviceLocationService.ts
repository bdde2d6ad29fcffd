import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import pTimeout from 'p-timeout';

import type { LocationService, PositionResult } from './LocationService';

const POSITION_TIMEOUT_MS = 15_000;
/** An older fix is accurate enough to order a list, and arrives before the user can tap a row. */
const PASSIVE_OPTIONS = { maxAge: 10 * 60_000, mayShowUserSettingsDialog: false };
const REQUEST_OPTIONS = { maxAge: 30_000, mayShowUserSettingsDialog: true };

async function readPosition(
  { granted }: { granted: boolean },
  { maxAge, mayShowUserSettingsDialog }: typeof REQUEST_OPTIONS,
): Promise<PositionResult> {
  if (!granted) return { status: 'denied' };
  try {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge })) ??
      (await pTimeout<LocationObject>(
        getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog }),
        { milliseconds: POSITION_TIMEOUT_MS },
      ));
    return { status: 'located', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export function createDeviceLocationService(): LocationService {
  return {
    getPosition: async () => readPosition(await getForegroundPermissionsAsync(), PASSIVE_OPTIONS),
    requestPosition: async () =>
      readPosition(await requestForegroundPermissionsAsync(), REQUEST_OPTIONS),
  };
}
