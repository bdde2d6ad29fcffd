import { act, fireEvent, screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { AppState, type AppStateStatus } from 'react-native';

import { createFakeCalendarService } from '../../../dev/fakes/createFakeCalendarService';
import { createFakeNotificationService } from '../../../dev/fakes/createFakeNotificationService';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { createTrip } from '../../../test/helpers/createTrip';
import { flushFrames, renderApp } from '../../../test/helpers/renderApp';
import { tipCatalog } from '../../data/tips';
import { createSaveChange } from '../../domain/recordChanges';
import { getDailyTip } from '../../domain/tips/dailyTip';
import { updateSettings } from '../../store/device/settings';
import { commitChanges } from '../../store/records/recordThunks';

// Jest gives each test file a copy of process.env, in which TZ has no effect on Date.
const processEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = processEnvironment.TZ;
const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  processEnvironment.TZ = 'Europe/Vienna';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => {
  processEnvironment.TZ = initialTimeZone;
});

async function enterForeground() {
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await flushFrames();
}

async function createDeviceWithTrips(trips = [createTrip()]) {
  const notifications = createFakeNotificationService(new Set());
  const calendar = createFakeCalendarService(new Set());
  const { store, services } = await createTestStore({
    scenario: 'family',
    services: { notifications, calendar },
  });
  await store.dispatch(commitChanges(trips.map(createSaveChange)));
  const listScheduled = () => [...notifications.scheduledById.values()];
  return { store, services, notifications, calendar, listScheduled };
}

test('fault case 8: after a change to Europe/London, exactly one reminder is at 08:00 there', async () => {
  const { services, listScheduled } = await createDeviceWithTrips();
  await renderApp({ services, path: 'trips/trip-1' });
  expect(listScheduled()).toEqual([]);
  fireEvent(screen.getByTestId('trip-reminder'), 'valueChange', true);
  await flushFrames();
  expect(listScheduled()).toMatchObject([
    { title: 'Today: Axamer Lizum', triggerAtMs: Date.parse('2027-01-10T07:00:00Z') },
  ]);

  processEnvironment.TZ = 'Europe/London';
  await enterForeground();
  expect(listScheduled()).toMatchObject([{ triggerAtMs: Date.parse('2027-01-10T08:00:00Z') }]);
});

test('fault case 9: after a night in the background, tip and next trip use the new day', async () => {
  const { services } = await createDeviceWithTrips([
    createTrip({ date: '2027-01-07' }),
    createTrip({ id: 'trip-2', date: '2027-01-08', destinationId: 'bergeralm' }),
  ]);
  await renderApp({ services, now: '2027-01-07T23:50:00+01:00' });
  expect(await screen.findByTestId('home-next-trip')).toHaveTextContent(/Axamer Lizum.*Today/);
  expect(screen.getByText(getDailyTip(tipCatalog, '2027-01-07').en)).toBeOnTheScreen();

  jest.setSystemTime(new Date('2027-01-08T07:00:00+01:00'));
  await enterForeground();
  expect(screen.getByTestId('home-next-trip')).toHaveTextContent(/Bergeralm.*Today/);
  expect(screen.getByTestId('home-overdue-trip')).toHaveTextContent(/Axamer Lizum/);
  expect(screen.getByText(getDailyTip(tipCatalog, '2027-01-08').en)).toBeOnTheScreen();
});

test('the schedule follows the language and the switches in Settings', async () => {
  const { store, services, listScheduled } = await createDeviceWithTrips();
  await store.dispatch(updateSettings({ notifications: true }));
  await renderApp({ services, path: 'settings' });
  fireEvent.press(screen.getByText('Deutsch'));
  await flushFrames();
  expect(listScheduled().map(({ title }) => title)).toEqual([
    'Heute: Axamer Lizum',
    ...Array(30).fill('Tipp des Tages'),
  ]);

  fireEvent(screen.getByTestId('settings-daily-tip'), 'valueChange', false);
  await flushFrames();
  expect(listScheduled()).toHaveLength(1);
  fireEvent(screen.getByTestId('settings-notifications'), 'valueChange', false);
  await flushFrames();
  expect(listScheduled()).toEqual([]);
});

test('a reminder that starts the app opens its trip, whose cancellation updates the exported event', async () => {
  const { services, notifications, calendar } = await createDeviceWithTrips();
  notifications.tapReminder('trip-1');
  await renderApp({ services });
  fireEvent.press(await screen.findByTestId('trip-export-calendar'));
  await flushFrames();
  fireEvent.press(screen.getByText('Cancel trip'));
  await flushFrames();
  expect([...calendar.eventsById.values()]).toEqual([
    {
      title: 'Cancelled: Axamer Lizum',
      date: '2027-01-10',
      location: '47.19381,11.30284',
      notes: '',
    },
  ]);
});
