import fc from 'fast-check';

import {
  createDateArbitrary,
  createLedger,
  createSingleVisit,
  createVisitsArbitrary,
} from '../../../test/helpers/insightFactories';
import { estimateRemainingVisits } from './remainingVisits';

const skiVisits = [5_500, 6_000, 6_500].map((amountCents) =>
  createSingleVisit('2027-01-05', 'axamer-lizum', amountCents),
);
const swimVisits = [500, 600, 700].map((amountCents) =>
  createSingleVisit('2027-06-05', 'freibad-tivoli', amountCents),
);

describe('estimateRemainingVisits', () => {
  it.each([
    ['winter', skiVisits, '2027-01-31', 7, 6_000],
    ['summer', [...skiVisits, ...swimVisits], '2027-07-01', 67, 600],
    ['all_year', [...skiVisits, swimVisits[1]], '2027-07-01', 9, 4_650],
  ])(
    'divides €400 by the %s average and rounds up',
    (period, visits, today, visitCount, averageCents) => {
      expect(estimateRemainingVisits(createLedger(visits), 40_000, today)).toEqual({
        period,
        visitCount,
        averageCents,
      });
    },
  );

  it('returns undefined for two visits and for visits that saved nothing', () => {
    const freeVisits = skiVisits.map(({ date }) => createSingleVisit(date, 'axamer-lizum', 0));
    expect(
      estimateRemainingVisits(createLedger(skiVisits.slice(1)), 40_000, '2027-01-31'),
    ).toBeUndefined();
    expect(estimateRemainingVisits(createLedger(freeVisits), 40_000, '2027-01-31')).toBeUndefined();
  });

  it('returns a positive integer for any history and positive remainingCents', () => {
    fc.assert(
      fc.property(
        createVisitsArbitrary(),
        fc.integer({ min: 1, max: 9_999_999 }),
        createDateArbitrary(),
        (visits, remainingCents, today) => {
          const estimate = estimateRemainingVisits(createLedger(visits), remainingCents, today);
          fc.pre(estimate !== undefined);
          expect(Number.isSafeInteger(estimate.visitCount) && estimate.visitCount > 0).toBe(true);
        },
      ),
    );
  });
});
