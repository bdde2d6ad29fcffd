import { createSelector } from '@reduxjs/toolkit';

import { catalog } from '../../data/catalog';
import { matchCatalogSeason } from '../../domain/catalog';
import {
  createBonusResetChange,
  listCatalogBonuses,
  resolvePartnerBonuses,
  type PartnerBonus,
} from '../../domain/discounts/partnerBonuses';
import { groupByKey } from '../../domain/groupByKey';
import { compareByCreation, compareStrings } from '../../domain/ordering';
import { getSeasonScopedId, getSourceId } from '../../domain/recordIds';
import { listLiveRecords, type BonusUse } from '../../domain/records';
import { findSeasonByDate } from '../../domain/seasons';
import { selectProfileAliases } from '../selectors/profileSelectors';
import { selectSeasonById, selectSeasons } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

const NO_USES: readonly BonusUse[] = [];

const selectSeasonIdArgument = (_state: RootState, seasonId: string) => seasonId;

/** Arguments: `(state, seasonId)`. */
export const selectPartnerBonuses = createSelector(
  [(state: RootState) => state.records.tables.partnerBonus, selectSeasonById],
  (table, season) =>
    season ? resolvePartnerBonuses(matchCatalogSeason(catalog, season), table, season.id) : [],
);

export function selectPartnerBonus(state: RootState, bonusId: string): PartnerBonus | undefined {
  return selectSeasons(state)
    .flatMap((season) => selectPartnerBonuses(state, season.id))
    .find(({ id }) => id === bonusId);
}

/**
 * Arguments: `(state, seasonId)`. Newest first, with `profileId` resolved to a live profile. As with
 * visits, the date decides the season.
 */
export const selectSeasonBonusUses = createSelector(
  [
    (state: RootState) => state.records.tables.bonusUse,
    selectProfileAliases,
    selectSeasons,
    selectSeasonIdArgument,
  ],
  (table, aliases, seasons, seasonId) =>
    listLiveRecords(table)
      .flatMap((use) => {
        const profileId = aliases[use.profileId];
        return profileId && findSeasonByDate(seasons, use.date)?.id === seasonId
          ? [{ ...use, profileId }]
          : [];
      })
      .sort(
        (left, right) => compareStrings(right.date, left.date) || compareByCreation(right, left),
      ),
);

const selectUsesByBonusId = createSelector(
  [selectSeasonBonusUses, selectSeasonIdArgument],
  (uses, seasonId) =>
    groupByKey(uses, ({ bonusId }) => getSeasonScopedId(seasonId, getSourceId(bonusId))),
);

export function selectBonusUses(
  state: RootState,
  { id, seasonId }: Pick<PartnerBonus, 'id' | 'seasonId'>,
): readonly BonusUse[] {
  return selectUsesByBonusId(state, seasonId).get(id) ?? NO_USES;
}

/** Arguments: `(state, seasonId)`. Each catalog bonus that the user edited or removed, with its reset. */
export const selectBonusResets = createSelector(
  [selectPartnerBonuses, selectSeasonById],
  (bonuses, season) => {
    if (!season) return [];
    const catalogMatch = matchCatalogSeason(catalog, season);
    const sourcesById = new Map(bonuses.map(({ id, source }) => [id, source]));
    return listCatalogBonuses(catalogMatch, season.id)
      .filter(({ id }) => !sourcesById.has(id) || sourcesById.get(id) === 'user')
      .map((bonus) => ({
        bonusId: bonus.id,
        isRemoved: !sourcesById.has(bonus.id),
        change: createBonusResetChange(bonus, catalogMatch.catalogSeason.label),
      }));
  },
);
