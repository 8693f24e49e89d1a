import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import { CaptureActions } from '@/src/components/capture/CaptureActions';
import { useTabBarPadding } from '@/src/components/shell/floating-controls';
import { Chip } from '@/src/components/ui/Chip';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useReadySessions } from '@/src/hooks/use-sessions';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

import type { ComparisonMode } from './CompareHeader';
import { ComparisonNumbers } from './ComparisonNumbers';
import { IncomparableScoresState } from './IncomparableScoresState';
import { SessionPairSelector } from './SessionPairSelector';
import { SwingComparison } from './SwingComparison';
import { useSessionPair } from './use-session-pair';

/** Requires a loaded library. */
export function CompareContent({ mode }: { mode: ComparisonMode }): ReactElement {
  const { pair, hasDeletedSelection, selectPair } = useSessionPair();
  const sessionCount = useReadySessions().length;
  const paddingBottom = useTabBarPadding();

  if (pair === null) {
    return (
      <View style={[styles.fill, { paddingBottom }]}>
        <EmptyState
          icon="git-compare"
          title={sessionCount === 0 ? 'Nothing to compare yet' : 'One more session to go'}
          message="With two sessions, you can see side by side how your score and angles have changed."
          testID="compare-empty"
        >
          <CaptureActions />
        </EmptyState>
      </View>
    );
  }

  const incomparableSession = [pair.before, pair.after].find(
    ({ scoringVersion }) => scoringVersion !== SCORING_VERSION,
  );
  const Comparison = mode === 'numbers' ? ComparisonNumbers : SwingComparison;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {hasDeletedSelection && (
        <Chip
          icon="information-circle"
          label="A session you chose was deleted, so we picked another."
          color={colors.warning}
          style={styles.notice}
        />
      )}
      <SessionPairSelector pair={pair} isCompact={mode === 'swings'} onChange={selectPair} />
      {incomparableSession ? (
        <IncomparableScoresState session={incomparableSession} />
      ) : (
        <Comparison pair={pair} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  notice: { borderRadius: radii.control },
});
