import { isPeakExcluded } from './corrections';
import type { MeasuredSwing } from './measurement/measure-swing';
import type { SwingGrade } from './scoring/grade-swing';
import { clampValue } from './series/statistics';
import type { Timeline } from './series/timeline';
import { SWING_WINDOW } from './swing-window';
import type { Corrections, Swing } from './types';

interface SwingContext {
  sessionId: string;
  index: number;
  timeline: Timeline;
  corrections: Corrections;
}

/** Builds the stored record of a swing, which converts its real times back to the video's timeline. */
export function createSwingRecord(
  { peakMs, hittingArm, type, coverage, keyNumbers, measurements }: MeasuredSwing,
  grade: SwingGrade,
  { sessionId, index, timeline: { timesMs, slowMotionFactor }, corrections }: SwingContext,
): Swing {
  const toVideoTimeMs = (realTimeMs: number): number =>
    Math.round(clampValue(realTimeMs, timesMs[0], timesMs[timesMs.length - 1]) * slowMotionFactor);
  return {
    id: `${sessionId}-${index}`,
    sessionId,
    index,
    startMs: toVideoTimeMs(peakMs + SWING_WINDOW.startMs),
    peakMs: toVideoTimeMs(peakMs),
    endMs: toVideoTimeMs(peakMs + SWING_WINDOW.endMs),
    hittingArm,
    type,
    trackedFraction: coverage.trackedFraction,
    ...grade,
    keyNumbers,
    measurements,
    excluded: isPeakExcluded(corrections, toVideoTimeMs(peakMs)),
  };
}
