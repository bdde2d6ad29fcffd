import { useState } from 'react';

import { DestinationDirectory } from '../../components/destinations/DestinationDirectory';
import { DestinationMap } from '../../components/map/DestinationMap';
import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

export function MapScreen() {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const fallbackCause =
    (!MapView && 'unavailable') || (!isOnline && 'offline') || (hasFailed && 'failed');
  return (
    <Screen isScrollable={false}>
      {fallbackCause ? (
        <DestinationDirectory
          header={
            <Banner
              icon={fallbackCause === 'offline' ? 'cloud-offline' : 'map'}
              message={t(`map.fallback.${fallbackCause}`)}
              actions={
                fallbackCause === 'failed'
                  ? [{ label: t('common.retry'), onPress: () => setHasFailed(false) }]
                  : []
              }
              testID="map-fallback"
            />
          }
        />
      ) : (
        <DestinationMap onLoadError={() => setHasFailed(true)} />
      )}
    </Screen>
  );
}
