import { selectDrill } from './coaching-drills';

test('selects a groundstroke drill when the session has groundstrokes', () => {
  expect(selectDrill('legDrive', { turn: 0 }).name).toBe('Sit and lift');
});

test('selects a serve drill when the session has only serves', () => {
  expect(selectDrill('legDrive', { turn: null }).name).toBe('Serve and land');
});

test.each([80, null])('selects the only drill of a serve component when the turn median is %s', (turn) => {
  expect(selectDrill('trophyTilt', { turn }).name).toBe('Toss and hold');
});
