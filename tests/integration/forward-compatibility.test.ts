import { readEvents, readStoredEvents } from '@/modules/history/event-files';
import { readCheckpoint } from '@/modules/measurement/survey/checkpoint';
import { TEST_SCHEMA_VERSION } from '@/modules/model/test-record';
import { serializeJsonLines, splitLines } from '@/modules/storage/json-codec';
import { buildSample, START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { createSampleHistory } from '@dev/sample-data/sample-history';
import { loadDirectoryFileStore } from '@dev/stand-ins/directory-file-store';
import { createFakeFileStore, type FakeFileStore } from '@dev/stand-ins/fake-file-store';
import { launchHistory } from '@tests/support/launch-history';
import { addUnknownFields } from '@tests/support/unknown-fields';

const SAMPLE_TESTS = createSampleHistory(START_TIMESTAMP).map(({ test }) => test);
const TEST = { ...SAMPLE_TESTS[0]!, id: 'a', updatedAt: 1 };

function createFiles(indexRecords: object[], eventRecords: object[] = []) {
  return createFakeFileStore(
    new Map([
      ['index.jsonl', serializeJsonLines(indexRecords)],
      ['events/a.jsonl', serializeJsonLines(eventRecords)],
    ]),
  );
}

function createSummaries(...tests: object[]) {
  return tests.map((test) => ({ kind: 'summary', test }));
}

function getLastIndexRecord({ textsByPath }: FakeFileStore) {
  return JSON.parse(splitLines(textsByPath.get('index.jsonl')!).at(-1)!);
}

describe('unknown fields', () => {
  it.each(SAMPLE_TESTS)('survive renaming $id, at every depth', async (test) => {
    const fileStore = createFiles([addUnknownFields(test)]);
    (await launchHistory(fileStore)).renameTest(test.id, 'Renamed');
    const record = getLastIndexRecord(fileStore);
    expect(record).toEqual(addUnknownFields({ ...record, name: 'Renamed' }));
  });

  it('are removed by deletion', async () => {
    const fileStore = createFiles([addUnknownFields(TEST)]);
    (await launchHistory(fileStore)).deleteTest('a');
    expect(getLastIndexRecord(fileStore)).not.toHaveProperty('unknownField');
  });
});

describe('events from a later release', () => {
  const events = [{ kind: 'unknownKind', value: 1 }, addUnknownFields(buildSample())];

  it('do not hide the known events', async () => {
    expect(await readEvents(createFiles([TEST], events), 'a')).toEqual([buildSample()]);
  });

  it('are saved and read back unchanged', async () => {
    const fileStore = createFakeFileStore();
    (await launchHistory(fileStore)).saveTest(TEST, events);
    expect(await readStoredEvents(fileStore, 'a')).toEqual(events);
  });
});

describe.each([
  ['a newer version', { schemaVersion: TEST_SCHEMA_VERSION + 1 }],
  ['an unknown type', { type: 'unknownType' }],
  ['an unknown enum value', { failureReason: 'unknownReason' }],
])('a test with %s', (_name, changes) => {
  const unsupportedTest = { ...TEST, ...changes, updatedAt: 2 };

  it.each([
    ['alone in the index', [unsupportedTest], []],
    ['after an older line', [TEST, unsupportedTest], []],
    ['before an older line', [unsupportedTest, TEST], []],
    ['with an older summary in its event file', [unsupportedTest], createSummaries(TEST)],
    ['only in its event file', [], createSummaries(TEST, unsupportedTest)],
  ])('is unsupported when it is %s', async (_case, indexRecords, eventRecords) => {
    const state = await launchHistory(createFiles(indexRecords, eventRecords));
    expect([...state.unsupportedTestsById.keys()]).toEqual(['a']);
    expect(state.testsById.size).toBe(0);
  });

  it('stays the last line after compaction', async () => {
    const fileStore = createFiles([TEST, TEST, unsupportedTest], createSummaries(TEST));
    await launchHistory(fileStore);
    expect(getLastIndexRecord(fileStore)).toEqual(unsupportedTest);
  });

  it.each([
    ['with events', []],
    ['without events', undefined],
  ])('is not overwritten by a save %s', async (_case, events) => {
    const fileStore = createFiles([unsupportedTest], [buildSample()]);
    const expectedFiles = new Map(fileStore.textsByPath);
    const { saveTest } = await launchHistory(fileStore);
    expect(() => saveTest({ ...TEST, updatedAt: 3 }, events)).toThrow('testId=a');
    expect(fileStore.textsByPath).toEqual(expectedFiles);
  });

  it('is superseded by a later line that this release can read', async () => {
    const state = await launchHistory(createFiles([unsupportedTest, { ...TEST, updatedAt: 3 }]));
    expect(state.unsupportedTestsById.size).toBe(0);
  });
});

describe('a survey checkpoint of a newer version', () => {
  it('is ignored', async () => {
    const fileStore = loadDirectoryFileStore('tests/fixtures/format-1/phone');
    const path = 'survey-checkpoint.json';
    const checkpoint = JSON.parse(fileStore.textsByPath.get(path)!);
    fileStore.writeText(path, JSON.stringify({ ...checkpoint, schemaVersion: 99 }));
    expect(await readCheckpoint(fileStore)).toBeNull();
  });
});
