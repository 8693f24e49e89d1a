import { usePreventRemove } from 'expo-router/react-navigation';

import { useStores } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';
import type { ConfirmationRequest } from '@/src/services/system-dialogs';
import { getJobSource, isReanalysis, type AnalysisJob } from '@/src/stores/analysis-job';

const IMPORT_CONFIRMATION: ConfirmationRequest = {
  title: 'Discard this session?',
  message: 'The original video stays in your photos.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
};

const RECORDING_CONFIRMATION: ConfirmationRequest = {
  ...IMPORT_CONFIRMATION,
  message: "Your recording isn't saved anywhere else, so it will be gone for good.",
};

/**
 * Returns the handler of Cancel and Discard, which asks for confirmation before it deletes a recording. Back
 * navigation may be accidental, so it also asks for an import. A re-analysis deletes nothing, so neither asks.
 */
export function useDiscardJob(job: AnalysisJob): () => Promise<void> {
  const { systemDialogs } = useServices();
  const { analysis } = useStores();
  const isRecording = getJobSource(job) === 'recorded';

  async function discardJob(): Promise<void> {
    try {
      await analysis.getState().cancelAnalysis();
    } catch {
      systemDialogs.showMessage({
        title: "Couldn't discard this session",
        message: 'Restart CourtCoil. If the session is still on Home, open it and discard it again.',
      });
    }
  }

  async function confirmAndDiscardJob(): Promise<void> {
    if (isReanalysis(job)) return discardJob();
    const confirmation = isRecording ? RECORDING_CONFIRMATION : IMPORT_CONFIRMATION;
    const isConfirmed = await systemDialogs.confirmDestructiveAction(confirmation);
    // The job continues behind the dialog. A session that has completed and opened meanwhile is kept.
    if (isConfirmed && isDiscardable(analysis.getState().job)) await discardJob();
  }

  usePreventRemove(job.status === 'preparing' || job.status === 'running', confirmAndDiscardJob);
  return isRecording ? confirmAndDiscardJob : discardJob;
}

function isDiscardable({ status }: AnalysisJob): boolean {
  return status === 'preparing' || status === 'running' || status === 'failed';
}
