import type { ComponentType } from 'react';

import type { MapViewProps } from './MapView';

export function createDeviceMapView(): ComponentType<MapViewProps> | null {
  return null;
}
