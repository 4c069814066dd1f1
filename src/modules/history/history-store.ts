import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/lib/utils/clock';
import type { Logger } from '@/modules/device/logger';
import type { UnsupportedTest } from '@/modules/model/migrations';
import { reviseRecord } from '@/modules/model/synced-record';
import type { StoredEvent } from '@/modules/model/test-event';
import { createTombstone, type Test, type TestRecord } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';

import {
  deleteMarker,
  type DeletionMarker,
  type DeletionScope,
  writeMarker,
} from './deletion-markers';
import { appendSummary, deleteEventFile, replaceEventFile } from './event-files';
import { appendToIndex, readIndex, repairFiles, replaceIndexedTest } from './test-index';

/** Every write reaches the disk before the state. It throws when the disk refuses it. */
export type HistoryState = {
  status: 'loading' | 'ready' | 'error';
  /** Includes unfinished tests and tombstones. */
  testsById: ReadonlyMap<string, TestRecord>;
  /** Records that only a later release can read. Saving a test with one of their IDs throws. */
  unsupportedTestsById: ReadonlyMap<string, UnsupportedTest>;
  /** Deletions that can be undone. Their tests are still in `testsById`, and screens hide them. */
  pendingDeletionsById: ReadonlyMap<string, DeletionMarker>;
  loadHistory: () => Promise<void>;
  /** Stores `test` exactly as given. `events` replace its events, completely or not at all. */
  saveTest: (test: TestRecord, events?: readonly StoredEvent[]) => void;
  /** Stores each of `tests` exactly as given, with one state update. */
  saveTests: (tests: readonly TestRecord[]) => void;
  /** Stores the user's edits as the next versions. Throws for a test of another account. */
  saveEdits: (editedTests: readonly Test[]) => void;
  renameTest: (testId: string, name: string | null) => void;
  /** Null restores the name that the phone reported. */
  setTestCarrier: (testId: string, chosenCarrier: string | null) => void;
  labelPoint: (testId: string, pointNumber: number, label: string | null) => void;
  /**
   * Replaces the test with a tombstone, or removes another account's test from this phone only. Like
   * every deletion, it works on a full disk.
   */
  deleteTest: (testId: string) => void;
  /** Removes records, unsupported ones too, from this phone only: no tombstone remains. */
  removeTests: (testIds: readonly string[]) => void;
  /** Starts a pending `deleteTest`. Unless it is undone, the next launch completes it at the latest. */
  requestDeletion: (testId: string) => void;
  undoPendingDeletions: () => void;
  commitPendingDeletions: () => void;
};
export type HistoryStore = StoreApi<HistoryState>;

