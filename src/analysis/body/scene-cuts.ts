import type { Series } from '@/src/analysis/series/series';
import { readQuantile, replaceMissingWithZero } from '@/src/analysis/series/statistics';
import { findFrameRange, type Timeline, type TimeWindow } from '@/src/analysis/series/timeline';
import { computeDistance } from '@/src/analysis/series/vectors';
import type { Stages } from '@/src/analysis/stages';
import { ARMS } from '@/src/analysis/types';
import type { JointSeries } from './joint-series';

const LIMB_JOINT_NAMES = (['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const).flatMap((name) =>
  ARMS.map((side) => `${side}${name}` as const),
);
/** Detector jitter or a dropped frame seldom moves the median joint this far. */
const MIN_CUT_STEP_TORSO = 0.25;
/** In continuous motion, the speed in one frame is below this multiple of the speed in the adjacent frames. */
const MIN_CUT_SPEED_RATIO = 2.5;
/** Spans several frames, because a video with repeated frames alternates between no motion and double motion. */
const ADJACENT_WINDOW: TimeWindow = { startMs: -100, endMs: 100 };
const FRAMES_PER_STAGE = 3000;

/** The motion of the median limb joint since the previous frame that has one, or 0 where it is unknown. */
interface BodyMotion {
  stepsTorso: Series;
  speedsTorsoPerMs: Series;
}

function* computeBodyMotion(
  joints: JointSeries,
  { timesMs }: Timeline,
  torsoLength: Series,
): Stages<BodyMotion> {
  const limbJoints = LIMB_JOINT_NAMES.map((name) => joints[name]);
  const stepsTorso = new Float32Array(timesMs.length);
  const speedsTorsoPerMs = new Float32Array(timesMs.length);
  // Reused, because `computeMedian` would allocate typed arrays in every frame.
  const stepsPx = new Float32Array(limbJoints.length);
  let previousIndex = -1;
  let lastTorsoLength = NaN;
  for (let index = 0; index < timesMs.length; index++) {
    if (index % FRAMES_PER_STAGE === 0) yield;
    if (limbJoints.every(({ x }) => Number.isNaN(x[index]))) continue;
    if (!Number.isNaN(torsoLength[index])) lastTorsoLength = torsoLength[index];
    if (previousIndex >= 0) {
      let stepCount = 0;
      for (const joint of limbJoints) {
        const stepPx = computeDistance(joint, previousIndex, joint, index);
        if (!Number.isNaN(stepPx)) stepsPx[stepCount++] = stepPx;
      }
      // The unused entries are `Infinity`, so that they sort last.
      stepsPx.fill(Infinity, stepCount).sort();
      const medianStepPx = readQuantile(stepsPx, stepCount, 0.5);
      stepsTorso[index] = replaceMissingWithZero(medianStepPx / lastTorsoLength);
      speedsTorsoPerMs[index] = stepsTorso[index] / (timesMs[index] - timesMs[previousIndex]);
    }
    previousIndex = index;
  }
  return { stepsTorso, speedsTorsoPerMs };
}

function isSceneCut(
  { stepsTorso, speedsTorsoPerMs }: BodyMotion,
  timeline: Timeline,
  index: number,
): boolean {
  if (stepsTorso[index] < MIN_CUT_STEP_TORSO) return false;
  const { startIndex, endIndex } = findFrameRange(timeline, index, ADJACENT_WINDOW);
  const maxAdjacentSpeed = speedsTorsoPerMs[index] / MIN_CUT_SPEED_RATIO;
  return speedsTorsoPerMs
    .subarray(startIndex, endIndex)
    .every((speed, offset) => startIndex + offset === index || speed <= maxAdjacentSpeed);
}

/**
 * Returns `timeline` with a new track wherever most joints jump at once: at a scene cut, or where the detector
 * replaces a wrong pose. The tracker misses these when the boxes overlap.
 */
export function* splitTracksAtSceneCuts(
  joints: JointSeries,
  timeline: Timeline,
  torsoLength: Series,
): Stages<Timeline> {
  const motion = yield* computeBodyMotion(joints, timeline, torsoLength);
  let cutCount = 0;
  const trackIds = timeline.trackIds.map((trackId, index) => {
    if (isSceneCut(motion, timeline, index)) cutCount++;
    return trackId + cutCount;
  });
  return { ...timeline, trackIds };
}
