import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { listCategoryTotals } from '../../domain/statistics/rankings';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { CategoryTile } from '../destinations/CategoryTile';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { BarRow } from './BarRow';
import type { StatisticsScope } from './statisticsScope';

export function CategorySection({ ledger, profileId, savings }: StatisticsScope) {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const { formatAmount } = useFormatters();
  const getDestination = useDestinationLookup();
  return (
    <Section title={t('statistics.byCategory')}>
      <Card>
        {listCategoryTotals(ledger, getDestination, profileId).map((totals) => (
          <BarRow
            key={totals.category}
            leading={<CategoryTile category={totals.category} />}
            label={t(`common.category.${totals.category}`)}
            valueText={formatAmount(totals.savedAmountCents)}
            detailText={t('common.visitCount', { count: totals.visitCount })}
            ratio={totals.savedAmountCents / Math.max(1, savings.savedAmountCents)}
            barColor={categoryColors[totals.category]}
            testID="statistics-category"
          />
        ))}
      </Card>
    </Section>
  );
}
