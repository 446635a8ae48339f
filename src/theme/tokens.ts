import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, round: 999 };
export const OUTLINE = 2;
export const TOUCH = 44;
/** Forms and lists stop growing here, so that lines stay easy to read. */
export const READING_WIDTH = 680;

// Each is both the file's name (Android) and its PostScript name (iOS).
export const fonts = {
  serif: 'SourceSerif4-ExtraBold',
  regular: 'Geist-Regular',
  strong: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
  monoBold: 'GeistMono-Bold',
};

export const type = {
  title: {
    fontFamily: fonts.serif,
    fontSize: 30,
    lineHeight: 40,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.serif,
    fontSize: 21,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  tile: { fontFamily: fonts.strong, fontSize: 16.5, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.strong,
    fontSize: 11.5,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 12.5, lineHeight: 19 },
} satisfies Record<string, TextStyle>;
