/**
 * A `path` is relative to the document directory, whose absolute location changes between app updates.
 * A `uri` is absolute. Writes create parent directories, are not atomic, and reject with the `storage-full`
 * `ServiceError` when the device is full.
 */
export interface FileStorage {
  /** Runs at launch: excludes app storage from cloud backup and deletes the previous run's temporary files. */
  prepareStorage(): Promise<void>;
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Resolves to null when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns the names of the direct children, or an empty array when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns the size of a file or of a directory's contents, or 0 when `path` does not exist. */
  getByteCount(path: string): Promise<number>;
  getAvailableByteCount(): Promise<number>;

  /** Returns a URI in the cache directory, without creating the file. */
  createTemporaryUri(fileName: string): string;
  /** Returns the URIs of the recordings in the camera's cache directory, which `prepareStorage` keeps. */
  listCachedRecordings(): Promise<string[]>;
  /** Moves a file from the picker, the camera or another service into app storage. */
  moveTemporaryFile(uri: string, path: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
