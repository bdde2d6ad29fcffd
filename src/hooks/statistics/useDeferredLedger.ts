import { useMemo } from 'react';

import type { Ledger } from '../../domain/ledger';
import { selectLedger } from '../../store/selectors/ledgerSelectors';
import { useAppSelector } from '../storeHooks';
import { useValueAfterPaint } from '../useValueAfterPaint';

/**
 * Returns the ledger of `seasonId`. A saved visit reaches it in a background render, so memoised
 * children stay out of the frame that confirms the save. A change of `seasonId` applies at once.
 */
export function useDeferredLedger(seasonId: string): Ledger {
  const ledger = useAppSelector((state) => selectLedger(state, seasonId));
  const painted = useValueAfterPaint(useMemo(() => ({ seasonId, ledger }), [seasonId, ledger]));
  return painted.seasonId === seasonId ? painted.ledger : ledger;
}
