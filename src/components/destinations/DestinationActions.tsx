import { getCoordinates, type Destination } from '../../domain/destinations';
import { useOpenRoute } from '../../hooks/destinations/useOpenRoute';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useTranslation } from '../../hooks/useTranslation';
import { Row } from '../ui/Layout';
import { ActionTile } from './ActionTile';

interface DestinationActionsProps {
  destination: Destination;
  onPlanTrip: () => void;
}

export function DestinationActions({ destination, onPlanTrip }: DestinationActionsProps) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const openUrl = useOpenUrl();
  const coordinates = getCoordinates(destination);
  // `destinationSchema` admits only http(s) URLs, from the form, an import and sync alike.
  const { website } = destination;
  return (
    <Row gap="xs" align="stretch">
      {coordinates && (
        <ActionTile
          icon="navigate-outline"
          label={t('destinations.route')}
          onPress={() => openRoute(coordinates)}
          testID="destination-route"
        />
      )}
      <ActionTile
        icon="calendar-outline"
        label={t('destinations.planTrip')}
        onPress={onPlanTrip}
        testID="destination-plan-trip"
      />
      {website !== undefined && (
        <ActionTile
          role="link"
          icon="globe-outline"
          label={t('destinations.website')}
          onPress={() => openUrl(website)}
          testID="destination-website"
        />
      )}
    </Row>
  );
}
