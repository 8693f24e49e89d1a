import { findFirstIndex } from './binary-search';
import { JOINT_NAMES, type Person, type Rect, type Size } from './joints';

// Layout of one frame, which is also the sample file's layout:
// tMs, trackId, the box's x, y, width and height, then x, y and conf for each of JOINT_NAMES.
const TIME_OFFSET = 0;
const TRACK_ID_OFFSET = 1;
const BOX_OFFSET = 2;
const JOINTS_OFFSET = 6;
const VALUES_PER_JOINT = 3;
export const VALUES_PER_FRAME = JOINTS_OFFSET + JOINT_NAMES.length * VALUES_PER_JOINT;

/** The tracker's output for one frame. */
export interface TrackedFrame {
  tMs: number;
  /** Increments when the tracker selects a different person. No speed is computed across a change. */
  trackId: number;
  person: Person | null;
}

/** The tracked player's raw joints in every analysed frame, in ascending time. NaN marks a missing value. */
export interface JointSamples {
  frameSize: Size;
  frameCount: number;
  values: Float32Array;
}

export function packTrackedFrames(frames: readonly TrackedFrame[], frameSize: Size): JointSamples {
  const values = new Float32Array(frames.length * VALUES_PER_FRAME).fill(NaN);
  frames.forEach(({ tMs, trackId, person }, frameIndex) => {
    values[frameIndex * VALUES_PER_FRAME + TIME_OFFSET] = tMs;
    values[frameIndex * VALUES_PER_FRAME + TRACK_ID_OFFSET] = trackId;
    if (person) writePerson(values, frameIndex, person);
  });
  return { frameSize, frameCount: frames.length, values };
}

function writePerson(values: Float32Array, frameIndex: number, { box, joints }: Person): void {
  values.set([box.x, box.y, box.width, box.height], frameIndex * VALUES_PER_FRAME + BOX_OFFSET);
  for (let jointIndex = 0; jointIndex < JOINT_NAMES.length; jointIndex++) {
    const joint = joints[JOINT_NAMES[jointIndex]];
    if (!joint) continue;
    const offset = getJointOffset(frameIndex, jointIndex);
    values[offset] = joint.x;
    values[offset + 1] = joint.y;
    values[offset + 2] = joint.conf;
  }
}

/** Returns the index of a joint's x in `JointSamples.values`. Its y and conf follow. */
export function getJointOffset(frameIndex: number, jointIndex: number): number {
  return frameIndex * VALUES_PER_FRAME + JOINTS_OFFSET + jointIndex * VALUES_PER_JOINT;
}

export function getSampleTimeMs(samples: JointSamples, frameIndex: number): number {
  return samples.values[frameIndex * VALUES_PER_FRAME + TIME_OFFSET];
}

export function getTrackId(samples: JointSamples, frameIndex: number): number {
  return samples.values[frameIndex * VALUES_PER_FRAME + TRACK_ID_OFFSET];
}

/** Returns null for a frame without a tracked person. */
export function getPersonBox({ values }: JointSamples, frameIndex: number): Rect | null {
  const offset = frameIndex * VALUES_PER_FRAME + BOX_OFFSET;
  if (Number.isNaN(values[offset])) return null;
  return { x: values[offset], y: values[offset + 1], width: values[offset + 2], height: values[offset + 3] };
}

/** Returns the index of the last sample at or before `timeMs`, or -1. */
export function findSampleIndex(samples: JointSamples, timeMs: number): number {
  return findFirstIndex(samples.frameCount, (index) => getSampleTimeMs(samples, index) > timeMs) - 1;
}
