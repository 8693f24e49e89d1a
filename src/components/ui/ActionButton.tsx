import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { Icon } from './Icon';
import type { IconName } from './icon-name';
import { TouchTarget } from './TouchTarget';

const CONTENT_COLORS = { main: colors.primaryLight, neutral: colors.textPrimary } as const;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'main' | 'neutral';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ActionButton({
  label,
  icon,
  variant = 'main',
  style,
  ...targetProps
}: ActionButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  return (
    <TouchTarget {...targetProps} accessibilityLabel={label} style={[styles.button, styles[variant], style]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  main: {
    backgroundColor: applyOpacity(colors.primary, 0.18),
    borderColor: applyOpacity(colors.primary, 0.5),
  },
  neutral: { borderColor: colors.outlineStrong },
  label: { ...textStyles.button, flexShrink: 1, textAlign: 'center' },
});
