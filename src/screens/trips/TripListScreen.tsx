import { Screen } from '../../components/ui/Screen';

export function TripListScreen() {
  return <Screen>{null}</Screen>;
}
