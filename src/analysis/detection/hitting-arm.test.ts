import { inferDominantArm } from './hitting-arm';

test('one-handed swings decide the dominant arm', () => {
  const swings = [
    { activeArm: 'left', isTwoHanded: false },
    { activeArm: 'left', isTwoHanded: true },
    { activeArm: 'left', isTwoHanded: true },
  ];

  expect(inferDominantArm(swings)).toBe('left');
});

test('with only two-handed swings, the slower arm is dominant', () => {
  expect(inferDominantArm([{ activeArm: 'right', isTwoHanded: true }])).toBe('left');
});
