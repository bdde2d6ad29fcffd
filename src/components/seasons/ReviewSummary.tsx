import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import type { Season } from '../../domain/records';
import type { Savings } from '../../domain/savings';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { HeroPanel } from '../designs/HeroPanel';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface ReviewSummaryProps {
  season: Season;
  savings: Savings;
  destinationCount: number;
}

export function ReviewSummary({ season, savings, destinationCount }: ReviewSummaryProps) {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, formatSignedPercent } = useFormatters();
  const { savedAmountCents, passPriceCents, visitCount, roiPercent, hasPass } = savings;
  const balanceCents = savedAmountCents - passPriceCents;
  const figures = [
    {
      key: 'visits',
      label: t('cards.visitLabel', { count: visitCount }),
      valueText: formatNumber(visitCount),
    },
    {
      key: 'destinations',
      label: t('cards.destinationLabel', { count: destinationCount }),
      valueText: formatNumber(destinationCount),
    },
    {
      key: 'roi',
      label: t('seasons.review.roi'),
      valueText: roiPercent === null ? t('common.notApplicable') : formatSignedPercent(roiPercent),
    },
  ];
  return (
    <Column>
      <HeroPanel
        footer={
          <Text variant="bodyStrong" color="onHero" testID="review-balance">
            {hasPass
              ? t(balanceCents < 0 ? 'seasons.review.shortfall' : 'seasons.review.surplus', {
                  amount: formatAmount(Math.abs(balanceCents)),
                  price: formatAmount(passPriceCents),
                })
              : t('home.noPass')}
          </Text>
        }
      >
        <Text variant="captionStrong" color="onHero">
          {t(`seasons.review.saved.${season.status}`, { label: season.label })}
        </Text>
        <Text
          variant="display"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="review-saved-total"
        >
          {formatAmount(savedAmountCents)}
        </Text>
      </HeroPanel>
      <Card style={styles.figures}>
        {figures.map(({ key, label, valueText }) => (
          <Column key={key} accessible gap="none" align="center">
            <Text variant="figure" testID={`review-${key}`}>
              {valueText}
            </Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Column>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingVertical: spacing.sm,
  },
});
