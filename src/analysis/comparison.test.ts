import { createSwing } from '@/test/fixtures/swings';

import { compareSessions } from './comparison';
import { createRecord } from './records';
import { summarizeSession } from './session-summary';
import { METRIC_NAMES } from './types';

function createSummary({ medianScore = 70, frameMedian = 10 }) {
  const metrics = createRecord(METRIC_NAMES, () => Float32Array.of(frameMedian));
  return {
    ...summarizeSession([createSwing()], metrics),
    medianScore,
    slowMotionFactor: 1,
    slowMotionSuspected: false,
  };
}

test('subtracts the before value from the after value', () => {
  const { score } = compareSessions(createSummary({ medianScore: 80 }), createSummary({ medianScore: 65 }));

  expect(score).toEqual({ before: 80, after: 65, delta: -15 });
});

test('rounds both values before subtracting', () => {
  const { frameAngles } = compareSessions(
    createSummary({ frameMedian: 140.4 }),
    createSummary({ frameMedian: 141.6 }),
  );

  expect(frameAngles.kneeL).toEqual({ before: 140, after: 142, delta: 2 });
});

test('returns a null delta when one value is missing', () => {
  const { score } = compareSessions(createSummary({ medianScore: null }), createSummary({ medianScore: 65 }));

  expect(score).toEqual({ before: null, after: 65, delta: null });
});

test.each(['torsoLean', 'shoulderLineAngle', 'hipLineAngle'])(
  'returns a zero %s delta for a mirrored clip',
  (name) => {
    const { frameAngles } = compareSessions(
      createSummary({ frameMedian: 12.5 }),
      createSummary({ frameMedian: -12.5 }),
    );

    expect(frameAngles[name]).toEqual({ before: 13, after: 13, delta: 0 });
  },
);

test('contains no speed and no pixel length', () => {
  const comparison = compareSessions(createSummary({}), createSummary({}));

  expect(JSON.stringify(comparison)).not.toMatch(/speed|torsoLen/i);
});
