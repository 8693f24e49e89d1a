import { createDetectedSwing, createFigureBody } from '@/test/fixtures/stick-figure';
import { measureTrackingCoverage } from './tracking-coverage';

const swing = createDetectedSwing();

test('trackedFraction is the share of window frames that have every scoring joint', () => {
  // The window holds the 61 frames from 300 to 1500 ms, of which 10 follow 1300 ms.
  const body = createFigureBody((timeMs) => (timeMs > 1300 ? { rightHip: null } : {}));

  expect(measureTrackingCoverage(swing, body)).toEqual({
    trackedFraction: 51 / 61,
    bodyPartFractions: { shoulders: 1, hips: 51 / 61, hittingWrist: 1, legs: 1 },
  });
});

test('the hitting wrist may be missing in the backswing', () => {
  const body = createFigureBody((timeMs) => (timeMs < 700 ? { rightWrist: null } : {}));

  expect(measureTrackingCoverage(swing, body).trackedFraction).toBe(1);
});

test('a hitting wrist that is missing after the peak puts trackedFraction below 0.7', () => {
  const body = createFigureBody((timeMs) => (timeMs > 1000 ? { rightWrist: null } : {}));

  expect(measureTrackingCoverage(swing, body).trackedFraction).toBeLessThan(0.7);
});

test('the other wrist and one leg may be missing', () => {
  const body = createFigureBody(() => ({ leftWrist: null, leftKnee: null, leftAnkle: null }));

  expect(measureTrackingCoverage(swing, body).trackedFraction).toBe(1);
});

test('the knee and the ankle must belong to the same leg', () => {
  const body = createFigureBody(() => ({ leftKnee: null, rightAnkle: null }));

  expect(measureTrackingCoverage(swing, body).trackedFraction).toBe(0);
});

test('the part of the window after the end of the clip counts as untracked', () => {
  const body = createFigureBody(() => ({}), { durationMs: 1100 });

  expect(measureTrackingCoverage(swing, body).trackedFraction).toBeCloseTo(800 / 1200);
});

test('the part of the window after a scene cut counts as untracked', () => {
  const body = createFigureBody(() => ({}));
  const trackIds = body.timeline.timesMs.map((timeMs) => (timeMs > 1100 ? 1 : 0));

  const coverage = measureTrackingCoverage(swing, { ...body, timeline: { ...body.timeline, trackIds } });

  expect(coverage.trackedFraction).toBeCloseTo(800 / 1200);
});
