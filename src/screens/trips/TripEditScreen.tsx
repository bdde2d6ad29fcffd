import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { TripForm } from '../../components/trips/TripForm';
import { resolveTripProfileIds } from '../../domain/trips/tripRules';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectProfileAliases } from '../../store/selectors/profileSelectors';
import { selectTrip } from '../../store/trips/tripSelectors';

export function TripEditScreen({ navigation, route }: RootScreenProps<'TripEdit'>) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const trip = useAppSelector((state) => selectTrip(state, route.params.tripId));
  const aliases = useAppSelector(selectProfileAliases);
  if (!trip) return <MissingRecordScreen kind="trip" />;
  const { id, destinationId, date, note = '', reminder } = trip;
  const profileIds = resolveTripProfileIds(trip, aliases);
  return (
    <TripForm
      key={id}
      title={t('trips.editTitle')}
      tripId={id}
      initialValues={{ destinationId, date, profileIds, note, reminder }}
      onSaved={() => {
        navigation.goBack();
        showToast({ message: t('trips.saved') });
      }}
    />
  );
}
