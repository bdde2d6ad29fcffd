import { isInOperatingPeriod, type Destination } from '../../domain/destinations';
import { countRemainingEntries } from '../../domain/entryLimits';
import type { IsoDate } from '../../domain/isoDate';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLedger } from '../../store/selectors/ledgerSelectors';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectSeasonByDate } from '../../store/selectors/seasonSelectors';
import { Banner } from '../ui/Banner';

interface TripWarningsProps {
  destination: Destination;
  date: IsoDate;
  profileIds: readonly string[];
}

/** States why the destination may be closed or not covered by the pass on `date`. */
export function TripWarnings({ destination, date, profileIds }: TripWarningsProps) {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const season = useAppSelector((state) => selectSeasonByDate(state, date));
  const ledger = useAppSelector((state) => season && selectLedger(state, season.id));
  const names = profiles
    .filter(
      ({ id }) =>
        ledger && profileIds.includes(id) && countRemainingEntries(ledger, destination, id) === 0,
    )
    .map(({ name }) => name)
    .join(', ');
  return (
    <>
      {!isInOperatingPeriod(destination, date) && (
        <Banner tone="warning" message={t('trips.warning.outOfSeason')} />
      )}
      {names !== '' && (
        <Banner tone="warning" message={t('trips.warning.noEntriesLeft', { names })} />
      )}
    </>
  );
}
