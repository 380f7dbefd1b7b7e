import type { TextStyle } from 'react-native';

/** Each name is the font's PostScript name, which react-native-svg needs on iOS. */
export const fontFamilies = {
  serif: 'SourceSerif4-Regular',
  serifItalic: 'SourceSerif4-It',
  serifSemibold: 'SourceSerif4-Semibold',
  chinese: 'SixfoldKai-Regular',
} as const;

export const textStyles = {
  largeTitle: { fontFamily: fontFamilies.serifSemibold, fontSize: 34, lineHeight: 42, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.serifSemibold, fontSize: 25, lineHeight: 32, letterSpacing: -0.2 },
  section: { fontFamily: fontFamilies.serifSemibold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.serifSemibold, fontSize: 19, lineHeight: 24 },
  question: { fontFamily: fontFamilies.serif, fontSize: 21, lineHeight: 29 },
  passage: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 27 },
  passageItalic: { fontFamily: fontFamilies.serifItalic, fontSize: 18, lineHeight: 27 },
  excerpt: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 24 },
  caption: { fontFamily: fontFamilies.serif, fontSize: 15, lineHeight: 22 },
  tileTitle: { fontFamily: fontFamilies.serifSemibold, fontSize: 14, lineHeight: 18 },
  navigationTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  navigationButton: { fontSize: 14, lineHeight: 22, fontWeight: '500' },
  control: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  explanation: { fontSize: 15, lineHeight: 22 },
  option: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  detail: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.8, textTransform: 'uppercase' },
  chineseCharacter: { fontFamily: fontFamilies.chinese, fontSize: 124, lineHeight: 140 },
  chineseDisplay: { fontFamily: fontFamilies.chinese, fontSize: 76, lineHeight: 88 },
  chineseTitle: { fontFamily: fontFamilies.chinese, fontSize: 26, lineHeight: 32 },
  chinese: { fontFamily: fontFamilies.chinese, fontSize: 15, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** The header's title and buttons share one row, so they grow least. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** Display text grows less than body text, as in the system's own styles, so that long words fit a narrow screen. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.2,
  title: 1.45,
  section: 1.6,
  heading: 1.7,
  question: 1.7,
  navigationTitle: MAX_HEADER_FONT_SCALE,
  navigationButton: MAX_HEADER_FONT_SCALE,
  chineseCharacter: 1,
  chineseDisplay: 1,
  chineseTitle: 1.3,
};
