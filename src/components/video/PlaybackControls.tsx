import * as Haptics from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/src/components/ui/IconButton';
import { Panel } from '@/src/components/ui/Panel';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

import { PlayButton } from './PlayButton';
import { Scrubber, type ScrubberProps } from './Scrubber';
import type { TransportStore } from './transport';

interface PlaybackControlsProps extends ScrubberProps {
  /** Displayed before and after the play and frame buttons. */
  leading: ReactNode;
  trailing: ReactNode;
  /** Displayed below the buttons. */
  children: ReactNode;
}

export function PlaybackControls({
  playback,
  range,
  markers,
  leading,
  trailing,
  children,
}: PlaybackControlsProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Scrubber playback={playback} range={range} markers={markers} />
      <View style={styles.row}>
        <View style={styles.side}>{leading}</View>
        <FrameStepButton playback={playback} direction={-1} />
        <PlayButton playback={playback} />
        <FrameStepButton playback={playback} direction={1} />
        <View style={styles.side}>{trailing}</View>
      </View>
      {children}
    </Panel>
  );
}

function FrameStepButton({
  playback,
  direction,
}: {
  playback: TransportStore;
  direction: 1 | -1;
}): ReactElement {
  const isReady = useStore(playback, ({ status }) => status === 'ready');

  function handlePress(): void {
    const { timeMs, stepFrame } = playback.getState();
    stepFrame(direction);
    if (playback.getState().timeMs !== timeMs) void Haptics.selectionAsync();
  }

  return (
    <IconButton
      icon={direction === 1 ? 'chevron-forward' : 'chevron-back'}
      accessibilityLabel={direction === 1 ? 'Next frame' : 'Previous frame'}
      onPress={handlePress}
      disabled={!isReady}
      style={styles.stepButton}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1, alignItems: 'center' },
  stepButton: { borderRadius: radii.pill, backgroundColor: colors.separator },
});
