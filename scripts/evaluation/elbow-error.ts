import { JOINT_NAMES, type JointName } from '@/src/analysis/joints';
import { DEGREES_PER_RADIAN } from '@/src/analysis/series/vectors';
import type { Arm } from '@/src/analysis/types';
import { createVector, getDirection, getDotProduct, type Vector } from '@/test/fixtures/player/vector';
import type { ClipResult } from './clip-result';
import type { MocapClip } from './dataset';
import { computeMean, type Figure } from './measures';
import { interpolateFrame } from './projection';

function readJoint(coordinates: number[], name: JointName): Vector {
  const offset = 3 * JOINT_NAMES.indexOf(name);
  return createVector(coordinates[offset], coordinates[offset + 1], coordinates[offset + 2]);
}

function computeReferenceAngle(coordinates: number[], arm: Arm): number {
  const elbow = readJoint(coordinates, `${arm}Elbow`);
  const upperArm = getDirection(elbow, readJoint(coordinates, `${arm}Shoulder`));
  const forearm = getDirection(elbow, readJoint(coordinates, `${arm}Wrist`));
  return Math.acos(getDotProduct(upperArm, forearm)) * DEGREES_PER_RADIAN;
}

/** Returns the mean absolute error of each elbow angle that is present. Every frame of a track must be sampled. */
export function computeElbowError(results: ClipResult<MocapClip>[]): Figure {
  const errors = results.flatMap(({ clip, metrics }) =>
    clip.track.frames.flatMap(({ tMs }, index) => {
      const coordinates = interpolateFrame(clip, tMs);
      return [
        metrics.elbowL[index] - computeReferenceAngle(coordinates, 'left'),
        metrics.elbowR[index] - computeReferenceAngle(coordinates, 'right'),
      ];
    }),
  );
  return computeMean(errors.map(Math.abs));
}
