import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { navigateBack } from '@/src/components/ui/navigate-back';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useAnalyzeAgain } from '@/src/hooks/use-analyze-again';
import { useExportStore } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';
import type { ExportFailureCause } from '@/src/sessions/export-failure';
import type { Session } from '@/src/storage/session-schema';

import { describeExportFailure } from './failure-descriptions';

interface ExportFailureProps {
  session: Session;
  cause: ExportFailureCause;
}

export function ExportFailure({ session, cause }: ExportFailureProps): ReactElement {
  const { systemDialogs } = useServices();
  const startExport = useExportStore((state) => state.startExport);
  const analyzeAgain = useAnalyzeAgain(session.id);
  const { isRetryable, ...description } = describeExportFailure(cause, session);
  const isDenied = cause === 'permission-denied';
  const needsVideoSpeed = cause === 'video-speed-needed';
  const isCorrupt = cause === 'corrupt';
  const lastButtonVariant = isDenied || needsVideoSpeed || isCorrupt ? 'neutral' : 'main';

  return (
    <>
      <StackHeader title="Export video" />
      <EmptyState {...description} testID="export-failed">
        {isDenied && (
          <ActionButton
            label="Open Settings"
            icon="settings"
            onPress={() => systemDialogs.openAppSettings()}
          />
        )}
        {needsVideoSpeed && (
          <ActionButton
            label="Choose video speed"
            onPress={() => router.dismissTo(`/session/${session.id}`)}
          />
        )}
        {isCorrupt && <ActionButton label="Analyse again" icon="refresh" onPress={analyzeAgain} />}
        {isRetryable ? (
          <ActionButton
            label="Try again"
            icon="refresh"
            variant={lastButtonVariant}
            onPress={() => startExport(session.id)}
          />
        ) : (
          <ActionButton label="Go back" variant={lastButtonVariant} onPress={navigateBack} />
        )}
      </EmptyState>
    </>
  );
}
