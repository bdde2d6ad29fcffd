import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import { createRandomId } from '../../domain/recordIds';
import { createRepeatDraft } from '../../domain/visits/visitDraft';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { isDeepEqual } from '../../hooks/visits/isDeepEqual';
import { useAttendeeNames } from '../../hooks/visits/useAttendeeNames';
import { useVisitCommit } from '../../hooks/visits/useVisitCommit';
import type { RepeatOption } from '../../store/visits/visitSelectors';
import { saveVisit } from '../../store/visits/visitThunks';
import { CategoryTile } from '../destinations/CategoryTile';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const CONFLICT_ICONS = {
  duplicate: 'checkmark-circle',
  overLimit: 'alert-circle-outline',
  missingFare: 'create-outline',
} as const;

export const RepeatVisitCard = memo(function RepeatVisitCard({
  visit,
  quote,
  conflict,
}: RepeatOption) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const commitVisit = useVisitCommit();
  const attendeeNames = useAttendeeNames()(quote.attendees.map(({ input }) => input));
  const { name, category } = quote.destination;
  const amount = formatAmount(quote.totalCents);
  const color = conflict ? 'textMuted' : 'primaryText';

  const openForm = () => navigation.navigate('VisitCreate', { sourceVisitId: visit.id });
  const repeatVisit = useAsyncHandler(() =>
    commitVisit(saveVisit(createRepeatDraft(createRandomId(), visit), quote), {
      message: t('visits.added', { amount }),
    }),
  );

  return (
    <Card
      onPress={conflict ? openForm : repeatVisit}
      accessibilityHint={conflict ? undefined : t('visits.repeat.subtitle')}
      style={styles.card}
      testID="home-repeat-visit"
    >
      <Row gap="xs" align="flex-start" style={styles.heading}>
        <CategoryTile category={category} size={36} />
        <Column fill gap="none">
          <Text variant="captionStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {attendeeNames || t(`common.categorySingular.${category}`)}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" justify="space-between">
        <Text variant={conflict ? 'captionStrong' : 'heading'} color={color} style={styles.status}>
          {conflict ? t(`visits.repeat.${conflict}`) : amount}
        </Text>
        <Icon name={conflict ? CONFLICT_ICONS[conflict] : 'add-circle'} size={28} color={color} />
      </Row>
    </Card>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  // The scroller would clip a shadow.
  card: { width: 204, gap: spacing.xs, padding: spacing.sm, boxShadow: 'none' },
  heading: { flexGrow: 1 },
  status: { flexShrink: 1 },
});
