import { useNavigation } from '@react-navigation/native';

import type { Trip } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTripStatusActions } from '../../hooks/trips/useTripStatusActions';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLatestOverdueTrip, selectPlannedTrips } from '../../store/trips/tripSelectors';
import { Banner } from '../ui/Banner';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { TripCard } from './TripCard';

function OverdueTripBanner({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { name } = useDestinationLookup()(trip.destinationId);
  const { completeTrip, cancelTrip } = useTripStatusActions(trip);
  return (
    <Banner
      icon="help-circle"
      title={t('trips.overdue.title')}
      message={t('trips.overdue.message', { name, date: formatDate(trip.date, 'weekday') })}
      actions={[
        { label: t('trips.overdue.confirm'), onPress: completeTrip },
        { label: t('trips.overdue.cancel'), onPress: cancelTrip },
        {
          label: t('trips.overdue.reschedule'),
          onPress: () => navigation.navigate('TripEdit', { tripId: trip.id }),
        },
      ]}
      testID="home-overdue-trip"
    />
  );
}

export function NextTripSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overdueTrip = useAppSelector(selectLatestOverdueTrip);
  const nextTrip = useAppSelector((state) => selectPlannedTrips(state)[0]);
  return (
    <>
      {overdueTrip && <OverdueTripBanner trip={overdueTrip} />}
      <Section title={t('trips.next')}>
        {nextTrip ? (
          <TripCard trip={nextTrip} hasForecast testID="home-next-trip" />
        ) : (
          <ListGroup>
            <ListRow
              title={t('trips.plan')}
              subtitle={t('trips.empty.upcoming.title')}
              icon="calendar-outline"
              onPress={() => navigation.navigate('TripCreate')}
            />
          </ListGroup>
        )}
      </Section>
    </>
  );
}
