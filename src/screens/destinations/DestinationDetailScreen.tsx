import { DestinationActions } from '../../components/destinations/DestinationActions';
import { DestinationNotes } from '../../components/destinations/DestinationNotes';
import { DestinationSettings } from '../../components/destinations/DestinationSettings';
import { DestinationSummary } from '../../components/destinations/DestinationSummary';
import { EntryLimitSection } from '../../components/destinations/EntryLimitSection';
import { FareSection } from '../../components/destinations/FareSection';
import { DestinationBonusSection } from '../../components/discounts/DestinationBonusSection';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSelectedSeason } from '../../hooks/destinations/useSelectedSeason';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectDestination } from '../../store/selectors/destinationSelectors';

export function DestinationDetailScreen({
  route,
  navigation,
}: RootScreenProps<'DestinationDetail'>) {
  const { t } = useTranslation();
  const { destinationId } = route.params;
  const destination = useRetainedRecord(
    useAppSelector((state) => selectDestination(state, destinationId)),
  );
  const [season, setSeasonId] = useSelectedSeason();
  if (!destination) return <MissingRecordScreen kind="destination" />;
  return (
    <Screen
      key={destinationId}
      title={destination.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('destinations.form.editTitle')}
          onPress={() => navigation.navigate('DestinationEdit', { destinationId })}
          testID="destination-edit"
        />
      }
      footer={
        <Button
          icon="add"
          label={t('home.addVisit')}
          onPress={() => navigation.navigate('VisitCreate', { destinationId })}
          testID="destination-add-visit"
        />
      }
      testID="destination-detail"
    >
      <Card>
        <DestinationSummary destination={destination} />
        <DestinationActions
          destination={destination}
          onPlanTrip={() => navigation.navigate('TripCreate', { destinationId })}
        />
      </Card>
      <DestinationNotes destination={destination} />
      <EntryLimitSection destination={destination} />
      <DestinationBonusSection
        destinationId={destinationId}
        onSelect={(bonusId) => navigation.navigate('DiscountDetail', { bonusId })}
      />
      {season && (
        <FareSection destination={destination} season={season} onChangeSeason={setSeasonId} />
      )}
      <DestinationSettings destination={destination} />
      {destination.catalog && (
        <Text variant="footnote" color="textMuted">
          {t('common.disclaimer')} {t('map.coordinateCredit')}.
        </Text>
      )}
    </Screen>
  );
}
