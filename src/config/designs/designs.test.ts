import { DESIGN_NUMBERS, getGroundColor, getScene, getTheme } from '.';
import {
  calculateContrast,
  MINIMUM_TEXT_CONTRAST,
  parseHexColor,
} from '../../../test/helpers/contrast';
import { TONES } from '../../components/ui/tones';
import { CATEGORIES } from '../../domain/enums';
import { PROFILE_COLORS, PROFILE_TEXT_COLOR } from '../profileColors';
import type { AppTheme } from '../theme';

const THEMES = DESIGN_NUMBERS.flatMap((design) => [
  getTheme(design, 'light'),
  getTheme(design, 'dark'),
]);

const combineColors = (foregrounds: readonly string[], backgrounds: readonly string[]) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );

function listTextPairs({ design, colors, heroGradient, categoryColors }: AppTheme) {
  const { text, textMuted, primaryText, success, warning, danger } = colors;
  const categories = Object.values(categoryColors);
  return [
    combineColors(
      [text, textMuted, primaryText, success, warning, danger],
      [colors.background, colors.surface, colors.field, colors.primarySoft],
    ),
    ...Object.values(TONES).map((tone) =>
      combineColors(
        [colors[tone.foreground], text, textMuted, primaryText],
        [colors[tone.background]],
      ),
    ),
    combineColors([colors.onPrimary], [colors.primary]),
    combineColors([colors.onAccent], [colors.accent]),
    combineColors([colors.onHero], [...heroGradient, getGroundColor(design)]),
    combineColors(categories, [colors.background, colors.surface]),
    combineColors([PROFILE_TEXT_COLOR], PROFILE_COLORS),
  ].flat();
}

test('calculateContrast matches the WCAG reference values', () => {
  expect(calculateContrast([0, 0, 0], [255, 255, 255])).toBeCloseTo(21);
  expect(calculateContrast(parseHexColor('#777777'), [255, 255, 255])).toBeCloseTo(4.48);
});

test.each(THEMES)('design $design, $mode: every text pair has a contrast of 4.5:1', (theme) => {
  const failingPairs = listTextPairs(theme)
    .map((pair) => ({
      ...pair,
      contrast: calculateContrast(parseHexColor(pair.foreground), parseHexColor(pair.background)),
    }))
    .filter(({ contrast }) => !(contrast >= MINIMUM_TEXT_CONTRAST));
  expect(failingPairs).toEqual([]);
});

test('opaque tokens are six-digit hex colours, so that an alpha suffix is valid', () => {
  for (const { colors } of THEMES) {
    const { backdrop, shadow, ...opaqueColors } = colors;
    for (const color of Object.values(opaqueColors)) expect(color).toMatch(/^#[0-9A-F]{6}$/);
  }
});

test('the 16 palettes differ in background, primary, accent, heroGradient and every category colour', () => {
  for (const token of ['background', 'primary', 'accent'] as const)
    expect(new Set(THEMES.map(({ colors }) => colors[token])).size).toBe(16);
  expect(new Set(THEMES.map(({ heroGradient }) => heroGradient.join())).size).toBe(16);
  for (const category of CATEGORIES)
    expect(new Set(THEMES.map(({ categoryColors }) => categoryColors[category])).size).toBe(16);
});

test.each(THEMES)('design $design, $mode: category colours have an RGB distance of 40', (theme) => {
  const colors = Object.values(theme.categoryColors).map(parseHexColor);
  const distances = colors.flatMap((left, index) =>
    colors
      .slice(index + 1)
      .map((right) => Math.hypot(...left.map((value, channel) => value - right[channel]))),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(40);
});

test.each(DESIGN_NUMBERS)(
  'the scene of design %i has at most 20 shapes with numeric paths',
  (design) => {
    const { shapes } = getScene(design);
    expect(shapes.length).toBeLessThanOrEqual(20);
    for (const { path } of shapes) expect(path).toMatch(/^M[-\d.,\sMLHVCSQTAZ]+$/i);
  },
);
