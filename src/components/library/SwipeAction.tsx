import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { applyOpacity, colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { ROW_ACTIONS, type RowActionName } from './row-actions';

interface SwipeActionProps {
  name: RowActionName;
  /** Omit it for an action that the swipe itself triggers. */
  onPress?: () => void;
}

/** Hidden from screen readers, which use the row's accessibility actions instead. */
export function SwipeAction({ name, onPress }: SwipeActionProps): ReactElement {
  const { icon, label } = ROW_ACTIONS[name];
  return (
    <TouchTarget
      aria-hidden
      onPress={onPress}
      style={[styles.action, styles[name]]}
      testID={`${name}-swipe-action`}
    >
      <Icon name={icon} size={20} color={colors.white} />
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.bodyStrong}>
        {label}
      </Text>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
  // At full opacity, these fills would give the white label a contrast below 4.5:1.
  rename: { marginRight: spacing.sm, backgroundColor: applyOpacity(ROW_ACTIONS.rename.color, 0.85) },
  delete: { marginLeft: spacing.sm, backgroundColor: applyOpacity(ROW_ACTIONS.delete.color, 0.85) },
});
