import { useMemo } from 'react';

import type { PartyContext } from '../../domain/insights/partyContext';
import type { Season } from '../../domain/records';
import { selectPassHolderContext } from '../../store/insights/insightSelectors';
import { useDeferredLedger } from '../statistics/useDeferredLedger';
import { useAppSelector } from '../storeHooks';

/** The result keeps its identity in the frame that confirms a save; see `useDeferredLedger`. */
export function usePassHolderContext(season: Season): PartyContext {
  const context = useAppSelector((state) => selectPassHolderContext(state, season));
  const ledger = useDeferredLedger(season.id);
  return useMemo(() => ({ ...context, ledger }), [context, ledger]);
}
