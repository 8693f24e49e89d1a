import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { NO_GRADED_SWINGS_MESSAGE } from '@/src/analysis/coaching';
import { ScoreRing } from '@/src/components/score/ScoreRing';
import { formatGradedCount } from '@/src/format/swings';
import { formatDate, formatDuration } from '@/src/format/time';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

export function ScoreSummary({ session }: { session: Session }): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" style={styles.heading}>
        Form score
      </Text>
      <ScoreRing score={session.medianScore} size="large" testID="session-score" />
      <View style={styles.details}>
        <Text style={styles.gradedCount}>{formatGradedCount(session)}</Text>
        <Text style={styles.message}>
          {formatDate(session.createdAt)} · {formatDuration(session.durationMs)} clip
        </Text>
      </View>
      {session.gradedSwingCount === 0 && (
        <Text style={[styles.message, styles.warning]}>{NO_GRADED_SWINGS_MESSAGE}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.xl },
  heading: { ...textStyles.sectionLabel, color: colors.textPrimary },
  details: { gap: 2 },
  gradedCount: { ...textStyles.cardTitle, textAlign: 'center' },
  message: { ...textStyles.body, textAlign: 'center' },
  warning: { color: colors.warning },
});
