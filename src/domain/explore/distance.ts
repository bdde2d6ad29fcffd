import { getDistance } from 'geolib';

import { getCoordinates, type Coordinates, type Destination } from '../destinations';

/** Returns the straight-line distance, or undefined when either position is unknown. */
export function calculateDistanceMeters(
  origin: Coordinates | undefined,
  destination: Destination,
): number | undefined {
  const target = getCoordinates(destination);
  return origin && target ? getDistance(origin, target) : undefined;
}

/** Nearest first. Ties, and destinations without coordinates at the end, keep their order. */
export function sortByDistance(
  destinations: readonly Destination[],
  origin: Coordinates | undefined,
): readonly Destination[] {
  if (!origin) return destinations;
  return destinations
    .map((destination, index) => ({
      destination,
      index,
      distanceMeters: calculateDistanceMeters(origin, destination) ?? Number.MAX_SAFE_INTEGER,
    }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters || left.index - right.index)
    .map(({ destination }) => destination);
}
