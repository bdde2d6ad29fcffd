import { defineDeviceValue } from '../device/defineDeviceValue';
import { selectSavings } from '../selectors/ledgerSelectors';
import { selectSeasonById } from '../selectors/seasonSelectors';
import type { AppThunk, RootState } from '../storeTypes';

const { selectValue, updateValue } = defineDeviceValue<{ seasonIds: string[] }>('celebration', {
  seasonIds: [],
});

/** Whether the household's passes, which cost something, have paid off in an open season. */
export function selectHasReachedBreakEven(state: RootState, seasonId: string): boolean {
  const { breakEvenDate, passPriceCents } = selectSavings(state, seasonId);
  return (
    breakEvenDate !== null &&
    passPriceCents > 0 &&
    selectSeasonById(state, seasonId)?.status === 'active'
  );
}

export function selectIsCelebrated(state: RootState, seasonId: string): boolean {
  return selectValue(state).seasonIds.includes(seasonId);
}

export function markCelebrated(seasonId: string): AppThunk {
  return updateValue(({ seasonIds }) => ({ seasonIds: [...new Set([...seasonIds, seasonId])] }));
}
