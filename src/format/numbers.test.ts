import {
  describeScore,
  describeValue,
  formatDegrees,
  formatNumber,
  formatScore,
  formatSignedDegrees,
} from './numbers';

test.each([null, NaN, Infinity])('formatNumber formats %p as a dash without the suffix', (value) => {
  expect(formatNumber(value, 1, ' px')).toBe('–');
});

test('formatNumber pads to fractionDigits and appends the suffix', () => {
  expect(formatNumber(2, 1, ' px')).toBe('2.0 px');
});

test.each([
  [0, '0'],
  [69.9, '69'],
  [59.99999999999999, '60'],
])('formatScore formats %p as %s', (score, expected) => {
  expect(formatScore(score)).toBe(expected);
});

test.each([
  [4.4, '+4°'],
  [-4.6, '−5°'],
  [0.4, '0°'],
  [-0.4, '0°'],
  [null, '–'],
])('formatSignedDegrees formats %p as %s', (degrees, expected) => {
  expect(formatSignedDegrees(degrees)).toBe(expected);
});

test.each([
  [72.4, 'Leg drive: 72 out of 100'],
  [null, 'Leg drive: no score'],
])('describeScore describes %p as "%s"', (score, expected) => {
  expect(describeScore('Leg drive', score)).toBe(expected);
});

test.each([
  [141.6, 'Left knee: 142°'],
  [null, 'Left knee: not measured'],
])('describeValue describes %p degrees as "%s"', (degrees, expected) => {
  expect(describeValue('Left knee', formatDegrees(degrees))).toBe(expected);
});
