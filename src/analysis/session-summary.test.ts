import { createFigureBody } from '@/test/fixtures/stick-figure';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import { computeFrameMetrics } from './metrics/frame-metrics';
import { summarizeSession } from './session-summary';
import { runStages } from './stages';

const metrics = runStages(computeFrameMetrics(createFigureBody(() => ({ leftElbow: null }))));

describe('an ungraded swing', () => {
  const swings = [createSwing({ score: 40 }), createSwing({ score: 80 }), createUngradedSwing()];

  test('counts in swingCount only', () => {
    expect(summarizeSession(swings, metrics)).toMatchObject({ swingCount: 3, gradedSwingCount: 2 });
  });

  test('has no effect on medianScore', () => {
    expect(summarizeSession(swings, metrics).medianScore).toBe(60);
  });
});

test('an excluded swing has no effect on the summary', () => {
  expect(summarizeSession([createSwing({ excluded: true })], metrics)).toEqual(summarizeSession([], metrics));
});

test('the turn of a serve has no effect on the turn median', () => {
  expect(summarizeSession([createSwing({ type: 'serve' })], metrics).componentMedians.turn).toBeNull();
});

test('only a metric that is missing in every frame has a null median', () => {
  expect(summarizeSession([], metrics).medians).toMatchObject({ elbowL: null, elbowR: 180 });
});
