import { getFrameSample, type FrameSample, type SessionSamples } from './frame-samples';
import { findSampleIndex } from './joint-samples';
import type { Joint } from './joints';
import { clampValue } from './series/statistics';
import type { SlowMotionFactor, Swing } from './types';

const PHASE_NAMES = ['backswing', 'peak', 'finish'] as const;
export type PhaseName = (typeof PHASE_NAMES)[number];

/** In real time: a phase's frame lies within `toleranceMs` of `offsetMs` from the peak. */
const PHASE_TIMING: Record<PhaseName, { offsetMs: number; toleranceMs: number }> = {
  backswing: { offsetMs: -400, toleranceMs: 100 },
  peak: { offsetMs: 0, toleranceMs: 0 },
  finish: { offsetMs: 400, toleranceMs: 100 },
};

/** Fewer joints do not form a recognizable skeleton. */
const MIN_JOINT_COUNT = 6;

export interface SwingPhase {
  name: PhaseName;
  /** On the video's timeline. */
  timeMs: number;
  /** Null when the player is not tracked in this phase, or the clip does not contain it. */
  sample: FrameSample | null;
}

export function listTrackedJoints({ joints }: FrameSample): Joint[] {
  return Object.values(joints).filter((joint) => joint !== null);
}

/** Returns the backswing, peak and finish of `swing`, in that order. */
export function findSwingPhases(
  samples: SessionSamples,
  swing: Swing,
  slowMotionFactor: SlowMotionFactor,
): SwingPhase[] {
  return PHASE_NAMES.map((name) => {
    const { offsetMs, toleranceMs } = PHASE_TIMING[name];
    const targetMs = swing.peakMs + offsetMs * slowMotionFactor;
    const sample = findBestTrackedSample(samples, targetMs, toleranceMs * slowMotionFactor);
    return { name, timeMs: sample?.tMs ?? clampValue(targetMs, swing.startMs, swing.endMs), sample };
  });
}

/** Returns the sample with the most joints within `toleranceMs` of `targetMs`. A tie returns the nearest. */
function findBestTrackedSample(
  samples: SessionSamples,
  targetMs: number,
  toleranceMs: number,
): FrameSample | null {
  const firstIndex = Math.max(findSampleIndex(samples, targetMs - toleranceMs), 0);
  const lastIndex = findSampleIndex(samples, targetMs + toleranceMs);
  const candidates = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
    const sample = getFrameSample(samples, firstIndex + offset);
    return {
      sample,
      jointCount: listTrackedJoints(sample).length,
      distanceMs: Math.abs(sample.tMs - targetMs),
    };
  })
    .filter(({ jointCount, distanceMs }) => jointCount >= MIN_JOINT_COUNT && distanceMs <= toleranceMs)
    .sort((first, second) => second.jointCount - first.jointCount || first.distanceMs - second.distanceMs);
  return candidates[0]?.sample ?? null;
}
