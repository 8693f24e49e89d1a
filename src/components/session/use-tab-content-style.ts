import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/src/theme/layout';

/** Returns the `contentContainerStyle` of a session tab, whose content scrolls under the home indicator. */
export function useTabContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl + insets.bottom };
}
