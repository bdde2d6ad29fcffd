import { createScenarioSeason } from '../../../dev/scenarios/household';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, ben, clara } from '../../../test/helpers/recordFactories';
import { catalog } from '../../data/catalog';
import { filterBonuses } from '../../domain/discounts/bonusFilters';
import { createBonusCopyChanges } from '../../domain/discounts/createBonusCopyChanges';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { commitChanges } from '../records/recordThunks';
import { selectSavings } from '../selectors/ledgerSelectors';
import { selectSeasons } from '../selectors/seasonSelectors';
import {
  selectBonusResets,
  selectBonusUses,
  selectPartnerBonus,
  selectPartnerBonuses,
  selectSeasonBonusUses,
} from './discountSelectors';
import { deleteBonus, recordBonusUses, saveBonus } from './discountThunks';

const seasonId = 'season-2026';
const cinema = { id: `${seasonId}~metropol-kino`, seasonId };
const football = { id: `${seasonId}~wsg-tirol`, seasonId };
const today = '2027-01-07';

let store;
beforeEach(async () => {
  ({ store } = await createTestStore({ scenario: 'family' }));
});

const getBonus = (id: string) => selectPartnerBonus(store.getState(), id);
const recordUses = (bonus, ...profiles) =>
  store.dispatch(
    recordBonusUses(bonus.id, {
      profileIds: profiles.map(({ id }) => id),
      date: today,
      amountCents: 260,
    }),
  );
const editCinema = () =>
  store.dispatch(
    saveBonus(
      seasonId,
      {
        title: 'Metropol Kino',
        description: getBonus(cinema.id).description.en,
        limitPerSeason: 2,
      },
      cinema.id,
    ),
  );

function startSeason(startDate: string) {
  const season = createScenarioSeason(startDate);
  return store.dispatch(
    commitChanges((state) => [
      createSaveChange(season),
      ...createBonusCopyChanges(
        catalog,
        state.records.tables.partnerBonus,
        selectSeasons(state).at(-1),
        season.id,
      ),
    ]),
  );
}

test('uses are recorded per profile, stay out of the savings and can be undone', async () => {
  const undoChanges = await recordUses(cinema, anna, ben);
  expect(selectBonusUses(store.getState(), cinema)).toHaveLength(2);
  expect(selectSavings(store.getState(), seasonId).savedAmountCents).toBe(0);
  await store.dispatch(commitChanges(undoChanges));
  expect(selectBonusUses(store.getState(), cinema)).toEqual([]);
});

test('uses follow a merged profile and omit a deleted one', async () => {
  await recordUses(cinema, anna, ben, clara);
  await store.dispatch(
    commitChanges([createDeleteChange(ben, anna.id), createDeleteChange(clara)]),
  );
  expect(selectBonusUses(store.getState(), cinema).map((use) => use.profileId)).toEqual([
    anna.id,
    anna.id,
  ]);
});

test('deleting a bonus deletes only its uses, and a reset restores the catalog', async () => {
  const expectedBonuses = selectPartnerBonuses(store.getState(), seasonId);
  await recordUses(football, anna);
  await recordUses(cinema, anna);
  await editCinema();
  await store.dispatch(deleteBonus(football));
  expect(getBonus(football.id)).toBeUndefined();
  expect(selectSeasonBonusUses(store.getState(), seasonId)).toMatchObject([{ bonusId: cinema.id }]);

  await store.dispatch(
    commitChanges(selectBonusResets(store.getState(), seasonId).map(({ change }) => change)),
  );
  expect(selectPartnerBonuses(store.getState(), seasonId)).toEqual(expectedBonuses);
});

test('custom, edited and deleted bonuses carry over two seasons, bilingual and without uses', async () => {
  const { description } = getBonus(cinema.id);
  await editCinema();
  await recordUses(cinema, anna);
  await store.dispatch(deleteBonus(football));
  await store.dispatch(saveBonus(seasonId, { title: 'Kletterhalle', description: 'Mittwochs' }));
  await startSeason('2027-10-01');
  await startSeason('2028-10-01');

  const bonuses = selectPartnerBonuses(store.getState(), 'season-2028');
  expect(bonuses).toHaveLength(53);
  expect(getBonus('season-2028~wsg-tirol')).toBeUndefined();
  expect(getBonus('season-2028~metropol-kino')).toMatchObject({
    description,
    limitPerSeason: 2,
    termsSeason: '2026/27',
  });
  expect(bonuses.filter((bonus) => bonus.description.de === bonus.description.en)).toMatchObject([
    { title: 'Kletterhalle' },
  ]);
  expect(selectSeasonBonusUses(store.getState(), 'season-2028')).toEqual([]);
  // A generated tombstone must not outrank an edit from another device.
  expect(store.getState().records.tables.partnerBonus['season-2028~wsg-tirol'].updatedAt).toBe(0);
});

test('filterBonuses lists used bonuses first and expired ones last', async () => {
  await recordUses(football, anna);
  await store.dispatch(saveBonus(seasonId, { title: 'Kletterhalle', description: '' }));
  const state = store.getState();
  const listTitles = (filter) =>
    filterBonuses(
      selectPartnerBonuses(state, seasonId),
      selectSeasonBonusUses(state, seasonId),
      filter,
      today,
    ).map(({ title }) => title);

  expect(listTitles('all')[0]).toBe('WSG Tirol');
  expect(listTitles('all').slice(-2)).toEqual([
    'IBSF Bob- und Skeleton-Weltcup',
    'Silvretta Therme',
  ]);
  expect(listTitles('valid')).toHaveLength(51);
  expect(listTitles('used')).toEqual(['WSG Tirol']);
  expect(listTitles('custom')).toEqual(['Kletterhalle']);
});
