import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna } from '../../../test/helpers/recordFactories';
import {
  seasonCreateFormSchema,
  type SeasonCreateFormInput,
} from '../../domain/household/householdFormSchemas';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { listLiveRecords } from '../../domain/records';
import { selectPartnerBonuses } from '../discounts/discountSelectors';
import { commitChanges } from '../records/recordThunks';
import { selectFares } from '../selectors/destinationSelectors';
import { selectSeasonPasses } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';
import { deleteSeason, startSeason } from './seasonThunks';

const SOURCE_ID = 'season-2026';
const TARGET_ID = 'season-2027';
const PASS_INPUT = {
  targetId: anna.id,
  hasPass: true,
  ticketType: 'adult',
  priceText: '500.00',
} as const;
const FORM_INPUT: SeasonCreateFormInput = {
  label: '2027/28',
  startDate: '2027-10-01',
  endDate: '2028-09-30',
  passes: [PASS_INPUT],
  shouldCopyFares: true,
  shouldCopyBonuses: true,
  fareIncrease: '',
};

function startNextSeason(overrides: Partial<SeasonCreateFormInput> = {}) {
  return startSeason(seasonCreateFormSchema.parse({ ...FORM_INPUT, ...overrides }), SOURCE_ID);
}

function selectDayTicketAmounts(state: RootState, seasonId = TARGET_ID) {
  const fares = selectFares(state, seasonId, 'kuehtai').filter(
    ({ product }) => product === 'day_ticket',
  );
  return Object.fromEntries(fares.map((fare) => [fare.ticketType, fare.amountCents]));
}

/** The catalog's day tickets at Kühtai cost 6300 (adult), 5050 (youth) and 3450 (child) cents. */
async function createEditedStore() {
  const { store } = await createTestStore({ scenario: 'single' });
  await store.dispatch(
    commitChanges([
      createSaveChange({
        kind: 'fare',
        id: `${SOURCE_ID}~kuehtai.day_ticket.winter.adult`,
        seasonId: SOURCE_ID,
        destinationId: 'kuehtai',
        ticketType: 'adult',
        product: 'day_ticket',
        period: 'winter',
        amountCents: 7_000,
      }),
      createDeleteChange({ kind: 'fare', id: `${SOURCE_ID}~kuehtai.day_ticket.winter.youth` }),
      createSaveChange({
        kind: 'partnerBonus',
        id: `${SOURCE_ID}~own`,
        seasonId: SOURCE_ID,
        title: 'Bakery',
        description: '',
      }),
    ]),
  );
  return store;
}

test.each([
  [{}, { adult: 7_000, child: 3_450 }, true],
  [{ fareIncrease: '3,5 %' }, { adult: 7_245, child: 3_571 }, true],
  [
    { shouldCopyFares: false, shouldCopyBonuses: false },
    { adult: 6_300, youth: 5_050, child: 3_450 },
    false,
  ],
])(
  'startSeason with %j yields the fares %j',
  async (overrides, expectedAmounts, isBonusExpected) => {
    const store = await createEditedStore();
    await store.dispatch(startNextSeason(overrides));
    const state = store.getState();
    expect(selectDayTicketAmounts(state)).toEqual(expectedAmounts);
    expect(selectPartnerBonuses(state, TARGET_ID).some(({ title }) => title === 'Bakery')).toBe(
      isBonusExpected,
    );
    expect(selectSeasonPasses(state, TARGET_ID)).toMatchObject([{ priceCents: 50_000 }]);
  },
);

test('startSeason stamps untouched records as defaults, so that any edit outranks them', async () => {
  const store = await createEditedStore();
  await store.dispatch(startNextSeason());
  const records = Object.values(store.getState().records.tables)
    .flatMap(Object.values)
    .filter(({ id }) => id.startsWith(TARGET_ID));
  expect(records.map(({ kind, updatedAt }) => `${kind} ${updatedAt}`)).toEqual([
    'season 0',
    'seasonPass 0',
    'fare 0',
    'fare 0',
    'partnerBonus 0',
  ]);
});

test('startSeason stamps changed settings and passes as edits, and keeps the previous pass', async () => {
  const store = await createEditedStore();
  await store.dispatch(
    startNextSeason({ endDate: '2028-04-30', passes: [{ ...PASS_INPUT, ticketType: 'senior' }] }),
  );
  const { season, seasonPass, profile } = store.getState().records.tables;
  expect(season[TARGET_ID].updatedAt).toBe(Date.now());
  expect(listLiveRecords(seasonPass)).toMatchObject([
    { seasonId: SOURCE_ID, ticketType: 'adult' },
    { seasonId: TARGET_ID, ticketType: 'senior', updatedAt: Date.now() },
  ]);
  // The cascade must not revive a profile that another device deleted.
  expect(profile[anna.id]).toMatchObject({ ticketType: 'senior', updatedAt: anna.updatedAt + 1 });
});

test.each([
  [true, { adult: 7_000, child: 3_450 }],
  [false, { adult: 6_300, youth: 5_050, child: 3_450 }],
])(
  'a season that is deleted and started again with shouldCopy %s inherits nothing from the deleted one',
  async (shouldCopy, expectedAmounts) => {
    const store = await createEditedStore();
    await store.dispatch(startNextSeason({ fareIncrease: '50' }));
    await store.dispatch(deleteSeason(TARGET_ID));
    expect(selectSeasonPasses(store.getState(), TARGET_ID)).toEqual([]);

    await store.dispatch(
      startNextSeason({ shouldCopyFares: shouldCopy, shouldCopyBonuses: shouldCopy }),
    );
    const state = store.getState();
    const seasonId = `${TARGET_ID}-2`;
    expect(selectDayTicketAmounts(state, seasonId)).toEqual(expectedAmounts);
    expect(selectPartnerBonuses(state, seasonId).some(({ title }) => title === 'Bakery')).toBe(
      shouldCopy,
    );
    expect(selectSeasonPasses(state, seasonId)).toHaveLength(1);
  },
);

test.each(['-1', '100,01', 'five'])(
  'seasonCreateFormSchema rejects a fareIncrease of %s',
  (fareIncrease) => {
    const { error } = seasonCreateFormSchema.safeParse({ ...FORM_INPUT, fareIncrease });
    expect(error?.issues).toMatchObject([{ path: ['fareIncrease'] }]);
  },
);
