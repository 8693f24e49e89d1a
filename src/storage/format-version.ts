import { CorruptDataError, NewerFormatError } from './storage-errors';

/** Written into every stored JSON value and packed file. Raising it requires a migration (docs/storage.md). */
export const FORMAT_VERSION = 1;

export function assertFormatVersion(formatVersion: number, sourceName: string): void {
  if (formatVersion === FORMAT_VERSION) return;
  const message = `Expected formatVersion=${FORMAT_VERSION} in ${sourceName}, found ${formatVersion}`;
  throw formatVersion > FORMAT_VERSION ? new NewerFormatError(message) : new CorruptDataError(message);
}
