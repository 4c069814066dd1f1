import { readEvents } from '@/modules/history/event-files';
import { listFinishedTests } from '@/modules/history/finished-tests';
import { hasMissingEvents } from '@/modules/history/missing-events';
import { readCheckpoint } from '@/modules/measurement/survey/checkpoint';
import { TEST_SCHEMA_VERSION } from '@/modules/model/test-record';
import { createSettingsStore } from '@/modules/settings/settings-store';
import { splitLines } from '@/modules/storage/json-codec';
import { loadDirectoryFileStore } from '@dev/stand-ins/directory-file-store';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { launchHistory } from '@tests/support/launch-history';
import { launchSurveyPhone } from '@tests/support/survey-phone';

function loadPhoneFiles() {
  return loadDirectoryFileStore('tests/fixtures/format-1/phone');
}

const { textsByPath: TEXTS_BY_PATH } = loadPhoneFiles();

function parseLines(path: string, textsByPath = TEXTS_BY_PATH) {
  return splitLines(textsByPath.get(path)!).map((line) => JSON.parse(line));
}

const RECORDS_BY_ID = new Map(parseLines('index.jsonl').map((test) => [test.id, test]));
const TESTS = [...RECORDS_BY_ID.values()].filter((test) => !test.deleted);

/** Format 1 also stored the fields of the other test types, as null. */
function createExpectedRecord(record: object) {
  const nonNullEntries = Object.entries(record).filter(([, value]) => value !== null);
  return { ...Object.fromEntries(nonNullEntries), schemaVersion: TEST_SCHEMA_VERSION };
}

afterEach(() => jest.useRealTimers());

describe('format 1 tests', () => {
  it('lists every finished test', async () => {
    const { testsById } = await launchHistory(loadPhoneFiles());
    expect(listFinishedTests(testsById)).toHaveLength(20);
  });

  it.each(TESTS)('keeps every value of $id', async (test) => {
    const { testsById } = await launchHistory(loadPhoneFiles());
    expect(testsById.get(test.id)).toMatchObject(createExpectedRecord(test));
  });

  it.each(TESTS)('keeps every event of $id', async ({ id }) => {
    const lines = parseLines(`events/${id}.jsonl`);
    const expectedEvents = lines.filter(({ kind }) => kind !== 'summary');
    expect(await readEvents(loadPhoneFiles(), id)).toMatchObject(expectedEvents);
  });

  it('removes the fields of other test types', async () => {
    const { testsById } = await launchHistory(loadPhoneFiles());
    expect(testsById.get('speed-wifi')).not.toHaveProperty('surveySummary');
  });

  it('keeps the tombstone', async () => {
    const { testsById } = await launchHistory(loadPhoneFiles());
    expect(testsById.get('park-walk')).toEqual(
      createExpectedRecord(RECORDS_BY_ID.get('park-walk')),
    );
  });

  it('keeps the unsynced rename pending', async () => {
    const { testsById } = await launchHistory(loadPhoneFiles());
    expect(testsById.get('speed-lan')).toMatchObject({
      name: 'Renamed offline',
      syncState: 'pending',
    });
  });

  it('restores every test from its event file when the index is lost', async () => {
    const fileStore = loadPhoneFiles();
    fileStore.deleteFile('index.jsonl');
    const { testsById } = await launchHistory(fileStore);
    expect(TESTS.map(({ id }) => testsById.get(id))).toMatchObject(TESTS.map(createExpectedRecord));
  });

  it('compacts the index without migrating its lines', async () => {
    const fileStore = loadPhoneFiles();
    await launchHistory(fileStore);
    expect(new Set(parseLines('index.jsonl', fileStore.textsByPath))).toEqual(
      new Set(RECORDS_BY_ID.values()),
    );
  });

  it('stores a rename for the next launch', async () => {
    const fileStore = loadPhoneFiles();
    (await launchHistory(fileStore)).renameTest('kitchen', 'Pantry');
    expect((await launchHistory(fileStore)).testsById.get('kitchen')).toMatchObject({
      name: 'Pantry',
      surveySummary: RECORDS_BY_ID.get('kitchen').surveySummary,
    });
  });
});

describe('format 1 settings', () => {
  it('keeps every value', async () => {
    const { settingsStore } = await launchSurveyPhone(loadPhoneFiles());
    await settingsStore.getState().loadSettings();
    expect(settingsStore.getState().settings).toMatchObject(parseLines('settings.json')[0]);
  });
});

describe('format 1 interrupted survey', () => {
  async function stopInterruptedSurvey() {
    const phone = await launchSurveyPhone(loadPhoneFiles());
    phone.stopSurvey();
    return phone.historyStore.getState().testsById.get('interrupted-walk');
  }

  it('completes with every sample', async () => {
    const lines = parseLines('events/interrupted-walk.jsonl');
    const probeCount = lines.filter(({ kind }) => kind === 'sample').length;
    expect(await stopInterruptedSurvey()).toMatchObject({
      status: 'completed',
      surveySummary: { probeCount },
    });
  });

  it('completes with the values of its checkpoint', async () => {
    expect(await stopInterruptedSurvey()).toMatchObject({
      bytesUsed: 53_000,
      cellularBytesUsed: 53_000,
      surveySummary: { probeRegion: 'europe-west1' },
    });
  });
});

describe('format 1 files that end in zero bytes', () => {
  function loadZeroPaddedFiles() {
    const fileStore = loadPhoneFiles();
    for (const path of TEXTS_BY_PATH.keys()) fileStore.appendText(path, '\0'.repeat(4096));
    return fileStore;
  }

  async function readSettings(fileStore) {
    const store = createSettingsStore({ ...createFakeServices(), fileStore });
    await store.getState().loadSettings();
    return store.getState().settings;
  }

  it.each([
    ['tests', async (fileStore) => (await launchHistory(fileStore)).testsById],
    ['events', (fileStore) => Promise.all(TESTS.map(({ id }) => readEvents(fileStore, id)))],
    ['settings', readSettings],
    ['survey checkpoint', readCheckpoint],
  ])('keep their %s', async (_name, readValue) => {
    expect(await readValue(loadZeroPaddedFiles())).toEqual(await readValue(loadPhoneFiles()));
  });

  it('keep a tombstone that is the last record', async () => {
    const fileStore = loadPhoneFiles();
    const tombstone = { ...RECORDS_BY_ID.get('park-walk'), id: 'kitchen' };
    fileStore.appendText('index.jsonl', `\n${JSON.stringify(tombstone)}\0\0\0`);
    await launchHistory(fileStore);
    expect((await launchHistory(fileStore)).testsById.get('kitchen')?.deleted).toBe(true);
  });
});

describe('format 1 event files', () => {
  async function listIncompleteTestIds(fileStore) {
    const testIds = [];
    for (const test of listFinishedTests((await launchHistory(fileStore)).testsById)) {
      if (hasMissingEvents(test, await readEvents(fileStore, test.id))) testIds.push(test.id);
    }
    return testIds;
  }

  it('are complete as written', async () => {
    expect(await listIncompleteTestIds(loadPhoneFiles())).toEqual([]);
  });

  it('are incomplete when cut in half', async () => {
    const fileStore = loadPhoneFiles();
    const text = TEXTS_BY_PATH.get('events/kitchen.jsonl')!;
    fileStore.writeText('events/kitchen.jsonl', text.slice(0, text.length / 2));
    expect(await listIncompleteTestIds(fileStore)).toEqual(['kitchen']);
  });
});
