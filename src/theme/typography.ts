import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names in assets/fonts. */
const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  extraBold: 'BricolageGrotesque-ExtraBold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
};

export const typography = {
  figure: {
    fontFamily: fonts.extraBold,
    fontSize: 60,
    lineHeight: 68,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  smallTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  button: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 21, letterSpacing: -0.1 },
  row: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 17 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17, letterSpacing: -0.2 },
  sectionLabel: {
    fontFamily: fonts.monoBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text grows to 200%. Large text and the labels of controls grow less, so that no word breaks. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  title: 1.15,
  smallTitle: 1.3,
  heading: 1.6,
  button: 1.6,
  label: 1.8,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}

/** Banners share a fixed space with the Counter's figure. */
export const MAX_BANNER_FONT_SCALE = 1.25;
