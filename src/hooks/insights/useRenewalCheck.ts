import { useMemo } from 'react';

import { checkRenewal } from '../../domain/insights/renewal';
import type { Season } from '../../domain/records';
import { selectNextSeasonPasses } from '../../store/insights/insightSelectors';
import { selectRenewalAssumptions } from '../../store/insights/insightState';
import { useAppSelector } from '../storeHooks';
import { useDestinationLookup } from '../useDestinationLookup';
import { usePassHolderContext } from './usePassHolderContext';

export function useRenewalCheck(season: Season): ReturnType<typeof checkRenewal> {
  const context = usePassHolderContext(season);
  const getDestination = useDestinationLookup();
  const assumptions = useAppSelector((state) => selectRenewalAssumptions(state, season.id));
  const nextSeasonPasses = useAppSelector((state) => selectNextSeasonPasses(state, season));
  return useMemo(
    () => checkRenewal({ ...context, ...assumptions, nextSeasonPasses, getDestination }),
    [context, assumptions, nextSeasonPasses, getDestination],
  );
}
