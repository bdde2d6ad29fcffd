import type { AppTheme, ColorMode, ThemeColors } from '../theme';
import type { Scene } from './artwork/shapes';
import type { SHARED_COLORS } from './sharedColors';

type Palette = Omit<ThemeColors, keyof (typeof SHARED_COLORS)[ColorMode]> &
  Pick<AppTheme, 'heroGradient' | 'categoryColors'>;

export interface Design extends Record<ColorMode, Palette> {
  /** Text sits on the top left and along the bottom, so a scene keeps both areas dark. */
  drawScene: () => Scene;
}
