import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

/** Validates a name that the player typed, and collapses its whitespace. The player sees the messages. */
export const sessionNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .trim()
  .min(1, 'Give this session a name.')
  .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`);
