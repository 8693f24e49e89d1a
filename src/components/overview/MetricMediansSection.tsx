import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { METRIC_NAMES, type MetricMedians, type MetricName } from '@/src/analysis/types';
import { METRIC_BADGES } from '@/src/components/score/badges';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { formatMetric, METRIC_CAPTIONS, METRIC_LABELS } from '@/src/format/metrics';
import { describeValue } from '@/src/format/numbers';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

export function MetricMediansSection({ medians }: { medians: MetricMedians }): ReactElement {
  return (
    <>
      <SectionLabel>Medians across the video</SectionLabel>
      <Panel style={styles.panel} testID="metric-medians">
        {METRIC_NAMES.map((name, index) => (
          <MetricRow key={name} name={name} value={medians[name]} hasSeparator={index > 0} />
        ))}
      </Panel>
    </>
  );
}

interface MetricRowProps {
  name: MetricName;
  value: number | null;
  hasSeparator: boolean;
}

function MetricRow({ name, value, hasSeparator }: MetricRowProps): ReactElement {
  const formattedValue = formatMetric(name, value);
  return (
    <View
      accessible
      accessibilityLabel={describeValue(METRIC_LABELS[name], formattedValue)}
      accessibilityHint={METRIC_CAPTIONS[name]}
      style={[styles.row, hasSeparator && styles.separator]}
    >
      <IconBadge {...METRIC_BADGES[name]} size={32} />
      <View style={styles.labels}>
        <Text style={textStyles.bodyStrong}>{METRIC_LABELS[name]}</Text>
        <Text style={textStyles.caption}>{METRIC_CAPTIONS[name]}</Text>
      </View>
      <Text style={styles.value}>{formattedValue}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  separator: { borderTopWidth: 1, borderColor: colors.separator },
  labels: { flex: 1 },
  value: { ...textStyles.numberSmall, maxWidth: '35%', textAlign: 'right' },
});
