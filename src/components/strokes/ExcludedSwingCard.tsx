import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Swing } from '@/src/analysis/types';
import { Panel } from '@/src/components/ui/Panel';
import { getSwingNumber } from '@/src/format/swings';
import { formatTimestamp } from '@/src/format/time';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { ExclusionButton } from './ExclusionButton';

/** Replaces the card of a detection that the player marked as "Not a swing". */
export function ExcludedSwingCard({ sessionId, swing }: { sessionId: string; swing: Swing }): ReactElement {
  return (
    <Panel style={styles.card} testID={`excluded-swing-${getSwingNumber(swing)}`}>
      <View accessible style={styles.labels}>
        <Text style={styles.title}>Not a swing · {formatTimestamp(swing.peakMs)}</Text>
        <Text style={textStyles.caption}>Left out of scores, coaching and trend</Text>
      </View>
      <ExclusionButton sessionId={sessionId} swing={swing} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.transparent,
  },
  labels: { flex: 1, gap: 2 },
  title: { ...textStyles.cardTitle, color: colors.textSecondary },
});
