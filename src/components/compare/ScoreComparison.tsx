import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { ValueComparison } from '@/src/analysis/comparison';
import { ScoreRing } from '@/src/components/score/ScoreRing';
import { Panel } from '@/src/components/ui/Panel';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { describeComparison } from './comparison-text';
import { DeltaBadge } from './DeltaBadge';

export function ScoreComparison({ score }: { score: ValueComparison }): ReactElement {
  const hasAnyScore = score.before !== null || score.after !== null;
  return (
    <Panel style={styles.panel}>
      <View
        accessible
        accessibilityLabel={describeComparison('Form score', score, 'score')}
        style={styles.row}
      >
        <ScoreRing score={score.before} size="medium" />
        <View style={styles.delta}>
          <Text style={styles.label}>Form score</Text>
          <DeltaBadge delta={score.delta} unit="score" />
        </View>
        <ScoreRing score={score.after} size="medium" />
      </View>
      {score.delta === null && (
        <Text style={styles.message}>
          {hasAnyScore
            ? 'One session has no graded swings. Tap its picture to choose another.'
            : 'Neither session has a graded swing. Tap a picture to choose another.'}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  delta: { flex: 1, alignItems: 'center', gap: spacing.sm },
  label: { ...textStyles.sectionLabel, color: colors.textPrimary, textAlign: 'center' },
  message: { ...textStyles.body, textAlign: 'center' },
});
