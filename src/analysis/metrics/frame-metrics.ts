import type { BodySeries } from '@/src/analysis/body/body-series';
import type { Series } from '@/src/analysis/series/series';
import { computeSpeeds } from '@/src/analysis/series/velocity';
import type { MetricName } from '@/src/analysis/types';
import { computeElbowAngles } from './elbow-angle';
import { computeKneeAngles } from './knee-angle';
import { computeHipLineAngles, computeShoulderLineAngles } from './line-angle';
import { computeStanceRatios, computeTorsoLeans } from './posture';

export type FrameMetrics = Record<MetricName, Series>;

export function computeFrameMetrics(body: BodySeries): FrameMetrics {
  return {
    kneeL: computeKneeAngles(body, 'left'),
    kneeR: computeKneeAngles(body, 'right'),
    elbowL: computeElbowAngles(body, 'left'),
    elbowR: computeElbowAngles(body, 'right'),
    torsoLean: computeTorsoLeans(body),
    stanceRatio: computeStanceRatios(body),
    wristSpeedL: computeSpeeds(body.joints.leftWrist, body.timeline),
    wristSpeedR: computeSpeeds(body.joints.rightWrist, body.timeline),
    shoulderLineAngle: computeShoulderLineAngles(body),
    hipLineAngle: computeHipLineAngles(body),
    torsoLen: body.torsoLength,
  };
}
