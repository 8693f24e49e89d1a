import { formatDate, formatDuration, formatTimestamp } from './time';

test.each([
  [0, '0:00.0'],
  [4200, '0:04.2'],
  [4260, '0:04.3'],
  [59_960, '1:00.0'],
  [299_900, '4:59.9'],
])('formatTimestamp formats %d ms as %s', (timeMs, expected) => {
  expect(formatTimestamp(timeMs)).toBe(expected);
});

test.each([
  [1000, '0:01'],
  [19_967, '0:20'],
  [59_600, '1:00'],
  [300_000, '5:00'],
])('formatDuration formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([0, 23])('formatDate returns the local date at hour %d', (hour) => {
  expect(formatDate(new Date(2027, 0, 8, hour, 30).toISOString())).toBe('8 Jan 2027');
});
