import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

const SEPARATOR_PATTERN = /[\s\p{Cc}]+/gu;
/** An unterminated bidirectional embedding, override or isolate reorders the sentence that quotes the name. */
const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Validates a name that the player typed, and collapses its whitespace. The player sees the messages. */
export const sessionNameSchema = z
  .string()
  .overwrite((name) => name.replace(BIDI_CONTROL_PATTERN, '').replace(SEPARATOR_PATTERN, ' '))
  .trim()
  .regex(VISIBLE_CHARACTER_PATTERN, 'Give this session a name.')
  .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`);
