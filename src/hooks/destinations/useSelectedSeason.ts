import { useState } from 'react';

import type { Season } from '../../domain/records';
import { selectCurrentSeason, selectSeasonById } from '../../store/selectors/seasonSelectors';
import { useAppSelector } from '../storeHooks';

/** Follows the current season until the user selects another one. */
export function useSelectedSeason(): [
  season: Season | undefined,
  setSeasonId: (seasonId: string) => void,
] {
  const [seasonId, setSeasonId] = useState<string>();
  const season = useAppSelector(
    (state) => selectSeasonById(state, seasonId) ?? selectCurrentSeason(state),
  );
  return [season, setSeasonId];
}
