import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { useBottomSheet } from '@/src/components/ui/use-bottom-sheet';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { OpenVideoSpeedSheetContext } from './video-speed-context';
import { VideoSpeedOptions } from './VideoSpeedOptions';

/** Hosts the sheet above `children`, because a re-grade can unmount the control that opened it. */
export function VideoSpeedSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const { sheetProps, openSheet } = useBottomSheet();
  return (
    <OpenVideoSpeedSheetContext value={openSheet}>
      {children}
      <BottomSheet {...sheetProps} title="Video speed" testID="video-speed-sheet">
        <Text style={styles.message}>
          How fast does this clip play? Choose a speed and we will grade your swings again to match.
        </Text>
        <VideoSpeedOptions onSave={sheetProps.onClose} />
      </BottomSheet>
    </OpenVideoSpeedSheetContext>
  );
}

const styles = StyleSheet.create({
  message: { ...textStyles.body, marginBottom: spacing.sm },
});
