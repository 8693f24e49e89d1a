import { Paths } from 'expo-file-system';

import { wrapError } from './native-errors';

/** The POSIX, SQLite and Cocoa descriptions of a full disk. The packages give it no error code. */
const STORAGE_FULL_PATTERN = /ENOSPC|No space left on device|disk is full|NSCocoaErrorDomain Code=640\b/;

/** Well above zero, because the reported free space includes blocks that the system reserves for itself. */
const LOW_SPACE_BYTE_COUNT = 200_000_000;

/**
 * Returns whether a full disk explains the failed write. The message alone is not enough: Expo reports only a
 * localized description on iOS, and no cause when it cannot create a directory on Android.
 */
export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error)) || Paths.availableDiskSpace < LOW_SPACE_BYTE_COUNT;
}

/** Throws the `storage-full` `ServiceError` when a full disk explains `error`, and otherwise `error` itself. */
export function throwWriteError(error: unknown): never {
  throw isStorageFullError(error) ? wrapError('storage-full', error) : error;
}
