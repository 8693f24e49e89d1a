import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { ComponentName } from '@/src/analysis/types';
import { COMPONENT_BADGES } from '@/src/components/score/badges';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { formatComponentCurves } from '@/src/format/scoring-curves';
import { COMPONENT_LABELS } from '@/src/format/swings';
import { applyOpacity } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

export function ComponentCurvePanel({ component }: { component: ComponentName }): ReactElement {
  const { icon, color } = COMPONENT_BADGES[component];
  return (
    <Panel style={styles.panel} testID="component-curve-panel">
      <View style={styles.header}>
        <IconBadge icon={icon} color={color} size={32} />
        <Text role="heading" style={styles.title}>
          {COMPONENT_LABELS[component]}
        </Text>
      </View>
      {formatComponentCurves(component).map(({ label, zeroScoreText, fullScoreText }) => (
        <View key={label} accessible style={styles.curve}>
          <Text style={textStyles.body}>{label}</Text>
          <LinearGradient
            colors={[applyOpacity(color, 0.18), color]}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.scale}
          />
          <View style={styles.anchors}>
            <Text style={textStyles.caption}>
              <Text style={textStyles.bodyStrong}>{zeroScoreText}</Text> scores 0
            </Text>
            <Text style={textStyles.caption}>
              <Text style={textStyles.bodyStrong}>{fullScoreText}</Text> scores 100
            </Text>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { ...textStyles.cardTitle, flex: 1 },
  curve: { gap: 6 },
  scale: { height: 6, borderRadius: radii.pill },
  anchors: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
