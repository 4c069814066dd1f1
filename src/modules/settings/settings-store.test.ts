import { DEFAULT_SETTINGS, SETTINGS_SCHEMA_VERSION } from '@/modules/model/settings';
import { createCustomServer, saveCustomServer } from '@/modules/servers/custom-servers';
import type { FileStore } from '@/modules/storage/file-store';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { addUnknownFields } from '@tests/support/unknown-fields';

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

describe('settings from a later release', () => {
  async function loadStoredSettings(storedSettings: object) {
    const textsByPath = new Map([['settings.json', JSON.stringify(storedSettings)]]);
    const store = createSettingsStore({ fileStore: createFakeFileStore(textsByPath) });
    await store.getState().loadSettings();
    return { ...store.getState(), readFile: () => JSON.parse(textsByPath.get('settings.json')!) };
  }

  it.each([
    ['unknown fields', addUnknownFields(DEFAULT_SETTINGS)],
    ['an unknown value', { ...DEFAULT_SETTINGS, driveMode: 'unknownMode' }],
  ])('keeps %s when another setting changes', async (_name, storedSettings) => {
    const { updateSettings, readFile } = await loadStoredSettings(storedSettings);
    updateSettings({ units: 'mbyte' });
    expect(readFile()).toEqual({ ...storedSettings, units: 'mbyte' });
  });

  it('keeps the unknown fields of the setting that changes', async () => {
    const { settings, updateSettings, readFile } = await loadStoredSettings(
      addUnknownFields(DEFAULT_SETTINGS),
    );
    updateSettings({ speedTestOptions: { ...settings.speedTestOptions, mode: 'udp' } });
    expect(readFile().speedTestOptions).toMatchObject({ mode: 'udp', unknownField: 'value' });
  });

  it('keeps the unknown fields of an edited server', async () => {
    const portRange = { first: 5201, last: 5201 };
    const server = createCustomServer('a', { name: 'NAS', host: 'nas.example', portRange });
    const { settings, updateSettings, readFile } = await loadStoredSettings({
      customServers: [addUnknownFields(server)],
    });
    updateSettings(saveCustomServer(settings, { ...server, name: 'Office' }));
    expect(readFile().customServers).toMatchObject([{ name: 'Office', unknownField: 'value' }]);
  });

  it('does not overwrite a newer schema version', async () => {
    const storedSettings = { ...DEFAULT_SETTINGS, schemaVersion: SETTINGS_SCHEMA_VERSION + 1 };
    const { updateSettings, readFile } = await loadStoredSettings(storedSettings);
    updateSettings({ units: 'mbyte' });
    expect(readFile()).toEqual(storedSettings);
  });
});
