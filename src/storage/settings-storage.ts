import { z } from 'zod';

import { HANDED_HINTS } from '@/src/analysis/types';
import type { KeyValueStorage } from '@/src/services/key-value-storage';

import { assertNoNewerFormat } from './format-version';
import { decodeJson, encodeJson } from './json-codec';

const SETTINGS_KEY = 'settings';
const settingsSchema = z.object({ handedHint: z.enum(HANDED_HINTS), units: z.literal('deg') });

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { handedHint: 'auto', units: 'deg' };

export async function readSettings(keyValueStorage: KeyValueStorage): Promise<Settings> {
  const text = await keyValueStorage.getItem(SETTINGS_KEY);
  return text === null ? DEFAULT_SETTINGS : decodeJson(SETTINGS_KEY, text, settingsSchema);
}

/** Throws `NewerFormatError` instead of replacing the settings of a later release. */
export async function writeSettings(keyValueStorage: KeyValueStorage, settings: Settings): Promise<void> {
  await assertNoNewerFormat([readSettings(keyValueStorage)]);
  await keyValueStorage.setItem(SETTINGS_KEY, encodeJson(settings));
}
