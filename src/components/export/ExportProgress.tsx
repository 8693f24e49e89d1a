import type { ReactElement } from 'react';

import { navigateBack } from '@/src/components/ui/navigate-back';
import { TaskProgress } from '@/src/components/ui/TaskProgress';
import { formatDuration } from '@/src/format/time';
import { useServices } from '@/src/services/services-context';
import type { Session } from '@/src/storage/session-schema';

interface ExportProgressProps {
  session: Session;
  /** The rendered fraction, from 0 to 1. */
  fraction: number;
}

export function ExportProgress({ session, fraction }: ExportProgressProps): ReactElement {
  const { fileStorage } = useServices();
  return (
    <TaskProgress
      title="Exporting your video"
      thumbnailUri={fileStorage.getUri(session.thumbPath)}
      fraction={fraction}
      statusText={formatStatus(fraction, session.durationMs)}
      hint="Keep CourtCoil open until it's saved to Photos."
      onCancel={navigateBack}
    />
  );
}

function formatStatus(fraction: number, durationMs: number): string {
  if (fraction === 0) return 'Preparing your video…';
  return `Adding the skeleton · ${formatDuration(fraction * durationMs)} of ${formatDuration(durationMs)}`;
}
