import { Screen } from '../../components/ui/Screen';

export function VisitEditScreen() {
  return <Screen title="VisitEdit">{null}</Screen>;
}
