import { Screen } from '../../components/ui/Screen';

export function SeasonCardScreen() {
  return <Screen title="SeasonCard">{null}</Screen>;
}
