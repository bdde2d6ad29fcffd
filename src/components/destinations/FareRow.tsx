import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { TICKET_TYPES } from '../../domain/enums';
import type { Fare } from '../../domain/fares';
import { groupByKey } from '../../domain/groupByKey';
import type { ProductOption } from '../../domain/productOptions';
import { useFareText } from '../../hooks/destinations/useFareText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Names each hint once; a hint that applies to at most half of `fares` names its ticket types. */
function useHintSummary(fares: readonly Fare[]): string {
  const { t } = useTranslation();
  const { getFareHints } = useFareText();
  const entries = fares.flatMap((fare) =>
    (fare.source === 'user' ? [t('destinations.fare.ownPrice')] : getFareHints(fare)).map(
      (hint) => ({ hint, fare }),
    ),
  );
  return Array.from(
    groupByKey(entries, ({ hint }) => hint),
    ([hint, group]) => {
      const ticketTypes = group.map(({ fare }) => t(`common.ticketType.${fare.ticketType}`));
      return group.length > fares.length / 2 ? hint : `${ticketTypes.join(', ')}: ${hint}`;
    },
  ).join(' · ');
}

interface FareRowProps {
  option: ProductOption;
  /** Adds the period to the label. */
  isOutOfPeriod?: boolean;
  onEdit?: () => void;
}

/** One product with its amount per ticket type. */
export function FareRow({ option, isOutOfPeriod, onEdit }: FareRowProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { getProductLabel } = useFareText();
  const fares = TICKET_TYPES.flatMap((ticketType) => option.faresByTicketType[ticketType] ?? []);
  const hintSummary = useHintSummary(fares);
  const content = (
    <>
      <Row>
        <Column fill>
          <Text variant="bodyStrong">{getProductLabel(option)}</Text>
        </Column>
        {isOutOfPeriod && <Badge label={t(`common.period.${option.period}`)} />}
        {onEdit && <Icon name="create-outline" size={18} color="textMuted" />}
      </Row>
      <View style={styles.amounts}>
        {fares.map(({ ticketType, amountCents }) => (
          <View key={ticketType} style={styles.amount}>
            <Text variant="footnote" color="textMuted">
              {t(`common.ticketType.${ticketType}`)}
            </Text>
            <Text variant="captionStrong" color="primaryText">
              {formatAmount(amountCents)}
            </Text>
          </View>
        ))}
      </View>
      {hintSummary !== '' && (
        <Text variant="footnote" color="textMuted">
          {hintSummary}
        </Text>
      )}
    </>
  );
  return onEdit ? (
    <Touchable
      onPress={onEdit}
      accessibilityHint={t('destinations.fare.editTitle')}
      style={styles.row}
      testID="fare-row"
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row} testID="fare-row">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  amount: { minWidth: 52 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.xxs },
});
