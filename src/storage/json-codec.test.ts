import { z } from 'zod';

import { decodeJson, encodeJson } from './json-codec';
import { CorruptDataError, NewerFormatError } from './storage-errors';

const schema = z.object({ score: z.number().nullable() });

test('decodes an encoded value', () => {
  expect(decodeJson('key', encodeJson({ score: null }), schema)).toEqual({ score: null });
});

test.each([
  ['a missing value', null],
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['a value without a format version', '{"score":1}'],
  ['a value that fails the schema', encodeJson({ score: 'high' })],
])('throws CorruptDataError for %s', (_, text) => {
  expect(() => decodeJson('key', text, schema)).toThrow(CorruptDataError);
});

test('throws NewerFormatError for a later format version, whatever its shape', () => {
  expect(() => decodeJson('key', '{"formatVersion":2}', schema)).toThrow(NewerFormatError);
});
