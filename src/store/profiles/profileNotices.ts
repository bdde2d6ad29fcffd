import { createSelector } from '@reduxjs/toolkit';

import {
  getPairKey,
  listSameNamePairs,
  type ProfilePair,
} from '../../domain/household/profileMerge';
import { defineDeviceValue } from '../device/defineDeviceValue';
import { selectProState, selectProUnlocked } from '../pro/proState';
import { selectProfileAliases, selectProfiles } from '../selectors/profileSelectors';
import type { AppThunk, RootState } from '../storeTypes';

const { selectValue: selectMergeOffers, updateValue: updateMergeOffers } = defineDeviceValue<{
  dismissedPairKeys: string[];
}>('profileMergeOffers', { dismissedPairKeys: [] });

/** The first pair of same-named profiles that the user has not chosen to keep separate. */
export const selectMergeOffer = createSelector(
  [selectProfiles, selectMergeOffers],
  (profiles, { dismissedPairKeys }) =>
    listSameNamePairs(profiles).find((pair) => !dismissedPairKeys.includes(getPairKey(pair))),
);

export function dismissMergeOffer(pair: ProfilePair): AppThunk {
  return updateMergeOffers(({ dismissedPairKeys }) => ({
    dismissedPairKeys: [...dismissedPairKeys, getPairKey(pair)],
  }));
}

export function selectHasLockedProfiles(state: RootState): boolean {
  return !selectProUnlocked(state) && selectProfiles(state).length > 1;
}

export function selectIsFreeProfileChosen(state: RootState): boolean {
  const { freeProfileId } = selectProState(state);
  return freeProfileId !== null && freeProfileId in selectProfileAliases(state);
}
