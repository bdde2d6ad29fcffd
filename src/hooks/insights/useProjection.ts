import { listPassHolders } from '../../domain/insights/partyContext';
import { projectSavings, type Projection } from '../../domain/insights/projection';
import type { SeasonHistory } from '../../domain/insights/seasonComparison';
import type { SeasonPass } from '../../domain/records';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { useAppSelector } from '../storeHooks';
import { useDestinationLookup } from '../useDestinationLookup';

/** Projects the savings of `profileId`, or of all pass holders when it is undefined. */
export function useProjection(
  history: SeasonHistory,
  seasonPasses: readonly SeasonPass[],
  profileId: string | undefined,
): Projection | undefined {
  const getDestination = useDestinationLookup();
  const profileIds = listPassHolders(useAppSelector(selectProfiles), seasonPasses)
    .map(({ id }) => id)
    .filter((id) => profileId === undefined || id === profileId);
  return projectSavings({ ...history, getDestination }, profileIds);
}
