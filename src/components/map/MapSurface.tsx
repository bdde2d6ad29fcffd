import { useState } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import { catalog } from '../../data/catalog';
import { getInitialCamera, MAP_ZOOM, type MapCamera } from '../../domain/explore/mapCamera';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useUserPosition } from '../../hooks/destinations/useUserPosition';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { MapViewProps } from '../../services/map/MapView';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

type MapSurfaceProps = Omit<MapViewProps, 'label' | 'language' | 'camera' | 'userPosition'> & {
  initialCamera?: MapCamera;
};

/** The map with the user's position, the camera buttons and the credit for the coordinates. */
export function MapSurface({ initialCamera, ...props }: MapSurfaceProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { MapView } = useServices();
  const styles = useStyles();
  const { position, requestPosition } = useUserPosition();
  const [camera, setCamera] = useState(
    () => initialCamera ?? getInitialCamera(catalog.regionCenter, position),
  );
  const [showUserPosition, isLocating] = useAsyncAction(async () => {
    const center = await requestPosition();
    if (center) setCamera({ center, zoom: MAP_ZOOM.nearby });
  });
  return (
    <View style={styles.surface}>
      {MapView && (
        <MapView
          {...props}
          label={t('map.label')}
          language={language}
          camera={camera}
          userPosition={position}
        />
      )}
      <Column gap="xs" style={styles.buttons}>
        <IconButton
          icon={position ? 'navigate' : 'navigate-outline'}
          color="primaryText"
          label={t('map.showMyLocation')}
          disabled={isLocating}
          onPress={showUserPosition}
          style={styles.button}
          testID="map-locate"
        />
        <IconButton
          icon="scan-outline"
          label={t('map.showRegion')}
          onPress={() => setCamera(getInitialCamera(catalog.regionCenter))}
          style={styles.button}
        />
      </Column>
      <View style={styles.credit}>
        <Text
          variant="footnote"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={styles.creditText}
        >
          {t('map.coordinateCredit')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  surface: { flex: 1, backgroundColor: colors.field },
  buttons: { position: 'absolute', top: spacing.xl, right: spacing.sm },
  button: { boxShadow: `0 2px 8px ${colors.shadow}` },
  credit: {
    position: 'absolute',
    top: 0,
    left: 0,
    // Stays clear of the buttons when large text wraps.
    maxWidth: '80%',
    paddingHorizontal: spacing.sm,
    borderBottomRightRadius: radii.small,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 10 },
}));
