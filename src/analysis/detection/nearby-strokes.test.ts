import { removeIncidentalMovements } from './nearby-strokes';

const fastStroke = { peakMs: 0, trackId: 0, speedTorsoPerSec: 15 };
const slowMovement = { peakMs: 3000, trackId: 0, speedTorsoPerSec: 4.5 };

test('removes a slow movement near a fast stroke', () => {
  expect(removeIncidentalMovements([fastStroke, slowMovement])).toEqual([fastStroke]);
});

test.each([
  ['belongs to another person', { trackId: 1 }],
  ['is more than 15 s from the fast stroke', { peakMs: 15_001 }],
  ['reaches 6 torsos per second', { speedTorsoPerSec: 6 }],
])('keeps a slower movement that %s', (_, overrides) => {
  expect(removeIncidentalMovements([fastStroke, { ...slowMovement, ...overrides }])).toHaveLength(2);
});
