import { DarkTheme, type Theme } from 'expo-router';

import { colors } from '@/src/theme/colors';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.panel,
    text: colors.textPrimary,
    border: colors.outline,
    notification: colors.error,
  },
};
