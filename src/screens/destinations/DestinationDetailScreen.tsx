import { Screen } from '../../components/ui/Screen';

export function DestinationDetailScreen() {
  return <Screen title="DestinationDetail">{null}</Screen>;
}
