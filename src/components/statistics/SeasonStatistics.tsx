import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectLedger, selectSavings } from '../../store/selectors/ledgerSelectors';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { CategorySection } from './CategorySection';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailSections } from './DetailSections';
import { NoVisitsState } from './NoVisitsState';
import type { StatisticsScope } from './statisticsScope';
import { SummaryCard } from './SummaryCard';

const BasicSections = memo(function BasicSections(scope: StatisticsScope) {
  return (
    <>
      <SummaryCard {...scope} />
      {scope.savings.visitCount > 0 ? (
        <CategorySection {...scope} />
      ) : (
        <NoVisitsState season={scope.season} />
      )}
    </>
  );
});

/**
 * Ignores store changes while the screen is unfocused. While it is focused, the figures update at
 * once and the charts in the background.
 */
export function SeasonStatistics({
  season,
  profileId,
}: Pick<StatisticsScope, 'season' | 'profileId'>) {
  const isFocused = useIsFocused();
  const scope = useAppSelector(
    (state): StatisticsScope => ({
      season,
      profileId,
      ledger: selectLedger(state, season.id),
      seasonPasses: selectSeasonPasses(state, season.id),
      savings: selectSavings(state, season.id, profileId),
    }),
    (previous, next) => !isFocused || shallowEqual(previous, next),
  );
  const deferredScope = useDeferredValue(scope);
  return (
    <>
      <BasicSections {...scope} />
      <DeferredContent>
        <DetailSections {...deferredScope} />
      </DeferredContent>
    </>
  );
}
