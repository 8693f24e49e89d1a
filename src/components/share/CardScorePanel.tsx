import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { describeScore, formatScore } from '@/src/format/numbers';
import { formatSessionResult } from '@/src/format/session-result';
import { formatDate } from '@/src/format/time';
import type { Session } from '@/src/storage/session-schema';
import { applyOpacity, colors, gradients } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { CardKeyNumbers } from './CardKeyNumbers';
import { CardText } from './CardText';

const RING_DIAMETERS = [70, 126, 182, 238];

export function CardScorePanel({ session }: { session: Session }): ReactElement {
  const { medianScore } = session;
  return (
    <LinearGradient {...gradients.shareCard} start={[0, 0]} end={[1, 1]} style={styles.panel}>
      <View style={styles.ringCenter}>
        {RING_DIAMETERS.map((diameter) => (
          <View
            key={diameter}
            style={[
              styles.ring,
              { width: diameter, height: diameter, top: -diameter / 2, left: -diameter / 2 },
            ]}
          />
        ))}
      </View>
      <View style={styles.header}>
        <Icon name="tennisball" size={18} color={colors.white} />
        <CardText style={styles.wordmark}>CourtCoil</CardText>
        <CardText style={textStyles.bodyStrong}>{formatDate(session.createdAt)}</CardText>
      </View>
      <View style={styles.result}>
        <View accessible accessibilityLabel={describeScore('Form score', medianScore)}>
          <CardText style={styles.label}>Form score</CardText>
          {medianScore === null ? (
            <CardText style={styles.missingScore}>No score yet</CardText>
          ) : (
            <View style={styles.scoreRow}>
              <CardText style={styles.score}>{formatScore(medianScore)}</CardText>
              <CardText style={textStyles.sheetTitle}>/ 100</CardText>
            </View>
          )}
        </View>
        <CardText style={textStyles.bodyStrong}>{formatSessionResult(session)}</CardText>
      </View>
      <CardKeyNumbers keyNumbers={session.keyNumberMedians} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingVertical: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  ringCenter: { position: 'absolute', top: 104, right: 44 },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 14,
    borderColor: applyOpacity(colors.black, 0.07),
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 20 },
  wordmark: { ...textStyles.sheetTitle, flex: 1 },
  result: { paddingHorizontal: 20 },
  label: { ...textStyles.sectionLabel, letterSpacing: 2, color: colors.white },
  scoreRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginVertical: -6 },
  score: { ...textStyles.numberLarge, fontSize: 64, fontVariant: ['proportional-nums'] },
  missingScore: { ...textStyles.tabTitle, marginVertical: spacing.sm },
});
