import { Screen } from '../../components/ui/Screen';

export function UnusedEntriesScreen() {
  return <Screen title="UnusedEntries">{null}</Screen>;
}
