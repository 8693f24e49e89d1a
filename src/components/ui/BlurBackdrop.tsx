import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '@/src/theme/colors';

/** On Android, a `BlurView` without a `blurTarget` only dims, so the tint has to hide the content behind it. */
const TINT_OPACITY = Platform.select({ android: 0.94, default: 0.45 });

/** Fills a parent that floats over other content. The parent clips it with `overflow: 'hidden'`. */
export function BlurBackdrop(): ReactElement {
  return (
    <BlurView tint="dark" intensity={60} style={styles.blur}>
      <View style={styles.tint} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  blur: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tint: { flex: 1, backgroundColor: applyOpacity(colors.panelFloating, TINT_OPACITY) },
});
