import fc from 'fast-check';

import {
  createDateArbitrary,
  createLedger,
  createSingleVisit,
  createVisitsArbitrary,
  getCatalogDestination,
  season2026,
} from '../../../test/helpers/insightFactories';
import { anna, clara } from '../../../test/helpers/recordFactories';
import { addCalendarDays } from '../isoDate';
import type { Visit } from '../records';
import {
  calculateProjectedCents,
  calculateTotalRange,
  findProjectedBreakEvenDate,
  projectSavings,
} from './projection';
import { subtractYear } from './seasonComparison';

function createMonthlyVisits(
  destinationId: string,
  amountCents: number,
  months: number[],
  days = ['05', '12', '19', '26'],
) {
  return months.flatMap((month) =>
    days.map((day) =>
      createSingleVisit(
        `${month >= 10 ? 2026 : 2027}-${String(month).padStart(2, '0')}-${day}`,
        destinationId,
        amountCents,
      ),
    ),
  );
}

const skier = createMonthlyVisits('axamer-lizum', 6_000, [12, 1, 2, 3]);
const swimmer = [
  ...createMonthlyVisits('hallenbad-hoettinger-au', 600, [10, 11, 12, 1, 2, 3, 4, 5, 6, 7, 8, 9]),
  ...createMonthlyVisits('freibad-tivoli', 600, [6, 7, 8]),
];
const mixed = [
  ...skier,
  ...swimmer,
  ...createMonthlyVisits('nordkette', 3_000, [10, 7, 8, 9], ['10']),
];
const visitsByHabit = { skier, swimmer, mixed };

function moveToPreviousSeason(visits: Visit[]) {
  return visits.map((visit) => ({ ...visit, date: subtractYear(visit.date) }));
}

function createProjection(visits: Visit[], today: string, previousVisits?: Visit[]) {
  const ledger = createLedger(visits.filter(({ date }) => date <= today));
  const previousLedger = previousVisits && createLedger(previousVisits);
  return projectSavings(
    { season: season2026, ledger, previousLedger, today, getDestination: getCatalogDestination },
    [anna.id, clara.id],
  );
}

function calculateExpectedCents(...parameters: Parameters<typeof createProjection>) {
  return calculateProjectedCents(createProjection(...parameters)!, 'expected', '2027-09-30');
}

describe('projectSavings without a previous season', () => {
  // By 31 January, 31 summer and 92 winter days have passed; 89 winter and 153 summer days remain.
  it.each([
    ['skier', '2027-01-31', 46_435], // 480 / 92 × 89
    ['skier', '2027-04-30', 0],
    ['swimmer', '2027-01-31', 18_907], // 72 / 92 × 89 + 96 / 123 × 153
    ['swimmer', '2027-04-30', 12_125], // 168 / 212 × 153
    ['mixed', '2027-01-31', 80_052], // 552 / 92 × 89 + 54 / 31 × 153
    ['mixed', '2027-04-30', 26_652], // 54 / 31 × 153
  ] as const)('expects a %s on %s to save %i more cents', (habit, today, expectedCents) => {
    expect(createProjection(visitsByHabit[habit], today)?.basis).toBe('periods');
    expect(calculateExpectedCents(visitsByHabit[habit], today)).toBe(expectedCents);
  });

  it('projects nothing from May for a skier, even with glacier days in October', () => {
    const visits = [...skier, ...createMonthlyVisits('stubaier-gletscher', 7_550, [10])];
    const summerMonths = createProjection(visits, '2027-01-31')!.months.slice(3);
    expect(summerMonths.map((month) => month.expectedCents)).toEqual([0, 0, 0, 0, 0]);
  });

  it('stops carrying winter swims into summer once a summer without them has been observed', () => {
    const visits = createMonthlyVisits('hallenbad-hoettinger-au', 600, [11, 12, 1]);
    expect(calculateExpectedCents(visits, '2027-06-30')).toBe(0);
  });

  it.each([
    ['two visits', skier.slice(0, 2), '2027-01-31'],
    ['27 winter days', swimmer, '2026-11-27'],
    ['the last day of the season', mixed, '2027-09-30'],
  ])('returns undefined for %s', (_condition, visits, today) => {
    expect(createProjection(visits, today)).toBeUndefined();
  });
});

