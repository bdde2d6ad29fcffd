import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, ben, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import {
  createCsv,
  describeVisits,
  getRecordsByKey,
  importCsvFile,
  readFixture,
} from '../../../test/helpers/transfer';
import { createSaveChange } from '../../domain/recordChanges';
import type { Unstamped } from '../../domain/records';
import { updateProState } from '../pro/proState';
import { commitChanges } from '../records/recordThunks';
import { selectOverLimitEntries, selectVisit } from '../selectors/ledgerSelectors';
import { selectSeasons } from '../selectors/seasonSelectors';
import { undoCsvImport } from './csvImportThunks';

async function createFamilyStore(...records: Unstamped[]) {
  const { store } = await createTestStore({ scenario: 'family' });
  await store.dispatch(commitChanges(records.map(createSaveChange)));
  return store;
}

test.each([
  ['fault case 1: semicolons and a decimal comma', ''],
  ['fault case 2: the same file with a byte order mark', '\ufeff'],
])('%s: one visit of 650 cents', async (_description, prefix) => {
  const store = await createFamilyStore();
  await importCsvFile(store, prefix + createCsv('05.12.2026;Hallenbad Nord;Anna;6,50'));
  expect(describeVisits(store)).toEqual(['2026-12-05 Hallenbad Nord: Anna 650']);
});

test('fault case 3: a Windows-1252 name matches the existing destination', async () => {
  const store = await createFamilyStore({
    kind: 'destination',
    id: 'pool',
    name: 'Höhenbad',
    category: 'pool',
    custom: true,
  });
  const { plan } = await importCsvFile(
    store,
    Buffer.from(createCsv('05.12.2026;H\xf6henbad;Anna;6,50 \x80'), 'latin1'),
  );
  expect(plan.destinationAssignments).toEqual([]);
  expect(describeVisits(store)).toEqual(['2026-12-05 Höhenbad: Anna 650']);
});

test('fault case 4: one date order applies to the whole file', async () => {
  const { store } = await createTestStore({ scenario: 'family', now: '2027-04-10T12:00:00' });
  await importCsvFile(store, createCsv('03/01/2027;Kühtai;Anna;1', '19/01/2027;Kühtai;Anna;1'));
  expect(describeVisits(store)).toEqual([
    '2027-01-03 Kühtai: Anna 100',
    '2027-01-19 Kühtai: Anna 100',
  ]);
});

test('a repeated person starts a second visit, and importing again changes nothing', async () => {
  const store = await createFamilyStore();
  const csv = createCsv(
    '5.12.26;Kühtai;Anna;10',
    '5.12.26;Kühtai;Anna;20',
    '5.12.26;Kühtai;Ben;',
    '6.12.25;Neue Alm;Oma;5',
  );
  expect((await importCsvFile(store, csv)).plan.repeatCount).toBe(1);
  expect(describeVisits(store)).toEqual([
    '2025-12-06 Neue Alm: Oma 500',
    '2026-12-05 Kühtai: Anna 1000, Ben 6300',
    '2026-12-05 Kühtai: Anna 2000',
  ]);
  expect((await importCsvFile(store, csv)).plan).toMatchObject({
    changes: [],
    visitCounts: { unchanged: 3 },
  });
});

test('Undo removes everything that an import created, and the file imports again', async () => {
  const { store } = await createTestStore();
  const csv = 'Datum;Ziel;Betrag\n5.12.26;Sauna Bergblick;18,90';
  const { result } = await importCsvFile(store, csv);
  expect(Object.values(store.getState().records.tables.destination)).toEqual([
    {
      kind: 'destination',
      id: expect.any(String),
      updatedAt: Date.now(),
      name: 'Sauna Bergblick',
      category: 'sauna',
      custom: true,
    },
  ]);
  await store.dispatch(undoCsvImport(result));
  expect(
    Object.values(getRecordsByKey(store)).filter((record) => !('isDeleted' in record)),
  ).toEqual([]);
  await importCsvFile(store, csv);
  expect(describeVisits(store)).toEqual(['2026-12-05 Sauna Bergblick: Me 1890']);
  expect(selectSeasons(store.getState())).toMatchObject([{ id: 'season-2026' }]);
});

test('rows update and join a visit that was logged in the app, which keeps its photo', async () => {
  const visit = createVisit({ photoId: 'photo' });
  const store = await createFamilyStore(visit);
  const { result } = await importCsvFile(
    store,
    createCsv('5.1.27;Axamer Lizum;Ben;60', '5.1.27;Axamer Lizum;Anna;60'),
  );
  expect(result).toMatchObject({ visitCount: 1, savedAmountCents: 5300 });
  expect(selectVisit(store.getState(), visit.id)).toMatchObject({
    photoId: 'photo',
    attendees: [createAttendee(anna, 6000), createAttendee(ben, 6000)],
  });
});

