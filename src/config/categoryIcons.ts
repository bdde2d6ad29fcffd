import type { Category } from '../domain/enums';

/** Ionicons glyph of each category. */
export const CATEGORY_ICONS = {
  lift: 'triangle',
  pool: 'water',
  ice_rink: 'snow',
  museum: 'color-palette',
  sauna: 'flame',
  other: 'sparkles',
} as const satisfies Record<Category, string>;
