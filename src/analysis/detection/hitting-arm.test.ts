import { inferHittingArm } from './hitting-arm';

function inferFirstArm(armVotes) {
  const strokes = armVotes.map((armVote) => ({ armVote, isTwoHanded: false }));
  return inferHittingArm(strokes[0], strokes);
}

test('a decisive stroke keeps its arm among strokes of the other arm', () => {
  expect(inferFirstArm([-0.5, 1, 1])).toBe('left');
});

test('an ambiguous stroke takes the arm of the nearby strokes', () => {
  expect(inferFirstArm([0.2, -0.7])).toBe('left');
});

test('a tie gives the right arm', () => {
  expect(inferFirstArm([0])).toBe('right');
});
