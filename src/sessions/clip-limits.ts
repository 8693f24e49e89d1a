import type { SessionSource } from '@/src/storage/session-schema';

import { ClipError } from './failure-cause';

const MIN_CLIP_DURATION_MS = 1000;
export const MAX_CLIP_DURATION_MS = 5 * 60 * 1000;

/** A recording is exempt from the maximum: the camera enforces it, and its file can be slightly longer. */
export function assertClipDuration(durationMs: number, source: SessionSource): void {
  if (durationMs < MIN_CLIP_DURATION_MS) {
    throw new ClipError(
      'too-short',
      `durationMs=${durationMs} is below the minimum of ${MIN_CLIP_DURATION_MS}`,
    );
  }
  if (source === 'imported' && durationMs > MAX_CLIP_DURATION_MS) {
    throw new ClipError(
      'too-long',
      `durationMs=${durationMs} is above the maximum of ${MAX_CLIP_DURATION_MS}`,
    );
  }
}
