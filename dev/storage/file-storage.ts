import * as idb from 'idb-keyval';

import type { FileStorage } from '@/src/services/file-storage';

import { getBlob, registerBlob, unregisterBlob } from './blob-registry';
import { rethrowWriteError } from './write-error';

/** One blob per file path. A directory exists only as a prefix of those paths. */
const fileStore = idb.createStore('courtcoil', 'files');

/** `getUri` is synchronous, so each stored file has its blob URL in advance. */
const urisByPath = new Map<string, string>();

function unregisterPath(path: string): void {
  const uri = urisByPath.get(path);
  if (uri) unregisterBlob(uri);
  urisByPath.delete(path);
}

function readBlob(path: string): Promise<Blob | undefined> {
  return idb.get<Blob>(path, fileStore);
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await idb.set(path, blob, fileStore).catch(rethrowWriteError);
  unregisterPath(path);
  urisByPath.set(path, registerBlob(blob));
}

/** Returns the file at `path`, or every file below the directory at `path`. */
async function findFilePaths(path: string): Promise<string[]> {
  const filePaths = await idb.keys<string>(fileStore);
  return filePaths.filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));
}

export const fileStorage: FileStorage = {
  async prepareStorage() {
    for (const [path, blob] of await idb.entries<string, Blob>(fileStore)) {
      urisByPath.set(path, registerBlob(blob));
    }
  },

  getUri: (path) => urisByPath.get(path) ?? `missing:${path}`,

  hasFile: async (path) => (await readBlob(path)) !== undefined,

  async readBytes(path) {
    const blob = await readBlob(path);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),

  async appendBytes(path, bytes) {
    const existingBlob = (await readBlob(path)) ?? new Blob();
    await writeBlob(path, new Blob([existingBlob, bytes.slice()]));
  },

  async deletePath(path) {
    const filePaths = await findFilePaths(path);
    await idb.delMany(filePaths, fileStore);
    filePaths.forEach(unregisterPath);
  },

  async listDirectory(path) {
    const filePaths = await findFilePaths(path);
    const childNames = filePaths.map((filePath) => filePath.slice(`${path}/`.length).split('/')[0]);
    return [...new Set(childNames)];
  },

  async getByteCount(path) {
    const blobs = await idb.getMany<Blob | undefined>(await findFilePaths(path), fileStore);
    return blobs.reduce((byteCount, blob) => byteCount + (blob?.size ?? 0), 0);
  },

  async getAvailableByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  createTemporaryUri: (fileName) => `temporary:${fileName}`,

  // A temporary blob does not survive a page load.
  listCachedRecordings: async () => [],

  async moveTemporaryFile(uri, path) {
    await writeBlob(path, getBlob(uri));
    unregisterBlob(uri);
  },

  deleteTemporaryFile: async (uri) => unregisterBlob(uri),
};
