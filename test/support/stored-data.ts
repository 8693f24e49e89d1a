import type { FakeServices } from '@/test/fakes/fake-services';

/** Returns every file path, temporary URI and storage key on the fake device. */
export function listStoredData({ fileStorage, keyValueStorage }: FakeServices): string[] {
  return [
    ...fileStorage.files.keys(),
    ...fileStorage.temporaryFiles.keys(),
    ...keyValueStorage.values.keys(),
  ];
}
