import { runStages } from '@/src/analysis/stages';
import { createFigureSamples } from '@/test/fixtures/stick-figure';
import { readJointSeries } from './joint-series';

test.each([
  ['keeps a joint with confidence 0.3', [540, 500, 0.3], 540],
  ['drops a joint with confidence below 0.3', [540, 500, 0.29], NaN],
  ['drops a confident joint outside the frame', [1001, 500, 0.99], NaN],
])('%s', (_, rightWrist, expectedX) => {
  const joints = runStages(readJointSeries(createFigureSamples(() => ({ rightWrist }))));

  expect(joints.rightWrist.x[0]).toBe(expectedX);
});
