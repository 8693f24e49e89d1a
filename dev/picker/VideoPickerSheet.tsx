import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fetchSampleClip } from '@/dev/media/sample-clip';
import { ActionTile } from '@/src/components/ui/ActionTile';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { spacing } from '@/src/theme/layout';

import { chooseVideoFile, closePicker, usePickerStore } from './video-picker';

export function VideoPickerSheet(): ReactElement {
  const isVisible = usePickerStore((state) => state.resolveFile !== null);
  return (
    <BottomSheet isVisible={isVisible} title="Choose a video" onClose={() => closePicker(null)}>
      <View style={styles.tiles}>
        <ActionTile
          icon="tennisball"
          title="Sample clip"
          description="An animated player hits four groundstrokes."
          onPress={() => closePicker(fetchSampleClip())}
          testID="dev-picker-sample"
        />
        <ActionTile
          icon="folder-open"
          title="Video from disk"
          description="Your own clip, analysed on this computer."
          onPress={() => closePicker(chooseVideoFile())}
          testID="dev-picker-disk"
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
