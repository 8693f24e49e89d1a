import { z } from 'zod';

import { assertFormatVersion, FORMAT_VERSION } from './format-version';
import { CorruptDataError } from './storage-errors';

const envelopeSchema = z.object({ formatVersion: z.int(), value: z.unknown().optional() });

export function encodeJson(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Validates the `text` stored under `key`. Throws `CorruptDataError` or `NewerFormatError`. */
export function decodeJson<Value>(key: string, text: string | null, schema: z.ZodType<Value>): Value {
  const envelope = validateValue(key, parseJson(key, text), envelopeSchema);
  assertFormatVersion(envelope.formatVersion, `key=${key}`);
  return validateValue(key, envelope.value, schema);
}

function parseJson(key: string, text: string | null): unknown {
  if (text === null) throw new CorruptDataError(`No value is stored under key=${key}`);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CorruptDataError(`The value of key=${key} is not JSON`, { cause: error });
  }
}

function validateValue<Value>(key: string, value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new CorruptDataError(`The value of key=${key} is invalid: ${z.prettifyError(result.error)}`);
}
