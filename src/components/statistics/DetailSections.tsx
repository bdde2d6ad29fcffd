import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { sizes } from '../../config/tokens';
import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';
import { useProGate } from '../../hooks/useProGate';
import { CoverageSection } from '../insights/CoverageSection';
import { InsightLinks } from '../insights/InsightLinks';
import { ProPromotionCard } from '../pro/ProPromotionCard';
import { Column } from '../ui/Layout';
import { CumulativeSection } from './CumulativeSection';
import { MonthlySection } from './MonthlySection';
import { RoiComparisonSection } from './RoiComparisonSection';
import type { ChartScope, StatisticsScope } from './statisticsScope';
import { TopDestinationSection } from './TopDestinationSection';

function SectionList(scope: ChartScope) {
  const { t } = useTranslation();
  const { isLocked } = useProGate();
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
}

/** Filled after the first frame, so that evaluating the chart library does not delay the figures. */
export const DetailSections = memo(function DetailSections(scope: StatisticsScope) {
  const isFirstFramePainted = useIsFirstFramePainted();
  const [cardWidth, setCardWidth] = useState(useWindowDimensions().width - 2 * sizes.screenMargin);
  return (
    <Column
      gap="lg"
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setCardWidth(layout.width)}
    >
      {isFirstFramePainted && <SectionList {...scope} cardWidth={cardWidth} />}
    </Column>
  );
});
