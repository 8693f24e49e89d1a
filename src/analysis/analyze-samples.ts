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
import { mapInStages, runStages, type Stages } from './stages';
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
): Stages<AnalysisResult> {
  const slowMotionFactor = corrections.slowMotionFactor ?? 1;
  const timeline = readTimeline(samples, slowMotionFactor);
  yield;

  const joints = yield* readJointSeries(samples);
  const swappedJointMask = yield* repairSwappedJoints(joints, timeline);
  const body = yield* buildBodySeries(joints, timeline);
  const metrics = yield* computeFrameMetrics(body);
  const wristMotion = yield* computeWristMotion(body);
  const slowMotionSuspected =
    corrections.slowMotionFactor === null && (yield* isSlowMotion(wristMotion, timeline));
  yield;

  const detections = yield* detectSwings(body, wristMotion, handedHint);
  const swings = yield* mapInStages(detections, (detection, index) => {
    const measuredSwing = measureSwing(detection, body, metrics);
    const grade = slowMotionSuspected ? createEmptyGrade(detection.type) : gradeSwing(measuredSwing);
    return createSwingRecord(measuredSwing, grade, { sessionId, index, timeline, corrections });
  });

  const summary = { ...summarizeSession(swings, metrics), slowMotionFactor, slowMotionSuspected };
  return { metrics: { ...metrics, swappedJointMask }, swings, summary };
}

export function analyzeSamples(samples: JointSamples, options: AnalysisOptions): AnalysisResult {
  return runStages(analyzeSamplesInStages(samples, options));
}
