const DEFAULT_NAME_PATTERN = /^Session (\d{1,6})$/;

/** Returns "Session N", where N is one more than the highest number among `existingNames`, or their count. */
export function createDefaultSessionName(existingNames: readonly string[]): string {
  const usedNumbers = existingNames.map((name) => Number(DEFAULT_NAME_PATTERN.exec(name)?.[1] ?? 0));
  return `Session ${Math.max(existingNames.length, ...usedNumbers) + 1}`;
}
