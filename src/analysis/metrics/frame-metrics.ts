import type { BodySeries } from '@/src/analysis/body/body-series';
import type { Series } from '@/src/analysis/series/series';
import { computeSpeeds } from '@/src/analysis/series/velocity';
import { createRecordInStages, type Stages } from '@/src/analysis/stages';
import { ARMS, type MetricName } from '@/src/analysis/types';
import { computeElbowAngles } from './elbow-angle';
import { computeKneeAngles } from './knee-angle';
import { computeHipLineAngles, computeShoulderLineAngles } from './line-angle';
import { computeStanceRatios, computeTorsoLeans } from './posture';

export type FrameMetrics = Record<MetricName, Series>;

export function* computeFrameMetrics(body: BodySeries): Stages<FrameMetrics> {
  const kneeL = yield* computeKneeAngles(body, 'left');
  const kneeR = yield* computeKneeAngles(body, 'right');
  yield;

  const elbowAngles = yield* createRecordInStages(ARMS, (arm) => computeElbowAngles(body, arm));
  const wristSpeeds = yield* createRecordInStages(ARMS, (arm) =>
    computeSpeeds(body.joints[`${arm}Wrist`], body.timeline),
  );
  const shoulderLineAngle = computeShoulderLineAngles(body);
  const hipLineAngle = computeHipLineAngles(body);
  yield;

  return {
    kneeL,
    kneeR,
    elbowL: elbowAngles.left,
    elbowR: elbowAngles.right,
    torsoLean: computeTorsoLeans(body),
    stanceRatio: computeStanceRatios(body),
    wristSpeedL: wristSpeeds.left,
    wristSpeedR: wristSpeeds.right,
    shoulderLineAngle,
    hipLineAngle,
    torsoLen: body.torsoLength,
  };
}
