import type { StrokeMediaErrorCode } from '@/modules/stroke-media';
import { ServiceError, type ServiceErrorCode } from '@/src/services/service-error';

/** Maps the `code` of an Expo module's rejection to a service code. */
export type ErrorCodeMap = Partial<Record<string, ServiceErrorCode>>;

const STROKE_MEDIA_ERROR_CODES = {
  ERR_VIDEO_UNREADABLE: 'video-unreadable',
  ERR_VIDEO_TRACK_MISSING: 'video-track-missing',
  ERR_VIDEO_UNSUPPORTED: 'video-unsupported',
  ERR_DECODER_FAILED: 'decoder-failed',
  ERR_FRAME_NOT_FOUND: 'pose-failed',
  ERR_POSE_FAILED: 'pose-failed',
  ERR_STORAGE_FULL: 'storage-full',
  ERR_EXPORT_FAILED: 'export-failed',
  ERR_CANCELLED: 'cancelled',
} satisfies Record<Exclude<StrokeMediaErrorCode, 'ERR_BACKUP_EXCLUSION_FAILED'>, ServiceErrorCode>;

/** Returns the `code` of an Expo module's rejection, or an empty string when `error` has none. */
export function getNativeErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : '';
}

export function findServiceErrorCode(error: unknown, codeMap: ErrorCodeMap): ServiceErrorCode | undefined {
  return codeMap[getNativeErrorCode(error)];
}

export function wrapError(code: ServiceErrorCode, cause: unknown): ServiceError {
  return new ServiceError(code, String(cause), { cause });
}

/** `defaultCode` covers the errors that Expo raises itself, such as `ERR_UNEXPECTED`. */
export function convertStrokeMediaError(error: unknown, defaultCode: ServiceErrorCode): ServiceError {
  if (error instanceof ServiceError) return error;
  return wrapError(findServiceErrorCode(error, STROKE_MEDIA_ERROR_CODES) ?? defaultCode, error);
}
