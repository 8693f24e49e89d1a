export type ServiceErrorCode =
  /** A write failed because the device has no free space. */
  | 'storage-full'
  /** The picked clip exists only in cloud storage, and the system could not download it. */
  | 'video-not-downloaded'
  /** The file is missing, empty, truncated or not a media container. */
  | 'video-unreadable'
  /** The container has no video track. */
  | 'video-track-missing'
  /** The device has no decoder for the codec or HDR format. */
  | 'video-unsupported'
  /** Decoding started and then failed. */
  | 'decoder-failed'
  | 'pose-failed'
  | 'export-failed'
  | 'cancelled';

/** A failure with a known cause. Services reject with it, and screens map `code` to a message. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new ServiceError('cancelled', 'The signal was aborted');
}
