import { Screen } from '../../components/ui/Screen';

export function VisitListScreen() {
  return <Screen>{null}</Screen>;
}