test('an edited row moves its visit by visitId, and a copied row becomes a new visit', async () => {
  const store = await createFamilyStore(
    createVisit({ id: 'a' }),
    createVisit({ id: 'b', date: '2027-01-06' }),
  );
  const csv =
    'Datum;Ziel;Person;Betrag;visitId\n1.1.27;Kühtai;Anna;1;a\n2.1.27;Kühtai;Anna;2;b\n6.1.27;Axamer Lizum;Anna;67;b';
  expect((await importCsvFile(store, csv)).plan.visitCounts).toEqual({
    added: 1,
    updated: 1,
    unchanged: 1,
  });
  expect(selectVisit(store.getState(), 'a')).toMatchObject({
    date: '2027-01-01',
    destinationId: 'kuehtai',
  });
  expect((await importCsvFile(store, csv)).plan.changes).toEqual([]);
});

test('exported names are created instead of being matched to similar ones', async () => {
  const store = await createFamilyStore();
  await importCsvFile(store, 'Datum;Ziel;Person;Betrag;visitId\n1.1.27;Rodelbahn Kühtai;Klara;1;a');
  expect(describeVisits(store)).toEqual(['2027-01-01 Rodelbahn Kühtai: Klara 100']);
});

test('missing amounts take the fare until the entry limit is used up, in date order', async () => {
  const store = await createFamilyStore(createVisit({ destinationId: 'ski-arlberg' }));
  const rows = ['22.12.26', '20.12.26', '21.12.26'].map((date) => `${date};Ski Arlberg;Anna;`);
  const { plan, problems } = await importCsvFile(
    store,
    createCsv(...rows, '5.12.26;Neue Alm;Anna;'),
  );
  expect(plan.suppliedCounts).toEqual({ fare: 2, overLimit: 1, noPass: 0 });
  expect(problems).toEqual(['5 missingFare']);
  const state = store.getState();
  const overLimitIds = [...selectOverLimitEntries(state, 'season-2026', 'ski-arlberg').keys()];
  expect(overLimitIds.map((id) => selectVisit(state, id))).toMatchObject([
    { date: '2026-12-22', attendees: [{ savedAmountCents: 0 }] },
  ]);
  expect(state.records.tables.destination).toEqual({});
});

test('a closed season refuses additions and moves, and reports equal rows as unchanged', async () => {
  const store = await createFamilyStore(
    createVisit(),
    createVisit({ id: 'a', date: '2027-01-01' }),
  );
  await store.dispatch(
    commitChanges((state) => [createSaveChange({ ...selectSeasons(state)[0], status: 'closed' })]),
  );
  const { plan, problems } = await importCsvFile(
    store,
    'Datum;Ziel;Person;Betrag;visitId\n1.1.26;Kühtai;Anna;1;a\n5.1.27;Axamer Lizum;Anna;67;\n6.1.27;Kühtai;Anna;1;',
  );
  expect(problems).toEqual(['2 seasonClosed', '4 seasonClosed']);
  expect(plan).toMatchObject({ changes: [], visitCounts: { unchanged: 1 } });
});

test('a created season ends where an existing one starts', async () => {
  const store = await createFamilyStore();
  await store.dispatch(
    commitChanges((state) => [
      createSaveChange({ ...selectSeasons(state)[0], startDate: '2026-09-15' }),
    ]),
  );
  await importCsvFile(store, createCsv('1.9.26;Kühtai;Anna;1'));
  expect(selectSeasons(store.getState())[0]).toMatchObject({
    label: '2025/26',
    startDate: '2025-10-01',
    endDate: '2026-09-14',
  });
});

test.each(['single', 'family'] as const)(
  'without Pro, scenario %s imports the rows of one profile only',
  async (scenario) => {
    const { store } = await createTestStore({ scenario });
    await store.dispatch(updateProState({ isGrantedByStore: false }));
    const { problems, result } = await importCsvFile(
      store,
      readFixture('import-samples/plain.csv'),
    );
    expect(problems).toEqual(['3 profileRequiresPro', '5 profileRequiresPro']);
    expect(result.savedAmountCents).toBe(7050);
  },
);

test('rows beyond MAX_PROFILE_COUNT profiles are reported', async () => {
  const rows = Array.from({ length: 17 }, (_, index) => `5.12.26;Kühtai;Gast ${index};1`);
  expect((await importCsvFile(await createFamilyStore(), createCsv(...rows))).problems).toEqual([
    '18 profileLimit',
  ]);
});

test('choices override inexact matches and creations', async () => {
  const store = await createFamilyStore();
  const csv = createCsv(
    '5.12.26;Lizum;Papa;1',
    '6.12.26;Hausberg;Klara;2',
    '7.12.26;Kino;Anna;3',
    '7.12.16;Kühtai;Anna;4',
  );
  const { problems } = await importCsvFile(store, csv, {
    choices: {
      profileTargets: new Map([['papa', { action: 'match', id: ben.id }]]),
      destinationTargets: new Map([
        ['lizum', { action: 'create' }],
        ['hausberg', { action: 'match', id: 'nordkette' }],
        ['kino', { action: 'exclude' }],
      ]),
      excludedSeasonStartDates: ['2016-10-01'],
    },
  });
  expect(problems).toEqual(['4 excluded', '5 excluded']);
  expect(describeVisits(store)).toEqual([
    '2026-12-05 Lizum: Ben 100',
    '2026-12-06 Nordkette: Clara 200',
  ]);
  expect(selectSeasons(store.getState())).toHaveLength(1);
});
