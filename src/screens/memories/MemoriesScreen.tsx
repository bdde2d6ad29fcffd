import { Screen } from '../../components/ui/Screen';

export function MemoriesScreen() {
  return <Screen>{null}</Screen>;
}
