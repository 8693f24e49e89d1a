import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/src/components/ui/IconButton';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

import type { TransportStore } from './transport';

export function PlayButton({ playback }: { playback: TransportStore }): ReactElement {
  const isPlaying = useStore(playback, (state) => state.isPlaying);
  const isReady = useStore(playback, (state) => state.status === 'ready');
  const { play, pause } = playback.getState();

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      onPress={isPlaying ? pause : play}
      disabled={!isReady}
      style={styles.button}
      testID="play-button"
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 50, height: 50, borderRadius: radii.pill, backgroundColor: colors.primary },
});
