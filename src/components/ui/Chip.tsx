import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { Icon } from './Icon';
import type { IconName } from './icon-name';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** A `#RRGGBB` colour for the content and its tinted background. */
  color?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A non-interactive pill. */
export function Chip({ label, icon, color = colors.textPrimary, style, testID }: ChipProps): ReactElement {
  const tintStyle = { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.2) };
  return (
    <View style={[styles.chip, tintStyle, style]} testID={testID}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { ...textStyles.label, flexShrink: 1 },
});
