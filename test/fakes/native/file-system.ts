import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createNativeError } from './native-error';

// Helpers for the in-memory file system that expo-file-system provides under jest-expo.

export function clearFileSystem(): void {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function createCacheFile(path: string, bytes = Uint8Array.of(1)): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

/** Returns the path of every file under `directory`, relative to it. */
export function listFilePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listFilePaths(entry).map((path) => `${entry.name}/${path}`) : entry.name,
    );
}

/** Lasts until `jest.restoreAllMocks`, as do the two functions below. */
export function mockAvailableByteCount(byteCount: number): void {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

/** Makes every write through a file handle throw `error`. */
export function mockWriteFailure(error: Error): void {
  const openFile = File.prototype.open;
  jest.spyOn(File.prototype, 'open').mockImplementation(function (this: File, mode) {
    const handle = openFile.call(this, mode);
    handle.writeBytes = () => {
      throw error;
    };
    return handle;
  });
}

/** iOS describes the failure in the device's language. Android names it, but overstates the free space. */
export function mockFullDisk(): void {
  if (Platform.OS === 'ios') {
    mockAvailableByteCount(0);
    mockWriteFailure(createNativeError('ERR_UNEXPECTED', 'Die Datei konnte nicht gesichert werden.'));
  } else {
    mockWriteFailure(createNativeError('ERR_UNABLE_TO_WRITE_HANDLE', 'No space left on device'));
  }
}
