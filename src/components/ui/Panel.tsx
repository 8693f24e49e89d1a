import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { applyOpacity, colors, gradients } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

interface PanelProps extends ViewProps {
  /** An opaque panel hides what is behind it, such as a row's swipe actions. */
  variant?: 'frosted' | 'opaque';
  /** A `#RRGGBB` colour that tints the fill and the border. */
  color?: string;
}

export function Panel({
  variant = 'frosted',
  color,
  style,
  children,
  ...viewProps
}: PanelProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.panel, color ? getTintStyle(color) : styles[variant], style]}>
      <LinearGradient {...gradients.panelHighlight} style={styles.highlight} />
      {children}
    </View>
  );
}

function getTintStyle(color: string): ViewStyle {
  return {
    backgroundColor: applyOpacity(color, 0.1),
    borderColor: applyOpacity(color, 0.45),
    borderWidth: 1,
  };
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineStrong,
    overflow: 'hidden',
  },
  frosted: { backgroundColor: colors.panelFrosted },
  opaque: { backgroundColor: colors.panel },
  highlight: { position: 'absolute', top: 0, right: 0, left: 0, height: 28, pointerEvents: 'none' },
});
