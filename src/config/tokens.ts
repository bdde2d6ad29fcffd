/** Dimensions that all designs share, in points. Colours belong to the designs. */
export const spacing = {
  none: 0,
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;
export type SpacingToken = keyof typeof spacing;

export const radii = {
  small: 8,
  tile: 12,
  field: 14,
  button: 18,
  card: 22,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 54,
  compactControl: 46,
  listRow: 56,
  tabBar: 62,
  screenMargin: 16,
} as const;

export const fontFamilies = {
  regular: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  heavy: 'Manrope_800ExtraBold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.heavy, fontSize: 42, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: fontFamilies.heavy, fontSize: 28, lineHeight: 35, letterSpacing: -0.6 },
  figure: { fontFamily: fontFamilies.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fontFamilies.heavy, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  footnoteStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
} as const;
export type TextVariant = keyof typeof textVariants;
