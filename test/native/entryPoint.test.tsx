// First, so that every library is evaluated with the mocked native modules and Hermes's globals.
import { launchApp, pressControl } from './support/launchApp';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { MapView } from '@rnmapbox/maps';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import type { ComponentType } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { createSequentialId } from '../../dev/scenarios/createRandom';
import { detailRoutes } from '../../src/navigation/detailRoutes';
import { DestinationListScreen } from '../../src/screens/destinations/DestinationListScreen';
import { DiscountListScreen } from '../../src/screens/discounts/DiscountListScreen';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { MemoriesScreen } from '../../src/screens/memories/MemoriesScreen';
import { TripListScreen } from '../../src/screens/trips/TripListScreen';
import { VisitListScreen } from '../../src/screens/visits/VisitListScreen';
import { createDeviceStorage } from '../../src/services/storage/createDeviceStorage';
import { pinClock } from '../helpers/clock';
import { createTestStore } from '../helpers/createTestStore';
import { flushFrames } from '../helpers/renderApp';
import { nativeModules } from './support/nativeModules';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);
/** Ids of records in the `demo` scenario. */
const PATH_PARAMETERS: Record<string, string> = {
  bonusId: 'season-2026~metropol-kino',
  destinationId: 'ischgl',
  profileId: createSequentialId(0, 1),
  seasonId: 'season-2026',
  tripId: createSequentialId(4, 0),
  visitId: createSequentialId(2026, 52),
};
const EXPECTED_COMPONENTS_BY_PATH = {
  '': HomeScreen,
  visits: VisitListScreen,
  memories: MemoriesScreen,
  destinations: DestinationListScreen,
  map: MapView,
  discounts: DiscountListScreen,
  trips: TripListScreen,
  statistics: LineChart,
  ...Object.fromEntries(
    Object.values(detailRoutes).map(({ path, getComponent }) => [path, getComponent()]),
  ),
};

// Without a DSN, the crash reporter writes every caught error here.
const consoleError = jest.spyOn(console, 'error');

async function restartApp(path?: string) {
  screen.unmount();
  await launchApp(path);
}

async function completeOnboarding() {
  await launchApp();
  await pressControl('onboarding-start');
  await pressControl('onboarding-appearance-continue');
  fireEvent.changeText(screen.getByTestId('profile-name'), 'Anna');
  fireEvent.changeText(screen.getByTestId('pass-price'), '500');
  await pressControl('onboarding-profile-continue');
  await pressControl('onboarding-finish');
  await screen.findByTestId('home-saved-total');
}

async function selectDestination(name: string) {
  fireEvent.changeText(await screen.findByTestId('destination-search'), name);
  await flushFrames();
  fireEvent.press(await screen.findByTestId('destination-row'));
  await flushFrames();
}

async function pickPhoto() {
  const base64 = btoa(String.fromCharCode(...JPEG_BYTES));
  const image = { width: 8, height: 6, release: jest.fn(), saveAsync: async () => ({ base64 }) };
  nativeModules.ExponentImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic' }],
  });
  nativeModules.ExpoImageManipulator.manipulate.mockReturnValue({
    release: jest.fn(),
    renderAsync: async () => image,
  });
  await pressControl('visit-photo-library');
}

/** Presses the control and returns the bytes of the file that reaches the share sheet. */
async function readSharedFile(testId: string) {
  const shareAsync = nativeModules.ExpoSharing.shareAsync.mockClear();
  await pressControl(testId);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await flushFrames();
  return new File(shareAsync.mock.calls[0][0]).bytes();
}

async function importFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'picked-file');
  file.write(bytes);
  nativeModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({
    assets: [{ uri: file.uri, name: file.name }],
  });
  await pressControl('import-select-file');
  await pressControl('import-confirm');
  await screen.findByTestId('import-result');
}

beforeEach(async () => {
  pinClock();
  consoleError.mockClear();
  await AsyncStorage.clear();
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('the app starts without Node globals, and the entry point supplies getRandomValues', async () => {
  await launchApp();
  expect(globalThis.Buffer).toBeUndefined();
  expect(Intl.PluralRules).toBeUndefined();
  expect(Array.prototype.toSorted).toBeUndefined();
  expect(Object.keys(crypto)).toEqual(['getRandomValues']);
});

test('a visit with a photo survives a restart, is exported as CSV and returns from a backup', async () => {
  await completeOnboarding();
  await pressControl('home-add-visit');
  await selectDestination('Kühtai');
  fireEvent.changeText(screen.getByTestId('attendee-amount'), '63,5');
  await pickPhoto();
  await pressControl('visit-save');
  expect(await screen.findByText('€436.50 to go')).toBeOnTheScreen();

  await restartApp('settings/data');
  expect(strFromU8(await readSharedFile('export-csv'))).toContain(
    '2027-01-07,Kühtai,Lift,Anna,Adult,63.50',
  );
  const archive = await readSharedFile('export-backup');
  expect(Object.values(unzipSync(archive))).toContainEqual(JPEG_BYTES);

  screen.unmount();
  await AsyncStorage.clear();
  await launchApp();
  await pressControl('onboarding-restore');
  await importFile(archive);
  await restartApp();
  expect(screen.getByTestId('home-saved-total')).toHaveTextContent('€63.50');
});

test('a planned trip is shared as an all-day .ics event', async () => {
  await completeOnboarding();
  await pressControl('tab-Trips');
  await pressControl('trip-add');
  await selectDestination('Kühtai');
  await pressControl('trip-save');
  await pressControl('trip-row');
  const icsText = strFromU8(await readSharedFile('trip-share-ics'));
  expect(icsText).toMatch(/^SUMMARY:.*Kühtai/m);
  expect(icsText).toContain('DTSTART;VALUE=DATE:20270108\r\nDTEND;VALUE=DATE:20270109\r\n');
});

test('a Windows-1252 CSV is imported with its umlauts and euro amounts', async () => {
  await createTestStore({ scenario: 'family', services: { storage: createDeviceStorage() } });
  await launchApp('settings/data');
  await importFile(readFileSync('test/fixtures/import-samples/excel-german.csv'));
  await restartApp('settings/data');
  expect(strFromU8(await readSharedFile('export-csv'))).toContain(
    '2026-12-19,Hallenbad Höttinger Au,Pool,Anna,Adult,7.50',
  );
});

test.each(Object.entries(EXPECTED_COMPONENTS_BY_PATH))(
  'gipfelplus://%s opens without an error',
  async (path, expectedComponent) => {
    await createTestStore({ scenario: 'demo', services: { storage: createDeviceStorage() } });
    await launchApp(path.replace(/:(\w+)/g, (_match, name: string) => PATH_PARAMETERS[name]!));
    await waitFor(() => screen.UNSAFE_getByType(expectedComponent as ComponentType));
    await flushFrames();
  },
);
