import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { catalog } from '../../data/catalog';
import { matchCatalogSeason } from '../../domain/catalog';
import { resolveFares } from '../../domain/fares';
import { listPassHolders, type PartyContext } from '../../domain/insights/partyContext';
import { findPriorYearSeason } from '../../domain/insights/seasonComparison';
import type { Ledger } from '../../domain/ledger';
import { listProductOptions } from '../../domain/productOptions';
import type { Season } from '../../domain/records';
import { selectToday } from '../runtimeSlice';
import { selectVisibleDestinations } from '../selectors/destinationSelectors';
import { selectLedger } from '../selectors/ledgerSelectors';
import { selectProfiles } from '../selectors/profileSelectors';
import { selectSeasonPasses, selectSeasons } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

const selectSeasonArgument = (_state: RootState, season: Season) => season;

/** Arguments: `(state, season)`. The part of a `PartyContext` that saving a visit leaves unchanged. */
export const selectPassHolderContext = createSelector(
  [
    selectSeasonArgument,
    (state: RootState, season: Season) => selectSeasonPasses(state, season.id),
    (state: RootState) => state.records.tables.fare,
    selectVisibleDestinations,
    selectProfiles,
  ],
  (season, seasonPasses, fareTable, destinations, profiles): Omit<PartyContext, 'ledger'> => {
    const catalogMatch = matchCatalogSeason(catalog, season);
    return {
      season,
      seasonPasses,
      destinations,
      profiles: listPassHolders(profiles, seasonPasses),
      getProductOptions: weakMapMemoize((destinationId: string) =>
        listProductOptions(resolveFares(catalogMatch, fareTable, season.id, destinationId)),
      ),
    };
  },
);

/** Arguments: `(state, season)`. */
const selectPriorYearSeason = createSelector(
  [selectSeasons, selectSeasonArgument],
  findPriorYearSeason,
);

export function selectPriorYearLedger(state: RootState, season: Season): Ledger | undefined {
  const priorSeason = selectPriorYearSeason(state, season);
  return priorSeason && selectLedger(state, priorSeason.id);
}

/** True when `season` is closed or its last day has passed. */
export function selectHasSeasonEnded(state: RootState, season: Season): boolean {
  return season.status === 'closed' || selectToday(state) > season.endDate;
}

export function selectNextSeasonPasses(state: RootState, season: Season) {
  const nextSeason = selectSeasons(state).find(({ startDate }) => startDate > season.endDate);
  return selectSeasonPasses(state, nextSeason?.id);
}
