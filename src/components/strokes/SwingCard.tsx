import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COMPONENT_WEIGHTS } from '@/src/analysis/scoring/curves';
import { COMPONENT_NAMES, type Swing } from '@/src/analysis/types';
import { ComponentScoreBar } from '@/src/components/score/ComponentScoreBar';
import { ScoreRing } from '@/src/components/score/ScoreRing';
import { Icon } from '@/src/components/ui/Icon';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import {
  formatSwingDetails,
  formatSwingTitle,
  formatUngradedReason,
  getSwingNumber,
} from '@/src/format/swings';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

interface SwingCardProps {
  swing: Swing;
  onPress: () => void;
}

export function SwingCard({ swing, onPress }: SwingCardProps): ReactElement {
  const scoredComponents = COMPONENT_NAMES.filter((name) => name in COMPONENT_WEIGHTS[swing.type]);

  return (
    <TouchTarget accessibilityHint="Shows this swing in the video" onPress={onPress}>
      <Panel
        style={[styles.card, !swing.graded && styles.ungradedCard]}
        testID={`swing-card-${getSwingNumber(swing)}`}
      >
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
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  ungradedCard: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.neutral },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labels: { flex: 1, gap: 2 },
});
