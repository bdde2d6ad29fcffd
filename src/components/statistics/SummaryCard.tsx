import { useBreakEvenText } from '../../hooks/useBreakEvenText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DiscountFigure } from './DiscountFigure';
import { FigureTile } from './FigureTile';
import type { StatisticsScope } from './statisticsScope';

export function SummaryCard({ season, profileId, savings }: StatisticsScope) {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, formatSignedPercent } = useFormatters();
  const getBreakEvenText = useBreakEvenText();
  const { roiPercent, breakEvenDate } = savings;
  const saved = formatAmount(savings.savedAmountCents);
  const price = formatAmount(savings.passPriceCents);
  return (
    <Card>
      <Column gap="none">
        <Text variant="captionStrong" color="textMuted">
          {t('statistics.saved')}
        </Text>
        <Text
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="statistics-saved-total"
        >
          {saved}
        </Text>
        <Text variant="captionStrong" color={breakEvenDate ? 'success' : 'primaryText'}>
          {getBreakEvenText(savings)}
        </Text>
      </Column>
      <Row wrap gap="xs" align="stretch">
        <FigureTile
          label={t('statistics.roi')}
          valueText={
            roiPercent === null ? t('common.notApplicable') : formatSignedPercent(roiPercent)
          }
          explanation={
            roiPercent === null
              ? t('statistics.roiUnavailable')
              : t('statistics.roiExplanation', { saved, price })
          }
          color={roiPercent !== null && breakEvenDate ? 'success' : 'text'}
          testID="statistics-roi"
        />
        <FigureTile
          label={t('statistics.visits')}
          valueText={formatNumber(savings.visitCount)}
          explanation={t('statistics.visitsExplanation')}
          testID="statistics-visit-count"
        />
        <FigureTile
          label={t('statistics.passPrice')}
          valueText={savings.hasPass ? price : t('common.notApplicable')}
          explanation={t('statistics.passPriceExplanation')}
        />
        <DiscountFigure season={season} profileId={profileId} />
      </Row>
    </Card>
  );
}
