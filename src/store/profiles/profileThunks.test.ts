import { createTestStore } from '../../../test/helpers/createTestStore';
import {
  anna,
  ben,
  clara,
  createAttendee,
  createVisit,
  david,
} from '../../../test/helpers/recordFactories';
import { compareVersions } from '../../domain/mergeRecords';
import { createSaveChange } from '../../domain/recordChanges';
import { listLiveRecords, type Profile, type Unstamped } from '../../domain/records';
import { updateProState } from '../pro/proState';
import { commitChanges, writeEntries } from '../records/recordThunks';
import { selectSavings, selectVisit } from '../selectors/ledgerSelectors';
import { selectProfiles } from '../selectors/profileSelectors';
import { dismissMergeOffer, selectMergeOffer } from './profileNotices';
import { deleteProfile, mergeProfiles, saveProfile } from './profileThunks';

const SEASON_ID = 'season-2026';

async function createFamilyStore(records: Unstamped[] = []) {
  const { store } = await createTestStore({ scenario: 'family' });
  await store.dispatch(commitChanges(records.map(createSaveChange)));
  return store;
}

function createTrip(id: string, profiles: Profile[]): Unstamped {
  const profileIds = profiles.map((profile) => profile.id);
  return {
    kind: 'trip',
    id,
    profileIds,
    destinationId: 'kuehtai',
    date: '2027-02-01',
    status: 'planned',
    reminder: false,
  };
}

test('deleteProfile cascades to every reference, including those through a merged id', async () => {
  const store = await createFamilyStore([
    createVisit({ id: 'own', attendees: [createAttendee(david, 1)] }),
    createVisit({
      id: 'shared',
      attendees: [anna, clara, david].map((profile) => createAttendee(profile, 40)),
    }),
    createTrip('own', [david]),
    createTrip('shared', [anna, clara]),
    {
      kind: 'bonusUse',
      id: 'use',
      bonusId: 'bonus',
      profileId: david.id,
      date: '2027-01-05',
      createdAt: 1,
    },
  ]);
  await store.dispatch(mergeProfiles(clara.id, david.id));
  await store.dispatch(deleteProfile(clara.id));

  const { tables, visitsByDate } = store.getState().records;
  expect(Object.values(visitsByDate).flat()).toMatchObject([
    { id: 'shared', attendees: [{ profileId: anna.id }] },
  ]);
  expect(listLiveRecords(tables.trip)).toMatchObject([{ id: 'shared', profileIds: [anna.id] }]);
  expect(listLiveRecords(tables.seasonPass)).toMatchObject([
    { profileId: anna.id },
    { profileId: ben.id },
  ]);
  expect(listLiveRecords(tables.bonusUse)).toEqual([]);
});

test('the cascade of deleteProfile does not revive a visit that another device deleted earlier', async () => {
  const store = await createFamilyStore([
    createVisit({ id: 'shared', attendees: [createAttendee(anna, 1), createAttendee(ben, 1)] }),
  ]);
  const remoteTombstone = {
    kind: 'visit',
    id: 'shared',
    isDeleted: true,
    updatedAt: Date.now() + 1_000,
  } as const;
  jest.setSystemTime(Date.now() + 60_000);
  await store.dispatch(deleteProfile(ben.id));
  expect(compareVersions(remoteTombstone, selectVisit(store.getState(), 'shared'))).toBeGreaterThan(
    0,
  );
});

test('without Pro, locked profiles can be merged and deleted', async () => {
  const attendees = [anna, ben, clara, david].map((profile) => createAttendee(profile, 40));
  const store = await createFamilyStore([createVisit({ attendees })]);
  await store.dispatch(updateProState({ isGrantedByStore: false }));
  await store.dispatch(mergeProfiles(david.id, clara.id));
  await store.dispatch(deleteProfile(ben.id));
  expect(selectProfiles(store.getState())).toMatchObject([{ name: 'Anna' }, { name: 'David' }]);
  expect(selectSavings(store.getState(), SEASON_ID).savedAmountCents).toBe(80);
});

test('deleteProfile rejects the last profile', async () => {
  const { store } = await createTestStore({ scenario: 'single' });
  await expect(store.dispatch(deleteProfile(anna.id))).rejects.toThrow('last profile');
  expect(selectProfiles(store.getState())).toHaveLength(1);
});

test.each([
  { primary: anna, secondary: clara, passPriceCents: 78_900, savedAmountCents: 6_703 },
  { primary: clara, secondary: anna, passPriceCents: 15_500, savedAmountCents: 4_003 },
])(
  'mergeProfiles keeps the lower id with the name, pass and shared amount of $primary.name',
  async ({ primary, secondary, ...expectedSavings }) => {
    const store = await createFamilyStore([
      createVisit({ attendees: [createAttendee(anna, 6_700), createAttendee(clara, 4_000)] }),
      createVisit({ attendees: [createAttendee(anna, 1)] }),
    ]);
    await store.dispatch(mergeProfiles(primary.id, secondary.id));
    const offlineVisit = createVisit({ attendees: [createAttendee(clara, 2)] });
    await store.dispatch(writeEntries(() => [{ record: offlineVisit, isPending: false }]));

    expect(store.getState().records.tables.profile).toMatchObject({
      [anna.id]: { name: primary.name, color: primary.color },
      [clara.id]: { isDeleted: true, mergedIntoId: anna.id },
    });
    expect(selectSavings(store.getState(), SEASON_ID, anna.id)).toMatchObject({
      ...expectedSavings,
      visitCount: 3,
    });
  },
);

test('saveProfile without a pass also removes the pass of a merged profile', async () => {
  const store = await createFamilyStore();
  await store.dispatch(mergeProfiles(anna.id, ben.id));
  const passes = [{ targetId: SEASON_ID, terms: undefined }];
  await store.dispatch(
    saveProfile({ name: 'Anna', color: anna.color, ticketType: 'adult', passes }, anna.id),
  );
  expect(selectSavings(store.getState(), SEASON_ID, anna.id).hasPass).toBe(false);
});

test('selectMergeOffer offers same-named profiles until the pair is dismissed', async () => {
  const store = await createFamilyStore([{ ...anna, id: 'second', name: 'ANNA', createdAt: 9 }]);
  const offeredPair = selectMergeOffer(store.getState());
  expect(offeredPair).toMatchObject({ primary: { id: anna.id }, secondary: { id: 'second' } });
  await store.dispatch(dismissMergeOffer(offeredPair));
  expect(selectMergeOffer(store.getState())).toBeUndefined();
});
