import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { Swing } from '@/src/analysis/types';
import { ScoreRing } from '@/src/components/score/ScoreRing';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import { ALL_SWINGS_EXCLUDED_LABEL, NO_SWINGS_FOUND_LABEL } from '@/src/format/session-result';
import { formatSwingDetails, formatSwingTitle } from '@/src/format/swings';
import { findSwingAtTime } from '@/src/overlay/timeline';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { getScoreColor } from '@/src/theme/score-colors';
import { textStyles } from '@/src/theme/typography';

import type { PlaybackStore } from './playback-store';

const ALL_EXCLUDED_LABELS = { title: ALL_SWINGS_EXCLUDED_LABEL, details: 'Undo “Not a swing” in Strokes.' };

interface CurrentSwingPanelProps {
  playback: PlaybackStore;
  swings: readonly Swing[];
  /** Whether `swings` is empty because the player excluded every detection. */
  areAllExcluded: boolean;
}

export function CurrentSwingPanel({
  playback,
  swings,
  areAllExcluded,
}: CurrentSwingPanelProps): ReactElement {
  const swing = useStore(playback, ({ timeMs }) => findSwingAtTime(swings, timeMs));
  const { title, details } = areAllExcluded ? ALL_EXCLUDED_LABELS : getLabels(swing, swings.length);

  return (
    <Panel
      accessible
      color={swing ? getScoreColor(swing.score) : undefined}
      style={styles.panel}
      testID="current-swing"
    >
      {swing ? (
        <ScoreRing score={swing.score} size="small" />
      ) : (
        <IconBadge icon="tennisball" color={colors.neutral} size={44} />
      )}
      <View style={styles.labels}>
        <Text style={textStyles.cardTitle}>{title}</Text>
        <Text style={textStyles.body}>{details}</Text>
      </View>
    </Panel>
  );
}

function getLabels(swing: Swing | null, swingCount: number): { title: string; details: string } {
  if (swingCount === 0) return { title: NO_SWINGS_FOUND_LABEL, details: 'Film full strokes from the side.' };
  if (!swing) return { title: 'No swing here', details: 'Tap a marker to jump to one.' };
  const title = formatSwingTitle(swing);
  return { title: swing.graded ? title : `${title} · Ungraded`, details: formatSwingDetails(swing) };
}

const styles = StyleSheet.create({
  // One border width with and without a tint, so that the content below does not move during playback.
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, borderWidth: 1 },
  labels: { flex: 1, gap: 2 },
});
