import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/modules/model/settings';
import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJson } from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

const SETTINGS_PATH = 'settings.json';

type SettingsState = {
  settings: Settings;
  /** Counts failed writes. A failed change still applies, and the next write includes it. */
  failedSaveCount: number;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
};
export type SettingsStore = StoreApi<SettingsState>;

/** A missing or invalid setting gets its default, and does not reset the others. */
function parseSettings(text: string): Settings {
  const storedValues = parseJson(text, z.record(z.string(), z.unknown())) ?? {};
  const validEntries = Object.entries(settingsSchema.shape)
    .filter(([key, schema]) => schema.safeParse(storedValues[key]).success)
    .map(([key]) => [key, storedValues[key]]);
  return settingsSchema.parse({ ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) });
}

export function createSettingsStore({ fileStore }: { fileStore: FileStore }): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    failedSaveCount: 0,

    loadSettings: async () => {
      const text = await readReplacedFile(fileStore, SETTINGS_PATH);
      if (text !== null) set({ settings: parseSettings(text) });
    },

    updateSettings: (changes) => {
      set({ settings: { ...get().settings, ...changes } });
      try {
        replaceFile(fileStore, SETTINGS_PATH, serializeJson(get().settings));
      } catch {
        set({ failedSaveCount: get().failedSaveCount + 1 });
      }
    },
  }));
}
