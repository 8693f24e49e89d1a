import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { StrokeMediaModule } from '@/modules/stroke-media';
import type { FileStorage } from '@/src/services/file-storage';

import { createDirectory, deleteIfExists, listEntries, writeFile } from './file-operations';
import { throwWriteError } from './storage-errors';
import { createTemporaryUri, deleteAllTemporaryFiles, listCachedRecordings } from './temporary-files';

export function createFileStorage(strokeMedia: StrokeMediaModule): FileStorage {
  return {
    async prepareStorage() {
      try {
        await strokeMedia.excludeFromBackup(Paths.document.uri);
      } finally {
        // Setting the attribute can fail on a full disk, which is when the space is needed most.
        deleteAllTemporaryFiles();
      }
    },
    getUri: (path) => getFile(path).uri,
    hasFile: async (path) => getFile(path).exists,
    async readBytes(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    writeBytes: async (path, bytes) => writeFile(getFile(path), bytes, FileMode.Truncate),
    appendBytes: async (path, bytes) => writeFile(getFile(path), bytes, FileMode.Append),
    deletePath: async (path) => findEntry(path)?.delete(),
    listDirectory: async (path) => listEntries(getDirectory(path)).map((entry) => entry.name),
    getByteCount: async (path) => findEntry(path)?.size ?? 0,
    getAvailableByteCount: async () => Paths.availableDiskSpace,

    createTemporaryUri,
    listCachedRecordings,
    async moveTemporaryFile(uri, path) {
      const destination = getFile(path);
      createDirectory(destination.parentDirectory);
      await new File(uri).move(destination, { overwrite: true }).catch(throwWriteError);
    },
    deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),
  };
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function findEntry(path: string): File | Directory | undefined {
  return [getFile(path), getDirectory(path)].find((entry) => entry.exists);
}
