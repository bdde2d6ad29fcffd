import type { AppTheme, ColorMode } from '../theme';
import type { Scene } from './artwork/shapes';
import { alpenglow } from './definitions/alpenglow';
import { city } from './definitions/city';
import { glacier } from './definitions/glacier';
import { lake } from './definitions/lake';
import { larch } from './definitions/larch';
import { meadow } from './definitions/meadow';
import { night } from './definitions/night';
import { summit } from './definitions/summit';
import { SHARED_COLORS } from './sharedColors';

/** In the order of `Settings.design`. Functions, so that only the designs in use are evaluated. */
const DESIGN_LOADERS = {
  summit: () => summit,
  glacier: () => glacier,
  alpenglow: () => alpenglow,
  larch: () => larch,
  lake: () => lake,
  city: () => city,
  night: () => night,
  meadow: () => meadow,
};
type DesignName = keyof typeof DESIGN_LOADERS;
const DESIGN_NAMES = Object.keys(DESIGN_LOADERS) as DesignName[];

export const DESIGN_NUMBERS = DESIGN_NAMES.map((_, index) => index + 1);

export function getDesignName(design: number): DesignName {
  return DESIGN_NAMES[design - 1] ?? 'summit';
}

const loadDesign = (design: number) => DESIGN_LOADERS[getDesignName(design)]();

function createTheme(design: number, mode: ColorMode): AppTheme {
  const { heroGradient, categoryColors, ...colors } = loadDesign(design)[mode];
  return {
    design,
    mode,
    colors: { ...SHARED_COLORS[mode], ...colors },
    heroGradient,
    categoryColors,
  };
}

const themeCache: Record<string, AppTheme> = {};
const sceneCache: Record<number, Scene> = {};

/** Returns the same object for the same arguments. */
export function getTheme(design: number, mode: ColorMode): AppTheme {
  return (themeCache[`${design}-${mode}`] ??= createTheme(design, mode));
}

export function getScene(design: number): Scene {
  return (sceneCache[design] ??= loadDesign(design).drawScene());
}

/** Returns the colour along the bottom edge of the scene, for a surface that continues it. */
export function getGroundColor(design: number): string | undefined {
  const color = getScene(design).shapes.at(-1)?.color;
  return typeof color === 'string' ? color : color?.[1];
}
