/** Builds an object with one entry per key. Unlike `Object.fromEntries`, it preserves the key type. */
export function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key, index: number) => Value,
): Record<Key, Value> {
  const record = {} as Record<Key, Value>;
  for (let index = 0; index < keys.length; index++) {
    record[keys[index]] = getValue(keys[index], index);
  }
  return record;
}
