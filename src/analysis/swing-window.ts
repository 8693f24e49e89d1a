import type { TimeWindow } from './series/timeline';

/** The part of a swing that is measured, relative to its peak. */
export const SWING_WINDOW: TimeWindow = { startMs: -700, endMs: 500 };
export const SWING_DURATION_MS = SWING_WINDOW.endMs - SWING_WINDOW.startMs;

/** The shortest time between the peaks of two swings. */
export const MIN_SWING_INTERVAL_MS = 600;
