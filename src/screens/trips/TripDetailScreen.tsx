import { Screen } from '../../components/ui/Screen';

export function TripDetailScreen() {
  return <Screen title="TripDetail">{null}</Screen>;
}
