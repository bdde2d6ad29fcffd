import { createFakeCalendarService } from '../../../dev/fakes/createFakeCalendarService';
import type { Permission } from '../../../dev/fakes/permissions';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { createTrip } from '../../../test/helpers/createTrip';
import type { StoredRecord, Trip } from '../../domain/records';
import { clearRecords, writeEntries } from '../records/recordThunks';
import { exportTripEvent, reconcileCalendarEvents, selectIsTripExported } from './calendarExports';

const trip = createTrip();
const movedTrip = createTrip({ date: '2027-02-01', updatedAt: 2 });
const createEvent = ({ date }: Trip) => ({ title: 'Lizum', date, location: '', notes: '' });
const tripExport = exportTripEvent(trip.id, createEvent(trip));
const reconciliation = reconcileCalendarEvents(createEvent);

async function createStoreWithExport() {
  const deniedPermissions = new Set<Permission>();
  const calendar = createFakeCalendarService(deniedPermissions);
  const { store, services } = await createTestStore({ scenario: 'single', services: { calendar } });
  async function receiveRecord(record: StoredRecord) {
    await store.dispatch(writeEntries(() => [{ record, isPending: false }]));
    await store.dispatch(reconciliation);
  }
  await receiveRecord(trip);
  expect(await store.dispatch(tripExport)).toBe('created');
  const listEvents = () => [...calendar.eventsById.values()];
  return { store, services, calendar, deniedPermissions, receiveRecord, listEvents };
}

test('a second export after a restart updates the same event', async () => {
  const { services, listEvents } = await createStoreWithExport();
  const { store } = await createTestStore({ services });
  expect(await store.dispatch(tripExport)).toBe('updated');
  expect(listEvents()).toEqual([createEvent(trip)]);
});

test('a synced edit moves the event and a synced deletion removes it', async () => {
  const { receiveRecord, listEvents } = await createStoreWithExport();
  await receiveRecord(movedTrip);
  expect(listEvents()).toEqual([createEvent(movedTrip)]);
  await receiveRecord({ kind: 'trip', id: trip.id, isDeleted: true, updatedAt: 3 });
  expect(listEvents()).toEqual([]);
});

test('an event that the user deleted returns with an export but not with an edit', async () => {
  const { store, calendar, receiveRecord, listEvents } = await createStoreWithExport();
  calendar.eventsById.clear();
  expect(await store.dispatch(tripExport)).toBe('created');
  calendar.eventsById.clear();
  await receiveRecord(movedTrip);
  expect(listEvents()).toEqual([]);
  expect(selectIsTripExported(store.getState(), trip.id)).toBe(false);
});

test('an edit without permission is applied once permission returns', async () => {
  const { store, deniedPermissions, receiveRecord, listEvents } = await createStoreWithExport();
  deniedPermissions.add('calendar');
  await receiveRecord(movedTrip);
  expect(await store.dispatch(tripExport)).toBe('denied');
  expect(listEvents()).toEqual([createEvent(trip)]);
  deniedPermissions.clear();
  await store.dispatch(reconciliation);
  expect(listEvents()).toEqual([createEvent(movedTrip)]);
});

test('an event that the calendar rejects does not block the update of another one', async () => {
  const { store, calendar, receiveRecord, listEvents } = await createStoreWithExport();
  await receiveRecord({ ...trip, id: 'trip-2' });
  await store.dispatch(exportTripEvent('trip-2', createEvent(trip)));
  await store.dispatch(writeEntries(() => [{ record: movedTrip, isPending: false }]));
  jest.spyOn(calendar, 'updateEvent').mockRejectedValueOnce(new Error('calendar is read-only'));
  await expect(receiveRecord({ ...movedTrip, id: 'trip-2' })).rejects.toThrow('read-only');
  // This export is queued behind the remaining update.
  await store.dispatch(tripExport);
  expect(listEvents()).toEqual([createEvent(trip), createEvent(movedTrip)]);
});

test('without a writable calendar the trip is not marked as exported', async () => {
  const { store, services } = await createTestStore();
  jest.spyOn(services.calendar, 'createEvent').mockResolvedValue(null);
  expect(await store.dispatch(tripExport)).toBe('noCalendar');
  expect(selectIsTripExported(store.getState(), trip.id)).toBe(false);
});

test('clearing all data forgets the export and keeps the event', async () => {
  const { store, listEvents } = await createStoreWithExport();
  await store.dispatch(clearRecords());
  await store.dispatch(reconciliation);
  expect(listEvents()).toHaveLength(1);
  expect(selectIsTripExported(store.getState(), trip.id)).toBe(false);
});
