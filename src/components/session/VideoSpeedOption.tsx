import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import type { SlowMotionFactor } from '@/src/analysis/types';
import { Icon } from '@/src/components/ui/Icon';
import { Panel } from '@/src/components/ui/Panel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { formatVideoSpeed, formatVideoSpeedHint } from '@/src/format/video-speed';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

interface VideoSpeedOptionProps {
  factor: SlowMotionFactor;
  isSelected: boolean;
  isSaving: boolean;
  onPress: () => void;
}

export function VideoSpeedOption({
  factor,
  isSelected,
  isSaving,
  onPress,
}: VideoSpeedOptionProps): ReactElement {
  const title = formatVideoSpeed(factor);
  const hint = formatVideoSpeedHint(factor);
  return (
    <TouchTarget
      accessibilityRole="radio"
      accessibilityLabel={title}
      accessibilityHint={hint}
      aria-checked={isSelected}
      aria-busy={isSaving}
      onPress={onPress}
    >
      <Panel color={isSelected ? colors.primary : undefined} style={styles.panel}>
        <View style={styles.text}>
          <Text style={textStyles.cardTitle}>{title}</Text>
          <Text style={textStyles.body}>{isSaving ? 'Grading your swings…' : hint}</Text>
        </View>
        {isSaving ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={isSelected ? colors.primary : colors.textMuted}
          />
        )}
      </Panel>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  // One border width with and without a tint, so that a selection does not move the other options.
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
