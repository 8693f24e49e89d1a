import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureActions } from '@/src/components/capture/CaptureActions';
import { useFloatingControlsPadding } from '@/src/components/shell/floating-controls';
import { EmptyState } from '@/src/components/ui/EmptyState';

export function EmptyLibrary(): ReactElement {
  const paddingBottom = useFloatingControlsPadding();
  return (
    <View style={[styles.fill, { paddingBottom }]}>
      <EmptyState
        icon="albums"
        title="No sessions yet"
        message="Record or import a clip, and it will be kept here with its scores."
        testID="empty-library"
      >
        <CaptureActions />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
