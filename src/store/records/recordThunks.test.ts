import { pinClock, TEST_NOW } from '../../../test/helpers/clock';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, ben, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import {
  createDefaultChange,
  createDeleteChange,
  createSaveChange,
} from '../../domain/recordChanges';
import { getRecordKey } from '../../domain/records';
import { createSeason, getPassYearRange } from '../../domain/seasons';
import { StorageWriteError } from '../../services/storage/storageErrors';
import { selectLedger } from '../selectors/ledgerSelectors';
import { commitChanges, writeEntries } from './recordThunks';

const NOW_MS = Date.parse(TEST_NOW);
const readEntry =
  (record) =>
  (_dispatch, _getState, { repository }) =>
    repository.getEntry(getRecordKey(record));
const getTotalCents = (store) => selectLedger(store.getState(), 'season-2026').savedAmountCents;

test('concurrent commits are all durable', async () => {
  const { store, services } = await createTestStore({ scenario: 'single' });
  await Promise.all(
    Array.from({ length: 30 }, () =>
      store.dispatch(commitChanges([createSaveChange(createVisit())])),
    ),
  );
  expect(getTotalCents((await createTestStore({ services })).store)).toBe(30 * 6700);
});

test('a failed write rejects and leaves the state unchanged', async () => {
  const { store, services } = await createTestStore({ scenario: 'single' });
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  await expect(
    store.dispatch(commitChanges([createSaveChange(createVisit())])),
  ).rejects.toBeInstanceOf(StorageWriteError);
  expect(getTotalCents(store)).toBe(0);
});

test('one invalid record rejects the whole commit', async () => {
  const { store } = await createTestStore({ scenario: 'single' });
  const visits = [createVisit(), createVisit({ attendees: [createAttendee(anna, -1)] })];
  await expect(store.dispatch(commitChanges(visits.map(createSaveChange)))).rejects.toThrow(
    'savedAmountCents',
  );
  expect(getTotalCents(store)).toBe(0);
});

test('a deletion under a slow clock leaves a newer tombstone without content, and Undo outranks it', async () => {
  const { store } = await createTestStore({ scenario: 'single' });
  const visit = createVisit({ companion: 'Oma' });
  await store.dispatch(commitChanges([createSaveChange(visit)]));
  pinClock(NOW_MS - 3_600_000);

  const undoChanges = await store.dispatch(commitChanges([createDeleteChange(visit)]));
  expect(store.dispatch(readEntry(visit))).toEqual({
    record: { kind: 'visit', id: visit.id, isDeleted: true, updatedAt: NOW_MS + 1 },
    isPending: true,
  });
  await store.dispatch(commitChanges(undoChanges));
  expect(store.dispatch(readEntry(visit)).record).toEqual({ ...visit, updatedAt: NOW_MS + 2 });
});

test('a default never outranks an edit, and a re-created default outranks its tombstone', async () => {
  const { store } = await createTestStore();
  const season = createSeason(getPassYearRange('2027-01-07'), []);
  const commitAndRead = async (change) => {
    await store.dispatch(commitChanges([change]));
    return store.dispatch(readEntry(season)).record;
  };
  expect(await commitAndRead(createDefaultChange(season))).toMatchObject({
    id: 'season-2026',
    updatedAt: 0,
  });
  await commitAndRead(createSaveChange({ ...season, label: 'Winter' }));
  expect(await commitAndRead(createDefaultChange(season))).toMatchObject({ label: 'Winter' });
  await commitAndRead(createDeleteChange(season));
  expect(await commitAndRead(createDefaultChange(season))).toMatchObject({
    label: '2026/27',
    updatedAt: NOW_MS + 2,
  });
});

test('editing a visit keeps an attendee whose profile has not been synced yet', async () => {
  const { store } = await createTestStore({ scenario: 'single' });
  const unknownAttendee = createAttendee(ben, 4000);
  const visit = createVisit({ attendees: [createAttendee(anna, 6700), unknownAttendee] });
  await store.dispatch(writeEntries(() => [{ record: visit, isPending: false }]));

  const editedAttendee = createAttendee(anna, 100);
  await store.dispatch(
    commitChanges([createSaveChange({ ...visit, attendees: [editedAttendee] })]),
  );
  expect(store.dispatch(readEntry(visit)).record.attendees).toEqual([
    editedAttendee,
    unknownAttendee,
  ]);
});
