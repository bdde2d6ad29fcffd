import Ionicons from '@expo/vector-icons/Ionicons';
import {
  Map as MapLibreMap,
  type GeoJSONSource,
  type MapMouseEvent,
  type MapOptions,
} from 'maplibre-gl';

import {
  convertToCoordinates,
  findCluster,
  listPinIds,
} from '../../../src/services/map/mapFeatures';
import { CAMERA_DURATION_MS, PIN_ICON_SIZE, PIN_ICONS } from '../../../src/services/map/mapLayers';
import type { MapViewProps } from '../../../src/services/map/MapView';

const ICON_PIXEL_RATIO = 2;

function drawIcon(glyph: keyof typeof Ionicons.glyphMap, color: string): ImageData {
  const size = PIN_ICON_SIZE * ICON_PIXEL_RATIO;
  const context = new OffscreenCanvas(size, size).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  Object.assign(context, {
    font: `${size}px ${Ionicons.getFontFamily()}`,
    fillStyle: color,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  context.fillText(String.fromCodePoint(Number(Ionicons.glyphMap[glyph])), size / 2, size / 2);
  return context.getImageData(0, 0, size, size);
}

/** A canvas is opaque to tests and benchmarks, so the container's dataset describes the rendered view. */
function publishView(map: MapLibreMap): void {
  const { lat, lng } = convertToCoordinates(map.getCenter().toArray());
  Object.assign(map.getContainer().dataset, {
    testid: 'map-view',
    center: `${lat},${lng}`,
    zoom: map.getZoom(),
  });
}

/** Throws when the browser has no WebGL. */
export function createBrowserMap(options: MapOptions, iconColor: string): MapLibreMap {
  const map = new MapLibreMap({
    ...options,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    minZoom: 6,
    maxZoom: 18,
  });
  map.touchZoomRotate.disableRotation();
  map.on('styleimagemissing', ({ id }) => {
    const icon = PIN_ICONS.find(({ imageName }) => imageName === id);
    if (icon) map.addImage(id, drawIcon(icon.glyph, iconColor), { pixelRatio: ICON_PIXEL_RATIO });
  });
  map.on('idle', () => publishView(map));
  return map;
}

export async function handleMapClick(
  { target: map, point, lngLat }: MapMouseEvent,
  { onPressPins, onPressMap }: MapViewProps,
): Promise<void> {
  const features = map.queryRenderedFeatures(point).filter(({ source }) => source === 'pins');
  if (!onPressPins || features.length === 0)
    return onPressMap?.(convertToCoordinates(lngLat.toArray()));
  const cluster = findCluster(features);
  if (!cluster) return onPressPins(listPinIds(features));
  const zoom = await map
    .getSource<GeoJSONSource>('pins')
    ?.getClusterExpansionZoom(Number(cluster.properties?.cluster_id));
  map.easeTo({
    center: convertToCoordinates(cluster.geometry.coordinates),
    zoom,
    duration: CAMERA_DURATION_MS,
  });
}
