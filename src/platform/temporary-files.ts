import { Directory, File, Paths } from 'expo-file-system';

import { createDirectory, listEntries } from './file-operations';

const TEMPORARY_DIRECTORY_NAME = 'CourtCoil';

/** The cache subdirectory into which expo-image-picker copies a clip. */
export const PICKER_DIRECTORY_NAME = 'ImagePicker';

/** The cache subdirectory into which expo-camera records. */
const CAMERA_DIRECTORY_NAME = 'Camera';

/** Omits `CAMERA_DIRECTORY_NAME`, which can hold the only copy of a recording. */
const DISPOSABLE_DIRECTORY_NAMES = [TEMPORARY_DIRECTORY_NAME, PICKER_DIRECTORY_NAME, 'VideoThumbnails'];

/** Creates the directory on every call, because the system can clear the cache while the app runs. */
export function createTemporaryUri(fileName: string): string {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  createDirectory(directory);
  return new File(directory, Paths.basename(fileName)).uri;
}

export function deleteAllTemporaryFiles(): void {
  for (const entry of listEntries(Paths.cache)) {
    if (DISPOSABLE_DIRECTORY_NAMES.includes(entry.name)) entry.delete();
  }
}

export async function listCachedRecordings(): Promise<string[]> {
  return listEntries(new Directory(Paths.cache, CAMERA_DIRECTORY_NAME)).map(({ uri }) => uri);
}
