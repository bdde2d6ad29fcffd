import { createDeviceServices } from './createDeviceServices';

/** Metro inlines `require` calls, so the first read of an export is what evaluates a library. */
function mockLibrary(name: string) {
  return new Proxy(
    {},
    {
      get(_target, exportName) {
        // Babel reads this flag for every default import.
        if (exportName === '__esModule') return true;
        throw new Error(`${name} was evaluated for its export ${String(exportName)}`);
      },
    },
  );
}

jest.mock('firebase/app', () => mockLibrary('firebase/app'));
jest.mock('firebase/auth', () => mockLibrary('firebase/auth'));
jest.mock('firebase/functions', () => mockLibrary('firebase/functions'));
jest.mock('@rnmapbox/maps', () => mockLibrary('@rnmapbox/maps'));
jest.mock('expo-calendar', () => mockLibrary('expo-calendar'));
jest.mock('expo-media-library', () => mockLibrary('expo-media-library'));
jest.mock('expo-notifications', () => mockLibrary('expo-notifications'));
jest.mock('@react-native-community/datetimepicker', () => mockLibrary('datetimepicker'));
jest.mock('react-native-view-shot', () => mockLibrary('react-native-view-shot'));
// Sentry starts with the app only when a DSN is configured.
jest.mock('@sentry/react-native', () => ({}));
jest.mock('../config/environment', () => ({
  environment: {
    firebaseApiKey: 'key',
    firebaseProjectId: 'demo-project',
    firebaseAppId: 'app',
    mapboxAccessToken: 'pk.token',
  },
}));

test('createDeviceServices evaluates no deferred library until a service is used', () => {
  const { connectFirebase, MapView } = createDeviceServices();
  expect(MapView).not.toBeNull();
  expect(connectFirebase).toThrow('firebase/app was evaluated for its export initializeApp');
});
