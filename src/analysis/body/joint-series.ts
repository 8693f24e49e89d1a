import { getJointOffset, VALUES_PER_FRAME, type JointSamples } from '@/src/analysis/joint-samples';
import { isJointPresent, JOINT_NAMES, type JointName } from '@/src/analysis/joints';
import { computeMidpoints, subtractVectors, type VectorSeries } from '@/src/analysis/series/vectors';
import { createRecordInStages, type Stages } from '@/src/analysis/stages';

/** The pixel position of every joint in every frame. */
export type JointSeries = Record<JointName, VectorSeries>;

/** Unpacks `samples`. A joint that has low confidence or lies outside the frame becomes NaN. */
export function readJointSeries({ values, frameCount, frameSize }: JointSamples): Stages<JointSeries> {
  return createRecordInStages(JOINT_NAMES, (_, jointIndex) => {
    const x = new Float32Array(frameCount).fill(NaN);
    const y = new Float32Array(frameCount).fill(NaN);
    const firstOffset = getJointOffset(0, jointIndex);
    for (let index = 0; index < frameCount; index++) {
      const offset = firstOffset + index * VALUES_PER_FRAME;
      if (!isJointPresent(values[offset], values[offset + 1], values[offset + 2], frameSize)) continue;
      x[index] = values[offset];
      y[index] = values[offset + 1];
    }
    return { x, y };
  });
}

/** Returns the vector from mid-hip to mid-shoulder. */
export function computeTorsoVectors(joints: JointSeries): VectorSeries {
  return subtractVectors(
    computeMidpoints(joints.leftShoulder, joints.rightShoulder),
    computeMidpoints(joints.leftHip, joints.rightHip),
  );
}
