import { Screen } from '../../components/ui/Screen';

export function SeasonScreen() {
  return <Screen title="Season">{null}</Screen>;
}
