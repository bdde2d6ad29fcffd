import { isPointWithinRadius } from 'geolib';

import type { Coordinates } from '../destinations';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export const MAP_ZOOM = { region: 9, nearby: 12, street: 14 };
const REGION_RADIUS_METERS = 110_000;

/** Centres on `userPosition` when it lies in the region, and otherwise on the region. */
export function getInitialCamera(regionCenter: Coordinates, userPosition?: Coordinates): MapCamera {
  return userPosition && isPointWithinRadius(userPosition, regionCenter, REGION_RADIUS_METERS)
    ? { center: userPosition, zoom: MAP_ZOOM.region + 1 }
    : { center: regionCenter, zoom: MAP_ZOOM.region };
}
