import { createRow, formatTable, getRowStatus, requireAtLeast, requireAtMost } from './table';

test.each([
  [8, requireAtMost(8), 'met'],
  [8.1, requireAtMost(8), 'REGRESSED'],
  [9, requireAtMost(8, 9), 'missed'],
  [9.1, requireAtMost(8, 9), 'REGRESSED'],
  [8, requireAtLeast(9, 8), 'missed'],
  [7.9, requireAtLeast(9, 8), 'REGRESSED'],
  [NaN, requireAtMost(8, 9), 'REGRESSED'],
  [50, undefined, 'info'],
])('a figure of %d with target %j has status %s', (value, target, expectedStatus) => {
  expect(getRowStatus(createRow('Error', { value, sampleSize: 1 }, 'points', target))).toBe(expectedStatus);
});

test('a missed row prints its target and its limit', () => {
  const row = createRow('Error', { value: 8.44, sampleSize: 20 }, 'points', requireAtMost(8, 9));

  expect(formatTable([row])).toContain('| Error (points) | 8.4    | <= 8 (limit 9) | 20          | missed |');
});
