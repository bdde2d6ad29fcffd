import { listTopDestinations } from '../../domain/statistics/rankings';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import {
  selectRenewalAssumptions,
  setRenewalDestinationIncluded,
} from '../../store/insights/insightState';
import { selectLedger } from '../../store/selectors/ledgerSelectors';
import { CategoryTile } from '../destinations/CategoryTile';
import { ListGroup, SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Selects the visited destinations that count towards the renewal check. */
export function RenewalDestinations({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const { formatAmount } = useFormatters();
  const getDestination = useDestinationLookup();
  const ledger = useAppSelector((state) => selectLedger(state, seasonId));
  const { excludedDestinationIds } = useAppSelector((state) =>
    selectRenewalAssumptions(state, seasonId),
  );
  return (
    <Section
      title={t('insights.renewal.destinations')}
      subtitle={t('insights.renewal.destinationsHint')}
    >
      <ListGroup>
        {listTopDestinations(ledger, Infinity).map(
          ({ destinationId, visitCount, savedAmountCents }) => {
            const { name, category } = getDestination(destinationId);
            return (
              <SwitchRow
                key={destinationId}
                leading={<CategoryTile category={category} size={36} />}
                title={name}
                subtitle={`${t('common.visitCount', { count: visitCount })} · ${formatAmount(savedAmountCents)}`}
                value={!excludedDestinationIds.includes(destinationId)}
                onChange={(isIncluded) =>
                  void dispatch(
                    setRenewalDestinationIncluded(seasonId, destinationId, isIncluded),
                  ).catch(handleError)
                }
              />
            );
          },
        )}
      </ListGroup>
    </Section>
  );
}
