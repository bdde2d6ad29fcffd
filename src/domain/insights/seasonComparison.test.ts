import fc from 'fast-check';

import { createScenarioSeason } from '../../../dev/scenarios/household';
import {
  createDateArbitrary,
  createLedger,
  createSingleVisit,
  createVisitsArbitrary,
  season2026,
} from '../../../test/helpers/insightFactories';
import { clara } from '../../../test/helpers/recordFactories';
import { compareWithPreviousSeason, findPriorYearSeason, subtractYear } from './seasonComparison';

const history = {
  season: season2026,
  ledger: createLedger([createSingleVisit('2026-12-20', 'axamer-lizum', 6_700)]),
  previousLedger: createLedger([
    createSingleVisit('2026-01-07', 'kuehtai', 6_000),
    createSingleVisit('2026-01-08', 'kuehtai', 6_100),
  ]),
  today: '2027-01-07',
};

describe('compareWithPreviousSeason', () => {
  it('includes the same day of the previous season and excludes the next one', () => {
    expect(compareWithPreviousSeason(history)).toMatchObject({
      previousDate: '2026-01-07',
      differenceCents: 700,
    });
  });

  it('compares whole seasons after the season has ended', () => {
    expect(compareWithPreviousSeason({ ...history, today: '2028-01-07' })).toMatchObject({
      date: '2027-09-30',
      differenceCents: -5_400,
    });
  });

  it('returns undefined without a previous season or a visit of the profile in it', () => {
    expect(compareWithPreviousSeason({ ...history, previousLedger: undefined })).toBeUndefined();
    expect(compareWithPreviousSeason(history, clara.id)).toBeUndefined();
  });

  it('finds no difference between identical seasons on any day', () => {
    fc.assert(
      fc.property(createVisitsArbitrary(), createDateArbitrary(), (visits, today) => {
        fc.pre(visits.length > 0);
        const previousLedger = createLedger(
          visits.map((visit) => ({ ...visit, date: subtractYear(visit.date) })),
        );
        expect(
          compareWithPreviousSeason({
            ...history,
            ledger: createLedger(visits),
            previousLedger,
            today,
          })?.differenceCents,
        ).toBe(0);
      }),
    );
  });
});

it('subtractYear maps 29 February to 28 February', () => {
  expect(subtractYear('2028-02-29')).toBe('2027-02-28');
});

it('findPriorYearSeason returns the preceding year and never an older one', () => {
  const [season2024, season2025] = ['2024-10-01', '2025-10-01'].map(createScenarioSeason);
  expect(findPriorYearSeason([season2024, season2025, season2026], season2026)).toBe(season2025);
  expect(findPriorYearSeason([season2024, season2026], season2026)).toBeUndefined();
});
