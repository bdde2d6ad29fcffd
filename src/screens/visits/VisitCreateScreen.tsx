import { Screen } from '../../components/ui/Screen';

export function VisitCreateScreen() {
  return <Screen title="VisitCreate">{null}</Screen>;
}
