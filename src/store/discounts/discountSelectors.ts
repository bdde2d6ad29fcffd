import { createSelector } from '@reduxjs/toolkit';

import { catalog } from '../../data/catalog';
import { matchCatalogSeason } from '../../domain/catalog';
import { resolvePartnerBonuses } from '../../domain/discounts/partnerBonuses';
import { selectSeasonById } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

/** Arguments: `(state, seasonId)`. */
export const selectPartnerBonuses = createSelector(
  [(state: RootState) => state.records.tables.partnerBonus, selectSeasonById],
  (table, season) =>
    season ? resolvePartnerBonuses(matchCatalogSeason(catalog, season), table, season.id) : [],
);
