import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { catalog } from '../../data/catalog';
import { matchCatalogSeason } from '../../domain/catalog';
import type { Destination } from '../../domain/destinations';
import { CATEGORIES } from '../../domain/enums';
import { createFareResetChange, listOverriddenFares } from '../../domain/explore/fareChanges';
import { listCatalogFares } from '../../domain/fares';
import { compareNames } from '../../domain/ordering';
import { listLiveRecords } from '../../domain/records';
import {
  selectDestinationsById,
  selectFares,
  selectVisibleDestinations,
} from '../selectors/destinationSelectors';
import { selectDayLedgers, selectLedger } from '../selectors/ledgerSelectors';
import { selectCurrentSeason, selectSeasonById } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

const RECENT_DESTINATION_COUNT = 6;

export function selectCurrentLedger(state: RootState) {
  return selectLedger(state, selectCurrentSeason(state)?.id);
}

/** Keeps its identity on a repeat visit, so that the map's pins are not rebuilt. */
export const selectVisitedDestinationIds = createSelector(
  [selectCurrentLedger],
  (ledger) => [...ledger.byDestinationId.keys()],
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** In German alphabetical order. */
export const selectHiddenDestinations = createSelector(
  [selectDestinationsById],
  (destinationsById) =>
    [...destinationsById.values()]
      .filter(({ isHidden }) => isHidden)
      .sort((left, right) => compareNames(left.name, right.name)),
);

/** The categories that have a visible destination. */
export const selectUsedCategories = createSelector([selectVisibleDestinations], (destinations) =>
  CATEGORIES.filter((category) =>
    destinations.some((destination) => destination.category === category),
  ),
);

/** Visible destinations by their latest visit, across seasons. */
export const selectRecentDestinations = createSelector(
  [selectDayLedgers, selectDestinationsById],
  (days, destinationsById) => {
    const destinations = new Set<Destination>();
    for (const day of [...days].reverse()) {
      for (const destinationId of [...day.byDestinationId.keys()].reverse()) {
        const destination = destinationsById.get(destinationId);
        if (destination && !destination.isHidden) destinations.add(destination);
        if (destinations.size === RECENT_DESTINATION_COUNT) return [...destinations];
      }
    }
    return [...destinations];
  },
);

/** Arguments: `(state, destinationId)`. True when a visit or a trip refers to the destination. */
export const selectIsDestinationReferenced = createSelector(
  [
    selectDayLedgers,
    (state: RootState) => state.records.tables.trip,
    (_state: RootState, destinationId: string) => destinationId,
  ],
  (days, tripTable, destinationId) =>
    days.some((day) => day.byDestinationId.has(destinationId)) ||
    listLiveRecords(tripTable).some((trip) => trip.destinationId === destinationId),
);

/** Arguments: `(state, seasonId, destinationId)`. Empty when no catalog fare is corrected or removed. */
export const selectFareResetChanges = createSelector(
  [
    selectFares,
    selectSeasonById,
    (_state: RootState, _seasonId: string, destinationId: string) => destinationId,
  ],
  (fares, season, destinationId) => {
    if (!season) return [];
    const catalogMatch = matchCatalogSeason(catalog, season);
    return listOverriddenFares(listCatalogFares(catalogMatch, season.id, destinationId), fares).map(
      (fare) => createFareResetChange(fare, catalogMatch.catalogSeason.label),
    );
  },
);
