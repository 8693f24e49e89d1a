import { buildBodySeries } from './body/body-series';
import { readJointSeries } from './body/joint-series';
import { repairSwappedJoints } from './body/swap-repair';
import { detectSwings } from './detection/detect-swings';
import { isSlowMotion } from './detection/slow-motion';
import { computeWristMotion } from './detection/wrist-motion';
import type { MetricSeries } from './frame-samples';
import type { JointSamples } from './joint-samples';
import { measureSwing } from './measurement/measure-swing';
import { computeFrameMetrics } from './metrics/frame-metrics';
import { createEmptyGrade, gradeSwing } from './scoring/grade-swing';
import { readTimeline } from './series/timeline';
import { summarizeSession } from './session-summary';
import { createSwingRecord } from './swing-record';
import type { Corrections, HandedHint, SessionSummary, Swing } from './types';

/** Increment on every change that alters a result. The app re-grades sessions that have a lower version. */
export const SCORING_VERSION = 1;

export interface AnalysisOptions {
  sessionId: string;
  handedHint: HandedHint;
  corrections: Corrections;
}

export interface AnalysisResult {
  metrics: MetricSeries;
  swings: Swing[];
  summary: SessionSummary;
}

/** Runs the whole analysis, and yields between stages so that the caller can let the UI run. */
export function* analyzeSamplesInStages(
  samples: JointSamples,
  { sessionId, handedHint, corrections }: AnalysisOptions,
): Generator<void, AnalysisResult> {
  const slowMotionFactor = corrections.slowMotionFactor ?? 1;
  const timeline = readTimeline(samples, slowMotionFactor);
  const joints = readJointSeries(samples);
  yield;

  const swappedJointMask = repairSwappedJoints(joints, timeline);
  yield;

  const body = buildBodySeries(joints, timeline);
  yield;

  const metrics = computeFrameMetrics(body);
  yield;

  const wristMotion = computeWristMotion(body);
  yield;

  const slowMotionSuspected = corrections.slowMotionFactor === null && isSlowMotion(wristMotion, timeline);
  const detections = detectSwings(body, wristMotion, handedHint);
  yield;

  const swings = detections.map((detection, index) => {
    const measuredSwing = measureSwing(detection, body, metrics);
    const grade = slowMotionSuspected ? createEmptyGrade(detection.type) : gradeSwing(measuredSwing);
    return createSwingRecord(measuredSwing, grade, { sessionId, index, timeline, corrections });
  });
  yield;

  const summary = { ...summarizeSession(swings, metrics), slowMotionFactor, slowMotionSuspected };
  return { metrics: { ...metrics, swappedJointMask }, swings, summary };
}

export function analyzeSamples(samples: JointSamples, options: AnalysisOptions): AnalysisResult {
  const stages = analyzeSamplesInStages(samples, options);
  let step = stages.next();
  while (!step.done) step = stages.next();
  return step.value;
}
