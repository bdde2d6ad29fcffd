import { listPassHolders } from '../../domain/insights/partyContext';
import { projectSavings } from '../../domain/insights/projection';
import { compareWithPreviousSeason } from '../../domain/insights/seasonComparison';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useTranslation } from '../../hooks/useTranslation';
import { selectPriorYearLedger } from '../../store/insights/insightSelectors';
import { selectToday } from '../../store/runtimeSlice';
import { selectProfiles } from '../../store/selectors/profileSelectors';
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
  const getDestination = useDestinationLookup();
  const holderIds = listPassHolders(useAppSelector(selectProfiles), seasonPasses)
    .map(({ id }) => id)
    .filter((id) => profileId === undefined || id === profileId);
  const canSaveMore = season.status === 'active' && today < season.endDate && holderIds.length > 0;
  const history = { season, ledger, previousLedger, today, getDestination };
  const projection = canSaveMore ? projectSavings(history, holderIds) : undefined;
  const comparison = compareWithPreviousSeason(history, profileId);
  return (
    <Section
      title={t('statistics.cumulative')}
      action={canSaveMore && <HelpButton topic="projection" />}
    >
      <Card>
        {savings.savedAmountCents > 0 ? (
          <CumulativeChart
            {...scope}
            today={today}
            projection={projection}
            previousLedger={comparison && previousLedger}
          />
        ) : (
          <Text color="textMuted">{t('statistics.nothingSaved')}</Text>
        )}
        <Column gap="xs">
          {canSaveMore && <ProjectionFigures projection={projection} savings={savings} />}
          <ComparisonFigure comparison={comparison} />
        </Column>
      </Card>
    </Section>
  );
}
