import { createIsoDate, getYear, type IsoDate } from '../isoDate';
import { getTotals, type Ledger, type Totals } from '../ledger';
import type { Season } from '../records';
import { areRangesOverlapping, type DateRange } from '../seasons';
import { sumTotalsUntil } from '../statistics/sumTotals';

export interface SeasonComparison {
  /** Today, or the last day of a season that has ended. */
  date: IsoDate;
  previousDate: IsoDate;
  current: Totals;
  previous: Totals;
  differenceCents: number;
}

/** 29 February maps to 28 February. */
export function subtractYear(date: IsoDate): IsoDate {
  return createIsoDate(getYear(date) - 1, date.slice(5).replace('02-29', '02-28'));
}

/** Returns the season that covers the dates of `season` one year earlier. `seasons` is chronological. */
export function findPriorYearSeason(
  seasons: readonly Season[],
  season: DateRange,
): Season | undefined {
  const priorRange = {
    startDate: subtractYear(season.startDate),
    endDate: subtractYear(season.endDate),
  };
  return seasons.findLast(
    (candidate) =>
      candidate.startDate < season.startDate && areRangesOverlapping(candidate, priorRange),
  );
}

export interface SeasonHistory {
  season: DateRange;
  ledger: Ledger;
  previousLedger: Ledger | undefined;
  today: IsoDate;
}

/** Compares the totals on the same calendar day. Undefined without a visit in the previous season. */
export function compareWithPreviousSeason(
  { season, ledger, previousLedger, today }: SeasonHistory,
  profileId?: string,
): SeasonComparison | undefined {
  if (!previousLedger || getTotals(previousLedger, profileId).visitCount === 0) return undefined;
  const date = today < season.endDate ? today : season.endDate;
  const previousDate = subtractYear(date);
  const current = sumTotalsUntil(ledger, date, profileId);
  const previous = sumTotalsUntil(previousLedger, previousDate, profileId);
  return {
    date,
    previousDate,
    current,
    previous,
    differenceCents: current.savedAmountCents - previous.savedAmountCents,
  };
}
