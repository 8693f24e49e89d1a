import { ServiceError, type ServiceErrorCode } from '@/src/services/service-error';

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
export type FailureCause = ServiceErrorCode | ClipErrorCode | 'unknown';

export function getFailureCause(error: unknown): FailureCause {
  return error instanceof ServiceError || error instanceof ClipError ? error.code : 'unknown';
}
