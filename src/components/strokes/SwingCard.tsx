import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Swing } from '@/src/analysis/types';
import { Panel } from '@/src/components/ui/Panel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { openVideoAt } from '@/src/components/video/open-video';
import { getSwingNumber } from '@/src/format/swings';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { durationsMs } from '@/src/theme/motion';

import { ExclusionButton } from './ExclusionButton';
import { MeasurementList } from './MeasurementList';
import { PhaseStrip } from './PhaseStrip';
import { SwingAction } from './SwingAction';
import { SwingSummary } from './SwingSummary';

interface SwingCardProps {
  session: Session;
  swing: Swing;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** The controls are siblings, because a screen reader cannot reach a control inside another. */
export function SwingCard({ session, swing, isExpanded, onExpandedChange }: SwingCardProps): ReactElement {
  function toggleExpanded(): void {
    void Haptics.selectionAsync();
    onExpandedChange(!isExpanded);
  }

  return (
    <Panel
      style={[styles.card, !swing.graded && styles.ungradedCard]}
      testID={`swing-card-${getSwingNumber(swing)}`}
    >
      <TouchTarget
        accessibilityHint="Shows this swing in the video"
        onPress={() => openVideoAt(session.id, swing.peakMs)}
        style={styles.summary}
      >
        <SwingSummary swing={swing} slowMotionFactor={session.slowMotionFactor} />
      </TouchTarget>
      <View style={styles.actions}>
        <SwingAction
          swing={swing}
          label={swing.graded ? 'Why this score' : 'What we saw'}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={colors.primaryLight}
          aria-expanded={isExpanded}
          onPress={toggleExpanded}
        />
        <ExclusionButton sessionId={session.id} swing={swing} />
      </View>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(durationsMs.medium)} style={styles.details}>
          <PhaseStrip session={session} swing={swing} />
          {swing.graded && <MeasurementList swing={swing} />}
        </Animated.View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  ungradedCard: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.neutral },
  summary: { padding: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginHorizontal: spacing.lg,
    paddingVertical: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  details: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
