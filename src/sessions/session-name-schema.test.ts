import { sessionNameSchema } from './session-name-schema';

test('trims a name and collapses its whitespace', () => {
  expect(sessionNameSchema.parse('  Serve \n practice ')).toBe('Serve practice');
});

test('accepts a name of 60 characters', () => {
  expect(sessionNameSchema.safeParse('a'.repeat(60)).success).toBe(true);
});

test.each(['', ' \n ', 'a'.repeat(61)])('rejects the name %j', (name) => {
  expect(sessionNameSchema.safeParse(name).success).toBe(false);
});

test('counts a surrogate pair as one character', () => {
  expect(sessionNameSchema.safeParse('🎾'.repeat(60)).success).toBe(true);
});

test('rejects a name of only invisible characters', () => {
  expect(sessionNameSchema.safeParse('\u200B \u200F\uFE0F').success).toBe(false);
});

test('preserves the zero-width joiner of an emoji sequence', () => {
  expect(sessionNameSchema.parse('👩\u200D👧')).toBe('👩\u200D👧');
});

test('removes a right-to-left override', () => {
  expect(sessionNameSchema.parse('\u202EServes')).toBe('Serves');
});

test('replaces control characters with a space', () => {
  expect(sessionNameSchema.parse('Serve\u0000\u0085practice')).toBe('Serve practice');
});
