import type { Directory, File, FileMode } from 'expo-file-system';

import { throwWriteError } from './storage-errors';

/** Also creates missing parents. Does nothing when `directory` exists. */
export function createDirectory(directory: Directory): void {
  try {
    directory.create({ intermediates: true, idempotent: true });
  } catch (error) {
    throwWriteError(error);
  }
}

/**
 * Writes through a file handle, because `File.write` mishandles a full disk: on iOS its append mode raises an
 * Objective-C exception that Swift cannot catch, and on Android it ignores a partial write.
 */
export function writeFile(file: File, bytes: Uint8Array, mode: FileMode.Append | FileMode.Truncate): void {
  try {
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(mode);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  } catch (error) {
    throwWriteError(error);
  }
}

/** Returns an empty array when `directory` does not exist. */
export function listEntries(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
