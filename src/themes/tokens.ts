import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { sm: 8, md: 16, lg: 26, pill: 999 } as const;

export const durationsMs = { short: 150, long: 320 } as const;

export const touchTargets = { standard: 44, onWater: 64 } as const;

export const fonts = {
  display: 'BarlowCondensed_600SemiBold',
  displayLight: 'BarlowCondensed_500Medium',
  text: 'Manrope_500Medium',
  textBold: 'Manrope_700Bold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.display, fontSize: 40, lineHeight: 48 },
  heading: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  subheading: { fontFamily: fonts.textBold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.textBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.text, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.textBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.text, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.textBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.textBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
