import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, createVisit } from '../../../test/helpers/recordFactories';
import {
  captureExport,
  describeVisits,
  getRecordsByKey,
  readBackup,
  readFixture,
} from '../../../test/helpers/transfer';
import { RECORD_KINDS } from '../../domain/enums';
import { compareVersions } from '../../domain/mergeRecords';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { StorageWriteError } from '../../services/storage/storageErrors';
import { selectSettings } from '../device/settings';
import { selectProUnlocked } from '../pro/proState';
import { commitChanges, writeEntries } from '../records/recordThunks';
import { selectUnreadableKeys } from '../runtimeSlice';
import { selectFares } from '../selectors/destinationSelectors';
import { selectVisit } from '../selectors/ledgerSelectors';
import { exportJson } from './exportThunks';
import { previewRestore, restoreBackup } from './restoreThunks';

const VERSION_1_VISITS = [
  '2026-12-05 Kühtai: Anna 6300, Clara 3800',
  '2026-12-19 Höhensauna Rinn: Ben 1890',
];

test('the version 1 store opens', async () => {
  const values = new Map<string, string>(
    Object.entries(JSON.parse(readFixture('version-1/store.json').toString())),
  );
  const { store } = await createTestStore({ services: { storage: createFakeStorage(values) } });
  expect(describeVisits(store)).toEqual(VERSION_1_VISITS);
  expect(selectUnreadableKeys(store.getState())).toEqual([]);
  expect(selectSettings(store.getState())).toMatchObject({ language: 'de', design: 3 });
});

test.each([
  ['backup.zip', { photoCount: 1, missingPhotoCount: 0 }, ['photo-1']],
  ['backup.json', { photoCount: 0, missingPhotoCount: 1 }, []],
])(
  'the version 1 %s restores every kind of record and queues it for sync',
  async (fileName, expectedPreview, expectedPhotoIds) => {
    const { store, services } = await createTestStore();
    const backup = await readBackup(readFixture(`version-1/${fileName}`));
    expect(await store.dispatch(previewRestore(backup))).toMatchObject(expectedPreview);
    await store.dispatch(restoreBackup(backup));
    expect(describeVisits(store)).toEqual(VERSION_1_VISITS);
    expect(new Set(Object.values(getRecordsByKey(store)).map(({ kind }) => kind))).toEqual(
      new Set(RECORD_KINDS),
    );
    expect(store.getState().records.pendingCount).toBe(backup.records.length);
    expect(await services.photoStorage.listPhotoIds()).toEqual(expectedPhotoIds);
    expect(await store.dispatch(restoreBackup(backup))).toEqual({ recordCount: 0, photoCount: 0 });
  },
);

test('previewRestore counts each outcome, and never offers to revive a merged record', async () => {
  const [source, target] = [
    await createTestStore({ scenario: 'single' }),
    await createTestStore({ scenario: 'single' }),
  ];
  const visits = Array.from({ length: 5 }, () => createVisit());
  const [updated, superseded, removed, deletedLater, merged] = visits;
  for (const { store } of [source, target])
    await store.dispatch(commitChanges(visits.map(createSaveChange)));
  await source.store.dispatch(
    commitChanges([
      createSaveChange(createVisit()),
      createSaveChange({ ...updated, companion: 'Oma' }),
      createDeleteChange(removed),
    ]),
  );
  await target.store.dispatch(
    commitChanges([
      createSaveChange({ ...superseded, companion: 'Opa' }),
      createDeleteChange(deletedLater),
      createDeleteChange(merged, updated.id),
    ]),
  );
  const backup = await readBackup(await captureExport(source.store, exportJson()));
  const { counts } = await target.store.dispatch(previewRestore(backup));
  expect(counts).toEqual({
    added: 1,
    updated: 1,
    unchanged: 3,
    superseded: 2,
    removed: 1,
    deletedLater: 1,
  });
});

test('an edit between the preview and the restore is kept', async () => {
  const { store: source } = await createTestStore({ scenario: 'single' });
  const { store } = await createTestStore({ scenario: 'single' });
  const visit = createVisit();
  await source.dispatch(commitChanges([createSaveChange(visit)]));
  const backup = await readBackup(await captureExport(source, exportJson()));
  expect(await store.dispatch(previewRestore(backup))).toHaveProperty('counts.added', 1);

  for (const companion of ['Oma', 'Opa'])
    await store.dispatch(commitChanges([createSaveChange({ ...visit, companion })]));
  expect(await store.dispatch(restoreBackup(backup))).toHaveProperty('recordCount', 0);
  expect(getRecordsByKey(store)[`visit:${visit.id}`]).toHaveProperty('companion', 'Opa');
});

