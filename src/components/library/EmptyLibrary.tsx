import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCaptureOptions } from '@/src/components/capture/use-capture-options';
import { useFloatingControlsPadding } from '@/src/components/shell/floating-controls';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';

export function EmptyLibrary(): ReactElement {
  const captureOptions = useCaptureOptions();
  const paddingBottom = useFloatingControlsPadding();
  return (
    <View style={[styles.fill, { paddingBottom }]}>
      <EmptyState
        icon="albums"
        title="No sessions yet"
        message="Record or import a clip, and it will be kept here with its scores."
        testID="empty-library"
      >
        {captureOptions.map(({ id, icon, title, startCapture }) => (
          <ActionButton
            key={id}
            label={title}
            icon={icon}
            variant={id === 'record' ? 'main' : 'neutral'}
            onPress={startCapture}
          />
        ))}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
