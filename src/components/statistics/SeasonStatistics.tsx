import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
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

const Sections = memo(function Sections(props: Omit<StatisticsScope, 'savings'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = {
    ...props,
    savings: calculateSavings(props.ledger, props.seasonPasses, props.profileId),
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
          action={
            scope.season.status === 'active'
              ? {
                  label: t('home.addVisit'),
                  icon: 'add',
                  onPress: () => navigation.navigate('VisitCreate'),
                }
              : undefined
          }
        />
      )}
      <DetailSections {...scope} />
    </>
  );
});

export function SeasonStatistics({
  season,
  profileId,
}: Pick<StatisticsScope, 'season' | 'profileId'>) {
  const ledger = useDeferredLedger(season.id);
  const seasonPasses = useAppSelector((state) => selectSeasonPasses(state, season.id));
  return (
    <Sections season={season} profileId={profileId} ledger={ledger} seasonPasses={seasonPasses} />
  );
}
