import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { JOINT_NAMES } from '@/src/analysis/joints';
import type { PoseTrack } from '@/src/analysis/pose-track';
import { createRecord } from '@/src/analysis/records';

const jointSchema = z.object({ x: z.number(), y: z.number(), conf: z.number() });

const personSchema = z.object({
  box: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number().nonnegative(),
    height: z.number().nonnegative(),
  }),
  joints: z.object(createRecord(JOINT_NAMES, () => jointSchema.nullable().default(null))),
});

const framesSchema = z
  .array(z.object({ tMs: z.number().nonnegative(), people: z.array(personSchema) }))
  .refine(
    (frames) => frames.every((frame, index) => index === 0 || frame.tMs >= frames[index - 1].tMs),
    'Expected tMs in ascending order',
  );

const trackSchema: z.ZodType<PoseTrack> = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  fps: z.number().positive(),
  durationMs: z.number().nonnegative(),
  frames: framesSchema,
});

/** Reports only the first schema violation, because a malformed track repeats it in every frame. */
function describeCause(cause: unknown): string {
  if (cause instanceof z.ZodError) {
    const [{ path, message }] = cause.issues;
    return path.length > 0 ? `${path.join('.')}: ${message}` : message;
  }
  return cause instanceof Error ? cause.message : String(cause);
}

export class TrackFileError extends Error {
  constructor(filePath: string, cause: unknown) {
    super(`Cannot read track file ${filePath}: ${describeCause(cause)}`, { cause });
  }
}

/** Reads and validates a pose track. Throws `TrackFileError` for a missing, malformed or invalid file. */
export function readTrackFile(filePath: string): PoseTrack {
  try {
    return trackSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    throw new TrackFileError(filePath, error);
  }
}
