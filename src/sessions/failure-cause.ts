import { ServiceError, type ServiceErrorCode } from '@/src/services/service-error';
import { NewerFormatError } from '@/src/storage/storage-errors';

export type ClipErrorCode = 'too-short' | 'too-long' | 'no-person' | 'video-truncated';

/** The video is readable, but cannot be analysed. */
export class ClipError extends Error {
  override readonly name = 'ClipError';
  readonly code: ClipErrorCode;

  constructor(code: ClipErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Why a job failed. Screens map each cause to a message. */
export type FailureCause = ServiceErrorCode | ClipErrorCode | 'newer-format' | 'unknown';

export function getFailureCause(error: unknown): FailureCause {
  if (error instanceof NewerFormatError) return 'newer-format';
  return error instanceof ServiceError || error instanceof ClipError ? error.code : 'unknown';
}
