import { formatByteCount } from '@/src/format/byte-count';
import type { ConfirmationRequest, DialogText } from '@/src/services/system-dialogs';

export const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: 'Discard this recording?',
  message: "What you've filmed so far will be gone for good. To analyse it, tap the stop button instead.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep recording',
};

export const RECORDING_FAILED_MESSAGE: DialogText = {
  title: "Couldn't record this video",
  message: 'End any call and close other apps that use the camera, then try again.',
};

export function getLowStorageMessage(availableByteCount: number, requiredByteCount: number): DialogText {
  return {
    title: 'Not enough storage to record',
    message: `Recording needs ${formatByteCount(requiredByteCount)} free, and your phone has ${formatByteCount(availableByteCount)}. Delete old sessions or other videos, then try again.`,
  };
}
