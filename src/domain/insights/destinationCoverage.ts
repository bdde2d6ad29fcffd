import type { Destination } from '../destinations';
import { CATEGORIES, type Category } from '../enums';
import { getTotals, type Ledger } from '../ledger';

interface Coverage {
  visitedCount: number;
  totalCount: number;
}

/** Counts the visited ones among `destinations`. Categories without a destination are omitted. */
export function calculateDestinationCoverage(
  ledger: Ledger,
  destinations: readonly Destination[],
  profileId?: string,
): Coverage & { categories: (Coverage & { category: Category })[] } {
  const countVisited = (group: readonly Destination[]): Coverage => ({
    visitedCount: group.filter(
      ({ id }) => getTotals(ledger.byDestinationId.get(id), profileId).visitCount > 0,
    ).length,
    totalCount: group.length,
  });
  return {
    ...countVisited(destinations),
    categories: CATEGORIES.map((category) => ({
      category,
      ...countVisited(destinations.filter((destination) => destination.category === category)),
    })).filter(({ totalCount }) => totalCount > 0),
  };
}
