import { createSelector } from '@reduxjs/toolkit';

import { isMemory, listYearAgoDates, type Memory } from '../../domain/memories/memories';
import { selectToday } from '../runtimeSlice';
import { selectDayLedger, selectDayLedgers } from '../selectors/ledgerSelectors';
import type { RootState } from '../storeTypes';

/** Of all seasons, newest first. */
export const selectMemories = createSelector([selectDayLedgers], (days) =>
  days.flatMap((day) => day.visits.filter(isMemory)).reverse(),
);

const selectYearAgoDates = createSelector([selectToday], listYearAgoDates);

export function selectYearAgoMemory(state: RootState): Memory | undefined {
  return selectYearAgoDates(state)
    .map((date) => selectDayLedger(state, date)?.visits.find(isMemory))
    .find(Boolean);
}

/** Arguments: `(state, missingPhotoIds)`. Omits memories whose photo is known to be absent. */
export const selectStoredMemories = createSelector(
  [selectMemories, (_state: RootState, missingPhotoIds: ReadonlySet<string>) => missingPhotoIds],
  (memories, missingPhotoIds) => memories.filter(({ photoId }) => !missingPhotoIds.has(photoId)),
);
