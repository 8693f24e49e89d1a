import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useExportStore } from '@/src/hooks/use-stores';
import type { ExportJob } from '@/src/stores/export-job';

/** Starts the export of `sessionId` on mount, and cancels it on unmount. */
export function useExportJob(sessionId: string): ExportJob {
  const { job, startExport, cancelExport, markBackgrounded } = useExportStore((state) => state);

  useEffect(() => {
    startExport(sessionId);
    return cancelExport;
  }, [sessionId, startExport, cancelExport]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') markBackgrounded();
    });
    return () => subscription.remove();
  }, [markBackgrounded]);

  useEffect(() => {
    if (job.status === 'completed') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [job.status]);

  return job;
}
