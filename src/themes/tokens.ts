export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  gutter: 20,
} as const;

export const radii = {
  input: 10,
  card: 12,
  dialog: 18,
  sheet: 20,
  full: 999,
} as const;

/** Minimum heights: a control grows with the font scale. */
export const sizes = {
  touchTarget: 44,
  button: 54,
  input: 52,
  header: 52,
} as const;

/** Animation durations in milliseconds. */
export const durations = { short: 160, medium: 260 } as const;

/** PostScript names, which select the same font file on iOS and Android. */
export const fonts = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 39,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 33,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  medium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  regular: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TypographyVariant = keyof typeof typography;
