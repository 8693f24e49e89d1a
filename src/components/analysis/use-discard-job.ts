import { usePreventRemove } from 'expo-router/react-navigation';

import { useStores } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';
import type { ConfirmationRequest } from '@/src/services/system-dialogs';
import { getJobSource, type AnalysisJob } from '@/src/stores/analysis-job';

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

const GRADED_IMPORT_CONFIRMATION: ConfirmationRequest = {
  ...IMPORT_CONFIRMATION,
  message: 'It will be removed from your library and your progress. The original video stays in your photos.',
};

/**
 * Returns the handler of Cancel and Discard, which asks for confirmation unless the session is an import that
 * was never graded. Back navigation during a job may be accidental, so it always asks for confirmation.
 */
export function useDiscardJob(job: AnalysisJob): () => Promise<void> {
  const { systemDialogs } = useServices();
  const { analysis } = useStores();
  const requiredConfirmation = getRequiredConfirmation(job);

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
    const confirmation = requiredConfirmation ?? IMPORT_CONFIRMATION;
    const isConfirmed = await systemDialogs.confirmDestructiveAction(confirmation);
    // The job continues behind the dialog. A session that has completed and opened meanwhile is kept.
    if (isConfirmed && isDiscardable(analysis.getState().job)) await discardJob();
  }

  usePreventRemove(job.status === 'preparing' || job.status === 'running', confirmAndDiscardJob);
  return requiredConfirmation ? confirmAndDiscardJob : discardJob;
}

function getRequiredConfirmation(job: AnalysisJob): ConfirmationRequest | null {
  if (getJobSource(job) === 'recorded') return RECORDING_CONFIRMATION;
  const wasGraded = 'session' in job && job.session.revision > 0;
  return wasGraded ? GRADED_IMPORT_CONFIRMATION : null;
}

function isDiscardable({ status }: AnalysisJob): boolean {
  return status === 'preparing' || status === 'running' || status === 'failed';
}
