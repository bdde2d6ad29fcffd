import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateSavings } from '../../domain/savings';
import { useDeferredLedger } from '../../hooks/statistics/useDeferredLedger';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { EmptyState } from '../ui/EmptyState';
import { CategorySection } from './CategorySection';
import { DetailSections } from './DetailSections';
import type { StatisticsScope } from './statisticsScope';
import { SummaryCard } from './SummaryCard';

const BasicSections = memo(function BasicSections(scope: StatisticsScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addVisitAction = {
    label: t('home.addVisit'),
    onPress: () => navigation.navigate('VisitCreate'),
  };
  return (
    <>
      <SummaryCard {...scope} />
      {scope.savings.visitCount > 0 ? (
        <CategorySection {...scope} />
      ) : (
        <EmptyState
          icon="stats-chart"
          title={t('statistics.emptyTitle')}
          message={t('statistics.emptyMessage')}
          action={scope.season.status === 'active' ? addVisitAction : undefined}
        />
      )}
    </>
  );
});

/** After a change of season or profile, the figures update at once and the charts in the background. */
export function SeasonStatistics({
  season,
  profileId,
}: Pick<StatisticsScope, 'season' | 'profileId'>) {
  const ledger = useDeferredLedger(season.id);
  const seasonPasses = useAppSelector((state) => selectSeasonPasses(state, season.id));
  const scope = useMemo(
    () => ({
      season,
      profileId,
      ledger,
      seasonPasses,
      savings: calculateSavings(ledger, seasonPasses, profileId),
    }),
    [season, profileId, ledger, seasonPasses],
  );
  const deferredScope = useDeferredValue(scope);
  return (
    <>
      <BasicSections {...scope} />
      <DetailSections {...deferredScope} />
    </>
  );
}
