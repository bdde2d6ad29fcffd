import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import {
  selectHasReachedBreakEven,
  selectIsCelebrated,
  setCelebrated,
} from '../../store/cards/celebration';
import { CelebrationBanner } from './CelebrationBanner';

/** Marks the household's break-even once per season and device, starting when Home is focused. */
export function BreakEvenCelebration({ seasonId }: { seasonId: string }) {
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const isFocused = useIsFocused();
  const hasReachedBreakEven = useAppSelector((state) => selectHasReachedBreakEven(state, seasonId));
  const isCelebrated = useAppSelector((state) => selectIsCelebrated(state, seasonId));
  const [startedSeasonId, setStartedSeasonId] = useState<string>();
  const hasStarted = startedSeasonId === seasonId;
  if (isFocused && hasReachedBreakEven && !isCelebrated && !hasStarted)
    setStartedSeasonId(seasonId);

  // Undoing the visit, or correcting its amount, clears the flag for the actual break-even.
  useEffect(() => {
    if (hasStarted) dispatch(setCelebrated(seasonId, hasReachedBreakEven)).catch(handleError);
  }, [dispatch, handleError, hasReachedBreakEven, hasStarted, seasonId]);

  return hasStarted && hasReachedBreakEven ? <CelebrationBanner seasonId={seasonId} /> : null;
}