describe('projectSavings with a previous season', () => {
  it.each([
    ['skier', '2027-01-31', 48_000], // 8 × 60
    ['skier', '2027-04-30', 0],
    ['swimmer', '2027-01-31', 26_400], // (32 + 12) × 6
    ['swimmer', '2027-04-30', 19_200], // (20 + 12) × 6
    ['mixed', '2027-01-31', 83_400], // 480 + 264 + 3 × 30
    ['mixed', '2027-04-30', 28_200], // 192 + 3 × 30
  ] as const)('expects a %s on %s to save %i more cents', (habit, today, expectedCents) => {
    const visits = visitsByHabit[habit];
    expect(createProjection(visits, today, moveToPreviousSeason(visits))?.basis).toBe(
      'previousSeason',
    );
    expect(calculateExpectedCents(visits, today, moveToPreviousSeason(visits))).toBe(expectedCents);
  });

  it.each([
    ['three quarters', skier.slice(2), 36_000],
    ['the lower bound of 0.5', [], 24_000],
    ['the upper bound of 1.5', [...skier, ...skier], 72_000],
  ])('scales by a pace of %s', (_pace, visits, expectedCents) => {
    expect(calculateExpectedCents(visits, '2027-01-31', moveToPreviousSeason(skier))).toBe(
      expectedCents,
    );
  });

  it('uses the period rates for the months before the first recorded visit', () => {
    const previousVisits = moveToPreviousSeason(createMonthlyVisits('freibad-tivoli', 600, [8]));
    expect(calculateExpectedCents(skier, '2027-01-31', previousVisits)).toBe(46_435 + 2_400);
  });

  it('uses the period rates when this season far exceeds the whole previous one', () => {
    const previousVisits = moveToPreviousSeason(swimmer.slice(0, 3));
    expect(createProjection(skier, '2027-01-31', previousVisits)?.basis).toBe('periods');
    expect(calculateExpectedCents(skier, '2027-01-31', previousVisits)).toBe(46_435);
  });

  it('measures the pace from the month of the first recorded visit', () => {
    // €240 in both Januaries is a pace of 1; December was not recorded in the previous season.
    const previousVisits = moveToPreviousSeason(skier.slice(4));
    expect(calculateExpectedCents(skier, '2027-01-31', previousVisits)).toBe(48_000);
  });

  it('returns undefined when neither season indicates the winter', () => {
    const previousVisits = moveToPreviousSeason(createMonthlyVisits('freibad-tivoli', 600, [8]));
    expect(createProjection(skier, '2026-12-15', previousVisits)).toBeUndefined();
  });

  it('repeats the winter of a skier who has no visit yet in October', () => {
    expect(calculateExpectedCents([], '2026-10-15', moveToPreviousSeason(skier))).toBe(96_000);
  });

  it('sums profiles that use different methods', () => {
    const previousVisits = ['01-10', '07-01', '07-02', '07-03'].map((monthDay) =>
      createSingleVisit(`2026-${monthDay}`, 'hallenbad-hoettinger-au', 270, clara),
    );
    expect(calculateExpectedCents(skier, '2027-01-31', previousVisits)).toBe(46_435 + 810);
  });
});

describe('projected figures', () => {
  // €480 saved; €240 expected in February and in March.
  const projection = createProjection(skier, '2027-01-31', moveToPreviousSeason(skier))!;

  it('calculateTotalRange spans a quarter around the remaining savings', () => {
    expect(calculateTotalRange(projection, 48_050)).toEqual({
      lowCents: 84_000,
      highCents: 109_000,
    });
  });

  it.each([
    ['high', 30_900, '2027-03-01'], // 300 in February, then 9 of 300 / 31 per day
    ['expected', 30_900, '2027-03-09'], // 240 in February, then 69 of 240 / 31 per day
    ['low', 30_900, '2027-03-23'], // 180 in February, then 129 of 180 / 31 per day
    ['low', 36_001, undefined],
    ['expected', 0, undefined],
  ] as const)(
    'findProjectedBreakEvenDate, %s, for %i cents returns %s',
    (scenario, remainingCents, expectedDate) => {
      expect(findProjectedBreakEvenDate(projection, scenario, remainingCents)).toBe(expectedDate);
    },
  );

  it('are finite, non-decreasing and never below the saved amount for any history', () => {
    const previousVisitsArbitrary = fc.option(createVisitsArbitrary('2025-10-01'), {
      nil: undefined,
      freq: 2,
    });
    fc.assert(
      fc.property(
        createVisitsArbitrary(),
        createDateArbitrary(),
        previousVisitsArbitrary,
        (visits, today, previousVisits) => {
          const result = createProjection(visits, today, previousVisits);
          fc.pre(result !== undefined);
          const { savedAmountCents } = createLedger(visits.filter(({ date }) => date <= today));
          const { lowCents, highCents } = calculateTotalRange(result, savedAmountCents);
          const amountsCents = [0, 1, 40, 200, 400].map((dayOffset) =>
            calculateProjectedCents(result, 'expected', addCalendarDays(today, dayOffset)),
          );
          expect([lowCents, highCents, ...amountsCents].every(Number.isSafeInteger)).toBe(true);
          expect(lowCents).toBeGreaterThanOrEqual(savedAmountCents);
          expect(highCents).toBeGreaterThanOrEqual(lowCents);
          expect(amountsCents[0]).toBe(0);
          expect(amountsCents).toEqual([...amountsCents].sort((left, right) => left - right));
        },
      ),
    );
  });
});
