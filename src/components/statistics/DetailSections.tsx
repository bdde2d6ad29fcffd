import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';
import { useProGate } from '../../hooks/useProGate';
import { CoverageSection } from '../insights/CoverageSection';
import { InsightLinks } from '../insights/InsightLinks';
import { ProPromotionCard } from '../pro/ProPromotionCard';
import { CumulativeSection } from './CumulativeSection';
import { MonthlySection } from './MonthlySection';
import { RoiComparisonSection } from './RoiComparisonSection';
import type { StatisticsScope } from './statisticsScope';
import { TopDestinationSection } from './TopDestinationSection';

/** Mounted after the first frame, so that evaluating the chart library does not delay the figures. */
export const DetailSections = memo(function DetailSections(scope: StatisticsScope) {
  const { t } = useTranslation();
  const { isLocked } = useProGate();
  if (!useIsFirstFramePainted()) return null;
  return (
    <>
      <ProPromotionCard title={t('statistics.proTitle')} message={t('statistics.proMessage')} />
      {!isLocked && scope.savings.visitCount > 0 && (
        <>
          <CumulativeSection {...scope} />
          <MonthlySection {...scope} />
          <TopDestinationSection {...scope} />
          {scope.profileId === undefined && <RoiComparisonSection {...scope} />}
        </>
      )}
      <InsightLinks {...scope} />
      <CoverageSection {...scope} />
    </>
  );
});
