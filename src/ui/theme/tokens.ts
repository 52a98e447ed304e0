import type { TextStyle } from 'react-native';

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = { control: 14, card: 18, summary: 24, sheet: 26, pill: 999 } as const;

export const sizes = {
  pageGutter: 20,
  contentMaxWidth: 640,
  mainButton: 52,
  control: 44,
  row: 64,
  tabBar: 68,
} as const;

export const motion = {
  pressScale: 0.97,
  pressMs: 110,
  /** A second tap within this time is taken for part of a double tap. */
  doubleTapMs: 350,
  enterMs: 240,
  enterOffset: 6,
  sheetMs: 320,
  /** Work that ends sooner shows no skeleton or spinner, which would only flicker. */
  loadingDelayMs: 150,
  spring: { damping: 26, stiffness: 180, mass: 1 },
} as const;

export const shadows = {
  card: '0 4px 14px rgba(28, 37, 31, 0.05)',
  floating: '0 6px 24px rgba(28, 37, 31, 0.16)',
} as const;

/** One family per weight: Android ignores `fontWeight` for fonts loaded at runtime. */
export const fontFamilies = {
  display: 'Manrope_800ExtraBold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

export const typography = {
  hero: { fontFamily: fontFamilies.display, fontSize: 64, lineHeight: 74, letterSpacing: -1.5 },
  amount: { fontFamily: fontFamilies.display, fontSize: 48, lineHeight: 58, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.display, fontSize: 32, lineHeight: 39, letterSpacing: -0.7 },
  headline: { fontFamily: fontFamilies.display, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.display, fontSize: 18, lineHeight: 25, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
