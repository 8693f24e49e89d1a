import { hasErrorCode } from '@/src/services/service-error';
import { CorruptDataError, NewerFormatError } from '@/src/storage/storage-errors';

type ExportErrorCode = 'video-missing' | 'video-speed-needed' | 'permission-denied';

/** A precondition of the export does not hold. */
export class ExportError extends Error {
  override readonly name = 'ExportError';
  readonly code: ExportErrorCode;

  constructor(code: ExportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export type ExportFailureCause =
  | ExportErrorCode
  | 'storage-full'
  | 'video-unreadable'
  | 'video-unsupported'
  | 'corrupt'
  | 'newer-format'
  | 'interrupted'
  | 'unknown';

/**
 * `wasBackgrounded` is whether the app entered the background during rendering. The system can reclaim a
 * background app's codecs, which the renderers report with no specific error code.
 */
export function getExportFailureCause(error: unknown, wasBackgrounded: boolean): ExportFailureCause {
  if (error instanceof ExportError) return error.code;
  if (error instanceof CorruptDataError) return 'corrupt';
  if (error instanceof NewerFormatError) return 'newer-format';
  if (hasErrorCode(error, 'storage-full')) return 'storage-full';
  if (wasBackgrounded) return 'interrupted';
  if (hasErrorCode(error, 'video-unreadable')) return 'video-unreadable';
  if (hasErrorCode(error, 'video-unsupported')) return 'video-unsupported';
  return 'unknown';
}
