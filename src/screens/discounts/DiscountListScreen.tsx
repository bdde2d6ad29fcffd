import { Screen } from '../../components/ui/Screen';

export function DiscountListScreen() {
  return <Screen>{null}</Screen>;
}
