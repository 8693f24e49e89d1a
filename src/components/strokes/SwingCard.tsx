import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COMPONENT_WEIGHTS } from '@/src/analysis/scoring/curves';
import { COMPONENT_NAMES, type Swing } from '@/src/analysis/types';
import { ComponentScoreBar } from '@/src/components/score/ComponentScoreBar';
import { ScoreRing } from '@/src/components/score/ScoreRing';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import {
  formatSwingDetails,
  formatSwingTitle,
  formatUngradedReason,
  getSwingNumber,
} from '@/src/format/swings';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

export function SwingCard({ swing }: { swing: Swing }): ReactElement {
  const scoredComponents = COMPONENT_NAMES.filter((name) => name in COMPONENT_WEIGHTS[swing.type]);

  return (
    <Panel
      style={[styles.card, !swing.graded && styles.ungradedCard]}
      testID={`swing-card-${getSwingNumber(swing)}`}
    >
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text role="heading" style={textStyles.cardTitle}>
            {formatSwingTitle(swing)}
          </Text>
          <Text style={textStyles.body}>{formatSwingDetails(swing)}</Text>
        </View>
        <ScoreRing score={swing.score} size="small" />
      </View>
      {swing.graded ? (
        scoredComponents.map((name) => (
          <ComponentScoreBar key={name} component={name} score={swing.components[name] ?? null} />
        ))
      ) : (
        <View accessible style={styles.row}>
          <IconBadge icon="eye-off" color={colors.neutral} size={32} />
          <View style={styles.labels}>
            <Text style={textStyles.bodyStrong}>Ungraded: tracking too weak</Text>
            <Text style={textStyles.body}>{formatUngradedReason(swing.untrackedBodyParts)}</Text>
          </View>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  ungradedCard: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.neutral },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
