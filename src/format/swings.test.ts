import { createUngradedSwing } from '@/test/fixtures/swings';

import { formatGradedCount, formatSwingDetails, formatSwingTitle, formatUngradedReason } from './swings';

test('formatSwingTitle numbers swings from 1', () => {
  expect(formatSwingTitle({ index: 0 })).toBe('Swing 1');
});

test('formatSwingDetails joins the type, the peak time and the hitting arm', () => {
  const details = formatSwingDetails({ type: 'groundstroke', peakMs: 4200, hittingArm: 'right' });

  expect(details).toBe('Groundstroke · 0:04.2 · Right arm');
});

test.each([
  [3, 4, '3 of 4 swings graded'],
  [1, 1, '1 of 1 swing graded'],
])('formatGradedCount formats %d of %d as "%s"', (gradedSwingCount, swingCount, expected) => {
  expect(formatGradedCount({ gradedSwingCount, swingCount })).toBe(expected);
});

test.each([
  [[], 'whole body'],
  [['legs'], 'legs'],
  [['shoulders', 'hips', 'hittingWrist'], 'shoulders, hips and hitting hand'],
] as const)('formatUngradedReason lists %j as "%s"', (bodyParts, expected) => {
  const swing = createUngradedSwing({ untrackedBodyParts: [...bodyParts] });

  expect(formatUngradedReason(swing, 1)).toBe(`We couldn't see your ${expected} for enough of this swing.`);
});
