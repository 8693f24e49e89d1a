import * as Haptics from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLOW_MOTION_FACTORS, type SlowMotionFactor } from '@/src/analysis/types';
import { describeSaveFailure } from '@/src/components/recovery/save-failure';
import { useLibraryStore } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';
import { spacing } from '@/src/theme/layout';

import { useCurrentSession } from './session-context';
import { VideoSpeedOption } from './VideoSpeedOption';

/** Selecting an option re-grades the current session, and then calls `onSave`. */
export function VideoSpeedOptions({ onSave }: { onSave?: () => void }): ReactElement {
  const { id, slowMotionFactor, slowMotionSuspected } = useCurrentSession();
  const { systemDialogs } = useServices();
  const setSlowMotionFactor = useLibraryStore((state) => state.setSlowMotionFactor);
  const [pendingFactor, setPendingFactor] = useState<SlowMotionFactor | null>(null);
  const storedFactor = slowMotionSuspected ? null : slowMotionFactor;

  async function saveFactor(factor: SlowMotionFactor): Promise<void> {
    void Haptics.selectionAsync();
    setPendingFactor(factor);
    try {
      await setSlowMotionFactor(id, factor);
      onSave?.();
    } catch (error) {
      systemDialogs.showMessage({
        title: "Couldn't change the video speed",
        message: describeSaveFailure(error),
      });
    }
    // A later selection may still be pending.
    setPendingFactor((latestFactor) => (latestFactor === factor ? null : latestFactor));
  }

  return (
    <View role="radiogroup" accessibilityLabel="Video speed" style={styles.options}>
      {SLOW_MOTION_FACTORS.map((factor) => (
        <VideoSpeedOption
          key={factor}
          factor={factor}
          isSelected={factor === (pendingFactor ?? storedFactor)}
          isSaving={factor === pendingFactor}
          onPress={() => saveFactor(factor)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
