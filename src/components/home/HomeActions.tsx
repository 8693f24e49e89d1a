import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCaptureOptions } from '@/src/components/capture/use-capture-options';
import { ActionTile } from '@/src/components/ui/ActionTile';
import { spacing } from '@/src/theme/layout';

/** The window width, at a font scale of 1, below which a tile's title would break within the word. */
const MIN_ROW_WIDTH = 355;

export function HomeActions(): ReactElement {
  const captureOptions = useCaptureOptions();
  const { width, fontScale } = useWindowDimensions();
  const flexDirection = width / fontScale < MIN_ROW_WIDTH ? 'column' : 'row';

  return (
    <View style={[styles.tiles, { flexDirection }]}>
      {captureOptions.map(({ id, icon, title, startCapture }) => (
        <ActionTile key={id} icon={icon} title={title} onPress={startCapture} />
      ))}
      <ActionTile icon="git-compare" title="Compare" onPress={() => router.navigate('/compare')} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
});
