import fc from 'fast-check';

import { createScenarioPass, createScenarioSeason } from '../../../dev/scenarios/household';
import {
  createPartyContext,
  createSingleVisit,
  createVisitsArbitrary,
  getCatalogDestination,
  season2026,
} from '../../../test/helpers/insightFactories';
import { anna, clara } from '../../../test/helpers/recordFactories';
import { TICKET_TYPES } from '../enums';
import { checkRenewal, findPresaleReviewSeason } from './renewal';

const season2027 = createScenarioSeason('2027-10-01');
const VISITS = [
  createSingleVisit('2027-01-02', 'axamer-lizum', 6_700),
  createSingleVisit('2027-01-03', 'ski-arlberg', 8_500),
  createSingleVisit('2027-01-02', 'axamer-lizum', 4_000, clara),
  createSingleVisit('2027-01-03', 'ski-arlberg', 5_100, clara),
];
const YOUTH_PASSES = { [clara.id]: { ticketType: 'youth', priceCents: 38_900 } } as const;

function runCheck(overrides: Partial<Parameters<typeof checkRenewal>[0]> = {}, visits = VISITS) {
  return checkRenewal({
    ...createPartyContext(visits),
    getDestination: getCatalogDestination,
    nextSeasonPasses: [],
    passesByProfileId: {},
    excludedDestinationIds: [],
    ...overrides,
  });
}

describe('checkRenewal', () => {
  it('sets the visits against the current pass prices by default', () => {
    expect(runCheck()).toMatchObject({
      profiles: [
        { valueCents: 15_200, priceCents: 78_900 },
        { valueCents: 9_100, priceCents: 15_500 },
      ],
      household: { valueCents: 24_300, priceCents: 94_400 },
    });
  });

  it('prefers an assumed pass to the next season’s, and that one to the current pass', () => {
    const nextSeasonPasses = [anna, clara].map((profile) =>
      createScenarioPass(season2027, profile, 82_000),
    );
    expect(
      runCheck({ nextSeasonPasses, passesByProfileId: YOUTH_PASSES }).household.priceCents,
    ).toBe(120_900);
  });

  it('reprices the visits of a child at the youth fares of €53.50 and €78', () => {
    expect(runCheck({ passesByProfileId: YOUTH_PASSES }).profiles[1]).toMatchObject({
      valueCents: 13_150,
      isRepriced: true,
    });
  });

  it('reprices an edited amount in proportion and keeps an amount without a fare', () => {
    const visits = [
      createSingleVisit('2027-01-02', 'axamer-lizum', 2_000, clara),
      createSingleVisit('2027-01-03', 'ski-arlberg', 0, clara),
      createSingleVisit('2027-01-04', 'voegelsberg', 1_000, clara),
    ];
    expect(runCheck({ passesByProfileId: YOUTH_PASSES }, visits).household.valueCents).toBe(3_675);
  });

  it('omits excluded destinations with and without repricing', () => {
    const { profiles } = runCheck({
      passesByProfileId: YOUTH_PASSES,
      excludedDestinationIds: ['ski-arlberg'],
    });
    expect(profiles.map(({ valueCents }) => valueCents)).toEqual([6_700, 5_350]);
  });

  it('returns an integer that an exclusion never raises, for any history and ticket type', () => {
    fc.assert(
      fc.property(
        createVisitsArbitrary(),
        fc.constantFrom(...TICKET_TYPES),
        (visits, ticketType) => {
          const passesByProfileId = { [clara.id]: { ticketType, priceCents: 0 } };
          const { valueCents } = runCheck({ passesByProfileId }, visits).household;
          expect(Number.isSafeInteger(valueCents)).toBe(true);
          expect(
            runCheck({ passesByProfileId, excludedDestinationIds: ['axamer-lizum'] }, visits)
              .household.valueCents,
          ).toBeLessThanOrEqual(valueCents);
        },
      ),
    );
  });
});

it.each([
  ['2027-09-30', undefined],
  ['2027-10-01', '2026/27'],
  ['2027-10-31', '2026/27'],
  ['2027-11-01', undefined],
  ['2026-10-15', undefined],
])('findPresaleReviewSeason on %s returns %s', (today, expectedLabel) => {
  expect(findPresaleReviewSeason([season2026, season2027], today)?.label).toBe(expectedLabel);
});
