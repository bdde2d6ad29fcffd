import { useTranslation } from 'react-i18next';

import { compareWithPreviousSeason } from '../../domain/insights/seasonComparison';
import { useProjection } from '../../hooks/insights/useProjection';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectPriorYearLedger } from '../../store/insights/insightSelectors';
import { selectToday } from '../../store/runtimeSlice';
import { HelpButton } from '../help/HelpButton';
import { ComparisonFigure } from '../insights/ComparisonFigure';
import { ProjectionFigures } from '../insights/ProjectionFigures';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { CumulativeChart } from './CumulativeChart';
import type { ChartScope } from './statisticsScope';

export function CumulativeSection(scope: ChartScope) {
  const { season, seasonPasses, ledger, profileId, savings } = scope;
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const previousLedger = useAppSelector((state) => selectPriorYearLedger(state, season));
  const history = { season, ledger, previousLedger, today };
  const projection = useProjection(history, seasonPasses, profileId);
  const comparison = compareWithPreviousSeason(history, profileId);
  const isRunning = season.status === 'active' && today < season.endDate;
  return (
    <Section
      title={t('statistics.cumulative')}
      action={isRunning && <HelpButton topic="projection" />}
    >
      <Card>
        {savings.savedAmountCents > 0 ? (
          <CumulativeChart
            {...scope}
            today={today}
            projection={isRunning ? projection : undefined}
            previousLedger={comparison && previousLedger}
          />
        ) : (
          <Text color="textMuted">{t('statistics.nothingSaved')}</Text>
        )}
        <Column gap="xs">
          {isRunning && <ProjectionFigures projection={projection} savings={savings} />}
          <ComparisonFigure comparison={comparison} />
        </Column>
      </Card>
    </Section>
  );
}
