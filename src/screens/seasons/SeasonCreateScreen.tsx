import { Screen } from '../../components/ui/Screen';

export function SeasonCreateScreen() {
  return <Screen title="SeasonCreate">{null}</Screen>;
}
