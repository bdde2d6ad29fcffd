import { Screen } from '../../components/ui/Screen';

export function TripCreateScreen() {
  return <Screen title="TripCreate">{null}</Screen>;
}
