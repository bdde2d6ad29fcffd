import type { Destination } from '../destinations';
import type { Category } from '../enums';
import { getIsoMonth, type IsoMonth } from '../isoDate';
import { getTotals, type DayLedger, type Totals } from '../ledger';
import type { Visit } from '../records';
import { hasAttendee } from './duplicateVisits';

export interface VisitFilter {
  profileId?: string;
  category?: Category;
}

export type VisitListItem =
  | ({ type: 'month'; key: string; month: IsoMonth } & Totals)
  | { type: 'visit'; key: string; visit: Visit };

/** Lazily groups chronological `days` by month; months and their days are yielded latest first. */
function* iterateMonths(days: readonly DayLedger[]): Generator<[IsoMonth, DayLedger[]]> {
  let endIndex = days.length;
  for (let lastDay = days.at(-1); lastDay; lastDay = days[endIndex - 1]) {
    const month = getIsoMonth(lastDay.date);
    let startIndex = endIndex - 1;
    while (days[startIndex - 1]?.date.startsWith(month)) startIndex -= 1;
    yield [month, days.slice(startIndex, endIndex).reverse()];
    endIndex = startIndex;
  }
}

/**
 * Returns the latest `maximumVisitCount` visits that match `filter`, each month preceded by its
 * complete totals. Months beyond that count are not read.
 */
export function buildVisitList(
  days: readonly DayLedger[],
  destinationsById: ReadonlyMap<string, Destination>,
  { profileId, category }: VisitFilter,
  maximumVisitCount: number,
): { items: VisitListItem[]; hasMore: boolean } {
  const matchesCategory = (destinationId: string) =>
    !category || (destinationsById.get(destinationId)?.category ?? 'other') === category;
  const matchesFilter = (visit: Visit) =>
    matchesCategory(visit.destinationId) && (!profileId || hasAttendee(visit, profileId));
  const listMatchingTotals = (day: DayLedger) =>
    category
      ? [...day.byDestinationId].flatMap(([id, totals]) => (matchesCategory(id) ? [totals] : []))
      : [day];
  const sumTotals = (monthDays: DayLedger[]) =>
    monthDays
      .flatMap(listMatchingTotals)
      .map((totals) => getTotals(totals, profileId))
      .reduce(
        (sum, totals) => ({
          savedAmountCents: sum.savedAmountCents + totals.savedAmountCents,
          visitCount: sum.visitCount + totals.visitCount,
        }),
        getTotals(undefined),
      );

  const items: VisitListItem[] = [];
  let visitCount = 0;
  for (const [month, monthDays] of iterateMonths(days)) {
    const headerIndex = items.length;
    for (const day of monthDays) {
      for (const visit of day.visits.concat(day.orphanedVisits).filter(matchesFilter).reverse()) {
        if (visitCount === maximumVisitCount) return { items, hasMore: true };
        if (items.length === headerIndex)
          items.push({ type: 'month', key: `month:${month}`, month, ...sumTotals(monthDays) });
        items.push({ type: 'visit', key: visit.id, visit });
        visitCount += 1;
      }
    }
  }
  return { items, hasMore: false };
}
