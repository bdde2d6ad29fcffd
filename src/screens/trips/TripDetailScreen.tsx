import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { TripDetails } from '../../components/trips/TripDetails';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectTrip } from '../../store/trips/tripSelectors';

export function TripDetailScreen({ route }: RootScreenProps<'TripDetail'>) {
  const trip = useRetainedRecord(useAppSelector((state) => selectTrip(state, route.params.tripId)));
  return trip ? <TripDetails key={trip.id} trip={trip} /> : <MissingRecordScreen kind="trip" />;
}
