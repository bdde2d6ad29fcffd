import type { CircleLayer, CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import type { ComponentProps } from 'react';

import { CATEGORY_ICONS } from '../../config/categoryIcons';
import type { AppTheme } from '../../config/theme';

type LayerFilter = ComponentProps<typeof CircleLayer>['filter'];

export type MapLayer = { id: string; filter?: LayerFilter } & (
  { type: 'circle'; style: CircleLayerStyle } | { type: 'symbol'; style: SymbolLayerStyle }
);

/** Exceeds a pin's diameter, so that pins overlap only beyond `CLUSTER_MAX_ZOOM`. */
export const CLUSTER_RADIUS = 40;
export const CLUSTER_MAX_ZOOM = 15;
export const CAMERA_DURATION_MS = 500;

/** Ionicons glyphs by image name. An adapter draws them at `PIN_ICON_SIZE` in `colors.surface`. */
export const PIN_ICONS = Object.entries({
  ...CATEGORY_ICONS,
  visited: 'checkmark-sharp',
} as const).map(([name, glyph]) => ({ imageName: `gipfelplus-${name}`, glyph }));
export const PIN_ICON_SIZE = 18;

const CLUSTER_FILTER: LayerFilter = ['has', 'point_count'];
const PIN_FILTER: LayerFilter = ['has', 'category'];
const VISITED_FILTER: LayerFilter = ['to-boolean', ['get', 'isVisited']];
const VISITED_BADGE_OFFSET: CircleLayerStyle['circleTranslate'] = ['literal', [12, -12]];

/** The layers of the clustered pin source, from bottom to top. */
export function createPinLayers(
  { colors, categoryColors }: AppTheme,
  textFont: string[],
): MapLayer[] {
  const outline = { circleStrokeColor: colors.surface, circleStrokeWidth: 2 };
  return [
    {
      id: 'pin-name',
      type: 'symbol',
      filter: PIN_FILTER,
      style: {
        textField: ['get', 'name'],
        textFont,
        textSize: 12,
        textAnchor: 'top',
        textOffset: [0, 1.7],
        textMaxWidth: 8,
        textColor: colors.text,
        textHaloColor: colors.surface,
        textHaloWidth: 1.5,
      },
    },
    {
      id: 'cluster-circle',
      type: 'circle',
      filter: CLUSTER_FILTER,
      style: {
        ...outline,
        circleColor: colors.primary,
        circleRadius: ['step', ['get', 'point_count'], 16, 10, 19, 100, 22],
      },
    },
    {
      id: 'cluster-count',
      type: 'symbol',
      filter: CLUSTER_FILTER,
      style: {
        textField: ['get', 'point_count_abbreviated'],
        textFont,
        textSize: 14,
        textColor: colors.onPrimary,
        textAllowOverlap: true,
        textPadding: 10,
      },
    },
    {
      id: 'pin-circle',
      type: 'circle',
      filter: PIN_FILTER,
      style: {
        ...outline,
        circleRadius: 16,
        circleColor: [
          'match',
          ['get', 'category'],
          ...Object.entries(categoryColors).flat(),
          categoryColors.other,
        ],
      },
    },
    {
      id: 'pin-icon',
      type: 'symbol',
      filter: PIN_FILTER,
      // The padding extends the collision box to the circle, so that no label runs under a pin.
      style: {
        iconImage: ['concat', 'gipfelplus-', ['get', 'category']],
        iconAllowOverlap: true,
        iconPadding: 6,
      },
    },
    {
      id: 'visited-circle',
      type: 'circle',
      filter: VISITED_FILTER,
      style: {
        ...outline,
        circleRadius: 7,
        circleColor: colors.success,
        circleTranslate: VISITED_BADGE_OFFSET,
      },
    },
    {
      id: 'visited-icon',
      type: 'symbol',
      filter: VISITED_FILTER,
      style: {
        iconImage: 'gipfelplus-visited',
        iconSize: 0.65,
        iconAllowOverlap: true,
        iconTranslate: VISITED_BADGE_OFFSET,
      },
    },
  ];
}

export function createUserPositionLayers({ colors }: AppTheme): MapLayer[] {
  return [
    {
      id: 'user-halo',
      type: 'circle',
      style: { circleRadius: 16, circleColor: colors.accent, circleOpacity: 0.25 },
    },
    {
      id: 'user-dot',
      type: 'circle',
      style: {
        circleRadius: 6,
        circleColor: colors.accent,
        circleStrokeColor: colors.onHero,
        circleStrokeWidth: 2.5,
      },
    },
  ];
}
