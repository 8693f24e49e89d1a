/** Returns the first index below `length` that satisfies `predicate`, or `length`. `predicate` must be monotonic. */
export function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
  let lowIndex = 0;
  let highIndex = length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(middleIndex)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
