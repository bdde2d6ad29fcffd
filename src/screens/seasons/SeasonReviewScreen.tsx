import { Screen } from '../../components/ui/Screen';

export function SeasonReviewScreen() {
  return <Screen title="SeasonReview">{null}</Screen>;
}