test('a photo that was removed from its visit after the backup is not restored', async () => {
  const { store, services } = await createTestStore({ scenario: 'single' });
  const backup = await readBackup(readFixture('version-1/backup.zip'));
  const card = { kind: 'seasonCard', id: 'card-1' } as const;
  await store.dispatch(restoreBackup({ ...backup, photoReaders: new Map() }));
  await store.dispatch(
    commitChanges([createSaveChange(createVisit({ id: 'visit-1' })), createDeleteChange(card)]),
  );

  expect(await store.dispatch(previewRestore(backup))).toMatchObject({
    photoCount: 0,
    missingPhotoCount: 0,
  });
  await store.dispatch(restoreBackup(backup));
  expect(await services.photoStorage.listPhotoIds()).toEqual([]);
});

test('fault case 19: a visit deleted after the export returns only on request, and outranks its synced tombstone', async () => {
  const { store } = await createTestStore({ scenario: 'single' });
  const visit = createVisit({ id: 'a' });
  await store.dispatch(commitChanges([createSaveChange(visit)]));
  const backup = await readBackup(await captureExport(store, exportJson()));
  await store.dispatch(commitChanges([createDeleteChange(visit)]));
  await store.dispatch(
    writeEntries((_state, repository) =>
      repository.listRecords().map((record) => ({ record, isPending: false })),
    ),
  );
  const syncedTombstone = getRecordsByKey(store)['visit:a'];

  expect((await store.dispatch(previewRestore(backup))).counts.deletedLater).toBe(1);
  await store.dispatch(restoreBackup(backup));
  expect(selectVisit(store.getState(), 'a')).toBeUndefined();

  await store.dispatch(restoreBackup(backup, { includeDeletedLater: true }));
  expect(selectVisit(store.getState(), 'a')).toMatchObject({ attendees: visit.attendees });
  expect(compareVersions(getRecordsByKey(store)['visit:a'], syncedTombstone)).toBeGreaterThan(0);
  expect(store.getState().records.pendingCount).toBe(1);
});

test('fault case 20: an edited and a deleted bundled fare survive a reinstall', async () => {
  const { store } = await createTestStore({ scenario: 'single' });
  const [{ id, seasonId, destinationId, ticketType, product, period }, deletedFare] = selectFares(
    store.getState(),
    'season-2026',
    'kuehtai',
  );
  await store.dispatch(
    commitChanges([
      createSaveChange({
        kind: 'fare',
        id,
        seasonId,
        destinationId,
        ticketType,
        product,
        period,
        amountCents: 1234,
      }),
      createDeleteChange({ kind: 'fare', id: deletedFare.id }),
    ]),
  );
  const { store: newStore } = await createTestStore({ scenario: 'single' });
  await newStore.dispatch(
    restoreBackup(await readBackup(await captureExport(store, exportJson()))),
  );
  const fares = selectFares(newStore.getState(), seasonId, destinationId);
  expect(fares[0]).toMatchObject({ id, amountCents: 1234 });
  expect(fares.map((fare) => fare.id)).not.toContain(deletedFare.id);
});

test('Pro is neither exported nor imported', async () => {
  const { store } = await createTestStore({ scenario: 'family' });
  const json = (await captureExport(store, exportJson())).toString();
  expect(json).not.toMatch(/proUnlocked|isGranted|receipt/);
  const { store: newStore } = await createTestStore();
  const editedJson = JSON.stringify({
    ...JSON.parse(json),
    proUnlocked: true,
    settings: { proUnlocked: true },
  });
  await newStore.dispatch(restoreBackup(await readBackup(editedJson)));
  expect(selectProUnlocked(newStore.getState())).toBe(false);
});

test('a failed record write leaves neither records nor photos', async () => {
  const { store, services } = await createTestStore();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));
  const backup = await readBackup(readFixture('version-1/backup.zip'));
  await expect(store.dispatch(restoreBackup(backup))).rejects.toThrow(StorageWriteError);
  expect(getRecordsByKey(store)).toEqual({});
  expect(await services.photoStorage.listPhotoIds()).toEqual([]);
});

test('a photo with a wrong checksum stops the restore before any record is written', async () => {
  const { store } = await createTestStore();
  const archive = readFixture('version-1/backup.zip');
  archive[archive.indexOf('JFIF')] = 0;
  await expect(store.dispatch(restoreBackup(await readBackup(archive)))).rejects.toMatchObject({
    code: 'corruptArchive',
  });
  expect(getRecordsByKey(store)).toEqual({});
});

test('a backup that leads to more than MAX_PROFILE_COUNT profiles is refused', async () => {
  const { store } = await createTestStore({ scenario: 'single' });
  const records = Array.from({ length: 20 }, (_, index) => ({ ...anna, id: `profile-${index}` }));
  await expect(
    store.dispatch(previewRestore({ records, photoReaders: new Map() })),
  ).rejects.toMatchObject({ code: 'profileLimit' });
});
