import { hasErrorCode } from '@/src/services/service-error';

/** A stored value or file is missing, truncated or invalid. The session's video can be analysed again. */
export class CorruptDataError extends Error {
  override readonly name = 'CorruptDataError';
}

/** A later release wrote the value or file. It must not be modified or rebuilt. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

/** A write targeted a session that has been deleted. */
export class SessionNotFoundError extends Error {
  override readonly name = 'SessionNotFoundError';
}

/** A session's directory contains no video. */
export class VideoNotFoundError extends Error {
  override readonly name = 'VideoNotFoundError';
}

/** Why a session's data could not be read or re-graded. */
export type DataErrorCause = 'corrupt' | 'newer-format' | 'storage-full' | 'unknown';

export function getDataErrorCause(error: unknown): DataErrorCause {
  if (error instanceof CorruptDataError) return 'corrupt';
  if (error instanceof NewerFormatError) return 'newer-format';
  return hasErrorCode(error, 'storage-full') ? 'storage-full' : 'unknown';
}
