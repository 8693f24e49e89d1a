import { findSyntaxViolations } from './syntax';

test.each([
  ['swift', 'func getCount() -> Int {\n  return max(1, 2)\n}\n'],
  ['kotlin', 'fun getCount(): Int {\n  return max(1, 2)\n}\n'],
] as const)('accepts valid %s', (language, text) => {
  expect(findSyntaxViolations({ filePath: 'Source', language, text })).toEqual([]);
});

test.each([
  ['an omitted parenthesis', 'swift', 'func getCount() -> Int {\n  return max(1, 2\n}\n'],
  ['an unmatched bracket', 'swift', 'func getCount() -> Int {\n  return max(1, 2)]\n}\n'],
  ['an omitted parenthesis', 'kotlin', 'fun getCount(): Int {\n  return max(1, 2\n}\n'],
  ['an unmatched bracket', 'kotlin', 'fun getCount(): Int {\n  return max(1, 2)]\n}\n'],
] as const)('reports the line of %s in %s', (_fault, language, text) => {
  expect(findSyntaxViolations({ filePath: 'Source', language, text })).toEqual(['Source:2: syntax error']);
});
