import { z } from 'zod';

import { readEvents, readStoredEvents, replaceEventFile } from '@/modules/history/event-files';
import type { HistoryStore } from '@/modules/history/history-store';
import { hasMissingEvents } from '@/modules/history/missing-events';
import { parseStoredTest } from '@/modules/model/migrations';
import { type StoredEvent, storedEventSchema } from '@/modules/model/test-event';
import {
  isFinishedTest,
  type SyncState,
  type Test,
  type TestRecord,
} from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';
import { parseJson } from '@/modules/storage/json-codec';

import type { SyncCollection } from './sync-collection';

const EVENTS_PER_CHUNK = 500;

export const TEST_COLLECTION_NAME = 'tests';

export const TEST_DOCUMENT_FIELD_NAMES = [
  'type',
  'name',
  'startedAt',
  'endedAt',
  'status',
  'networkType',
  'carrierOrSsid',
  'serverId',
  'driveMode',
  'bytesUsed',
];

const chunkSchema = z.array(storedEventSchema);

export function serializeChunks(events: readonly StoredEvent[]): string[] {
  return Array.from({ length: Math.ceil(events.length / EVENTS_PER_CHUNK) }, (_, index) =>
    JSON.stringify(events.slice(index * EVENTS_PER_CHUNK, (index + 1) * EVENTS_PER_CHUNK)),
  );
}

export function createTestCollection({
  fileStore,
  historyStore,
}: {
  fileStore: FileStore;
  historyStore: HistoryStore;
}): SyncCollection<TestRecord> {
  return {
    name: TEST_COLLECTION_NAME,
    documentFieldNames: TEST_DOCUMENT_FIELD_NAMES,
    parseRecord: parseStoredTest,
    getStatus: () => historyStore.getState().status,
    subscribe: historyStore.subscribe,
    getRecordsById: () => historyStore.getState().testsById,
    hasUnsupportedRecord: (id) => historyStore.getState().unsupportedTestsById.has(id),
    saveRecords: (tests) => historyStore.getState().saveTests(tests),
    listUnsupportedRecords: () => [...historyStore.getState().unsupportedTestsById.values()],
    isInProgress: (test) => !isFinishedTest(test),
    removeRecords: (ids) => historyStore.getState().removeTests(ids),
    hasDamagedChunks: async (test) =>
      !test.deleted && hasMissingEvents(test, await readEvents(fileStore, test.id)),
    readChunks: async (id) => serializeChunks(await readStoredEvents(fileStore, id)),
    saveChunks: (test, chunks) => {
      const eventLists = chunks.map((chunk) => parseJson(chunk, chunkSchema));
      if (test.deleted || !eventLists.every((events) => events !== null)) return 'unreadable';
      replaceEventFile(fileStore, test, eventLists.flat());
      return 'saved';
    },
  };
}

/** `signedOut` and `otherAccount` mean that the test has an owner but does not sync now. */
export type TestSyncStatus = SyncState | 'syncedIncomplete' | 'signedOut' | 'otherAccount';

/** `syncingUserId` is the account that this phone syncs, or null. */
export function getTestSyncStatus(test: Test, syncingUserId: string | null): TestSyncStatus {
  if (test.userId === null) return 'local';
  if (syncingUserId === null) return 'signedOut';
  if (test.userId !== syncingUserId) return 'otherAccount';
  return test.syncState === 'synced' && test.wasUploadedIncomplete
    ? 'syncedIncomplete'
    : test.syncState;
}
