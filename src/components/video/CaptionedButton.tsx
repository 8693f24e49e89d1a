import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import type { IconName } from '@/src/components/ui/icon-name';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

interface CaptionedButtonProps {
  icon: IconName;
  caption: string;
  accessibilityLabel: string;
  /** When defined, the control is a switch. */
  isChecked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function CaptionedButton({
  icon,
  caption,
  isChecked,
  onPress,
  ...targetProps
}: CaptionedButtonProps): ReactElement {
  function handlePress(): void {
    void Haptics.selectionAsync();
    onPress();
  }

  return (
    <TouchTarget
      {...targetProps}
      accessibilityRole={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.button, isChecked && styles.checkedButton]}
    >
      <Icon name={icon} size={20} color={isChecked ? colors.primaryLight : colors.textPrimary} />
      <Text
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[textStyles.caption, isChecked && styles.checkedCaption]}
      >
        {caption}
      </Text>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 50,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  checkedButton: { backgroundColor: colors.primaryTint },
  checkedCaption: { color: colors.textPrimary },
});
