import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { textStyles } from '@/src/theme/typography';

/** A fraction of the window's short side. Digits are then about 3 cm tall, legible from 6 m, and "10" still fits. */
const FONT_SIZE_FRACTION = 0.72;

interface CountdownOverlayProps {
  remainingSeconds: number;
}

export function CountdownOverlay({ remainingSeconds }: CountdownOverlayProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(width, height) * FONT_SIZE_FRACTION;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
  }, [remainingSeconds]);

  return (
    <View style={styles.overlay}>
      <Text allowFontScaling={false} style={[textStyles.numberLarge, { fontSize }]} testID="countdown">
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
