import { createDefaultSessionName } from './session-name';

test('names the first session "Session 1"', () => {
  expect(createDefaultSessionName([])).toBe('Session 1');
});

test('does not repeat a number after an earlier session is deleted', () => {
  expect(createDefaultSessionName(['Session 2'])).toBe('Session 3');
});

test('counts renamed sessions', () => {
  expect(createDefaultSessionName(['Serves', 'Session 1'])).toBe('Session 3');
});
