import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HandedHint } from '@/src/analysis/types';
import type { KeyValueStorage } from '@/src/services/key-value-storage';
import { DEFAULT_SETTINGS, readSettings, writeSettings, type Settings } from '@/src/storage/settings-storage';

export interface SettingsState {
  settings: Settings;
  /** Never rejects: unreadable settings leave the defaults in effect. */
  loadSettings(): Promise<void>;
  /** Rejects when the write fails, and then changes nothing. */
  setHandedHint(handedHint: HandedHint): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(keyValueStorage: KeyValueStorage): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      set({ settings: await readSettings(keyValueStorage).catch(() => DEFAULT_SETTINGS) });
    },

    async setHandedHint(handedHint) {
      const settings = { ...get().settings, handedHint };
      await writeSettings(keyValueStorage, settings);
      set({ settings });
    },
  }));
}
