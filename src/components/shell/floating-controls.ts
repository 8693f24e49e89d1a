import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/src/theme/layout';

export const FLOATING_MARGIN = 14;
export const TAB_BAR_HEIGHT = 64;
export const CAPTURE_BUTTON_SIZE = 56;

/** Distance from the bottom safe-area edge to the capture button. */
export const CAPTURE_BUTTON_OFFSET = FLOATING_MARGIN + TAB_BAR_HEIGHT + FLOATING_MARGIN;

/** Returns the bottom padding that lets a tab's content scroll clear of the tab bar and the capture button. */
export function useFloatingControlsPadding(): number {
  return useSafeAreaInsets().bottom + CAPTURE_BUTTON_OFFSET + CAPTURE_BUTTON_SIZE + spacing.lg;
}

/** Returns the bottom padding for a tab without the capture button. */
export function useTabBarPadding(): number {
  return useSafeAreaInsets().bottom + FLOATING_MARGIN + TAB_BAR_HEIGHT + spacing.lg;
}
