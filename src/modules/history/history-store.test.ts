import { systemClock } from '@/lib/utils/clock';
import { buildSample, buildTest } from '@dev/sample-data/record-builders';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { createFakeLogger } from '@dev/stand-ins/fake-logger';
import { launchHistory } from '@tests/support/launch-history';

import { readEvents } from './event-files';
import { listFinishedTests } from './finished-tests';
import { createHistoryStore } from './history-store';

const WALK = buildTest({ id: 'walk', type: 'coverage', name: 'Canal walk' });
const SAMPLES = [buildSample(), buildSample({ elapsedMs: 2000 })];

function createHistory() {
  const fileStore = createFakeFileStore();
  const store = createHistoryStore({ fileStore, clock: systemClock, logger: createFakeLogger() });
  const getTest = (testId: string) => store.getState().testsById.get(testId);
  return { ...store.getState(), fileStore, getTest };
}

function createHistoryWithWalk() {
  const history = createHistory();
  history.saveTest(WALK, SAMPLES);
  return history;
}

describe('saveTest', () => {
  it('stores a test for the next launch', async () => {
    const { fileStore } = createHistoryWithWalk();
    expect((await launchHistory(fileStore)).testsById.get('walk')).toEqual(WALK);
  });

  it('keeps the stored events when it gets none', async () => {
    const { fileStore, saveTest } = createHistoryWithWalk();
    saveTest({ ...WALK, syncState: 'synced' });
    expect(await readEvents(fileStore, 'walk')).toEqual(SAMPLES);
  });

  it('throws on a full disk and leaves the state unchanged', () => {
    const { fileStore, saveTest, getTest } = createHistory();
    fileStore.setDiskFull(true);
    expect(() => saveTest(WALK)).toThrow('ENOSPC');
    expect(getTest('walk')).toBeUndefined();
  });

  it.each([
    ['the start of a survey', { ...WALK, status: 'running' as const }, undefined],
    ['a finished test', WALK, SAMPLES],
  ])('does not restore %s that the index refused', async (_name, test, events) => {
    const { fileStore, saveTest } = createHistory();
    const { appendText } = fileStore;
    fileStore.appendText = (path, text) => {
      if (path === 'index.jsonl') throw new Error('ENOSPC');
      appendText(path, text);
    };
    expect(() => saveTest(test, events)).toThrow('ENOSPC');
    expect((await launchHistory(fileStore)).testsById.size).toBe(0);
  });

  it('duplicates no event when it is retried after a failed write to the index', async () => {
    const { fileStore, saveTest } = createHistory();
    jest.spyOn(fileStore, 'appendText').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    expect(() => saveTest(WALK, SAMPLES)).toThrow('ENOSPC');

    saveTest(WALK, SAMPLES);

    expect(await readEvents(fileStore, 'walk')).toEqual(SAMPLES);
  });
});

describe('loadHistory', () => {
  it('reports an unreadable index', async () => {
    const fileStore = createFakeFileStore();
    jest.spyOn(fileStore, 'readText').mockRejectedValue(new Error('EIO'));
    expect((await launchHistory(fileStore)).status).toBe('error');
  });

  it('keeps a change made while it reads', async () => {
    const { loadHistory, renameTest, getTest } = createHistoryWithWalk();
    const loading = loadHistory();
    renameTest('walk', 'Towpath');
    await loading;
    expect(getTest('walk')?.name).toBe('Towpath');
  });

  it('does not compact away a change made while it reads', async () => {
    const { fileStore, loadHistory, renameTest } = createHistoryWithWalk();
    renameTest('walk', 'Superseded');
    const loading = loadHistory();
    renameTest('walk', 'Towpath');
    await loading;
    expect((await launchHistory(fileStore)).testsById.get('walk')?.name).toBe('Towpath');
  });
});

describe('renameTest', () => {
  it('stores a name in any script', async () => {
    const { fileStore, renameTest } = createHistoryWithWalk();
    renameTest('walk', 'Sala, "São João" 客厅 🏠');
    expect((await launchHistory(fileStore)).testsById.get('walk')?.name).toBe(
      'Sala, "São João" 客厅 🏠',
    );
  });

  it('renames the spot of a room survey', () => {
    const { saveTest, renameTest, getTest } = createHistory();
    saveTest(buildTest({ id: 'room', type: 'room' }));
    renameTest('room', 'Study');
    expect(getTest('room')?.roomSummary.spotName).toBe('Study');
  });

  it('makes no revision for an unchanged name', () => {
    const { renameTest, getTest } = createHistoryWithWalk();
    renameTest('walk', 'Canal walk');
    expect(getTest('walk')).toBe(WALK);
  });

  it('does not name a tombstone', () => {
    const { deleteTest, renameTest, getTest } = createHistoryWithWalk();
    deleteTest('walk');
    renameTest('walk', 'Towpath');
    expect(getTest('walk')).not.toHaveProperty('name');
  });
});

describe('deleteTest', () => {
  it('removes the event file', () => {
    const { fileStore, deleteTest } = createHistoryWithWalk();
    deleteTest('walk');
    expect(fileStore.listFileNames('events')).toEqual([]);
  });

  it('stores a tombstone', async () => {
    const { fileStore, deleteTest } = createHistoryWithWalk();
    deleteTest('walk');
    expect((await launchHistory(fileStore)).testsById.get('walk')?.deleted).toBe(true);
  });

  it('leaves no trace of the name after the next launch', async () => {
    const { fileStore, deleteTest } = createHistoryWithWalk();
    deleteTest('walk');
    await launchHistory(fileStore);
    expect([...fileStore.textsByPath.values()].join()).not.toContain('Canal walk');
  });

  it('makes no revision of a tombstone', () => {
    const { deleteTest, getTest } = createHistoryWithWalk();
    deleteTest('walk');
    const tombstone = getTest('walk');
    deleteTest('walk');
    expect(getTest('walk')).toBe(tombstone);
  });
});

describe('listFinishedTests', () => {
  it('lists the finished tests that are not deleted, newest first', () => {
    const tests = [
      buildTest({ id: 'older', startedAt: 1 }),
      buildTest({ id: 'paused', status: 'paused' }),
      buildTest({ id: 'deleted', deleted: true }),
      buildTest({ id: 'newer', startedAt: 2, status: 'failed' }),
    ];
    const finishedTests = listFinishedTests(new Map(tests.map((test) => [test.id, test])));
    expect(finishedTests.map((test) => test.id)).toEqual(['newer', 'older']);
  });
});
