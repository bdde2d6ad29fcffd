import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { compareByCreation } from '../../domain/ordering';
import { resolveProfileAliases } from '../../domain/profileAliases';
import { listLiveRecords } from '../../domain/records';
import { selectProState, selectProUnlocked } from '../pro/proState';
import type { RootState } from '../storeTypes';

const selectProfileTable = (state: RootState) => state.records.tables.profile;

export const selectProfiles = createSelector([selectProfileTable], (table) =>
  listLiveRecords(table).sort(compareByCreation),
);

export const selectProfilesById = createSelector(
  [selectProfiles],
  (profiles) => new Map(profiles.map((profile) => [profile.id, profile])),
);

/** Keeps its identity when a profile is only edited, so the ledgers stay cached. */
export const selectProfileAliases = createSelector([selectProfileTable], resolveProfileAliases, {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

/** Profiles that may join new visits: all with Pro, otherwise the chosen one, by default the oldest. */
export const selectSelectableProfiles = createSelector(
  [
    selectProfiles,
    selectProfileAliases,
    selectProUnlocked,
    (state: RootState) => selectProState(state).freeProfileId,
  ],
  (profiles, aliases, proUnlocked, freeProfileId) => {
    if (proUnlocked) return profiles;
    const chosenId = aliases[freeProfileId ?? ''] ?? profiles[0]?.id;
    return profiles.filter((profile) => profile.id === chosenId);
  },
);

export function selectHasProfile(state: RootState): boolean {
  return selectProfiles(state).length > 0;
}
