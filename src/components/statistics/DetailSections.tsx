import { memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from '../../config/tokens';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProUnlocked } from '../../store/pro/proState';
import { CoverageSection } from '../insights/CoverageSection';
import { InsightLinks } from '../insights/InsightLinks';
import { ProPromotionCard } from '../pro/ProPromotionCard';
import { Column } from '../ui/Layout';
import { CumulativeSection } from './CumulativeSection';
import { DeferredContent } from '../ui/DeferredContent';
import { MonthlySection } from './MonthlySection';
import { RoiComparisonSection } from './RoiComparisonSection';
import type { StatisticsScope } from './statisticsScope';
import { TopDestinationSection } from './TopDestinationSection';

/** Mounted in stages from the top, so that no commit contains more than one chart. */
export const DetailSections = memo(function DetailSections(scope: StatisticsScope) {
  const { t } = useTranslation();
  const hasCharts = useAppSelector(selectProUnlocked) && scope.savings.visitCount > 0;
  const [cardWidth, setCardWidth] = useState(useWindowDimensions().width - 2 * sizes.screenMargin);
  return (
    <Column
      gap="lg"
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setCardWidth(layout.width)}
    >
      <ProPromotionCard title={t('statistics.proTitle')} message={t('statistics.proMessage')} />
      {hasCharts && <CumulativeSection {...scope} cardWidth={cardWidth} />}
      <DeferredContent>
        {hasCharts && <MonthlySection {...scope} cardWidth={cardWidth} />}
        <DeferredContent>
          {hasCharts && <TopDestinationSection {...scope} />}
          {hasCharts && scope.profileId === undefined && <RoiComparisonSection {...scope} />}
          <InsightLinks {...scope} />
          <CoverageSection {...scope} />
        </DeferredContent>
      </DeferredContent>
    </Column>
  );
});
