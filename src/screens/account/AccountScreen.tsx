import { Screen } from '../../components/ui/Screen';

export function AccountScreen() {
  return <Screen title="Account">{null}</Screen>;
}
