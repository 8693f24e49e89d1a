import { clampValue } from '@/src/analysis/series/statistics';

import type { TimeRange } from './transport';

/** Maps a time range onto a scrubber that is `width` points wide. */
export interface ScrubberScale extends TimeRange {
  width: number;
}

export const THUMB_SIZE = 18;
/** The distance from each side of the scrubber to its track, which keeps the thumb inside the touch target. */
export const TRACK_INSET = THUMB_SIZE / 2;
export const TRACK_CENTER_Y = 28;

export function convertTimeToX({ startMs, endMs, width }: ScrubberScale, timeMs: number): number {
  const fraction = clampValue((timeMs - startMs) / (endMs - startMs), 0, 1);
  return TRACK_INSET + fraction * Math.max(width - 2 * TRACK_INSET, 0);
}

export function convertXToTime({ startMs, endMs, width }: ScrubberScale, x: number): number {
  const fraction = clampValue((x - TRACK_INSET) / (width - 2 * TRACK_INSET), 0, 1);
  return startMs + fraction * (endMs - startMs);
}
