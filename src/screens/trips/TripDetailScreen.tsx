import { useIsFocused } from '@react-navigation/native';

import { MissingTripView } from '../../components/trips/MissingTripView';
import { TripDetails } from '../../components/trips/TripDetails';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectTrip } from '../../store/trips/tripSelectors';

export function TripDetailScreen({ route }: RootScreenProps<'TripDetail'>) {
  const trip = useAppSelector((state) => selectTrip(state, route.params.tripId));
  const isFocused = useIsFocused();
  if (trip) return <TripDetails key={trip.id} trip={trip} />;
  // After the user deletes the trip, the screen stays mounted during its closing transition.
  return isFocused ? <MissingTripView /> : null;
}
