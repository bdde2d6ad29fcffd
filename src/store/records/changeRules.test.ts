import { createScenarioSeason } from '../../../dev/scenarios/household';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, ben, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { updateProState } from '../pro/proState';
import { selectSavings } from '../selectors/ledgerSelectors';
import { selectProfiles } from '../selectors/profileSelectors';
import { commitChanges } from './recordThunks';

const season = createScenarioSeason('2027-01-07');
const destination = {
  kind: 'destination',
  id: 'hut',
  name: 'Hut',
  category: 'other',
  custom: true,
} as const;
const bonusUse = {
  kind: 'bonusUse',
  id: 'use',
  bonusId: `${season.id}~metropol-kino`,
  profileId: anna.id,
  date: '2026-10-02',
  createdAt: 1,
} as const;

test.each([
  ['dateInFuture', createSaveChange(createVisit({ date: '2027-01-08' })), {}],
  ['dateInNoSeason', createSaveChange(createVisit({ date: '2026-09-30' })), {}],
  ['profileRequiresPro', createSaveChange(ben), {}],
  [
    'profileNotSelectable',
    createSaveChange(createVisit({ attendees: [createAttendee(ben, 1)] })),
    {},
  ],
  [
    'seasonOverlap',
    createSaveChange({ ...createScenarioSeason('2028-01-01'), startDate: '2027-09-30' }),
    { seasonLabel: '2026/27' },
  ],
  ['seasonStrandsVisits', createSaveChange({ ...season, endDate: '2027-01-04' }), { count: 2 }],
  [
    'seasonStrandsBonusUses',
    createSaveChange({ ...season, startDate: '2026-10-03' }),
    { count: 1 },
  ],
  ['destinationHasVisits', createDeleteChange(destination), { count: 1 }],
])('commitChanges rejects with %s and changes nothing', async (code, change, details) => {
  const { store } = await createTestStore({ scenario: 'single' });
  await store.dispatch(
    commitChanges(
      [destination, bonusUse, createVisit(), createVisit({ destinationId: 'hut' })].map(
        createSaveChange,
      ),
    ),
  );
  const expectedRecords = store.getState().records;

  await expect(store.dispatch(commitChanges([change]))).rejects.toMatchObject({ code, details });
  expect(store.getState().records).toBe(expectedRecords);
});

test('commitChanges accepts the 20th profile and rejects the 21st', async () => {
  const { store } = await createTestStore({ scenario: 'family' });
  const changes = Array.from({ length: 17 }, (_, index) =>
    createSaveChange({ ...anna, id: `profile-${index}` }),
  );
  await store.dispatch(commitChanges(changes.slice(0, 16)));

  await expect(store.dispatch(commitChanges(changes.slice(16)))).rejects.toMatchObject({
    code: 'profileLimit',
  });
  expect(selectProfiles(store.getState())).toHaveLength(20);
});

test('without Pro, only the chosen profile joins new visits while existing visits stay editable', async () => {
  const { store } = await createTestStore({ scenario: 'family' });
  const saveVisit = (overrides) =>
    store.dispatch(commitChanges([createSaveChange(createVisit(overrides))]));
  await saveVisit({ id: 'existing' });
  await store.dispatch(updateProState({ isGrantedByStore: false, freeProfileId: ben.id }));

  await saveVisit({ id: 'existing', attendees: [createAttendee(anna, 100)] });
  await saveVisit({ attendees: [createAttendee(ben, 20)] });
  await expect(saveVisit({ attendees: [createAttendee(anna, 3)] })).rejects.toMatchObject({
    code: 'profileNotSelectable',
  });
  expect(selectSavings(store.getState(), season.id).savedAmountCents).toBe(120);
});
