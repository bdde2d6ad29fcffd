import { createScenarioPass, createScenarioSeason } from '../../../dev/scenarios/household';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, ben, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { deleteProfile, mergeProfiles } from '../profiles/profileThunks';
import { setSeasonStatus } from '../seasons/seasonThunks';
import { selectSavings } from '../selectors/ledgerSelectors';
import { commitChanges, writeEntries } from './recordThunks';

const season = createScenarioSeason('2026-01-05');
const seasonId = season.id;
const date = '2026-01-05';
const visit = createVisit({
  seasonId,
  date,
  attendees: [createAttendee(anna, 700), createAttendee(ben, 50)],
});
const openVisit = createVisit();
const SEASON_RECORDS = [
  visit,
  createScenarioPass(season, anna, 50_000),
  {
    kind: 'fare',
    id: `${seasonId}~fare`,
    seasonId,
    destinationId: 'kuehtai',
    ticketType: 'adult',
    product: 'evening',
    period: 'winter',
    amountCents: 100,
  },
  { kind: 'partnerBonus', id: `${seasonId}~bonus`, seasonId, title: 'Cinema', description: '' },
  {
    kind: 'bonusUse',
    id: 'use',
    bonusId: `${seasonId}~bonus`,
    profileId: anna.id,
    date,
    createdAt: 1,
  },
] as const;

async function createClosedSeasonStore() {
  const { store } = await createTestStore({ scenario: 'family' });
  await store.dispatch(commitChanges([season, openVisit, ...SEASON_RECORDS].map(createSaveChange)));
  await store.dispatch(setSeasonStatus(seasonId, 'closed'));
  return store;
}

test.each([
  ...SEASON_RECORDS.flatMap((record) => [
    [`adding a ${record.kind}`, createSaveChange({ ...record, id: `${record.id}-2` })],
    [`editing a ${record.kind}`, createSaveChange(record)],
    [`deleting a ${record.kind}`, createDeleteChange(record)],
  ]),
  ['moving a visit out', createSaveChange({ ...openVisit, id: visit.id })],
  ['moving a visit in', createSaveChange({ ...openVisit, date })],
  ['renaming it', createSaveChange({ ...season, status: 'closed', label: 'Winter' })],
  ['reopening it with other dates', createSaveChange({ ...season, startDate: '2025-11-01' })],
  ['deleting it', createDeleteChange(season)],
  ['an unconfirmed profile deletion', createDeleteChange(ben)],
  ['an unconfirmed profile merge', createDeleteChange(ben, anna.id)],
])('a closed season refuses %s, also as an Undo', async (_description, change) => {
  const store = await createClosedSeasonStore();
  const expectedRecords = store.getState().records;
  for (const allowLockedProfiles of [false, true]) {
    await expect(
      store.dispatch(commitChanges([change], { allowLockedProfiles })),
    ).rejects.toMatchObject({
      code: 'seasonClosed',
      details: { seasonLabel: '2025/26' },
    });
  }
  expect(store.getState().records).toBe(expectedRecords);
});

test('a closed season refuses visits that an overlapping synced season would release', async () => {
  const store = await createClosedSeasonStore();
  const overlappingSeason = { ...createScenarioSeason('2025-01-01'), endDate: '2026-01-31' };
  await store.dispatch(writeEntries(() => [{ record: overlappingSeason, isPending: false }]));

  const change = createSaveChange({ ...overlappingSeason, endDate: '2025-09-30' });
  await expect(store.dispatch(commitChanges([change]))).rejects.toMatchObject({
    code: 'seasonClosed',
  });
});

test.each([
  ['deletion', deleteProfile(ben.id)],
  ['merge', mergeProfiles(anna.id, ben.id)],
])('a confirmed profile %s changes a closed season', async (_description, thunk) => {
  const store = await createClosedSeasonStore();
  await store.dispatch(thunk);
  expect(selectSavings(store.getState(), seasonId).savedAmountCents).toBe(700);
});

test('a reopened season accepts edits', async () => {
  const store = await createClosedSeasonStore();
  await store.dispatch(setSeasonStatus(seasonId, 'active'));
  await store.dispatch(commitChanges([createDeleteChange(visit)]));
  expect(selectSavings(store.getState(), seasonId).visitCount).toBe(0);
});
