import { addCalendarDays, countDaysBetween, type IsoDate } from '../isoDate';
import { getTotals, type Ledger } from '../ledger';
import { containsDate, type DateRange } from '../seasons';
import { splitIntoMonths } from './monthRanges';
import type { MonthTotals } from './rankings';
import { sumTotalsUntil } from './sumTotals';

/** gifted-charts mounts three views per point. */
const SAMPLE_INTERVAL_COUNT = 24;
const MAX_MONTH_COUNT = 18;
const MAX_AXIS_STEP_COUNT = 5;

export interface CumulativePoint {
  date: IsoDate;
  /** Position in the season: 0 before its first day, 1 at its last day. */
  positionRatio: number;
  savedAmountCents: number;
}

/** Samples the running total at a fixed number of dates, and at each of `requiredDates` in `season`. */
export function buildCumulativeSeries(
  ledger: Ledger,
  season: DateRange,
  requiredDates: readonly IsoDate[],
  profileId?: string,
): CumulativePoint[] {
  const originDate = addCalendarDays(season.startDate, -1);
  const dayCount = countDaysBetween(originDate, season.endDate);
  const dayOffsets = new Set([
    ...Array.from({ length: SAMPLE_INTERVAL_COUNT + 1 }, (_, index) =>
      Math.round((index * dayCount) / SAMPLE_INTERVAL_COUNT),
    ),
    ...requiredDates
      .filter((date) => containsDate(season, date))
      .map((date) => countDaysBetween(originDate, date)),
  ]);
  return [...dayOffsets]
    .sort((left, right) => left - right)
    .map((dayOffset) => {
      const date = addCalendarDays(originDate, dayOffset);
      const { savedAmountCents } = sumTotalsUntil(ledger, date, profileId);
      return { date, positionRatio: dayOffset / dayCount, savedAmountCents };
    });
}

/** Lists every month of `season`. Of a longer season, the `MAX_MONTH_COUNT` months up to the last visit. */
export function buildMonthlySeries(
  ledger: Ledger,
  season: DateRange,
  profileId?: string,
): MonthTotals[] {
  const ledgersByMonth = new Map(ledger.months.map((month) => [month.month, month]));
  const series = splitIntoMonths(season).map(({ month }) => {
    const { savedAmountCents, visitCount } = getTotals(ledgersByMonth.get(month), profileId);
    return { month, savedAmountCents, visitCount };
  });
  const endIndex = Math.max(
    MAX_MONTH_COUNT,
    series.findLastIndex(({ visitCount }) => visitCount > 0) + 1,
  );
  return series.slice(endIndex - MAX_MONTH_COUNT, endIndex);
}

interface AxisScale {
  stepValue: number;
  stepCount: number;
}

/** Returns an axis from 0 to at least `maximumValue`, in integer steps of 1, 2 or 5 times a power of ten. */
export function calculateAxisScale(maximumValue: number): AxisScale {
  const minimumStep = Math.max(1, maximumValue / MAX_AXIS_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const stepValue =
    magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
  return { stepValue, stepCount: Math.max(2, Math.ceil(maximumValue / stepValue)) };
}
