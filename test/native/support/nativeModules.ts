import '@rnmapbox/maps/setup-jest';

import { randomFillSync } from 'node:crypto';
import { NativeModules } from 'react-native';

process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN = 'pk.test';

const getUndeterminedPermission = async () => ({ status: 'undetermined', granted: false });

/** Members of Expo's Swift and Kotlin modules that jest-expo omits or leaves without a result. */
export const nativeModules = {
  CalendarNext: {
    ExpoCalendar: class {},
    ExpoCalendarAttendee: class {},
    ExpoCalendarEvent: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: getUndeterminedPermission,
  },
  ExpoCrypto: { getRandomValues: (array: Uint8Array) => randomFillSync(array) },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoFontUtils: {
    renderToImageAsync: async () => ({ uri: 'file:///glyph.png', width: 16, height: 16, scale: 1 }),
  },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoLocation: { getForegroundPermissionsAsync: getUndeterminedPermission },
  ExpoMediaLibraryNext: { Album: class {}, Asset: class {}, Query: class {} },
  ExponentImagePicker: { launchImageLibraryAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: getUndeterminedPermission,
    requestPermissionsAsync: getUndeterminedPermission,
  },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoSharing: { shareAsync: jest.fn() },
};

const expoModulesCore = jest.requireMock('expo-modules-core');
const requirePresetModule = expoModulesCore.requireOptionalNativeModule;

function requireMockModule(name: keyof typeof nativeModules | 'ExpoGo') {
  // With this module of the preset, libraries would disable what Expo Go does not support.
  if (name === 'ExpoGo') return null;
  const presetModule = requirePresetModule(name) ?? nativeModules[name];
  const addListener = () => ({ remove: jest.fn() });
  return presetModule ? Object.assign(presetModule, { addListener }, nativeModules[name]) : null;
}

expoModulesCore.requireNativeModule = requireMockModule;
expoModulesCore.requireOptionalNativeModule = requireMockModule;

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});
// Both native modules export this constant; the library's mock omits it.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';
