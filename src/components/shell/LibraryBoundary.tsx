import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { RETRY_MESSAGE } from '@/src/format/error-messages';
import { useLibraryStore } from '@/src/hooks/use-stores';

import { useFloatingControlsPadding } from './floating-controls';

/** Renders a tab's `children` once the library has loaded, and the loading or error state until then. */
export function LibraryBoundary({ children }: { children: ReactNode }): ReactNode {
  const status = useLibraryStore((state) => state.status);
  const loadLibrary = useLibraryStore((state) => state.loadLibrary);
  const paddingBottom = useFloatingControlsPadding();

  if (status === 'ready') return children;

  return (
    <View style={[styles.fill, { paddingBottom }]}>
      {status === 'loading' ? (
        <LoadingState message="Opening your sessions…" />
      ) : (
        <EmptyState icon="alert-circle" title="Couldn't open your sessions" message={RETRY_MESSAGE}>
          <ActionButton label="Try again" icon="refresh" onPress={loadLibrary} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
