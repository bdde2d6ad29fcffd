import type { Trip } from '../../domain/records';
import { getTripState } from '../../domain/trips/tripRules';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { Badge } from '../ui/Badge';

const BADGES = {
  done: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'neutral', icon: 'close' },
  overdue: { tone: 'warning', icon: 'time-outline' },
} as const;

/** Renders nothing for a trip that is still ahead. */
export function TripStateBadge({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const state = getTripState(trip, useAppSelector(selectToday));
  return state === 'planned' ? null : (
    <Badge label={t(`trips.state.${state}`)} testID="trip-state" {...BADGES[state]} />
  );
}
