import type { PoseTrack } from '@/src/analysis/pose-track';
import { DEGREES_PER_RADIAN } from '@/src/analysis/series/vectors';
import { createPerson, mapJointNames } from '@/test/fixtures/person';
import { createUniformGenerator } from '@/test/fixtures/random';
import { addNoise } from '@/test/fixtures/track-transforms';
import type { MocapClip } from './dataset';

const FRAME_SIZE = { width: 1920, height: 1080 };
const FOCAL_LENGTH_PX = 1500;
const CAMERA_HEIGHT_M = 1.2;
const DEFAULT_DISTANCE_M = 6;
const JOINT_CONFIDENCE = 0.9;
const NOISE_TORSO = 0.025;

export interface CameraOptions {
  fps?: number;
  /** Each frame interval varies uniformly by up to this fraction of 1 / `fps`. */
  intervalJitter?: number;
  distanceM?: number;
  /** 0 faces the chest in the backswing, 90 is in front of the player and 180 faces the back. */
  azimuthDeg?: number;
}

function createFrameTimes(durationMs: number, fps: number, intervalJitter: number): number[] {
  const getUniform = createUniformGenerator(1);
  const timesMs: number[] = [];
  for (let timeMs = 0; timeMs < durationMs;) {
    timesMs.push(Math.round(timeMs));
    timeMs += (1000 / fps) * (1 + intervalJitter * (2 * getUniform() - 1));
  }
  return timesMs;
}

/** Returns the 3D coordinates at `timeMs`, in the layout of `MocapClip.frames`. */
export function interpolateFrame({ frames, fps }: MocapClip, timeMs: number): number[] {
  const position = Math.min((timeMs * fps) / 1000, frames.length - 1);
  const nextFrame = frames[Math.ceil(position)];
  return frames[Math.floor(position)].map(
    (value, index) => value + (nextFrame[index] - value) * (position % 1),
  );
}

/** Returns the noise-free track that a level pinhole camera records of the 3D joints of `clip`. */
export function projectClip(
  clip: MocapClip,
  { fps = 30, intervalJitter = 0, distanceM = DEFAULT_DISTANCE_M, azimuthDeg = 0 }: CameraOptions = {},
): PoseTrack {
  const sideSign = Math.sign(clip.camera.position[2]);
  // The horizontal unit vector from the player to the camera.
  const directionX = Math.sin(azimuthDeg / DEGREES_PER_RADIAN);
  const directionZ = sideSign * Math.cos(azimuthDeg / DEGREES_PER_RADIAN);
  const frames = createFrameTimes(clip.durationMs, fps, intervalJitter).map((tMs) => {
    const coordinates = interpolateFrame(clip, tMs);
    const joints = mapJointNames((_, jointIndex) => {
      const [x, y, z] = coordinates.slice(3 * jointIndex, 3 * jointIndex + 3);
      const pixelsPerMeter = FOCAL_LENGTH_PX / (distanceM - x * directionX - z * directionZ);
      return {
        x: FRAME_SIZE.width / 2 + (x * directionZ - z * directionX) * pixelsPerMeter,
        y: FRAME_SIZE.height / 2 - (y - CAMERA_HEIGHT_M) * pixelsPerMeter,
        conf: JOINT_CONFIDENCE,
      };
    });
    return { tMs, people: [createPerson(joints)] };
  });
  return { ...FRAME_SIZE, fps, durationMs: clip.durationMs, frames };
}

/** Adds the same pixel noise at every distance: `NOISE_TORSO` of the torso at `DEFAULT_DISTANCE_M`. */
export function projectNoisyClip(clip: MocapClip, options: CameraOptions = {}): PoseTrack {
  const torsoLengthPx = (FOCAL_LENGTH_PX * clip.torsoLengthM) / DEFAULT_DISTANCE_M;
  return addNoise(projectClip(clip, options), NOISE_TORSO * torsoLengthPx);
}
