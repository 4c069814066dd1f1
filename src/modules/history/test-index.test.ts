import { buildSample, buildTest } from '@dev/sample-data/record-builders';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { launchHistory } from '@tests/support/launch-history';

const TEST = buildTest({ id: 'a', name: 'First', userId: 'user-1', updatedAt: 1 });
const RENAMED_TEST = { ...TEST, name: 'Second', updatedAt: 2 };
const LINE = JSON.stringify(TEST);
const RENAMED_LINE = JSON.stringify(RENAMED_TEST);
const TRUNCATED_LINE = RENAMED_LINE.slice(0, 40);

function createFiles(textsByPath: Record<string, string>) {
  return createFakeFileStore(new Map(Object.entries(textsByPath)));
}

function createSummaryLines(...tests: object[]) {
  return tests.map((test) => JSON.stringify({ kind: 'summary', test })).join('\n');
}

async function loadTests(textsByPath: Record<string, string>) {
  return [...(await launchHistory(createFiles(textsByPath))).testsById.values()];
}

async function getFilesAfterLaunch(textsByPath: Record<string, string>) {
  const fileStore = createFiles(textsByPath);
  await launchHistory(fileStore);
  return Object.fromEntries(fileStore.textsByPath);
}

afterEach(() => jest.restoreAllMocks());

describe('reading the index', () => {
  it('finds no tests on a new phone', async () => {
    expect(await loadTests({})).toEqual([]);
  });

  it('takes the last line of a test', async () => {
    expect(await loadTests({ 'index.jsonl': `${LINE}\n${RENAMED_LINE}` })).toEqual([RENAMED_TEST]);
  });

  it('reads the line after a truncated line', async () => {
    expect(await loadTests({ 'index.jsonl': `${TRUNCATED_LINE}\n${LINE}` })).toEqual([TEST]);
  });

  it('skips a test whose ID is a path', async () => {
    expect(await loadTests({ 'index.jsonl': JSON.stringify({ ...TEST, id: '../x' }) })).toEqual([]);
  });

  it('reads no event file when the index is intact', async () => {
    const fileStore = createFiles({
      'index.jsonl': LINE,
      'events/a.jsonl': createSummaryLines(TEST),
    });
    const readText = jest.spyOn(fileStore, 'readText');
    await launchHistory(fileStore);
    expect(readText.mock.calls).toEqual([['index.jsonl']]);
  });
});

describe('recovery at launch', () => {
  const eventFile = { 'events/a.jsonl': createSummaryLines(TEST, RENAMED_TEST) };

  it('restores a missing test from its last summary, with userId and updatedAt', async () => {
    expect(await loadTests(eventFile)).toMatchObject([
      { name: 'Second', userId: 'user-1', updatedAt: 2 },
    ]);
  });

  it('restores the change whose index line was truncated', async () => {
    expect(await loadTests({ ...eventFile, 'index.jsonl': `${LINE}\n${TRUNCATED_LINE}` })).toEqual([
      RENAMED_TEST,
    ]);
  });

  it('reads the event files only once after a truncation', async () => {
    const fileStore = createFiles({ ...eventFile, 'index.jsonl': `${LINE}\n${TRUNCATED_LINE}` });
    await launchHistory(fileStore);
    const readText = jest.spyOn(fileStore, 'readText');
    await launchHistory(fileStore);
    expect(readText.mock.calls).toEqual([['index.jsonl']]);
  });

  it('finishes a test whose last summary missed the index', async () => {
    const runningLine = JSON.stringify({ ...TEST, status: 'running' });
    expect(await loadTests({ ...eventFile, 'index.jsonl': runningLine })).toEqual([RENAMED_TEST]);
  });

  it('prefers the index to an older summary', async () => {
    const files = {
      'events/a.jsonl': createSummaryLines(TEST),
      'index.jsonl': `${RENAMED_LINE}\n${TRUNCATED_LINE}`,
    };
    expect(await loadTests(files)).toEqual([RENAMED_TEST]);
  });

  it('prefers a summary with the same updatedAt, which sync writes when it sets the owner', async () => {
    const unownedLine = JSON.stringify({ ...RENAMED_TEST, userId: null });
    expect(
      await loadTests({ ...eventFile, 'index.jsonl': `${unownedLine}\n${TRUNCATED_LINE}` }),
    ).toEqual([RENAMED_TEST]);
  });

  it('completes an interrupted replacement of the index', async () => {
    expect(await getFilesAfterLaunch({ 'index.jsonl.tmp': LINE })).toEqual({ 'index.jsonl': LINE });
  });

  it('ignores a partial replacement beside the index', async () => {
    expect(await loadTests({ 'index.jsonl': LINE, 'index.jsonl.tmp': TRUNCATED_LINE })).toEqual([
      TEST,
    ]);
  });

  it('deletes the events of an interrupted pull', async () => {
    expect(await getFilesAfterLaunch({ 'events.tmp': JSON.stringify(buildSample()) })).toEqual({});
  });

  it('completes an interrupted deletion', async () => {
    const index = { 'index.jsonl': JSON.stringify({ ...TEST, deleted: true }) };
    expect(await getFilesAfterLaunch({ ...eventFile, ...index })).toEqual(index);
  });

  it('loads the other tests when one event file is unreadable', async () => {
    const fileStore = createFiles({ 'index.jsonl': LINE, 'events/b.jsonl': '' });
    jest
      .spyOn(fileStore, 'readText')
      .mockResolvedValueOnce(LINE)
      .mockRejectedValue(new Error('EIO'));
    expect((await launchHistory(fileStore)).testsById.get('a')).toEqual(TEST);
  });
});

describe('compaction', () => {
  async function compactLines(lines: string[]) {
    const files = await getFilesAfterLaunch({ 'index.jsonl': lines.join('\n') });
    return files['index.jsonl']!.trim().split('\n');
  }

  it('removes superseded lines', async () => {
    expect(await compactLines([LINE, RENAMED_LINE])).toEqual([RENAMED_LINE]);
  });

  it('keeps a line that it cannot parse', async () => {
    expect(await compactLines([LINE, TRUNCATED_LINE, LINE])).toEqual([TRUNCATED_LINE, LINE]);
  });

  it('keeps a line of a newer schema version after the line that it supersedes', async () => {
    const newerLine = JSON.stringify({ ...TEST, schemaVersion: TEST.schemaVersion + 1 });
    expect(await compactLines([LINE, LINE, newerLine])).toEqual([LINE, newerLine]);
  });

  it('keeps a field that this version does not know', async () => {
    const extendedLine = JSON.stringify({ ...TEST, note: 'Later field' });
    expect(await compactLines([LINE, extendedLine])).toEqual([extendedLine]);
  });

  it('does not keep History from opening on a full disk', async () => {
    const fileStore = createFiles({ 'index.jsonl': `${LINE}\n${RENAMED_LINE}` });
    fileStore.setDiskFull(true);
    expect((await launchHistory(fileStore)).testsById.get('a')).toEqual(RENAMED_TEST);
  });
});
