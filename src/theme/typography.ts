import type { TextStyle } from 'react-native';

import { colors } from './colors';

/** One family per weight. Do not set `fontWeight` with them: Android would fall back to the system font. */
export const fontFamilies = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

/** `maxFontSizeMultiplier` for text in a container that cannot grow, such as a tab or a ring. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

const { medium, semiBold, bold, extraBold } = fontFamilies;
const { textPrimary, textSecondary, textMuted } = colors;

export const textStyles = {
  tabTitle: { fontFamily: extraBold, fontSize: 26, letterSpacing: -0.4, color: textPrimary },
  stackTitle: { fontFamily: bold, fontSize: 16, color: textPrimary },
  sheetTitle: { fontFamily: extraBold, fontSize: 18, color: textPrimary },
  cardTitle: { fontFamily: extraBold, fontSize: 15, color: textPrimary },
  sectionLabel: {
    fontFamily: extraBold,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: textMuted,
  },
  body: { fontFamily: medium, fontSize: 13, lineHeight: 19, color: textSecondary },
  bodyStrong: { fontFamily: bold, fontSize: 13, lineHeight: 19, color: textPrimary },
  label: { fontFamily: bold, fontSize: 12, color: textSecondary },
  caption: { fontFamily: semiBold, fontSize: 11, color: textMuted },
  button: {
    fontFamily: extraBold,
    fontSize: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: textPrimary,
  },
  numberLarge: { fontFamily: extraBold, fontSize: 44, fontVariant: ['tabular-nums'], color: textPrimary },
  numberMedium: { fontFamily: extraBold, fontSize: 22, fontVariant: ['tabular-nums'], color: textPrimary },
  numberSmall: { fontFamily: extraBold, fontSize: 16, fontVariant: ['tabular-nums'], color: textPrimary },
} satisfies Record<string, TextStyle>;
