import { z } from 'zod';

import {
  COMPONENT_NAMES,
  HANDED_HINTS,
  METRIC_NAMES,
  SLOW_MOTION_FACTORS,
  type Corrections,
  type HandedHint,
  type SessionSummary,
} from '@/src/analysis/types';

import { keyNumbersSchema, measurementSchema, scoreSchema } from './swing-schema';

const SESSION_SOURCES = ['recorded', 'imported'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

const SESSION_STATUSES = ['analyzing', 'ready', 'failed'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

/** The `scoringVersion` of a session whose derived values are absent or predate its corrections. */
export const UNSCORED_VERSION = 0;

export interface Session extends SessionSummary {
  id: string;
  name: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  source: SessionSource;
  /** Both paths are relative to the document directory. The thumbnail file may be absent. */
  videoPath: string;
  thumbPath: string;
  durationMs: number;
  fps: number;
  /** Upright dimensions in pixels. */
  width: number;
  height: number;
  /** The number of analysed frames, or 0 until the session is ready. Detects a truncated sample file. */
  frameCount: number;
  /** The number of detections that the player marked as "Not a swing". */
  excludedSwingCount: number;
  status: SessionStatus;
  /** The setting at the time of the first analysis, which re-grading reuses. */
  handedHint: HandedHint;
  scoringVersion: number;
  /** Increments with each grading, and identifies that grading's swings and metric file. */
  revision: number;
}

const slowMotionFactorSchema = z.literal(SLOW_MOTION_FACTORS);

export const sessionSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  source: z.enum(SESSION_SOURCES),
  videoPath: z.string(),
  thumbPath: z.string(),
  durationMs: z.int().positive(),
  fps: z.number().nonnegative(),
  width: z.int().positive(),
  height: z.int().positive(),
  frameCount: z.int().nonnegative(),
  status: z.enum(SESSION_STATUSES),
  handedHint: z.enum(HANDED_HINTS),
  scoringVersion: z.int().nonnegative(),
  revision: z.int().nonnegative(),
  medianScore: scoreSchema,
  medians: z.record(z.enum(METRIC_NAMES), measurementSchema),
  componentMedians: z.record(z.enum(COMPONENT_NAMES), scoreSchema),
  keyNumberMedians: keyNumbersSchema,
  swingCount: z.int().nonnegative(),
  gradedSwingCount: z.int().nonnegative(),
  excludedSwingCount: z.int().nonnegative().default(0),
  coaching: z.array(
    z.object({ kind: z.enum(['strength', 'focus']), component: z.enum(COMPONENT_NAMES), text: z.string() }),
  ),
  slowMotionFactor: slowMotionFactorSchema.default(1),
  slowMotionSuspected: z.boolean(),
}) satisfies z.ZodType<Session>;

/** The fields that a new analysis of the video cannot recompute. An invalid one parses as undefined. */
export const recoverableFieldsSchema = z.object({
  name: sessionSchema.shape.name.optional().catch(undefined),
  createdAt: sessionSchema.shape.createdAt.optional().catch(undefined),
  source: sessionSchema.shape.source.optional().catch(undefined),
  handedHint: sessionSchema.shape.handedHint.optional().catch(undefined),
  scoringVersion: sessionSchema.shape.scoringVersion.optional().catch(undefined),
  revision: sessionSchema.shape.revision.optional().catch(undefined),
  slowMotionFactor: slowMotionFactorSchema.optional().catch(undefined),
});

export type RecoverableFields = Partial<z.infer<typeof recoverableFieldsSchema>>;

export const correctionsSchema: z.ZodType<Corrections> = z.object({
  slowMotionFactor: slowMotionFactorSchema.nullable(),
  exclusions: z.array(z.object({ peakMs: z.int(), slowMotionFactor: slowMotionFactorSchema })),
});
