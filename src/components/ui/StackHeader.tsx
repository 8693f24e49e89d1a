import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';

interface StackHeaderProps {
  title: string;
  /** Typically an `IconButton`. */
  rightControl?: ReactNode;
}

export function StackHeader({ title, rightControl }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigateBack} testID="back-button" />
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.rightControl}>{rightControl}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  title: { ...textStyles.stackTitle, flex: 1, textAlign: 'center' },
  rightControl: { minWidth: MIN_TOUCH_TARGET_SIZE },
});
