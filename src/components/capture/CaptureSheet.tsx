import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/src/components/ui/ActionTile';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import type { BottomSheetController } from '@/src/components/ui/use-bottom-sheet';
import { spacing } from '@/src/theme/layout';

import { useCaptureOptions } from './use-capture-options';

interface CaptureSheetProps {
  controller: BottomSheetController;
}

export function CaptureSheet({ controller }: CaptureSheetProps): ReactElement {
  const captureOptions = useCaptureOptions();
  return (
    <BottomSheet {...controller.sheetProps} title="New session" testID="capture-sheet">
      <View style={styles.tiles}>
        {captureOptions.map(({ id, icon, title, description, startCapture }) => (
          <ActionTile
            key={id}
            icon={icon}
            title={title}
            description={description}
            onPress={() => controller.closeSheetAndRun(startCapture)}
            testID={`${id}-tile`}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
