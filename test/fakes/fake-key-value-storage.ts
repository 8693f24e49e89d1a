import type { KeyValueStorage } from '@/src/services/key-value-storage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
