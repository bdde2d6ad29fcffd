import { CATEGORIES, type Category } from '../enums';
import type { IsoMonth } from '../isoDate';
import { getTotals, type Ledger, type Totals } from '../ledger';
import { compareStrings } from '../ordering';
import { sumTotals } from './sumTotals';

export interface MonthTotals extends Totals {
  month: IsoMonth;
}

interface DestinationTotals extends Totals {
  destinationId: string;
}

interface CategoryTotals extends Totals {
  category: Category;
}

/** Descending by saved amount, then by visit count. */
function compareTotals(left: Totals, right: Totals): number {
  return right.savedAmountCents - left.savedAmountCents || right.visitCount - left.visitCount;
}

function hasVisits({ visitCount }: Totals): boolean {
  return visitCount > 0;
}

/** Returns the month with the highest saved amount; a tie goes to more visits, then the earlier month. */
export function findBestMonth(ledger: Ledger, profileId?: string): MonthTotals | undefined {
  return ledger.months
    .map((month) => {
      const { savedAmountCents, visitCount } = getTotals(month, profileId);
      return { month: month.month, savedAmountCents, visitCount };
    })
    .filter(hasVisits)
    .sort(compareTotals)[0];
}

/** Returns at most `count` visited destinations, descending by saved amount, then by visit count. */
export function listTopDestinations(
  ledger: Ledger,
  count: number,
  profileId?: string,
): DestinationTotals[] {
  return Array.from(ledger.byDestinationId, ([destinationId, totals]) => {
    const { savedAmountCents, visitCount } = getTotals(totals, profileId);
    return { destinationId, savedAmountCents, visitCount };
  })
    .filter(hasVisits)
    .sort(
      (left, right) =>
        compareTotals(left, right) || compareStrings(left.destinationId, right.destinationId),
    )
    .slice(0, count);
}

/** Returns the visited categories, descending by saved amount. */
export function listCategoryTotals(
  ledger: Ledger,
  getDestination: (destinationId: string) => { category: Category },
  profileId?: string,
): CategoryTotals[] {
  const destinations = [...ledger.byDestinationId];
  return CATEGORIES.map((category) => ({
    category,
    ...sumTotals(
      destinations
        .filter(([destinationId]) => getDestination(destinationId).category === category)
        .map(([, totals]) => totals),
      profileId,
    ),
  }))
    .filter(hasVisits)
    .sort(compareTotals);
}
