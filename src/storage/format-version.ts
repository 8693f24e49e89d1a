import { SCORING_VERSION } from '@/src/analysis/analyze-samples';

import type { Session } from './session-schema';
import { CorruptDataError, NewerFormatError } from './storage-errors';

/** Written into every stored JSON value and packed file. Raising it requires a migration (docs/storage.md). */
export const FORMAT_VERSION = 1;

export function assertFormatVersion(formatVersion: number, sourceName: string): void {
  if (formatVersion === FORMAT_VERSION) return;
  const message = `Expected formatVersion=${FORMAT_VERSION} in ${sourceName}, found ${formatVersion}`;
  throw formatVersion > FORMAT_VERSION ? new NewerFormatError(message) : new CorruptDataError(message);
}

/** Precedes a write that replaces the data of `reads`. Rethrows a `NewerFormatError` and ignores other failures. */
export async function assertNoNewerFormat(reads: readonly Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(reads)) {
    if (result.status === 'rejected' && result.reason instanceof NewerFormatError) throw result.reason;
  }
}

export function assertNoNewerScoring({ id, scoringVersion }: Pick<Session, 'id' | 'scoringVersion'>): void {
  if (scoringVersion <= SCORING_VERSION) return;
  throw new NewerFormatError(
    `Expected scoringVersion<=${SCORING_VERSION} for sessionId=${id}, found ${scoringVersion}`,
  );
}
