import { createSelector } from '@reduxjs/toolkit';

import { catalog } from '../../data/catalog';
import { matchCatalogSeason } from '../../domain/catalog';
import { resolveDestinations, type Destination } from '../../domain/destinations';
import { resolveFares } from '../../domain/fares';
import { compareNames } from '../../domain/ordering';
import { listProductOptions } from '../../domain/productOptions';
import type { RootState } from '../storeTypes';
import { selectSeasonById } from './seasonSelectors';

/** Hidden destinations included. */
export const selectDestinationsById = createSelector(
  [(state: RootState) => state.records.tables.destination],
  (table) => resolveDestinations(catalog.destinations, table),
);

export function selectDestination(
  state: RootState,
  destinationId: string,
): Destination | undefined {
  return selectDestinationsById(state).get(destinationId);
}

/** In German alphabetical order. */
export const selectVisibleDestinations = createSelector(
  [selectDestinationsById],
  (destinationsById) =>
    [...destinationsById.values()]
      .filter((destination) => !destination.isHidden)
      .sort((left, right) => compareNames(left.name, right.name)),
);

/** Arguments: `(state, seasonId, destinationId)`. */
export const selectFares = createSelector(
  [
    (state: RootState) => state.records.tables.fare,
    selectSeasonById,
    (_state: RootState, _seasonId: string | undefined, destinationId: string) => destinationId,
  ],
  (table, season, destinationId) =>
    season
      ? resolveFares(matchCatalogSeason(catalog, season), table, season.id, destinationId)
      : [],
);

/** Arguments: `(state, seasonId, destinationId)`. */
export const selectProductOptions = createSelector([selectFares], listProductOptions);
