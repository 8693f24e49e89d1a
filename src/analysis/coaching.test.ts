import { buildCoaching, findLowestComponent } from './coaching';

const NO_MEDIANS = {
  turn: null,
  legDrive: null,
  bodyLed: null,
  handSpeed: null,
  trophyTilt: null,
  reach: null,
};

function listCoaching(medians) {
  return buildCoaching({ ...NO_MEDIANS, ...medians }).map(({ kind, component }) => `${kind} ${component}`);
}

test('a strength starts at a median of 70', () => {
  expect(listCoaching({ turn: 70, legDrive: 69.4 })).toEqual(['strength turn']);
});

test('a focus item starts below a median of 50', () => {
  expect(listCoaching({ bodyLed: 50, handSpeed: 49.4 })).toEqual(['focus handSpeed']);
});

test('applies the thresholds to the unrounded median', () => {
  expect(listCoaching({ legDrive: 69.6, handSpeed: 49.6 })).toEqual(['focus handSpeed']);
});

test('lists the three highest strengths, highest first', () => {
  expect(listCoaching({ turn: 71, legDrive: 95, bodyLed: 80, handSpeed: 90 })).toEqual([
    'strength legDrive',
    'strength handSpeed',
    'strength bodyLed',
  ]);
});

test('lists the three lowest focus items, lowest first', () => {
  expect(listCoaching({ turn: 45, legDrive: 30, bodyLed: 0, reach: 20 })).toEqual([
    'focus bodyLed',
    'focus reach',
    'focus legDrive',
  ]);
});

test('gives no item for an unmeasured component', () => {
  expect(listCoaching({})).toEqual([]);
});

test('names the lowest component when every median is from 50 to 69', () => {
  expect(findLowestComponent({ ...NO_MEDIANS, turn: 60, legDrive: 52, bodyLed: 69 })).toBe('legDrive');
});

test('names no lowest component without medians', () => {
  expect(findLowestComponent(NO_MEDIANS)).toBeNull();
});
