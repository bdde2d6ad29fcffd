import { countDaysBetween, type IsoDate } from '../../domain/isoDate';
import type { Ledger, Totals } from '../../domain/ledger';
import { findBestMonth, listTopDestinations } from '../../domain/statistics/rankings';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface HighlightProps {
  icon: IconName;
  label: string;
  valueText: string;
  detailText: string;
  testID: string;
}

function Highlight({ icon, label, valueText, detailText, testID }: HighlightProps) {
  return (
    <Row accessible testID={testID}>
      <IconTile name={icon} size={52} />
      <Column fill gap="none">
        <Text variant="footnoteStrong" color="primaryText">
          {label}
        </Text>
        <Text variant="subheading">{valueText}</Text>
        <Text variant="caption" color="textMuted">
          {detailText}
        </Text>
      </Column>
    </Row>
  );
}

interface ReviewHighlightsProps {
  ledger: Ledger;
  startDate: IsoDate;
  breakEvenDate: IsoDate | null;
}

/** Renders nothing for a season without visits. */
export function ReviewHighlights({ ledger, startDate, breakEvenDate }: ReviewHighlightsProps) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatMonth } = useFormatters();
  const getDestination = useDestinationLookup();
  const bestMonth = findBestMonth(ledger);
  const [topDestination] = listTopDestinations(ledger, 1);
  if (!bestMonth || !topDestination) return null;

  const formatTotals = ({ savedAmountCents, visitCount }: Totals) =>
    `${formatAmount(savedAmountCents)} · ${t('common.visitCount', { count: visitCount })}`;
  return (
    <Section title={t('seasons.review.highlights')}>
      <Card>
        {breakEvenDate !== null && (
          <Highlight
            icon="flag"
            label={t('seasons.review.breakEven')}
            valueText={formatDate(breakEvenDate)}
            detailText={t('seasons.review.seasonDay', {
              day: countDaysBetween(startDate, breakEvenDate) + 1,
            })}
            testID="review-break-even"
          />
        )}
        <Highlight
          icon="calendar"
          label={t('seasons.review.bestMonth')}
          valueText={formatMonth(bestMonth.month)}
          detailText={formatTotals(bestMonth)}
          testID="review-best-month"
        />
        <Highlight
          icon="trophy"
          label={t('seasons.review.topDestination')}
          valueText={getDestination(topDestination.destinationId).name}
          detailText={formatTotals(topDestination)}
          testID="review-top-destination"
        />
      </Card>
    </Section>
  );
}
