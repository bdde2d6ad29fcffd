import fc from 'fast-check';

import {
  createDateArbitrary,
  createLedger,
  createSingleVisit,
  createVisitsArbitrary,
  season2026,
} from '../../../test/helpers/insightFactories';
import { buildCumulativeSeries, buildMonthlySeries, calculateAxisScale } from './chartSeries';

const ledger = createLedger([
  createSingleVisit('2026-10-01', 'zeughaus', 900),
  createSingleVisit('2027-01-03', 'kuehtai', 6_300),
]);

describe('buildCumulativeSeries', () => {
  it('starts at 0 and has an exact point at each required date', () => {
    const points = buildCumulativeSeries(ledger, season2026, ['2027-01-02', '2027-01-03']);
    expect(points[0]).toEqual({ date: '2026-09-30', positionRatio: 0, savedAmountCents: 0 });
    expect(points).toContainEqual({
      date: '2027-01-02',
      positionRatio: 94 / 365,
      savedAmountCents: 900,
    });
    expect(points).toContainEqual({
      date: '2027-01-03',
      positionRatio: 95 / 365,
      savedAmountCents: 7_200,
    });
  });

  it('returns two points for a season of one day', () => {
    const points = buildCumulativeSeries(
      ledger,
      { startDate: '2026-10-01', endDate: '2026-10-01' },
      ['2027-01-07'],
    );
    expect(points.map((point) => point.savedAmountCents)).toEqual([0, 900]);
  });

  it('ends at the total within 26 points for any history', () => {
    fc.assert(
      fc.property(createVisitsArbitrary(), createDateArbitrary(), (visits, today) => {
        const points = buildCumulativeSeries(createLedger(visits), season2026, [today]);
        const savedAmountCents = visits.reduce(
          (sum, visit) => sum + visit.attendees[0].savedAmountCents,
          0,
        );
        expect(points.length).toBeLessThanOrEqual(26);
        expect(points.at(-1)).toEqual({ date: '2027-09-30', positionRatio: 1, savedAmountCents });
      }),
    );
  });
});

describe('buildMonthlySeries', () => {
  it('includes the months without visits', () => {
    expect(buildMonthlySeries(ledger, season2026).map((month) => month.visitCount)).toEqual([
      1, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0,
    ]);
  });

  it('limits a season of ten years to the 18 months up to the last visit', () => {
    const months = buildMonthlySeries(ledger, { startDate: '2020-01-01', endDate: '2029-12-31' });
    expect([months.length, months.at(-1)?.month]).toEqual([18, '2027-01']);
  });
});

it.each([
  [0, 1, 2],
  [1, 1, 2],
  [7, 2, 4],
  [78_900, 20_000, 4],
  [250_001, 100_000, 3],
])('calculateAxisScale covers %i with steps of %i × %i', (maximumValue, stepValue, stepCount) => {
  expect(calculateAxisScale(maximumValue)).toEqual({ stepValue, stepCount });
});
