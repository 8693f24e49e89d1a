import type { ViewStyle } from 'react-native';

import { applyOpacity, colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

/** The background of a control on the preview. It keeps text at a contrast of 4.5:1 over a white sky. */
export const OVERLAY_PILL_STYLE = {
  borderRadius: radii.pill,
  borderWidth: 1,
  borderColor: colors.outlineStrong,
  backgroundColor: applyOpacity(colors.background, 0.78),
} satisfies ViewStyle;
