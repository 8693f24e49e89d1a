import { ServiceError } from '@/src/services/service-error';
import type { FakeServices } from '@/test/fakes/fake-services';

/** Not a multiple of a value's 4 bytes, so that a partial write ends inside a value. */
const PARTIAL_BYTE_COUNT = 7;

/**
 * Lets `writeCount` more writes succeed, and rejects every later one with `storage-full`. A rejected file write
 * leaves its first bytes. Returns a function that frees the space.
 */
export function fillStorageAfter({ fileStorage, keyValueStorage }: FakeServices, writeCount: number) {
  const { appendBytes, writeBytes, moveTemporaryFile } = fileStorage;
  const { setItem } = keyValueStorage;
  let remainingWriteCount = writeCount;

  async function runWrite(writeAll: () => Promise<void>, writePart = async () => {}) {
    if (remainingWriteCount-- > 0) return writeAll();
    await writePart();
    throw new ServiceError('storage-full', `Injected failure after writeCount=${writeCount}`);
  }

  function limitFileWrite(writeFile: typeof writeBytes): typeof writeBytes {
    return (path, bytes) =>
      runWrite(
        () => writeFile(path, bytes),
        () => writeFile(path, bytes.slice(0, PARTIAL_BYTE_COUNT)),
      );
  }

  fileStorage.appendBytes = limitFileWrite(appendBytes);
  fileStorage.writeBytes = limitFileWrite(writeBytes);
  fileStorage.moveTemporaryFile = (uri, path) => runWrite(() => moveTemporaryFile(uri, path));
  keyValueStorage.setItem = (key, value) => runWrite(() => setItem(key, value));
  return () => {
    remainingWriteCount = Infinity;
  };
}
