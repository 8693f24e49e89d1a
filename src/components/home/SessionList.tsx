import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useFloatingControlsPadding } from '@/src/components/shell/floating-controls';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { useAnalysisStore } from '@/src/hooks/use-stores';
import type { Session } from '@/src/storage/session-schema';
import { spacing } from '@/src/theme/layout';

import { SessionListItem } from './SessionListItem';

interface SessionListProps {
  sessions: Session[];
}

export function SessionList({ sessions }: SessionListProps): ReactElement {
  const retryAnalysis = useAnalysisStore((state) => state.retryAnalysis);
  const paddingBottom = useFloatingControlsPadding();

  function openSession(session: Session): void {
    if (session.status === 'ready') router.navigate(`/session/${session.id}`);
    else if (retryAnalysis(session)) router.push('/analysis');
  }

  return (
    <FlatList
      data={sessions}
      renderItem={({ item }) => <SessionListItem session={item} onPress={() => openSession(item)} />}
      ListHeaderComponent={<SectionLabel>Your sessions</SectionLabel>}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      testID="session-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
