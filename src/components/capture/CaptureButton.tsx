import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CAPTURE_BUTTON_OFFSET, CAPTURE_BUTTON_SIZE } from '@/src/components/shell/floating-controls';
import { Icon } from '@/src/components/ui/Icon';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { applyOpacity, colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

interface CaptureButtonProps {
  onPress: () => void;
}

export function CaptureButton({ onPress }: CaptureButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <TouchTarget
      accessibilityLabel="New session"
      onPress={onPress}
      style={[styles.button, { bottom: insets.bottom + CAPTURE_BUTTON_OFFSET }]}
      testID="capture-button"
    >
      <Icon name="add" size={30} color={colors.white} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 14px ${applyOpacity(colors.primary, 0.5)}`,
  },
});
