import {
  calculateTotalRange,
  findProjectedBreakEvenDate,
  type Projection,
} from '../../domain/insights/projection';
import type { Savings } from '../../domain/savings';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { FigureTile } from '../statistics/FigureTile';
import { Banner } from '../ui/Banner';

interface ProjectionFiguresProps {
  projection: Projection | undefined;
  savings: Savings;
}

function formatRange(first: string, last: string): string {
  return first === last ? first : `${first} – ${last}`;
}

export function ProjectionFigures({ projection, savings }: ProjectionFiguresProps) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  if (!projection)
    return (
      <Banner
        tone="neutral"
        message={t('insights.projection.unavailable')}
        testID="statistics-projection-unavailable"
      />
    );

  const { lowCents, highCents } = calculateTotalRange(projection, savings.savedAmountCents);
  const [earliestDate, latestDate] = (['high', 'low'] as const).map((scenario) => {
    const date = findProjectedBreakEvenDate(projection, scenario, savings.remainingCents);
    return date && formatDate(date, 'dayMonth');
  });
  function getBreakEvenText(): string {
    if (!earliestDate) return t('insights.projection.notThisSeason');
    return latestDate
      ? formatRange(earliestDate, latestDate)
      : t('insights.projection.atEarliest', { date: earliestDate });
  }
  const explanation = t(`insights.projection.basis.${projection.basis}`);
  return (
    <>
      {savings.remainingCents > 0 && (
        <FigureTile
          label={t('insights.projection.breakEven')}
          valueText={getBreakEvenText()}
          explanation={explanation}
          testID="statistics-projected-break-even"
        />
      )}
      <FigureTile
        label={t('insights.projection.total')}
        valueText={formatRange(formatAmount(lowCents), formatAmount(highCents))}
        explanation={explanation}
        testID="statistics-projected-total"
      />
    </>
  );
}
