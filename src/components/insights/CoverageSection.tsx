import { useTheme } from 'styled-components/native/core';

import { calculateDestinationCoverage } from '../../domain/insights/destinationCoverage';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectVisibleDestinations } from '../../store/selectors/destinationSelectors';
import { CategoryTile } from '../destinations/CategoryTile';
import { BarRow } from '../statistics/BarRow';
import type { StatisticsScope } from '../statistics/statisticsScope';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

export function CoverageSection({ ledger, profileId }: StatisticsScope) {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const destinations = useAppSelector(selectVisibleDestinations);
  const { categories, ...counts } = calculateDestinationCoverage(ledger, destinations, profileId);
  return (
    <Section
      title={t('insights.coverage.title', counts)}
      subtitle={t('insights.coverage.explanation')}
      testID="statistics-coverage"
    >
      <Card>
        {categories.map(({ category, visitedCount, totalCount }) => (
          <BarRow
            key={category}
            leading={<CategoryTile category={category} size={36} />}
            label={t(`common.category.${category}`)}
            valueText={t('insights.coverage.ratio', { visitedCount, totalCount })}
            ratio={visitedCount / totalCount}
            barColor={categoryColors[category]}
          />
        ))}
      </Card>
    </Section>
  );
}
