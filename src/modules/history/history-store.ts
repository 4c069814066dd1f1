import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/lib/utils/clock';
import type { UnsupportedTest } from '@/modules/model/migrations';
import type { StoredEvent } from '@/modules/model/test-event';
import {
  createTombstone,
  reviseTest,
  type Test,
  type TestRecord,
} from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';

import { appendSummary, deleteEventFile, replaceEventFile } from './event-files';
import { appendToIndex, readIndex, repairFiles, replaceIndexedTest } from './test-index';

/** Every write reaches the disk before the state. It throws when the disk refuses it. */
export type HistoryState = {
  status: 'loading' | 'ready' | 'error';
  /** Includes unfinished tests and tombstones. */
  testsById: ReadonlyMap<string, TestRecord>;
  /** Records that only a later release can read. Saving a test with one of their IDs throws. */
  unsupportedTestsById: ReadonlyMap<string, UnsupportedTest>;
  loadHistory: () => Promise<void>;
  /** Stores `test` exactly as given. `events` replace its events, completely or not at all. */
  saveTest: (test: TestRecord, events?: readonly StoredEvent[]) => void;
  /** Stores each of `tests` exactly as given, with one state update. */
  saveTests: (tests: readonly TestRecord[]) => void;
  renameTest: (testId: string, name: string | null) => void;
  deleteTest: (testId: string) => void;
};
export type HistoryStore = StoreApi<HistoryState>;

type HistoryDependencies = {
  fileStore: FileStore;
  clock: Clock;
  /** Called after a stored test is deleted, on this phone or by sync. */
  onTestDeleted?: () => void;
};

/** A room survey's name is its spot, so correcting the name regroups it with that spot. */
function applyName(test: Test, name: string | null): Test {
  if (test.type !== 'room' || name === null) return { ...test, name };
  return { ...test, name, roomSummary: { ...test.roomSummary, spotName: name } };
}

export function createHistoryStore({
  fileStore,
  clock,
  onTestDeleted,
}: HistoryDependencies): HistoryStore {
  return createStore<HistoryState>((set, get) => {
    function getTest(testId: string): TestRecord {
      const test = get().testsById.get(testId);
      if (test === undefined) throw new Error(`No test has testId=${testId}`);
      return test;
    }

    function assertWritable(testId: string): void {
      const schemaVersion = get().unsupportedTestsById.get(testId)?.schemaVersion;
      if (schemaVersion === undefined) return;
      throw new Error(
        `Cannot overwrite unsupported testId=${testId}, schemaVersion=${schemaVersion}`,
      );
    }

    function indexTests(tests: readonly TestRecord[]): void {
      appendToIndex(fileStore, tests);
      const testsById = new Map(get().testsById);
      const hasDeletion = tests.some(
        ({ id, deleted }) => deleted && testsById.get(id)?.deleted === false,
      );
      for (const test of tests) testsById.set(test.id, test);
      set({ testsById });
      for (const test of tests) {
        if (test.deleted) deleteEventFile(fileStore, test.id);
      }
      if (hasDeletion) onTestDeleted?.();
    }

    return {
      status: 'loading',
      testsById: new Map(),
      unsupportedTestsById: new Map(),

      loadHistory: async () => {
        set({ status: 'loading' });
        try {
          const index = await readIndex(fileStore);
          // A test that was saved during the read is newer than what the read returned.
          for (const test of get().testsById.values()) replaceIndexedTest(index, test);
          repairFiles(fileStore, index);
          const { testsById, unsupportedTestsById } = index;
          set({ status: 'ready', testsById, unsupportedTestsById });
        } catch (error) {
          console.warn('Loading the test index failed', error);
          set({ status: 'error' });
        }
      },

      saveTest: (test, events) => {
        if (events === undefined || test.deleted) return get().saveTests([test]);
        assertWritable(test.id);
        replaceEventFile(fileStore, test, events);
        indexTests([test]);
      },

      saveTests: (tests) => {
        for (const test of tests) assertWritable(test.id);
        for (const test of tests) {
          if (!test.deleted) appendSummary(fileStore, test);
        }
        indexTests(tests);
      },

      renameTest: (testId, name) => {
        const test = getTest(testId);
        // A revision that changes nothing would still win against an edit on another phone.
        if (test.deleted || name === test.name) return;
        get().saveTest(reviseTest(applyName(test, name), {}, clock.getWallTimeMs()));
      },

      deleteTest: (testId) => {
        const test = getTest(testId);
        if (!test.deleted) get().saveTest(createTombstone(test, clock.getWallTimeMs()));
      },
    };
  });
}
