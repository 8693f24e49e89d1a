import { describeKeyNumber, formatKeyNumber } from './key-numbers';

test.each([
  ['peakSpeedTorsoPerSec', 9.46, '9.5'],
  ['turnDeg', 120.4, '120°'],
  ['finishDeg', null, '–'],
] as const)('formatKeyNumber formats %s=%p as %s', (name, value, expected) => {
  expect(formatKeyNumber(name, value)).toBe(expected);
});

test.each([
  ['peakSpeedTorsoPerSec', 9.46, 'Swing speed: 9.5 torso lengths a second'],
  ['peakSpeedTorsoPerSec', null, 'Swing speed: not measured'],
  ['minKneeDeg', 131, 'Knee bend: 131°'],
] as const)('describeKeyNumber describes %s=%p as "%s"', (name, value, expected) => {
  expect(describeKeyNumber(name, value)).toBe(expected);
});