type HistoryDependencies = {
  fileStore: FileStore;
  clock: Clock;
  logger: Logger;
  /** Omitted only where no account exists. */
  canEditTest?: (test: TestRecord) => boolean;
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
  logger,
  canEditTest = () => true,
  onTestDeleted,
}: HistoryDependencies): HistoryStore {
  /** Completed deletions whose marker may still be on disk. */
  const markersByTestId = new Map<string, DeletionMarker>();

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

    function getDeletionScope(testId: string): DeletionScope {
      return canEditTest(getTest(testId)) ? 'everywhere' : 'thisPhone';
    }

    function createMarker(testId: string, scope = getDeletionScope(testId)): DeletionMarker {
      return { testId, scope, deletedAt: clock.getWallTimeMs() };
    }

    /** Returns false when the disk has no space even for an empty file. */
    function tryWriteMarker(marker: DeletionMarker): boolean {
      try {
        writeMarker(fileStore, marker);
        return true;
      } catch (error) {
        logger.logError(`Writing the deletion marker of testId=${marker.testId} failed`, error);
        return false;
      }
    }

    function clearMarker(testId: string): void {
      const marker = markersByTestId.get(testId);
      if (marker !== undefined) deleteMarker(fileStore, marker);
      markersByTestId.delete(testId);
    }

    function completeDeletions(markers: readonly DeletionMarker[]): void {
      if (markers.length === 0) return;
      const testsById = new Map(get().testsById);
      const unsupportedTestsById = new Map(get().unsupportedTestsById);
      const tombstones: TestRecord[] = [];

      for (const marker of markers) {
        const { testId, scope, deletedAt } = marker;
        clearMarker(testId);
        // Without a marker, a crash here would leave the test in History without its events.
        const hasMarker = tryWriteMarker(marker);
        deleteEventFile(fileStore, testId);
        if (!hasMarker) writeMarker(fileStore, marker);
        markersByTestId.set(testId, marker);

        const test = testsById.get(testId);
        if (scope === 'thisPhone') {
          testsById.delete(testId);
          unsupportedTestsById.delete(testId);
        } else if (test?.deleted === false) {
          tombstones.push(createTombstone(test, deletedAt));
        }
      }

      try {
        appendToIndex(fileStore, tombstones);
      } catch (error) {
        logger.logError(
          'Appending tombstones failed; the next launch applies their markers',
          error,
        );
      }
      for (const tombstone of tombstones) testsById.set(tombstone.id, tombstone);
      set({ testsById, unsupportedTestsById });
      onTestDeleted?.();
    }

    function indexTests(tests: readonly TestRecord[]): void {
      // Sync can restore a deleted test, which the next launch must not delete again.
      for (const test of tests) {
        if (!test.deleted) clearMarker(test.id);
      }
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
      pendingDeletionsById: new Map(),

      loadHistory: async () => {
        set({ status: 'loading' });
        try {
          const index = await readIndex(fileStore, logger);
          // A test that was saved during the read is newer than what the read returned.
          for (const test of get().testsById.values()) replaceIndexedTest(index, test);
          repairFiles(fileStore, index, logger);
          for (const marker of index.markers) markersByTestId.set(marker.testId, marker);
          const { testsById, unsupportedTestsById } = index;
          set({ status: 'ready', testsById, unsupportedTestsById });
        } catch (error) {
          logger.logError('Loading the test index failed', error);
          set({ status: 'error' });
        }
      },

      saveTest: (test, events) => {
        assertWritable(test.id);
        try {
          if (events === undefined || test.deleted) return get().saveTests([test]);
          replaceEventFile(fileStore, test, events);
          indexTests([test]);
        } catch (error) {
          // The next launch would restore a refused new test from the summary in its event file.
          if (!get().testsById.has(test.id)) deleteEventFile(fileStore, test.id);
          throw error;
        }
      },

      saveTests: (tests) => {
        for (const test of tests) assertWritable(test.id);
        for (const test of tests) {
          if (!test.deleted) appendSummary(fileStore, test);
        }
        indexTests(tests);
      },

      saveEdits: (editedTests) => {
        const foreignTest = editedTests.find((test) => !canEditTest(test));
        if (foreignTest) throw new Error(`testId=${foreignTest.id} belongs to another account`);
        const nowMs = clock.getWallTimeMs();
        get().saveTests(editedTests.map((test) => reviseRecord(test, {}, nowMs)));
      },

      renameTest: (testId, name) => {
        const test = getTest(testId);
        // A revision that changes nothing would still win against an edit on another phone.
        if (test.deleted || name === test.name) return;
        get().saveEdits([applyName(test, name)]);
      },

      setTestCarrier: (testId, chosenCarrier) => {
        const test = getTest(testId);
        if (test.deleted || chosenCarrier === test.chosenCarrier) return;
        get().saveEdits([{ ...test, chosenCarrier }]);
      },

      labelPoint: (testId, pointNumber, label) => {
        const test = getTest(testId);
        if (test.deleted || test.type !== 'floorPlan') return;
        const floorPlanSummary = {
          ...test.floorPlanSummary,
          labelsByPointNumber: {
            ...test.floorPlanSummary.labelsByPointNumber,
            [pointNumber]: label,
          },
        };
        get().saveEdits([{ ...test, floorPlanSummary }]);
      },

      deleteTest: (testId) => {
        if (!getTest(testId).deleted) completeDeletions([createMarker(testId)]);
      },

      removeTests: (testIds) =>
        completeDeletions(testIds.map((testId) => createMarker(testId, 'thisPhone'))),

      requestDeletion: (testId) => {
        if (get().pendingDeletionsById.has(testId)) return;
        const marker = createMarker(testId);
        // Without space for its marker, the deletion cannot wait to free some.
        if (!tryWriteMarker(marker)) return completeDeletions([marker]);
        set({ pendingDeletionsById: new Map(get().pendingDeletionsById).set(testId, marker) });
      },

      undoPendingDeletions: () => {
        for (const marker of get().pendingDeletionsById.values()) deleteMarker(fileStore, marker);
        set({ pendingDeletionsById: new Map() });
      },

      commitPendingDeletions: () => {
        try {
          completeDeletions([...get().pendingDeletionsById.values()]);
        } finally {
          set({ pendingDeletionsById: new Map() });
        }
      },
    };
  });
}
