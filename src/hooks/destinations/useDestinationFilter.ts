import { useMemo, useState } from 'react';

import type { Category } from '../../domain/enums';
import {
  selectHiddenDestinations,
  selectUsedCategories,
} from '../../store/destinations/exploreSelectors';
import { selectVisibleDestinations } from '../../store/selectors/destinationSelectors';
import { useAppSelector } from '../storeHooks';

type DestinationFilter = Category | 'all' | 'hidden';

export interface FilterSelection {
  filter: DestinationFilter;
  /** The filters that match at least one destination. */
  filters: readonly DestinationFilter[];
  setFilter: (filter: DestinationFilter) => void;
}

/** Returns the matching destinations in German alphabetical order. A filter that becomes empty resets. */
export function useDestinationFilter(canListHidden = false) {
  const visibleDestinations = useAppSelector(selectVisibleDestinations);
  const hiddenDestinations = useAppSelector(selectHiddenDestinations);
  const categories = useAppSelector(selectUsedCategories);
  const [filter, setFilter] = useState<DestinationFilter>('all');

  const filters: DestinationFilter[] = ['all', ...categories];
  if (canListHidden && hiddenDestinations.length > 0) filters.push('hidden');
  if (!filters.includes(filter)) setFilter('all');

  const destinations = useMemo(() => {
    if (filter === 'all') return visibleDestinations;
    if (filter === 'hidden') return hiddenDestinations;
    return visibleDestinations.filter(({ category }) => category === filter);
  }, [filter, hiddenDestinations, visibleDestinations]);
  const selection: FilterSelection = { filter, filters, setFilter };
  return { destinations, selection };
}
