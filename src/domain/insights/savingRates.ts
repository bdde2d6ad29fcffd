import { getPeriod, type Destination } from '../destinations';
import type { Category } from '../enums';
import { addCalendarDays, getIsoMonth, type IsoDate } from '../isoDate';
import { getTotals } from '../ledger';
import { splitIntoMonths, type MonthRange } from '../statistics/monthRanges';
import { sumTotals, sumTotalsUntil } from '../statistics/sumTotals';
import { isSufficientSample } from './remainingVisits';
import { subtractYear, type SeasonHistory } from './seasonComparison';

const MIN_OBSERVED_DAY_COUNT = 28;
/** October and most of May. October alone, with the outdoor pools closed, understates a summer. */
const REPRESENTATIVE_SUMMER_DAY_COUNT = 60;
const WINTER_SPORT_CATEGORIES: readonly Category[] = ['lift', 'ice_rink'];
const MIN_PACE_RATIO = 0.5;
const MAX_PACE_RATIO = 1.5;

export interface ProjectionInput extends SeasonHistory {
  getDestination: (destinationId: string) => Destination;
}

/** Returns the cents expected in a future `range`, or undefined when the visits do not indicate them. */
type AmountEstimator = (range: MonthRange) => number | undefined;

/** Continues this season's savings per day, separately for winter and summer. */
export function createPeriodEstimator(
  { season, ledger, today, getDestination }: ProjectionInput,
  profileId: string,
): AmountEstimator | undefined {
  if (!isSufficientSample(getTotals(ledger, profileId))) return undefined;

  const dayCounts = { winter: 0, summer: 0 };
  for (const range of splitIntoMonths({ startDate: season.startDate, endDate: today }))
    dayCounts[getPeriod(range.startDate)] += range.dayCount;

  const amountsCents = { winter: 0, summer: 0, yearRound: 0 };
  for (const { month, byDestinationId } of ledger.months) {
    const date = `${month}-01`;
    const period = getPeriod(date);
    byDestinationId.forEach((totals, destinationId) => {
      const destination = getDestination(destinationId);
      // Glacier skiing in October or May indicates neither rate.
      if (getPeriod(date, destination) !== period) return;
      const { savedAmountCents } = getTotals(totals, profileId);
      amountsCents[period] += savedAmountCents;
      if (!WINTER_SPORT_CATEGORIES.includes(destination.category))
        amountsCents.yearRound += savedAmountCents;
    });
  }

  const calculateRate = (amountCents: number, dayCount: number) =>
    amountCents / Math.max(MIN_OBSERVED_DAY_COUNT, dayCount);
  const winterRate = calculateRate(amountsCents.winter, dayCounts.winter);
  const summerRate = Math.max(
    calculateRate(amountsCents.summer, dayCounts.summer),
    dayCounts.summer < REPRESENTATIVE_SUMMER_DAY_COUNT
      ? calculateRate(amountsCents.yearRound, dayCounts.winter + dayCounts.summer)
      : 0,
  );
  return ({ startDate, dayCount }) => {
    if (getPeriod(startDate) === 'summer') return summerRate * dayCount;
    return dayCounts.winter < MIN_OBSERVED_DAY_COUNT ? undefined : winterRate * dayCount;
  };
}

/**
 * Repeats the same dates of the previous season, scaled by this season's total against it so far.
 * Undefined when the previous season is too sparse to describe this one.
 */
export function createPreviousSeasonEstimator(
  { ledger, previousLedger, today }: SeasonHistory,
  profileId: string,
): AmountEstimator | undefined {
  // The user may not have recorded visits before this month.
  const firstMonth = previousLedger?.months.find((month) => month.byProfileId.has(profileId));
  const previousTotals = getTotals(previousLedger, profileId);
  if (!previousLedger || !firstMonth || !isSufficientSample(previousTotals)) return undefined;

  const isComparable = (date: IsoDate) => getIsoMonth(subtractYear(date)) >= firstMonth.month;
  const current = sumTotals(
    ledger.days.filter(({ date }) => isComparable(date)),
    profileId,
  );
  if (current.savedAmountCents > MAX_PACE_RATIO * previousTotals.savedAmountCents) return undefined;

  const previous = sumTotalsUntil(previousLedger, subtractYear(today), profileId);
  const paceRatio = isSufficientSample(previous)
    ? current.savedAmountCents / previous.savedAmountCents
    : 1;
  const scaleFactor = Math.min(MAX_PACE_RATIO, Math.max(MIN_PACE_RATIO, paceRatio));

  return ({ startDate, endDate }) => {
    if (!isComparable(startDate)) return undefined;
    const firstDate = subtractYear(startDate);
    const followingDate = subtractYear(addCalendarDays(endDate, 1));
    const days = previousLedger.days.filter(
      ({ date }) => firstDate <= date && date < followingDate,
    );
    return scaleFactor * sumTotals(days, profileId).savedAmountCents;
  };
}
