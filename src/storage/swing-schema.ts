import { z } from 'zod';

import { ARMS, BODY_PARTS, SWING_TYPES, type KeyNumbers, type Swing } from '@/src/analysis/types';

export const measurementSchema = z.number().nullable();
export const scoreSchema = z.number().min(0).max(100).nullable();

export const keyNumbersSchema: z.ZodType<KeyNumbers> = z.object({
  peakSpeedTorsoPerSec: measurementSchema,
  turnDeg: measurementSchema,
  minKneeDeg: measurementSchema,
  finishDeg: measurementSchema,
});

const swingSchema: z.ZodType<Swing> = z.object({
  id: z.string(),
  sessionId: z.string(),
  index: z.int().nonnegative(),
  startMs: z.int(),
  peakMs: z.int(),
  endMs: z.int(),
  hittingArm: z.enum(ARMS),
  type: z.enum(SWING_TYPES),
  trackedFraction: z.number().min(0).max(1),
  graded: z.boolean(),
  score: scoreSchema,
  components: z.object({
    turn: scoreSchema,
    legDrive: scoreSchema,
    bodyLed: scoreSchema,
    handSpeed: scoreSchema,
    trophyTilt: scoreSchema.optional(),
    reach: scoreSchema.optional(),
  }),
  keyNumbers: keyNumbersSchema,
  measurements: z.object({
    kneeExtensionDeg: measurementSchema,
    trunkShare: measurementSchema,
    trophyTiltDeg: measurementSchema,
    reachTorso: measurementSchema,
  }),
  untrackedBodyParts: z.array(z.enum(BODY_PARTS)),
  excluded: z.boolean(),
});

export const swingsSchema = z.array(swingSchema);
