import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { LoadingState } from '@/src/components/ui/LoadingState';
import { useAnalysisStore } from '@/src/hooks/use-stores';
import { applyOpacity, colors } from '@/src/theme/colors';
import { durationsMs } from '@/src/theme/motion';

/** Covers the app until the system picker resolves. It copies a large clip for seconds after it has closed. */
export function PickerOverlay(): ReactElement | null {
  const isPicking = useAnalysisStore(({ job }) => job.status === 'picking');
  if (!isPicking) return null;

  return (
    <Animated.View
      accessibilityViewIsModal
      entering={FadeIn.duration(durationsMs.slow)}
      style={styles.overlay}
    >
      <LoadingState message="Getting your video…" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: applyOpacity(colors.background, 0.92) },
});
