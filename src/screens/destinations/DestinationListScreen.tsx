import { DestinationDirectory } from '../../components/destinations/DestinationDirectory';
import { SuggestionSection } from '../../components/insights/SuggestionSection';
import { Screen } from '../../components/ui/Screen';

export function DestinationListScreen() {
  return (
    <Screen isScrollable={false}>
      <DestinationDirectory header={<SuggestionSection />} />
    </Screen>
  );
}
