import { Screen } from '../../components/ui/Screen';

export function HelpScreen() {
  return <Screen title="Help">{null}</Screen>;
}
