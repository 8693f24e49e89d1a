import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFloatingControlsPadding } from '@/src/components/shell/floating-controls';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { useLibraryStore } from '@/src/hooks/use-stores';

import { EmptyHome } from './EmptyHome';
import { SessionList } from './SessionList';

export function HomeContent(): ReactElement {
  const status = useLibraryStore((state) => state.status);
  const sessions = useLibraryStore((state) => state.sessions);
  const loadLibrary = useLibraryStore((state) => state.loadLibrary);
  const paddingBottom = useFloatingControlsPadding();

  if (status === 'ready') return sessions.length === 0 ? <EmptyHome /> : <SessionList sessions={sessions} />;

  return (
    <View style={[styles.fill, { paddingBottom }]}>
      {status === 'loading' ? (
        <LoadingState message="Opening your sessions…" />
      ) : (
        <EmptyState
          icon="alert-circle"
          title="Couldn't open your sessions"
          message="Try again, and restart CourtCoil if it keeps happening."
        >
          <ActionButton label="Try again" icon="refresh" onPress={loadLibrary} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
