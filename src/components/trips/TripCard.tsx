import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import type { Trip } from '../../domain/records';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useRelativeDayText } from '../../hooks/trips/useRelativeDayText';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { CategoryTile } from '../destinations/CategoryTile';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DestinationForecast } from '../weather/DestinationForecast';
import { TripStateBadge } from './TripStateBadge';

interface TripCardProps {
  trip: Trip;
  hasForecast?: boolean;
  testID?: string;
}

export const TripCard = memo(function TripCard({
  trip,
  hasForecast,
  testID = 'trip-row',
}: TripCardProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const getRelativeDayText = useRelativeDayText();
  const destination = useDestinationLookup()(trip.destinationId);
  const isCancelled = trip.status === 'cancelled';
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        style={styles.row}
        testID={testID}
      >
        <CategoryTile category={destination.category} size={48} />
        <Column fill style={styles.texts}>
          <Text variant="bodyStrong" color={isCancelled ? 'textMuted' : 'text'} numberOfLines={2}>
            {destination.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${formatDate(trip.date, 'weekday')} · ${getRelativeDayText(trip.date)}`}
          </Text>
          <TripStateBadge trip={trip} />
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {hasForecast && (
        <View style={styles.forecast}>
          <DestinationForecast destination={destination} date={trip.date} />
        </View>
      )}
    </Card>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  texts: { gap: 2 },
  forecast: {
    margin: spacing.md,
    marginTop: 0,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
