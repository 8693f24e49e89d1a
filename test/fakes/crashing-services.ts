import type { FakeServices } from './fake-services';

/**
 * Wraps the storage of `services` so that the process stops at the crash point with `crashIndex`: from then on
 * no write takes effect or settles. There is one crash point before each write, and a second one halfway
 * through each write that is not atomic.
 */
export function createCrashingServices(services: FakeServices, crashIndex: number) {
  const { fileStorage, keyValueStorage } = services;
  let crashPointCount = 0;
  let resolveCrash: () => void;
  const crash = new Promise<void>((resolve) => {
    resolveCrash = resolve;
  });

  async function passCrashPoint(writePartially?: () => Promise<void>) {
    const pointIndex = crashPointCount++;
    if (pointIndex < crashIndex) return;
    if (pointIndex === crashIndex) await writePartially?.();
    resolveCrash();
    await new Promise(() => {});
  }

  function wrapWrite<Args extends unknown[]>(
    write: (...args: Args) => Promise<void>,
    writePartially?: (...args: Args) => Promise<void>,
  ) {
    return async (...args: Args) => {
      await passCrashPoint();
      if (writePartially) await passCrashPoint(() => writePartially(...args));
      await write(...args);
    };
  }

  async function deleteLastFile(directory: string) {
    const fileName = (await fileStorage.listDirectory(directory)).at(-1);
    if (fileName) await fileStorage.deletePath(`${directory}/${fileName}`);
  }

  const crashingServices: FakeServices = {
    ...services,
    keyValueStorage: {
      ...keyValueStorage,
      setItem: wrapWrite(keyValueStorage.setItem),
      removeItem: wrapWrite(keyValueStorage.removeItem),
    },
    fileStorage: {
      ...fileStorage,
      writeBytes: wrapWrite(fileStorage.writeBytes, (path, bytes) =>
        fileStorage.writeBytes(path, truncateBytes(bytes)),
      ),
      appendBytes: wrapWrite(fileStorage.appendBytes, (path, bytes) =>
        fileStorage.appendBytes(path, truncateBytes(bytes)),
      ),
      deletePath: wrapWrite(fileStorage.deletePath, deleteLastFile),
      moveTemporaryFile: wrapWrite(fileStorage.moveTemporaryFile),
      deleteTemporaryFile: wrapWrite(fileStorage.deleteTemporaryFile),
    },
  };
  return { crashingServices, crash };
}

/** The odd length ends inside a 4-byte value. */
function truncateBytes(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(0, bytes.length / 2 + 1);
}
