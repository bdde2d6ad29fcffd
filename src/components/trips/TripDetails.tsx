import { useNavigation } from '@react-navigation/native';

import type { Trip } from '../../domain/records';
import { getTripState, resolveTripProfileIds } from '../../domain/trips/tripRules';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useTripDeletion } from '../../hooks/trips/useTripDeletion';
import { useTripStatusActions } from '../../hooks/trips/useTripStatusActions';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectVisit } from '../../store/selectors/ledgerSelectors';
import { selectProfileAliases, selectProfiles } from '../../store/selectors/profileSelectors';
import { updateTrip } from '../../store/trips/tripThunks';
import { HelpButton } from '../help/HelpButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { DestinationForecast } from '../weather/DestinationForecast';
import { ReminderRow } from './ReminderRow';
import { TripActions } from './TripActions';
import { TripHero } from './TripHero';
import { TripWarnings } from './TripWarnings';

export function TripDetails({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { completeTrip, cancelTrip, reopenTrip } = useTripStatusActions(trip);
  const deleteTrip = useTripDeletion(trip.id);
  const destination = useDestinationLookup()(trip.destinationId);
  const today = useAppSelector(selectToday);
  const isUpcoming = getTripState(trip, today) === 'planned';
  const visit = useAppSelector((state) => selectVisit(state, trip.visitId));
  const profileIds = resolveTripProfileIds(trip, useAppSelector(selectProfileAliases));
  const profiles = useAppSelector(selectProfiles);
  const attendeeNames = profiles.flatMap(({ id, name }) => (profileIds.includes(id) ? name : []));

  function getMainAction() {
    if (trip.status === 'planned') return { label: t('trips.markDone'), onPress: completeTrip };
    if (!visit) return { label: t('trips.reopen'), onPress: reopenTrip };
    const openVisit = () => navigation.navigate('VisitEdit', { visitId: visit.id });
    return { label: t('trips.openVisit'), onPress: openVisit };
  }

  return (
    <Screen
      title={t('trips.trip')}
      actions={
        <>
          <HelpButton topic="trips" />
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('TripEdit', { tripId: trip.id })}
            testID="trip-edit"
          />
        </>
      }
      footer={
        <Button
          {...getMainAction()}
          variant={isUpcoming && trip.date > today ? 'secondary' : 'primary'}
          testID="trip-main-action"
        />
      }
      testID="trip-detail-screen"
    >
      <Column>
        <TripHero trip={trip} destination={destination} />
        <TripActions trip={trip} destination={destination} />
      </Column>
      {isUpcoming && (
        <>
          <TripWarnings destination={destination} date={trip.date} profileIds={profileIds} />
          <Card>
            <DestinationForecast destination={destination} date={trip.date} />
          </Card>
        </>
      )}
      <ListGroup>
        {trip.note !== undefined && (
          <ListRow title={t('trips.note')} subtitle={trip.note} icon="document-text-outline" />
        )}
        {profiles.length > 1 && attendeeNames.length > 0 && (
          <ListRow title={attendeeNames.join(', ')} icon="people-outline" />
        )}
        {isUpcoming && (
          <ReminderRow
            date={trip.date}
            value={trip.reminder}
            onChange={(reminder) => dispatch(updateTrip(trip.id, { reminder }))}
          />
        )}
        <ListRow
          title={t('trips.destinationDetails')}
          subtitle={destination.town}
          icon="location-outline"
          onPress={() =>
            navigation.navigate('DestinationDetail', { destinationId: destination.id })
          }
        />
      </ListGroup>
      <Column gap="xs">
        {trip.status === 'planned' && (
          <Button label={t('trips.cancel')} variant="outline" onPress={cancelTrip} />
        )}
        <Button label={t('trips.delete.action')} variant="danger" onPress={deleteTrip} />
      </Column>
    </Screen>
  );
}
