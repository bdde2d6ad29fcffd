import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import { groupByKey } from '../../domain/groupByKey';
import { getIsoMonth } from '../../domain/isoDate';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectPlannedTrips, selectTripLists } from '../../store/trips/tripSelectors';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { CardList } from './CardList';
import { TripCard } from './TripCard';

export function TripList({ range }: { range: 'upcoming' | 'past' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const trips = useAppSelector(selectTripLists)[range];
  const [nextTrip] = useAppSelector(selectPlannedTrips);
  const monthsAndTrips = useMemo(
    () => [...groupByKey(trips, (trip) => getIsoMonth(trip.date))].flat(2),
    [trips],
  );
  const planAction = { label: t('trips.plan'), onPress: () => navigation.navigate('TripCreate') };
  return (
    <CardList
      data={monthsAndTrips}
      keyExtractor={(item) => (typeof item === 'string' ? `month:${item}` : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="subheading" role="heading" aria-level={2} style={styles.month}>
            {formatMonth(item)}
          </Text>
        ) : (
          <TripCard trip={item} hasForecast={item === nextTrip} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon={range === 'upcoming' ? 'calendar-outline' : 'trail-sign-outline'}
          title={t(`trips.empty.${range}.title`)}
          message={t(`trips.empty.${range}.message`)}
          action={range === 'upcoming' ? planAction : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: spacing.xs } });
