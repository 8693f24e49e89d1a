import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import { findSwingPhases, listTrackedJoints } from '@/src/analysis/swing-phases';
import type { Swing } from '@/src/analysis/types';
import { openVideoAt } from '@/src/components/video/open-video';
import { useSessionSamples } from '@/src/hooks/use-session-data';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { computePhaseViewBoxes } from './phase-view-boxes';
import { PhaseTile } from './PhaseTile';

/** The skeletons of the backswing, peak and finish. Mounting it reads the session's samples. */
export function PhaseStrip({ session, swing }: { session: Session; swing: Swing }): ReactElement {
  const samples = useSessionSamples(session);

  if (samples.status === 'loading') {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading your positions"
        color={colors.primary}
        style={styles.strip}
      />
    );
  }
  if (samples.status === 'failed') {
    return (
      <Text style={styles.error}>
        We couldn&apos;t load your positions for this swing. Open Charts to analyse the video again.
      </Text>
    );
  }

  const phases = findSwingPhases(samples.value, swing, session.slowMotionFactor);
  const viewBoxes = computePhaseViewBoxes(
    phases.map(({ sample }) => (sample ? listTrackedJoints(sample) : [])),
  );
  return (
    <View style={styles.strip}>
      {phases.map((phase, index) => (
        <PhaseTile
          key={phase.name}
          swing={swing}
          phase={phase}
          viewBox={viewBoxes[index]}
          onPress={() => openVideoAt(session.id, phase.timeMs)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm, height: 156, marginBottom: spacing.sm },
  error: { ...textStyles.body, marginBottom: spacing.sm },
});
