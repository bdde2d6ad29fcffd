import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { AppTheme } from '../../../src/config/theme';
import { fontFamilies } from '../../../src/config/tokens';
import { createPointCollection } from '../../../src/services/map/mapFeatures';
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS,
  createPinLayers,
  createUserPositionLayers,
  type MapLayer,
} from '../../../src/services/map/mapLayers';
import type { MapViewProps } from '../../../src/services/map/MapView';
import { LABELS, RIVERS } from './geography';

const TERRAIN_COLORS = {
  light: {
    summit: '#EEF0EC',
    slopes: ['#E0EAD8', '#CFE2C2', '#DDEBCB', '#F1F2E0'],
    river: '#8FC1E3',
  },
  dark: {
    summit: '#2B3440',
    slopes: ['#26353A', '#213633', '#1C302B', '#172522'],
    river: '#33587A',
  },
};
/** Width of each elevation band at zoom 9, in pixels. */
const BAND_WIDTHS = [84, 56, 32, 14];
const PAINT_PROPERTY = /^circle|Color$|Halo|Translate$/;

/** Converts the camel-case style of @rnmapbox/maps to the style specification. */
function convertLayer({ style, ...layer }: MapLayer, source: string): LayerSpecification {
  const paint: Record<string, unknown> = {};
  const layout: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(style)) {
    const group = PAINT_PROPERTY.test(name) ? paint : layout;
    group[name.replace(/[A-Z]/g, '-$&').toLowerCase()] = value;
  }
  return { ...layer, source, paint, layout } as LayerSpecification;
}

/** Rounds the corners of `line` with one iteration of Chaikin's algorithm. */
function smoothLine(line: number[][]): number[][] {
  return line.flatMap((point, index) =>
    [line[index - 1], line[index + 1]].map((neighbor) =>
      point.map((value, axis) => 0.75 * value + 0.25 * (neighbor?.[axis] ?? value)),
    ),
  );
}

function createRiverLayer(
  id: string,
  color: string,
  width: number,
  scalePerZoom: number,
): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'rivers',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', scalePerZoom],
        ['zoom'],
        6,
        width / scalePerZoom ** 3,
        11,
        width * scalePerZoom ** 2,
      ],
    },
  };
}

/** The style has no tile or glyph URL: its data is inline, and MapLibre draws text with the app's font. */
export function createMapStyle(
  theme: AppTheme,
  { pins, userPosition }: Pick<MapViewProps, 'pins' | 'userPosition'>,
): StyleSpecification {
  const { summit, slopes, river } = TERRAIN_COLORS[theme.mode];
  const labels = LABELS.map(([name, lng, lat], rank) => ({ name, rank, position: { lat, lng } }));
  return {
    version: 8,
    sources: {
      rivers: {
        type: 'geojson',
        data: {
          type: 'MultiLineString',
          coordinates: Object.values(RIVERS).map(smoothLine).map(smoothLine),
        },
        buffer: 256,
      },
      labels: { type: 'geojson', data: createPointCollection(labels) },
      pins: {
        type: 'geojson',
        data: createPointCollection(pins),
        cluster: true,
        clusterRadius: CLUSTER_RADIUS,
        clusterMaxZoom: CLUSTER_MAX_ZOOM,
      },
      user: {
        type: 'geojson',
        data: createPointCollection(userPosition ? [{ position: userPosition }] : []),
      },
    },
    layers: [
      { id: 'summits', type: 'background', paint: { 'background-color': summit } },
      ...slopes.map((color, index) =>
        createRiverLayer(`slope-${index}`, color, BAND_WIDTHS[index] ?? 0, 2),
      ),
      createRiverLayer('rivers', river, 2, 1.4),
      convertLayer(
        {
          id: 'labels',
          type: 'symbol',
          style: {
            textField: ['get', 'name'],
            textFont: [fontFamilies.regular],
            textSize: ['step', ['get', 'rank'], 15, 1, 13, 12, 11],
            textVariableAnchor: ['bottom', 'top', 'left', 'right'],
            textRadialOffset: 2,
            symbolSortKey: ['get', 'rank'],
            textColor: theme.colors.textMuted,
            textHaloColor: summit,
            textHaloWidth: 1,
          },
        },
        'labels',
      ),
      ...createPinLayers(theme, [fontFamilies.bold]).map((layer) => convertLayer(layer, 'pins')),
      ...createUserPositionLayers(theme).map((layer) => convertLayer(layer, 'user')),
    ],
  };
}
