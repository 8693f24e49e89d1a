import { createRecord } from './records';

/** A long computation. It yields wherever its caller may pause it to let the UI run. */
export type Stages<Result> = Generator<void, Result, void>;

/** Runs every stage without a pause. */
export function runStages<Result>(stages: Stages<Result>): Result {
  let stage = stages.next();
  while (!stage.done) stage = stages.next();
  return stage.value;
}

/** Like `items.map`, with one stage per item. */
export function* mapInStages<Item, Value>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => Value,
): Stages<Value[]> {
  const values: Value[] = [];
  for (const [index, item] of items.entries()) {
    values.push(getValue(item, index));
    yield;
  }
  return values;
}

/** Like `createRecord`, with one stage per key. */
export function* createRecordInStages<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key, index: number) => Value,
): Stages<Record<Key, Value>> {
  const values = yield* mapInStages(keys, getValue);
  return createRecord(keys, (_, index) => values[index]);
}
