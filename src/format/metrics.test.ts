import { METRIC_NAMES } from '@/src/analysis/types';

import { formatMetric } from './metrics';

test.each([
  ['kneeL', 141.6, '142°'],
  ['torsoLean', 6.2, '+6°'],
  ['shoulderLineAngle', -30, '−30°'],
  ['stanceRatio', 1.84, '1.8× hips'],
  ['wristSpeedR', 312.7, '313 px/s'],
  ['torsoLen', 180.2, '180 px'],
] as const)('formats %s=%p as %s', (name, value, expected) => {
  expect(formatMetric(name, value)).toBe(expected);
});

test.each(METRIC_NAMES)('formats a missing %s as a dash', (name) => {
  expect(formatMetric(name, null)).toBe('–');
});
