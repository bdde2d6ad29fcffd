import { Screen } from '../../components/ui/Screen';

export function DataScreen() {
  return <Screen title="Data">{null}</Screen>;
}
