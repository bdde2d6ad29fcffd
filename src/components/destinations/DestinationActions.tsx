import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import { getCoordinates, type Destination } from '../../domain/destinations';
import { useOpenRoute } from '../../hooks/destinations/useOpenRoute';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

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
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.action } as const;
  return (
    <Row gap="xs" align="stretch">
      {coordinates && (
        <Button
          {...buttonProps}
          icon="navigate-outline"
          label={t('destinations.route')}
          onPress={() => openRoute(coordinates)}
          testID="destination-route"
        />
      )}
      <Button
        {...buttonProps}
        icon="calendar-outline"
        label={t('destinations.planTrip')}
        onPress={onPlanTrip}
        testID="destination-plan-trip"
      />
      {website !== undefined && (
        <Button
          {...buttonProps}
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

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
});
