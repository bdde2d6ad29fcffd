import { DestinationForm } from '../../components/destinations/DestinationForm';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectDestination } from '../../store/selectors/destinationSelectors';

export function DestinationCreateScreen({
  route,
  navigation,
}: RootScreenProps<'DestinationCreate'>) {
  return (
    <DestinationForm
      initialName={route.params?.name}
      onSaved={(destinationId) => navigation.replace('DestinationDetail', { destinationId })}
    />
  );
}

export function DestinationEditScreen({ route, navigation }: RootScreenProps<'DestinationEdit'>) {
  const destination = useAppSelector((state) =>
    selectDestination(state, route.params.destinationId),
  );
  if (!destination) return <MissingRecordScreen kind="destination" />;
  return (
    <DestinationForm
      key={destination.id}
      destination={destination}
      onSaved={() => navigation.goBack()}
    />
  );
}
