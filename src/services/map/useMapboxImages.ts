import Ionicons from '@expo/vector-icons/Ionicons';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ImageURISource } from 'react-native';

import { PIN_ICON_SIZE, PIN_ICONS } from './mapLayers';

type PinImages = Record<string, ImageURISource>;

async function initializeMapbox(accessToken: string, iconColor: string): Promise<PinImages> {
  // On Android, `setTelemetryEnabled` creates a native map view, which crashes without a token.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
  const images: PinImages = {};
  await Promise.all(
    PIN_ICONS.map(async ({ imageName, glyph }) => {
      const image = await Ionicons.getImageSource(glyph, PIN_ICON_SIZE, iconColor);
      if (image) images[imageName] = image;
    }),
  );
  return images;
}

/**
 * Configures Mapbox and returns the pin images, or undefined while no map may be mounted. That is
 * also the case after `iconColor` changes, because a native map keeps an image that it has loaded.
 */
export function useMapboxImages(
  accessToken: string,
  iconColor: string,
  onError: () => void,
): PinImages | undefined {
  const [result, setResult] = useState<{ iconColor: string; images: PinImages }>();
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    let isCurrent = true;
    initializeMapbox(accessToken, iconColor).then(
      (images) => isCurrent && setResult({ iconColor, images }),
      () => handleError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [accessToken, iconColor]);
  return result?.iconColor === iconColor ? result.images : undefined;
}
