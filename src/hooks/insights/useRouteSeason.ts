import type { Season } from '../../domain/records';
import { selectCurrentSeason, selectSeasonById } from '../../store/selectors/seasonSelectors';
import { useAppSelector } from '../storeHooks';

/** Returns the season with `seasonId`, or the current season when the route names none. */
export function useRouteSeason(seasonId: string | undefined): Season | undefined {
  return useAppSelector((state) =>
    seasonId === undefined ? selectCurrentSeason(state) : selectSeasonById(state, seasonId),
  );
}
