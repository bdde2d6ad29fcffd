import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import type { Suggestion } from '../../domain/insights/suggestions';
import type { IsoDate } from '../../domain/isoDate';
import type { Profile } from '../../domain/records';
import { useDistanceText } from '../../hooks/destinations/useDistanceText';
import { useExplanation } from '../../hooks/statistics/useExplanation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { CategoryTile } from '../destinations/CategoryTile';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const REASON_ICONS: Record<Suggestion['reason'], IconName> = {
  indoor: 'umbrella',
  unusedEntries: 'ticket',
  novelty: 'sparkles',
  dry: 'partly-sunny',
  revisit: 'heart',
};

interface SuggestionCardProps {
  suggestion: Suggestion;
  date: IsoDate;
  profiles: readonly Profile[];
  /** False when the distance is measured from the region's centre. */
  isDistanceShown: boolean;
}

export function SuggestionCard({
  suggestion,
  date,
  profiles,
  isDistanceShown,
}: SuggestionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const getDistanceText = useDistanceText();
  const showExplanation = useExplanation();
  const { destination, reason, savingCents, distanceMeters, remainingEntryCount } = suggestion;
  const destinationId = destination.id;
  const savingText =
    savingCents > 0
      ? t('insights.suggestions.saving', {
          amount: formatAmount(savingCents),
          count: profiles.length,
        })
      : t('insights.suggestions.noFare');
  const names = profiles.map(({ name }) => name).join(', ');
  return (
    <Card style={styles.card} testID="suggestion-card">
      <Touchable
        onPress={() => navigation.navigate('DestinationDetail', { destinationId })}
        style={styles.header}
      >
        <CategoryTile category={destination.category} />
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {destination.name}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {[
              destination.town,
              isDistanceShown && distanceMeters !== undefined && getDistanceText(distanceMeters),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
      </Touchable>
      <Badge
        tone="info"
        icon={REASON_ICONS[reason]}
        label={t(`insights.suggestions.reason.${reason}`, { count: remainingEntryCount ?? 0 })}
      />
      <Touchable
        onPress={() =>
          showExplanation(savingText, t('insights.suggestions.savingExplanation', { names }))
        }
        style={styles.saving}
      >
        <Text variant="bodyStrong">{savingText}</Text>
      </Touchable>
      <Button
        label={t('insights.suggestions.planTrip')}
        variant="secondary"
        icon="calendar-outline"
        isCompact
        onPress={() => navigation.navigate('TripCreate', { destinationId, date })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The scroller would clip a shadow.
  card: { width: 256, gap: 0, boxShadow: 'none' },
  header: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  saving: { justifyContent: 'center' },
});
