import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import type { FileStore } from '@/modules/storage/file-store';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';

import { createSettingsStore } from './settings-store';

const CHANGED_SETTINGS = { ...DEFAULT_SETTINGS, units: 'mbyte' };

async function loadSettings(fileStore: FileStore) {
  const store = createSettingsStore({ fileStore });
  await store.getState().loadSettings();
  return store.getState().settings;
}

function loadSettingsText(text: string, path = 'settings.json') {
  return loadSettings(createFakeFileStore(new Map([[path, text]])));
}

function changeUnitsOnFullDisk() {
  const fileStore = createFakeFileStore();
  const store = createSettingsStore({ fileStore });
  fileStore.setDiskFull(true);
  store.getState().updateSettings({ units: 'mbyte' });
  return { fileStore, store };
}

describe('settings store', () => {
  it('has the defaults on a new phone', async () => {
    expect(await loadSettings(createFakeFileStore())).toEqual(DEFAULT_SETTINGS);
  });

  it('stores a change for the next launch', async () => {
    const fileStore = createFakeFileStore();
    createSettingsStore({ fileStore }).getState().updateSettings({ cellularLimitBytes: null });
    expect((await loadSettings(fileStore)).cellularLimitBytes).toBeNull();
  });

  it('has the defaults when the file is not JSON', async () => {
    expect(await loadSettingsText('{"units":')).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps the other settings when one is invalid', async () => {
    const text = JSON.stringify({ ...CHANGED_SETTINGS, driveMode: 'unknown' });
    expect(await loadSettingsText(text)).toEqual(CHANGED_SETTINGS);
  });

  it('gives a missing setting its default', async () => {
    expect(await loadSettingsText('{"units":"mbyte"}')).toEqual(CHANGED_SETTINGS);
  });

  it('recovers a replacement that a crash interrupted', async () => {
    const text = JSON.stringify(CHANGED_SETTINGS);
    expect(await loadSettingsText(text, 'settings.json.tmp')).toEqual(CHANGED_SETTINGS);
  });

  it('applies a change that it could not store, and counts the failure', () => {
    const { store } = changeUnitsOnFullDisk();
    expect(store.getState()).toMatchObject({ settings: { units: 'mbyte' }, failedSaveCount: 1 });
  });

  it('stores a failed change with the next one', async () => {
    const { fileStore, store } = changeUnitsOnFullDisk();
    fileStore.setDiskFull(false);
    store.getState().updateSettings({ driveMode: 'stream' });
    expect(await loadSettings(fileStore)).toMatchObject({ units: 'mbyte', driveMode: 'stream' });
  });
});
