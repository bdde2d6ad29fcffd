import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import type { Destination } from '../../domain/destinations';
import type { Trip } from '../../domain/records';
import { useRelativeDayText } from '../../hooks/trips/useRelativeDayText';
import { useFormatters } from '../../hooks/useFormatters';
import { HeroIllustration } from '../designs/HeroIllustration';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TripStateBadge } from './TripStateBadge';

export function TripHero({ trip, destination }: { trip: Trip; destination: Destination }) {
  const { formatDate } = useFormatters();
  const getRelativeDayText = useRelativeDayText();
  return (
    <Column>
      <View style={styles.illustration}>
        <HeroIllustration />
        <Row wrap gap="xs">
          <Badge label={getRelativeDayText(trip.date)} tone="info" />
          <TripStateBadge trip={trip} />
        </Row>
      </View>
      <View>
        <Text variant="figure" role="heading" aria-level={2}>
          {destination.name}
        </Text>
        <Text color="textMuted">{formatDate(trip.date, 'full')}</Text>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  illustration: {
    aspectRatio: 2.8,
    padding: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
