import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readTrackFile } from '@/scripts/track-file';
import type { PoseTrack } from '@/src/analysis/pose-track';
import { ARMS, SWING_TYPES } from '@/src/analysis/types';

export const POSE_MODELS = ['blazepose', 'movenet-thunder'] as const;

const footageLabelSchema = z.object({
  view: z.string(),
  slowMotion: z.boolean(),
  swings: z.array(
    z
      .object({ contactMs: z.number(), type: z.string(), hittingArm: z.enum(ARMS), unsure: z.boolean() })
      .transform(({ contactMs, ...swing }) => ({ ...swing, timeMs: contactMs })),
  ),
});

const mocapSwingSchema = z
  .object({
    peakMs: z.number(),
    type: z.enum(SWING_TYPES),
    arm: z.enum(ARMS),
    separationDeg: z.number(),
    minKneeDeg: z.number(),
    kneeExtensionDeg: z.number(),
    trunkShare: z.number(),
    peakSpeedTorsoPerSec: z.number(),
    trophyTiltDeg: z.number().nullable(),
    reachTorso: z.number().nullable(),
  })
  .transform(({ peakMs, arm, ...swing }) => ({ ...swing, timeMs: peakMs, hittingArm: arm }));

const mocapTruthSchema = z.object({
  id: z.string(),
  durationMs: z.number(),
  fps: z.number(),
  torsoLengthM: z.number(),
  camera: z.object({ position: z.array(z.number()).length(3) }),
  swings: z.array(mocapSwingSchema),
  /** x, y and z of each of `JOINT_NAMES`, in metres. +x is the hitting direction and +y is up. */
  frames: z.array(z.array(z.number())),
});

/** One video under one pose model. */
export type FootageClip = z.infer<typeof footageLabelSchema> & {
  id: string;
  poseModel: (typeof POSE_MODELS)[number];
  track: PoseTrack;
};

export type MocapSwing = z.infer<typeof mocapSwingSchema>;

/** One motion-capture recording. `track` is its side-on projection at 30 fps, with simulated detector errors. */
export type MocapClip = z.infer<typeof mocapTruthSchema> & {
  track: PoseTrack;
};

function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

export function readFootageClips(directory: string): FootageClip[] {
  const labels = readJsonFile(
    join(directory, 'footage/labels.json'),
    z.record(z.string(), footageLabelSchema),
  );
  return Object.entries(labels).flatMap(([id, label]) =>
    POSE_MODELS.map((poseModel) => ({
      ...label,
      id,
      poseModel,
      track: readTrackFile(join(directory, `footage/tracks/${id}.${poseModel}.json`)),
    })),
  );
}

export function readMocapClips(directory: string): MocapClip[] {
  const entries = readJsonFile(join(directory, 'mocap/index.json'), z.array(z.object({ id: z.string() })));
  return entries.map(({ id }) => ({
    ...readJsonFile(join(directory, `mocap/truth3d/${id}.json`), mocapTruthSchema),
    track: readTrackFile(join(directory, `mocap/tracks2d/${id}.json`)),
  }));
}
