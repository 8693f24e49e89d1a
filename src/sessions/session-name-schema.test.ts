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
