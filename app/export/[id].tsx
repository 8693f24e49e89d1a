import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionExport } from '@/src/components/export/SessionExport';
import { SessionFallback } from '@/src/components/session/SessionFallback';
import { Screen } from '@/src/components/ui/Screen';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useSession } from '@/src/hooks/use-sessions';
import { useExportStore } from '@/src/hooks/use-stores';
import { isExportActive } from '@/src/stores/export-job';

export default function ExportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useSession(id);
  const isActive = useExportStore(({ job }) => isExportActive(job));

  return (
    <Screen testID="export-screen">
      {/* Leaving the screen cancels the export, and an edge swipe can be accidental. */}
      <Stack.Screen options={{ gestureEnabled: !isActive }} />
      {session?.status === 'ready' ? (
        <SessionExport session={session} />
      ) : (
        <>
          <StackHeader title="Export video" />
          <SessionFallback sessionId={id} />
        </>
      )}
    </Screen>
  );
}
