import type { FileStorage } from '@/src/services/file-storage';

/** The cache subdirectory of the fake camera's recordings. */
export const CAMERA_DIRECTORY = 'Camera/';

export interface FakeFileStorage extends FileStorage {
  /** App storage, keyed by relative path. */
  files: Map<string, Uint8Array>;
  /** The cache directory, keyed by URI. */
  temporaryFiles: Map<string, Uint8Array>;
  documentDirectoryUri: string;
  /** Reads a file in either directory, as a decoder would. */
  readUri(uri: string): Uint8Array | undefined;
}

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, Uint8Array>();
  const temporaryFiles = new Map<string, Uint8Array>();

  function findEntriesUnder(path: string): [string, Uint8Array][] {
    return [...files].filter(([filePath]) => filePath === path || filePath.startsWith(`${path}/`));
  }

  function isRecordingUri(uri: string): boolean {
    return uri.startsWith(storage.createTemporaryUri(CAMERA_DIRECTORY));
  }

  const storage: FakeFileStorage = {
    files,
    temporaryFiles,
    documentDirectoryUri: 'file:///documents/',
    readUri: (uri) => temporaryFiles.get(uri) ?? files.get(uri.replace(storage.documentDirectoryUri, '')),

    async prepareStorage() {
      for (const uri of [...temporaryFiles.keys()]) {
        if (!isRecordingUri(uri)) temporaryFiles.delete(uri);
      }
    },
    getUri: (path) => storage.documentDirectoryUri + path,
    hasFile: async (path) => files.has(path),
    readBytes: async (path) => files.get(path)?.slice() ?? null,
    async writeBytes(path, bytes) {
      files.set(path, bytes.slice());
    },
    async appendBytes(path, bytes) {
      const previousBytes = files.get(path) ?? new Uint8Array();
      const allBytes = new Uint8Array(previousBytes.length + bytes.length);
      allBytes.set(previousBytes);
      allBytes.set(bytes, previousBytes.length);
      files.set(path, allBytes);
    },
    async deletePath(path) {
      for (const [filePath] of findEntriesUnder(path)) files.delete(filePath);
    },
    async listDirectory(path) {
      const childNames = findEntriesUnder(path).map(
        ([filePath]) => filePath.slice(path.length + 1).split('/')[0],
      );
      return [...new Set(childNames)];
    },
    getByteCount: async (path) => findEntriesUnder(path).reduce((sum, [, bytes]) => sum + bytes.length, 0),
    getAvailableByteCount: async () => 20e9,

    createTemporaryUri: (fileName) => `file:///cache/${fileName}`,
    listCachedRecordings: async () => [...temporaryFiles.keys()].filter(isRecordingUri),
    async moveTemporaryFile(uri, path) {
      const bytes = temporaryFiles.get(uri);
      if (!bytes) throw new Error(`No temporary file exists at uri=${uri}`);
      files.set(path, bytes);
      temporaryFiles.delete(uri);
    },
    async deleteTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
  };
  return storage;
}
