import { listTopDestinations } from '../../domain/statistics/rankings';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import type { StatisticsScope } from './statisticsScope';
import { TotalsBarRow } from './TotalsBarRow';

const DESTINATION_COUNT = 5;

export function TopDestinationSection({ ledger, profileId }: StatisticsScope) {
  const { t } = useTranslation();
  const getDestination = useDestinationLookup();
  const ranking = listTopDestinations(ledger, DESTINATION_COUNT, profileId);
  return (
    <Section title={t('statistics.topDestinations')}>
      <Card>
        {ranking.map((totals) => {
          const { id, name, category } = getDestination(totals.destinationId);
          return (
            <TotalsBarRow
              key={id}
              label={name}
              category={category}
              totals={totals}
              maximumCents={ranking[0]?.savedAmountCents ?? 0}
              testID="statistics-destination"
            />
          );
        })}
      </Card>
    </Section>
  );
}
