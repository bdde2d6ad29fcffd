import { useNavigation } from '@react-navigation/native';

import { isPeriodActive, type Destination } from '../../domain/destinations';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectProductOptions } from '../../store/selectors/destinationSelectors';
import { selectCurrentSeason } from '../../store/selectors/seasonSelectors';
import { DestinationActions } from '../destinations/DestinationActions';
import { DestinationNotes } from '../destinations/DestinationNotes';
import { DestinationRow } from '../destinations/DestinationRow';
import { DestinationSummary } from '../destinations/DestinationSummary';
import { EntryLimitSection } from '../destinations/EntryLimitSection';
import { FareRow } from '../destinations/FareRow';
import { DestinationBonusSection } from '../discounts/DestinationBonusSection';
import { Button } from '../ui/Button';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const FARE_PREVIEW_COUNT = 2;

/** Previews today's fares, or those of the other period when the destination has none today. */
function FarePreview({
  destination,
  onShowDetails,
}: {
  destination: Destination;
  onShowDetails: () => void;
}) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const options = useAppSelector((state) =>
    selectProductOptions(state, selectCurrentSeason(state)?.id, destination.id),
  );
  const activeOptions = options.filter(({ period }) => isPeriodActive(period, today, destination));
  return (
    <ListGroup>
      {(activeOptions.length > 0 ? activeOptions : options)
        .slice(0, FARE_PREVIEW_COUNT)
        .map((option) => (
          <FareRow key={option.key} option={option} isOutOfPeriod={activeOptions.length === 0} />
        ))}
      <ListRow
        title={t('destinations.showDetails')}
        subtitle={options.length === 0 ? t('destinations.fare.empty') : undefined}
        onPress={onShowDetails}
        testID="pin-details"
      />
    </ListGroup>
  );
}

interface PinSheetProps {
  /** With several destinations at one position, the sheet first asks which one to show. */
  destinations: readonly Destination[];
  onSelect: (destinationId: string) => void;
  onClose: () => void;
}

export function PinSheet({ destinations, onSelect, onClose }: PinSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [destination] = destinations;
  if (!destination) return null;
  if (destinations.length > 1) {
    return (
      <Sheet title={t('map.sharedPosition', { count: destinations.length })} onClose={onClose}>
        <ListGroup>
          {destinations.map((item) => (
            <DestinationRow key={item.id} destination={item} onSelect={onSelect} />
          ))}
        </ListGroup>
      </Sheet>
    );
  }

  const destinationId = destination.id;
  function openScreen(name: 'VisitCreate' | 'TripCreate' | 'DestinationDetail') {
    onClose();
    navigation.navigate(name, { destinationId });
  }
  function openBonus(bonusId: string) {
    onClose();
    navigation.navigate('DiscountDetail', { bonusId });
  }
  return (
    <Sheet
      title={destination.name}
      onClose={onClose}
      footer={
        <Button
          icon="add"
          label={t('home.addVisit')}
          onPress={() => openScreen('VisitCreate')}
          testID="destination-add-visit"
        />
      }
      testID="pin-sheet"
    >
      <DestinationSummary destination={destination} />
      <DestinationActions destination={destination} onPlanTrip={() => openScreen('TripCreate')} />
      <DestinationNotes destination={destination} />
      <FarePreview
        destination={destination}
        onShowDetails={() => openScreen('DestinationDetail')}
      />
      <EntryLimitSection destination={destination} />
      <DestinationBonusSection destinationId={destinationId} onSelect={openBonus} />
    </Sheet>
  );
}
