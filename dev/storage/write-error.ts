import { ServiceError } from '@/src/services/service-error';

/** Rethrows the browser's quota error as `storage-full`, and any other error unchanged. */
export function rethrowWriteError(error: unknown): never {
  if (error instanceof DOMException && error.name === 'QuotaExceededError') {
    throw new ServiceError('storage-full', "The write exceeds the browser's storage quota", { cause: error });
  }
  throw error;
}
