import { Screen } from '../../components/ui/Screen';

export function ProfilesScreen() {
  return <Screen title="Profiles">{null}</Screen>;
}
