import { createFigureBody } from '@/test/fixtures/stick-figure';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import { computeFrameMetrics } from './metrics/frame-metrics';
import { summarizeSession } from './session-summary';
import { runStages } from './stages';

const metrics = runStages(computeFrameMetrics(createFigureBody(() => ({ leftElbow: null }))));

test('an ungraded swing is counted but has no effect on the median', () => {
  const swings = [createSwing({ score: 40 }), createSwing({ score: 80 }), createUngradedSwing()];

  expect(summarizeSession(swings, metrics)).toMatchObject({
    medianScore: 60,
    swingCount: 3,
    gradedSwingCount: 2,
  });
});

test('an excluded swing affects neither the counts, the median nor the coaching', () => {
  expect(summarizeSession([createSwing({ excluded: true })], metrics)).toMatchObject({
    medianScore: null,
    swingCount: 0,
    gradedSwingCount: 0,
    coaching: [],
  });
});

test('the turn of a serve has no effect on the turn median', () => {
  expect(summarizeSession([createSwing({ type: 'serve' })], metrics).componentMedians.turn).toBeNull();
});

test('only a metric that is missing in every frame has a null median', () => {
  expect(summarizeSession([], metrics).medians).toMatchObject({ elbowL: null, elbowR: 180 });
});
