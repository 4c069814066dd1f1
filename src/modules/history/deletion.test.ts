import { systemClock } from '@/lib/utils/clock';
import { buildSample, buildTest } from '@dev/sample-data/record-builders';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { createFakeLogger } from '@dev/stand-ins/fake-logger';
import { launchHistory } from '@tests/support/launch-history';

import { readEvents } from './event-files';
import { createHistoryStore } from './history-store';

const WALK = buildTest({ id: 'walk', type: 'coverage', userId: 'user-1', syncState: 'synced' });
const SAMPLES = [buildSample(), buildSample({ elapsedMs: 2000 })];

function createHistoryWithWalk() {
  const fileStore = createFakeFileStore();
  const store = createHistoryStore({ fileStore, clock: systemClock, logger: createFakeLogger() });
  store.getState().saveTest(WALK, SAMPLES);
  return {
    ...store.getState(),
    fileStore,
    getWalk: () => store.getState().testsById.get('walk'),
    reloadWalk: async () => (await launchHistory(fileStore)).testsById.get('walk'),
  };
}

describe('a deletion on a full disk', () => {
  function deleteOnFullDisk() {
    const history = createHistoryWithWalk();
    history.fileStore.setDiskFull(true);
    history.deleteTest('walk');
    return history;
  }

  it('frees the event file', () => {
    expect(deleteOnFullDisk().fileStore.listFileNames('events')).toEqual([]);
  });

  it('leaves a tombstone to sync', () => {
    expect(deleteOnFullDisk().getWalk()).toMatchObject({ deleted: true, syncState: 'pending' });
  });

  it('survives launches while the disk stays full', async () => {
    const { getWalk, reloadWalk } = deleteOnFullDisk();
    await reloadWalk();
    expect(await reloadWalk()).toEqual(getWalk());
  });

  it('moves into the index once there is space', async () => {
    const { fileStore, reloadWalk } = deleteOnFullDisk();
    fileStore.setDiskFull(false);
    await reloadWalk();
    expect(fileStore.listFileNames('deletions')).toEqual([]);
    expect((await reloadWalk())?.deleted).toBe(true);
  });

  it('skips Undo when even its marker is refused', () => {
    const { fileStore, requestDeletion, getWalk } = createHistoryWithWalk();
    jest.spyOn(fileStore, 'writeText').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    requestDeletion('walk');
    expect(getWalk()?.deleted).toBe(true);
  });
});

describe('a pending deletion', () => {
  it('is completed by the launch after the app is killed', async () => {
    const { fileStore, requestDeletion, reloadWalk } = createHistoryWithWalk();
    requestDeletion('walk');
    expect(await reloadWalk()).toMatchObject({ deleted: true, syncState: 'pending' });
    expect(fileStore.listFileNames('events')).toEqual([]);
  });

  it('survives a save by sync', async () => {
    const { requestDeletion, saveTest, reloadWalk } = createHistoryWithWalk();
    requestDeletion('walk');
    saveTest(WALK);
    expect((await reloadWalk())?.deleted).toBe(true);
  });

  it('changes nothing once it is undone', async () => {
    const history = createHistoryWithWalk();
    history.requestDeletion('walk');
    history.undoPendingDeletions();
    expect(await history.reloadWalk()).toEqual(WALK);
    expect(await readEvents(history.fileStore, 'walk')).toEqual(SAMPLES);
  });
});

describe('a completed deletion', () => {
  it('survives a power cut that zeroes its tombstone', async () => {
    const { fileStore, deleteTest, reloadWalk } = createHistoryWithWalk();
    const indexText = fileStore.textsByPath.get('index.jsonl');
    deleteTest('walk');
    fileStore.writeText('index.jsonl', indexText + '\0'.repeat(300));
    expect((await reloadWalk())?.deleted).toBe(true);
  });

  it('survives a crash just after its event file is gone', async () => {
    const { fileStore, deleteTest, reloadWalk } = createHistoryWithWalk();
    const { deleteFile } = fileStore;
    fileStore.deleteFile = (path) => {
      deleteFile(path);
      if (path === 'events/walk.jsonl') throw new Error('Killed');
    };
    expect(() => deleteTest('walk')).toThrow('Killed');
    expect((await reloadWalk())?.deleted).toBe(true);
  });

  it('is not repeated after sync restores the test', async () => {
    const { deleteTest, saveTest, reloadWalk } = createHistoryWithWalk();
    deleteTest('walk');
    saveTest(WALK, SAMPLES);
    expect(await reloadWalk()).toEqual(WALK);
  });
});

describe('removeTests', () => {
  it('leaves no tombstone', () => {
    const { removeTests, getWalk } = createHistoryWithWalk();
    removeTests(['walk']);
    expect(getWalk()).toBeUndefined();
  });

  it.each([2, 99])('erases a record of version %d by the next launch', async (schemaVersion) => {
    const { fileStore } = createHistoryWithWalk();
    fileStore.appendText('index.jsonl', `\n${JSON.stringify({ ...WALK, schemaVersion })}`);
    (await launchHistory(fileStore)).removeTests(['walk']);
    await launchHistory(fileStore);
    expect([...fileStore.textsByPath].join()).not.toContain('walk');
  });
});
