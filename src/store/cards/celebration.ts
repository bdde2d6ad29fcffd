import { defineDeviceValue } from '../device/defineDeviceValue';
import { selectSeasonPhase } from '../seasons/seasonPhaseSelectors';
import { selectSavings } from '../selectors/ledgerSelectors';
import { selectSeasonById } from '../selectors/seasonSelectors';
import type { AppThunk, RootState } from '../storeTypes';

const { selectValue, updateValue } = defineDeviceValue<{ seasonIds: string[] }>('celebration', {
  seasonIds: [],
});

/** Whether the household's passes, which cost something, have paid off in a running season. */
export function selectHasReachedBreakEven(state: RootState, seasonId: string): boolean {
  const { breakEvenDate, passPriceCents } = selectSavings(state, seasonId);
  const season = selectSeasonById(state, seasonId);
  return (
    breakEvenDate !== null &&
    passPriceCents > 0 &&
    season !== undefined &&
    selectSeasonPhase(state, season) === 'running'
  );
}

export function selectIsCelebrated(state: RootState, seasonId: string): boolean {
  return selectValue(state).seasonIds.includes(seasonId);
}

export function setCelebrated(seasonId: string, isCelebrated: boolean): AppThunk {
  return updateValue(({ seasonIds }) => {
    const otherIds = seasonIds.filter((id) => id !== seasonId);
    return { seasonIds: isCelebrated ? [...otherIds, seasonId] : otherIds };
  });
}
