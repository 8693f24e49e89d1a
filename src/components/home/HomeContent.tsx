import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFloatingControlsPadding } from '@/src/components/shell/floating-controls';
import { useLibraryStore } from '@/src/hooks/use-stores';
import { spacing } from '@/src/theme/layout';

import { EmptyHome } from './EmptyHome';
import { HomeActions } from './HomeActions';
import { LatestSessionCard } from './LatestSessionCard';
import { RecentSessions } from './RecentSessions';
import { TrendSection } from './TrendSection';
import { UnfinishedSessionCard } from './UnfinishedSessionCard';
import { UnreadableSessionCards } from './UnreadableSessionCards';

export function HomeContent(): ReactElement {
  const sessions = useLibraryStore((state) => state.listedSessions);
  const paddingBottom = useFloatingControlsPadding();
  if (sessions.length === 0) return <EmptyHome />;

  const unfinishedSession = sessions.find(({ status }) => status !== 'ready');
  const latestSession = sessions.find(({ status }) => status === 'ready');

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {unfinishedSession && <UnfinishedSessionCard session={unfinishedSession} />}
      <UnreadableSessionCards />
      {latestSession && <LatestSessionCard session={latestSession} />}
      <TrendSection sessions={sessions} />
      <HomeActions />
      <RecentSessions sessions={sessions} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
