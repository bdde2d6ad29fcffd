import { Screen } from '../../components/ui/Screen';

export function DestinationListScreen() {
  return <Screen>{null}</Screen>;
}
