import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';

import { useExportStore } from '@/src/hooks/use-stores';
import type { ExportJob } from '@/src/stores/export-job';

/** Starts the export of `sessionId` on mount, and cancels it on unmount. */
export function useExportJob(sessionId: string): ExportJob {
  const { job, startExport, cancelExport } = useExportStore((state) => state);

  useEffect(() => {
    startExport(sessionId);
    return cancelExport;
  }, [sessionId, startExport, cancelExport]);

  useEffect(() => {
    if (job.status === 'completed') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [job.status]);

  return job;
}
