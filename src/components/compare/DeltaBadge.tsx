import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { applyOpacity, colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { fontFamilies, textStyles } from '@/src/theme/typography';

import { formatComparedValue, type ComparisonUnit } from './comparison-text';

interface DeltaBadgeProps {
  delta: number | null;
  unit: ComparisonUnit;
}

export function DeltaBadge({ delta, unit }: DeltaBadgeProps): ReactElement {
  const color = getDeltaColor(delta, unit);
  const hasChanged = delta !== null && delta !== 0;
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.13) }]}>
      {hasChanged && <Icon name={delta > 0 ? 'arrow-up' : 'arrow-down'} size={12} color={color} />}
      <Text style={[styles.value, { color }]} testID="delta-value">
        {formatComparedValue(delta === null ? null : Math.abs(delta), unit)}
      </Text>
    </View>
  );
}

/** A larger angle is neither better nor worse, so only a score's delta is green or red. */
function getDeltaColor(delta: number | null, unit: ComparisonUnit): string {
  if (delta === null || delta === 0 || unit === 'degrees') return colors.textPrimary;
  return delta > 0 ? colors.success : colors.errorLight;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 48,
    paddingVertical: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  value: { ...textStyles.caption, fontFamily: fontFamilies.extraBold },
});
