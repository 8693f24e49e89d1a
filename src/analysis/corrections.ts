import { MIN_SWING_INTERVAL_MS } from './swing-window';
import type { Corrections, Exclusion } from './types';

/** In real time. A peak can move between gradings, and an exclusion within this tolerance matches only one swing. */
const EXCLUSION_TOLERANCE_MS = MIN_SWING_INTERVAL_MS / 2;

/** `peakMs` is on the video's timeline. */
export function isPeakExcluded(corrections: Corrections, peakMs: number): boolean {
  return corrections.exclusions.some((exclusion) => matchesPeak(exclusion, peakMs, corrections));
}

/** Returns `corrections` with the swing at `peakMs`, on the video's timeline, excluded or restored. */
export function setPeakExcluded(corrections: Corrections, peakMs: number, isExcluded: boolean): Corrections {
  const exclusions = corrections.exclusions.filter(
    (exclusion) => !matchesPeak(exclusion, peakMs, corrections),
  );
  if (isExcluded) exclusions.push({ peakMs, slowMotionFactor: corrections.slowMotionFactor ?? 1 });
  return { ...corrections, exclusions };
}

/**
 * Converts the tolerance with the lower of the two factors. Too low a factor detects a backswing separately, and
 * its exclusion must not match the whole stroke once the factor is right.
 */
function matchesPeak(exclusion: Exclusion, peakMs: number, corrections: Corrections): boolean {
  const factor = Math.min(exclusion.slowMotionFactor, corrections.slowMotionFactor ?? 1);
  return Math.abs(exclusion.peakMs - peakMs) < EXCLUSION_TOLERANCE_MS * factor;
}
