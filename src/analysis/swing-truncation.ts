import { MIN_TRACKED_FRACTION } from './scoring/grade-swing';
import { SWING_DURATION_MS, SWING_WINDOW } from './swing-window';
import type { SlowMotionFactor, Swing } from './types';

export type ClipEdge = 'start' | 'end';

/**
 * Returns the edge of the clip that left `swing` ungraded, or null when tracking did. Truncation is the cause
 * when it prevents a grade alone, or removes more of the window than the tracking gaps do.
 */
export function findTruncatingEdge(swing: Swing, slowMotionFactor: SlowMotionFactor): ClipEdge | null {
  const missingStartMs = (swing.startMs - swing.peakMs) / slowMotionFactor - SWING_WINDOW.startMs;
  const missingEndMs = SWING_WINDOW.endMs - (swing.endMs - swing.peakMs) / slowMotionFactor;
  const truncatedFraction = (missingStartMs + missingEndMs) / SWING_DURATION_MS;
  const recordedFraction = 1 - truncatedFraction;
  const gapFraction = recordedFraction - swing.trackedFraction;

  if (recordedFraction >= MIN_TRACKED_FRACTION && truncatedFraction <= gapFraction) return null;
  return missingStartMs > missingEndMs ? 'start' : 'end';
}
