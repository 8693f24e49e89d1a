import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COMPONENT_WEIGHTS } from '@/src/analysis/scoring/curves';
import { COMPONENT_NAMES, type SwingType } from '@/src/analysis/types';
import { Panel } from '@/src/components/ui/Panel';
import { formatPercentage } from '@/src/format/numbers';
import { COMPONENT_LABELS, SWING_TYPE_LABELS } from '@/src/format/swings';
import { radii, spacing } from '@/src/theme/layout';
import { componentColors } from '@/src/theme/score-colors';
import { textStyles } from '@/src/theme/typography';

export function ScoreWeightsPanel({ swingType }: { swingType: SwingType }): ReactElement {
  const components = COMPONENT_NAMES.map((name) => ({
    name,
    weight: COMPONENT_WEIGHTS[swingType][name] ?? 0,
  }))
    .filter(({ weight }) => weight > 0)
    .sort((first, second) => second.weight - first.weight);

  return (
    <Panel style={styles.panel} testID={`${swingType}-weights`}>
      <Text role="heading" style={textStyles.cardTitle}>
        {SWING_TYPE_LABELS[swingType]}
      </Text>
      <View style={styles.bar}>
        {components.map(({ name, weight }) => (
          <View
            key={name}
            style={[styles.swatch, { flex: weight, backgroundColor: componentColors[name] }]}
          />
        ))}
      </View>
      {components.map(({ name, weight }) => (
        <View key={name} accessible style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: componentColors[name] }]} />
          <Text style={styles.label}>{COMPONENT_LABELS[name]}</Text>
          <Text style={textStyles.bodyStrong}>{formatPercentage(weight)}</Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 3, marginVertical: spacing.xs },
  swatch: { minWidth: 10, height: 10, borderRadius: radii.pill },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { ...textStyles.body, flex: 1 },
});
