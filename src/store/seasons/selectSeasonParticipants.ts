import type { Profile } from '../../domain/records';
import { selectSavings } from '../selectors/ledgerSelectors';
import { selectProfiles } from '../selectors/profileSelectors';
import type { RootState } from '../storeTypes';

/** The profiles that have a pass or a visit in the season. Compare results with `shallowEqual`. */
export function selectSeasonParticipants(state: RootState, seasonId: string): Profile[] {
  return selectProfiles(state).filter(({ id }) => {
    const { hasPass, visitCount } = selectSavings(state, seasonId, id);
    return hasPass || visitCount > 0;
  });
}
