import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { SessionListItem } from '@/src/components/session-list/SessionListItem';
import { Icon } from '@/src/components/ui/Icon';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { useOpenSession } from '@/src/hooks/use-open-session';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

const RECENT_SESSION_COUNT = 5;

export function RecentSessions({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const openSession = useOpenSession();
  return (
    <View>
      <View style={styles.row}>
        <SectionLabel style={styles.heading}>Recent sessions</SectionLabel>
        <TouchTarget
          accessibilityLabel="See all sessions"
          onPress={() => router.navigate('/library')}
          style={styles.row}
        >
          <Text style={styles.link}>See all</Text>
          <Icon name="chevron-forward" size={14} color={colors.primaryLight} />
        </TouchTarget>
      </View>
      <View style={styles.list}>
        {sessions.slice(0, RECENT_SESSION_COUNT).map((session) => (
          <SessionListItem key={session.id} session={session} onPress={() => openSession(session)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  heading: { flex: 1, marginTop: 0 },
  link: { ...textStyles.label, color: colors.primaryLight },
  list: { gap: spacing.sm },
});
