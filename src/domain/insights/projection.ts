import { addCalendarDays, countDaysBetween, type IsoDate } from '../isoDate';
import { splitIntoMonths, type MonthRange } from '../statistics/monthRanges';
import {
  createPeriodEstimator,
  createPreviousSeasonEstimator,
  type ProjectionInput,
} from './savingRates';

const ROUNDING_STEP_CENTS = 1_000;
/** Months without an estimate that may count as 0: October and November precede most skiers' first visit. */
const MAX_UNKNOWN_MONTH_COUNT = 2;
/** Factors applied to the savings still to come. They are a convention, not a confidence interval. */
const SCENARIO_FACTORS = { low: 0.75, expected: 1, high: 1.25 };
export type ProjectionScenario = keyof typeof SCENARIO_FACTORS;

export interface Projection {
  /** `previousSeason` when that season determined at least one month. */
  basis: 'previousSeason' | 'periods';
  /** From tomorrow to the end of the season. */
  months: (MonthRange & { expectedCents: number })[];
}

function estimateProfileAmounts(input: ProjectionInput, ranges: MonthRange[], profileId: string) {
  const estimateFromPreviousSeason = createPreviousSeasonEstimator(input, profileId);
  const estimateFromPeriods = createPeriodEstimator(input, profileId);
  const previousAmounts = ranges.map((range) => estimateFromPreviousSeason?.(range));
  const amountsCents = ranges.map(
    (range, index) => previousAmounts[index] ?? estimateFromPeriods?.(range),
  );
  const usesPreviousSeason = previousAmounts.some((amountCents) => amountCents !== undefined);
  const unknownMonthCount = amountsCents.filter((amountCents) => amountCents === undefined).length;
  return unknownMonthCount <= (usesPreviousSeason ? MAX_UNKNOWN_MONTH_COUNT : 0)
    ? [{ usesPreviousSeason, amountsCents }]
    : [];
}

/**
 * Sums the savings that `profileIds` can expect for the rest of the season. A profile with too few
 * visits adds nothing. Returns undefined when that applies to all, or when no day remains.
 */
export function projectSavings(
  input: ProjectionInput,
  profileIds: readonly string[],
): Projection | undefined {
  const { season, today } = input;
  if (today < season.startDate || today >= season.endDate) return undefined;
  const ranges = splitIntoMonths({ startDate: addCalendarDays(today, 1), endDate: season.endDate });
  const estimates = profileIds.flatMap((id) => estimateProfileAmounts(input, ranges, id));
  if (estimates.length === 0) return undefined;
  return {
    basis: estimates.some((estimate) => estimate.usesPreviousSeason) ? 'previousSeason' : 'periods',
    months: ranges.map((range, index) => ({
      ...range,
      expectedCents: estimates.reduce(
        (sum, { amountsCents }) => sum + (amountsCents[index] ?? 0),
        0,
      ),
    })),
  };
}

/** Returns the cents projected from tomorrow up to and including `date`. */
export function calculateProjectedCents(
  { months }: Projection,
  scenario: ProjectionScenario,
  date: IsoDate,
): number {
  let sumCents = 0;
  for (const { startDate, endDate, dayCount, expectedCents } of months) {
    if (endDate <= date) sumCents += expectedCents;
    else if (startDate <= date)
      sumCents += (expectedCents * (countDaysBetween(startDate, date) + 1)) / dayCount;
  }
  return Math.round(sumCents * SCENARIO_FACTORS[scenario]);
}

/** Returns the first day on which the projection reaches a positive `remainingCents`, if any. */
export function findProjectedBreakEvenDate(
  { months }: Projection,
  scenario: ProjectionScenario,
  remainingCents: number,
): IsoDate | undefined {
  let outstandingCents = remainingCents / SCENARIO_FACTORS[scenario];
  for (const { startDate, dayCount, expectedCents } of months) {
    if (outstandingCents > 0 && outstandingCents <= expectedCents)
      return addCalendarDays(
        startDate,
        Math.ceil((outstandingCents / expectedCents) * dayCount) - 1,
      );
    outstandingCents -= expectedCents;
  }
  return undefined;
}

/** Returns the end-of-season total, rounded outwards to €10 but never below `savedAmountCents`. */
export function calculateTotalRange(
  { months }: Projection,
  savedAmountCents: number,
): { lowCents: number; highCents: number } {
  const expectedCents = months.reduce((sum, month) => sum + month.expectedCents, 0);
  if (expectedCents === 0) return { lowCents: savedAmountCents, highCents: savedAmountCents };
  const countSteps = (scenario: ProjectionScenario) =>
    (savedAmountCents + Math.round(expectedCents * SCENARIO_FACTORS[scenario])) /
    ROUNDING_STEP_CENTS;
  return {
    lowCents: Math.max(savedAmountCents, Math.floor(countSteps('low')) * ROUNDING_STEP_CENTS),
    highCents: Math.ceil(countSteps('high')) * ROUNDING_STEP_CENTS,
  };
}
