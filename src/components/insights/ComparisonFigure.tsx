import type { SeasonComparison } from '../../domain/insights/seasonComparison';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { FigureTile } from '../statistics/FigureTile';
import { Text } from '../ui/Text';

export function ComparisonFigure({ comparison }: { comparison: SeasonComparison | undefined }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  if (!comparison)
    return (
      <Text variant="footnote" color="textMuted" testID="statistics-comparison">
        {t('insights.comparison.unavailable')}
      </Text>
    );
  const { differenceCents } = comparison;
  const direction = differenceCents > 0 ? 'ahead' : differenceCents < 0 ? 'behind' : 'equal';
  return (
    <FigureTile
      label={t('insights.comparison.title')}
      valueText={t(`insights.comparison.${direction}`, {
        amount: formatAmount(Math.abs(differenceCents)),
      })}
      explanation={t('insights.comparison.explanation', {
        date: formatDate(comparison.date),
        amount: formatAmount(comparison.current.savedAmountCents),
        previousDate: formatDate(comparison.previousDate),
        previousAmount: formatAmount(comparison.previous.savedAmountCents),
      })}
      color={differenceCents > 0 ? 'success' : 'text'}
      testID="statistics-comparison"
    />
  );
}
