import { computeWeaknessShare, computeWrongFocusShare } from './coaching-errors';

/** Every component of the session's one swing scores 100 in 3D, unless `truth` overrides its input. */
function createResult(truth, coaching) {
  const swing = {
    type: 'groundstroke',
    separationDeg: 90,
    minKneeDeg: 120,
    kneeExtensionDeg: 30,
    trunkShare: 0.5,
    peakSpeedTorsoPerSec: 12,
    trophyTiltDeg: 30,
    reachTorso: 0.8,
    ...truth,
  };
  return { clip: { swings: [swing] }, summary: { coaching } };
}

test.each([
  ['strength', 0.5],
  ['focus', 0],
])('with one of two weaknesses listed as a strength, the %s share is %d', (kind, expectedShare) => {
  const result = createResult({ separationDeg: 30, trunkShare: 0.2 }, [
    { kind: 'strength', component: 'turn' },
  ]);

  expect(computeWeaknessShare([result], kind)).toEqual({ value: expectedShare, sampleSize: 2 });
});

test('a short turn is no weakness in a serve', () => {
  const result = createResult({ type: 'serve', separationDeg: 30 }, []);

  expect(computeWeaknessShare([result], 'focus').sampleSize).toBe(0);
});

test('a focus item is wrong only when its component is a strength in 3D', () => {
  const coaching = [{ kind: 'focus', component: 'turn' }];
  const results = [90, 54].map((separationDeg) => createResult({ separationDeg }, coaching));

  expect(computeWrongFocusShare(results)).toEqual({ value: 0.5, sampleSize: 2 });
});
