import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Swing } from '@/src/analysis/types';
import { COMPONENT_BADGES } from '@/src/components/score/badges';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { formatSwingMeasurements } from '@/src/format/swing-measurements';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

export function MeasurementList({ swing }: { swing: Swing }): ReactElement {
  return (
    <View>
      {formatSwingMeasurements(swing).map(
        ({ component, label, description, valueText, standardText }, index) => (
          <View
            key={label}
            accessible
            accessibilityLabel={`${label} ${valueText}, ${standardText}`}
            accessibilityHint={description}
            style={[styles.row, index > 0 && styles.separatedRow]}
            testID="swing-measurement"
          >
            <IconBadge {...COMPONENT_BADGES[component]} size={32} />
            <View style={styles.labels}>
              <Text style={textStyles.bodyStrong}>{label}</Text>
              <Text style={textStyles.caption}>{description}</Text>
            </View>
            <View style={styles.values}>
              <Text style={styles.value}>{valueText}</Text>
              <Text style={styles.standard}>{standardText}</Text>
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  separatedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  labels: { flex: 1, gap: 2 },
  values: { maxWidth: '40%' },
  value: { ...textStyles.numberSmall, textAlign: 'right' },
  standard: { ...textStyles.caption, color: colors.textSecondary, textAlign: 'right' },
});
