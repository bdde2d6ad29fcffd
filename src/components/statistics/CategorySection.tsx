import { listCategoryTotals } from '../../domain/statistics/rankings';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import type { StatisticsScope } from './statisticsScope';
import { TotalsBarRow } from './TotalsBarRow';

export function CategorySection({ ledger, profileId, savings }: StatisticsScope) {
  const { t } = useTranslation();
  const getDestination = useDestinationLookup();
  return (
    <Section title={t('statistics.byCategory')}>
      <Card>
        {listCategoryTotals(ledger, getDestination, profileId).map(({ category, ...totals }) => (
          <TotalsBarRow
            key={category}
            label={t(`common.category.${category}`)}
            category={category}
            totals={totals}
            maximumCents={savings.savedAmountCents}
            testID="statistics-category"
          />
        ))}
      </Card>
    </Section>
  );
}
