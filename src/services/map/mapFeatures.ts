import type { Feature, FeatureCollection, Point, Position } from 'geojson';

import type { Coordinates } from '../../domain/destinations';
import type { MapPin } from './MapView';

/** GeoJSON positions are longitude first. */
export function convertToPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

/** Rounds to about one metre, and wraps the longitude of a repeated world copy. */
export function convertToCoordinates([lng = 0, lat = 0]: Position): Coordinates {
  const wrappedLng = lng - 360 * Math.round(lng / 360);
  return { lat: Number(lat.toFixed(5)), lng: Number(wrappedLng.toFixed(5)) };
}

/** Every field except `position` becomes a feature property. */
export function createPointCollection(
  points: readonly Pick<MapPin, 'position'>[],
): FeatureCollection<Point> {
  return {
    type: 'FeatureCollection',
    features: points.map(({ position, ...properties }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: convertToPosition(position) },
      properties,
    })),
  };
}

export function findCluster(features: readonly Feature[]): Feature<Point> | undefined {
  return features.find((feature): feature is Feature<Point> =>
    Boolean(feature.properties?.cluster),
  );
}

/** A press reports a pin once for each layer that draws it. */
export function listPinIds(features: readonly Feature[]): string[] {
  return [...new Set(features.map(({ properties }) => String(properties?.id)))];
}
