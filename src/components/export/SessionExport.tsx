import type { ReactElement } from 'react';

import type { Session } from '@/src/storage/session-schema';

import { ExportFailure } from './ExportFailure';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';
import { useExportJob } from './use-export-job';

/** Exports `session` while it is mounted, and displays the job. */
export function SessionExport({ session }: { session: Session }): ReactElement {
  const job = useExportJob(session.id);

  switch (job.status) {
    case 'idle':
      return <ExportProgress session={session} fraction={0} />;
    case 'rendering':
      return <ExportProgress session={session} fraction={job.fraction} />;
    case 'saving':
    case 'completed':
      return <ExportResult session={session} isSaved={job.status === 'completed'} />;
    case 'failed':
      return <ExportFailure session={session} cause={job.cause} />;
  }
}
