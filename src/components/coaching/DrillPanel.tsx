import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Drill } from '@/src/analysis/coaching-drills';
import { Icon } from '@/src/components/ui/Icon';
import { applyOpacity, colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

export function DrillPanel({ drill, color }: { drill: Drill; color: string }): ReactElement {
  return (
    <View accessible style={styles.panel} testID="drill">
      <View style={styles.header}>
        <Icon name="tennisball" size={14} color={color} />
        <Text style={[styles.label, { color }]}>Drill</Text>
        <Text style={textStyles.label}>{drill.repetitions}</Text>
      </View>
      <Text style={textStyles.cardTitle}>{drill.name}</Text>
      <Text style={textStyles.body}>{drill.instructions}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.black, 0.28),
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { ...textStyles.sectionLabel, flexGrow: 1 },
});
