import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { SlowMotionFactor, Swing } from '@/src/analysis/types';
import { ComponentScoreBar } from '@/src/components/score/ComponentScoreBar';
import { ScoreRing } from '@/src/components/score/ScoreRing';
import { Icon } from '@/src/components/ui/Icon';
import { IconBadge } from '@/src/components/ui/IconBadge';
import {
  formatSwingDetails,
  formatSwingTitle,
  formatUngradedReason,
  listScoredComponents,
} from '@/src/format/swings';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

interface SwingSummaryProps {
  swing: Swing;
  slowMotionFactor: SlowMotionFactor;
}

/** The swing's title and scores, or the reason why it is ungraded. Contains no control. */
export const SwingSummary = memo(function SwingSummary({
  swing,
  slowMotionFactor,
}: SwingSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <View style={styles.title}>
            <Text style={textStyles.cardTitle}>{formatSwingTitle(swing)}</Text>
            <Icon name="play-circle" size={18} color={colors.primaryLight} />
          </View>
          <Text style={textStyles.body}>{formatSwingDetails(swing)}</Text>
        </View>
        <ScoreRing score={swing.score} size="small" />
      </View>
      {swing.graded ? (
        listScoredComponents(swing.type).map((name) => (
          <ComponentScoreBar key={name} component={name} score={swing.components[name] ?? null} />
        ))
      ) : (
        <View style={styles.row}>
          <IconBadge icon="eye-off" color={colors.neutral} size={32} />
          <View style={styles.labels}>
            <Text style={textStyles.bodyStrong}>Ungraded: tracking too weak</Text>
            <Text style={textStyles.body}>{formatUngradedReason(swing, slowMotionFactor)}</Text>
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labels: { flex: 1, gap: 2 },
});
