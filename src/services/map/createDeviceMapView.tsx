import type { ComponentType } from 'react';

import { environment } from '../../config/environment';
import { MapboxMapView } from './MapboxMapView';
import type { MapViewProps } from './MapView';

/** Returns null without a token. Mapbox is evaluated when the first map renders. */
export function createDeviceMapView(
  accessToken = environment.mapboxAccessToken,
): ComponentType<MapViewProps> | null {
  if (!accessToken) return null;
  return function DeviceMapView(props) {
    return <MapboxMapView {...props} accessToken={accessToken} />;
  };
}
