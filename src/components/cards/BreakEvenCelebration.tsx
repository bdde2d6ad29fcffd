import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectHasReachedBreakEven, selectIsCelebrated } from '../../store/cards/celebration';
import { CelebrationBanner } from './CelebrationBanner';

/** Starts when Home is in view, and stays after the season has been marked as celebrated. */
function CelebrationTrigger({ seasonId }: { seasonId: string }) {
  const isFocused = useIsFocused();
  const isCelebrated = useAppSelector((state) => selectIsCelebrated(state, seasonId));
  const [hasStarted, setHasStarted] = useState(false);
  if (isFocused && !isCelebrated && !hasStarted) setHasStarted(true);
  return hasStarted ? <CelebrationBanner seasonId={seasonId} /> : null;
}

/** Marks the household's break-even, once per season and device. */
export function BreakEvenCelebration({ seasonId }: { seasonId: string }) {
  const hasReachedBreakEven = useAppSelector((state) => selectHasReachedBreakEven(state, seasonId));
  return hasReachedBreakEven ? <CelebrationTrigger key={seasonId} seasonId={seasonId} /> : null;
}
