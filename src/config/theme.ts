import type { Category } from '../domain/enums';

export type ColorMode = 'light' | 'dark';

export interface ThemeColors {
  background: string;
  /** Cards, sheets and the tab bar. */
  surface: string;
  /** Fields, unselected chips and progress tracks. */
  field: string;
  border: string;
  text: string;
  textMuted: string;
  /** Fill of a selection. */
  primary: string;
  onPrimary: string;
  /** The primary hue with enough contrast for text and icons. */
  primaryText: string;
  primarySoft: string;
  /** Fill of the main action. */
  accent: string;
  onAccent: string;
  /** Text on `heroGradient`. */
  onHero: string;
  success: string;
  successSoft: string;
  warning: string;
  warningSoft: string;
  danger: string;
  dangerSoft: string;
  backdrop: string;
  shadow: string;
}

export type ColorToken = keyof ThemeColors;

export interface AppTheme {
  /** 1 to 8. */
  design: number;
  mode: ColorMode;
  colors: ThemeColors;
  /** From top to bottom. */
  heroGradient: readonly [string, string, string];
  categoryColors: Record<Category, string>;
}

declare module 'styled-components/native/core' {
  export interface DefaultTheme extends AppTheme {}
}
