import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { migrateSettings } from '@/modules/model/migrations';
import { DEFAULT_SETTINGS, type Settings, SETTINGS_SCHEMA_VERSION } from '@/modules/model/settings';
import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJson } from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

const SETTINGS_PATH = 'settings.json';

type SettingsState = {
  settings: Settings;
  /** Counts failed writes. A failed change still applies, and the next write includes it. */
  failedSaveCount: number;
  /** Whether the file has a newer schema version. Every save then fails. */
  isReadOnly: boolean;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
};
export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ fileStore }: { fileStore: FileStore }): SettingsStore {
  // Only changed keys are replaced, so a value that this release cannot parse stays in the file.
  let storedValues: Record<string, unknown> = DEFAULT_SETTINGS;

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    failedSaveCount: 0,
    isReadOnly: false,

    loadSettings: async () => {
      const text = await readReplacedFile(fileStore, SETTINGS_PATH);
      storedValues = parseJson(text ?? '', z.record(z.string(), z.unknown())) ?? storedValues;
      set({
        settings: migrateSettings(storedValues),
        isReadOnly: Number(storedValues.schemaVersion) > SETTINGS_SCHEMA_VERSION,
      });
    },

    updateSettings: (changes) => {
      set({ settings: { ...get().settings, ...changes } });
      if (get().isReadOnly) return set({ failedSaveCount: get().failedSaveCount + 1 });

      storedValues = { ...storedValues, ...changes };
      try {
        replaceFile(fileStore, SETTINGS_PATH, serializeJson(storedValues));
      } catch {
        set({ failedSaveCount: get().failedSaveCount + 1 });
      }
    },
  }));
}
