import type { BodySeries } from '@/src/analysis/body/body-series';
import { computeRunningMedian, interpolateGaps } from '@/src/analysis/series/filters';
import { createSeries, type Series } from '@/src/analysis/series/series';
import {
  computeLengths,
  computeMidpoints,
  mapAxes,
  subtractVectors,
  type VectorSeries,
} from '@/src/analysis/series/vectors';
import { computeRates } from '@/src/analysis/series/velocity';
import { createRecordInStages, type Stages } from '@/src/analysis/stages';
import { ARMS, type Arm } from '@/src/analysis/types';

/** Motion blur causes wrist dropouts at peak speed. Interpolation lets such a swing be listed, even if ungraded. */
const MAX_INTERPOLATED_GAP_MS = 300;
/** A running median of this radius removes a one-frame detector error, which can be faster than a swing. */
const OUTLIER_RADIUS_MS = 50;
/** Longer than the smoothing of the scored speed, which gives one stroke more separate peaks. */
const VELOCITY_SMOOTHING_MS = 167;

/** One wrist relative to mid-hip, in torsos and seconds. Running and camera pans do not affect it. */
interface ArmMotion {
  position: VectorSeries;
  velocity: VectorSeries;
  speed: Series;
}

/** The detection signal. It contains interpolated values, so nothing is scored from it. */
export type WristMotion = Record<Arm, ArmMotion>;

export function computeWristMotion({ joints, timeline, localTorsoLength }: BodySeries): Stages<WristMotion> {
  const midHip = computeMidpoints(joints.leftHip, joints.rightHip);
  return createRecordInStages(ARMS, (arm) => {
    const position = mapAxes(subtractVectors(joints[`${arm}Wrist`], midHip), (offsetsPx) => {
      const offsetsTorso = createSeries(
        offsetsPx.length,
        (index) => offsetsPx[index] / localTorsoLength[index],
      );
      const filteredOffsets = computeRunningMedian(offsetsTorso, timeline, OUTLIER_RADIUS_MS);
      return interpolateGaps(filteredOffsets, timeline, MAX_INTERPOLATED_GAP_MS);
    });
    const velocity = mapAxes(position, (axis) => computeRates(axis, timeline, VELOCITY_SMOOTHING_MS));
    return { position, velocity, speed: computeLengths(velocity) };
  });
}
