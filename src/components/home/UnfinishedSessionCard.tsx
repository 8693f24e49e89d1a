import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { SessionThumbnail } from '@/src/components/session-list/SessionThumbnail';
import { ActionButtonPair } from '@/src/components/ui/ActionButtonPair';
import { Panel } from '@/src/components/ui/Panel';
import { useDeleteSession } from '@/src/hooks/use-delete-session';
import { useOpenSession } from '@/src/hooks/use-open-session';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

const INTERRUPTED_TEXT = {
  title: 'Analysis interrupted',
  advice: 'Pick up where it stopped.',
  actionLabel: 'Resume',
};
const FAILED_TEXT = {
  title: "Analysis didn't finish",
  advice: 'Try again, or film a new clip.',
  actionLabel: 'Retry',
};

export function UnfinishedSessionCard({ session }: { session: Session }): ReactElement {
  const openSession = useOpenSession();
  const deleteSession = useDeleteSession();
  const { title, advice, actionLabel } = session.status === 'failed' ? FAILED_TEXT : INTERRUPTED_TEXT;

  return (
    <Panel color={colors.warning} style={styles.panel} testID="unfinished-session-card">
      <View style={styles.summary}>
        <SessionThumbnail session={session} />
        <View style={styles.text}>
          <Text role="heading" style={textStyles.cardTitle}>
            {title}
          </Text>
          <Text style={textStyles.body}>
            The video for “{session.name}” is saved. {advice}
          </Text>
        </View>
      </View>
      <ActionButtonPair
        neutralAction={{ label: 'Discard', onPress: () => deleteSession(session) }}
        mainAction={{ label: actionLabel, onPress: () => openSession(session) }}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
