import { createSelector } from '@reduxjs/toolkit';

import type { IsoDate } from '../../domain/isoDate';
import { resolveProfileReferences } from '../../domain/profileAliases';
import { listLiveRecords, type Season } from '../../domain/records';
import { compareSeasons, findCurrentSeason, findSeasonByDate } from '../../domain/seasons';
import { selectToday } from '../runtimeSlice';
import type { RootState } from '../storeTypes';
import { selectProfileAliases } from './profileSelectors';

/** In chronological order. */
export const selectSeasons = createSelector(
  [(state: RootState) => state.records.tables.season],
  (table) => listLiveRecords(table).sort(compareSeasons),
);

export function selectSeasonById(
  state: RootState,
  seasonId: string | undefined,
): Season | undefined {
  return selectSeasons(state).find((season) => season.id === seasonId);
}

export function selectSeasonByDate(state: RootState, date: IsoDate): Season | undefined {
  return findSeasonByDate(selectSeasons(state), date);
}

/** The season that Home shows. It can be closed, and today can lie outside it. */
export function selectCurrentSeason(state: RootState): Season | undefined {
  return findCurrentSeason(selectSeasons(state), selectToday(state));
}

/** At most one pass per live profile. */
export const selectSeasonPasses = createSelector(
  [
    (state: RootState) => state.records.tables.seasonPass,
    selectProfileAliases,
    (_state: RootState, seasonId: string | undefined) => seasonId,
  ],
  (table, aliases, seasonId) =>
    resolveProfileReferences(
      listLiveRecords(table).filter((pass) => pass.seasonId === seasonId),
      aliases,
    ),
);
