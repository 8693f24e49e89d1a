import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { ComponentName } from '@/src/analysis/types';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { describeScore, formatScore } from '@/src/format/numbers';
import { COMPONENT_LABELS } from '@/src/format/swings';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { COMPONENT_BADGES } from './badges';

interface ComponentScoreBarProps {
  component: ComponentName;
  score: number | null;
}

export function ComponentScoreBar({ component, score }: ComponentScoreBarProps): ReactElement {
  const label = COMPONENT_LABELS[component];
  const { icon, color } = COMPONENT_BADGES[component];

  return (
    <View accessible accessibilityLabel={describeScore(label, score)} style={styles.row}>
      <IconBadge icon={icon} color={color} size={32} />
      <View style={styles.content}>
        <View style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Text style={textStyles.bodyStrong}>{formatScore(score)}</Text>
        </View>
        <ProgressBar fraction={(score ?? 0) / 100} color={color} height={4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  label: { ...textStyles.bodyStrong, flex: 1 },
});
