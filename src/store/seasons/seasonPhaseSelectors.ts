import type { Season } from '../../domain/records';
import { selectToday } from '../runtimeSlice';
import { selectSeasons } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

export function selectSeasonPhase(
  state: RootState,
  season: Season,
): 'upcoming' | 'running' | 'ended' | 'closed' {
  if (season.status === 'closed') return 'closed';
  const today = selectToday(state);
  if (today < season.startDate) return 'upcoming';
  return today > season.endDate ? 'ended' : 'running';
}

export function selectSuccessorSeason(state: RootState, season: Season): Season | undefined {
  return selectSeasons(state).find(({ startDate }) => startDate > season.startDate);
}
