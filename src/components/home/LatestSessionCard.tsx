import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ComponentRings } from '@/src/components/score/ComponentRings';
import { KeyNumberStrip } from '@/src/components/score/KeyNumberStrip';
import { IconButton } from '@/src/components/ui/IconButton';
import { Panel } from '@/src/components/ui/Panel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { formatDateAndTime } from '@/src/format/time';
import { useOpenSession } from '@/src/hooks/use-open-session';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { SessionHighlights } from './SessionHighlights';

/** The whole card is pressable. Screen readers visit each value, and open the session with the chevron. */
export function LatestSessionCard({ session }: { session: Session }): ReactElement {
  const openSession = useOpenSession();
  return (
    <TouchTarget
      accessible={false}
      accessibilityRole="none"
      onPress={() => openSession(session)}
      testID="latest-session-card"
    >
      <Panel style={styles.panel}>
        <View style={styles.header}>
          <View style={styles.headerText}>
            <Text role="heading" style={styles.heading}>
              Latest session
            </Text>
            <Text style={textStyles.caption}>{formatDateAndTime(session.createdAt)}</Text>
          </View>
          <IconButton
            icon="chevron-forward"
            accessibilityLabel="Open latest session"
            color={colors.textMuted}
            onPress={() => openSession(session)}
            style={styles.chevron}
          />
        </View>
        <View style={styles.summary}>
          <ComponentRings score={session.medianScore} components={session.componentMedians} />
          <SessionHighlights session={session} />
        </View>
        {session.gradedSwingCount > 0 && <KeyNumberStrip keyNumbers={session.keyNumberMedians} />}
      </Panel>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: 0 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  headerText: { flex: 1, gap: 2 },
  heading: { ...textStyles.sectionLabel, color: colors.textPrimary },
  chevron: { marginVertical: -spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
