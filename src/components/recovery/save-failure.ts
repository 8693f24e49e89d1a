import { NEWER_VERSION_MESSAGE, RETRY_MESSAGE } from '@/src/format/error-messages';
import { getDataErrorCause, type DataErrorCause } from '@/src/storage/storage-errors';

const MESSAGES: Record<DataErrorCause, string> = {
  corrupt: "This session's saved results are damaged. Open Charts to analyse the video again.",
  'newer-format': NEWER_VERSION_MESSAGE,
  'storage-full': 'Your phone is out of storage. Free up some space, then try again.',
  unknown: `Nothing has changed. ${RETRY_MESSAGE}`,
};

/** Returns the dialog message for a correction or a setting that was not saved. */
export function describeSaveFailure(error: unknown): string {
  return MESSAGES[getDataErrorCause(error)];
}
