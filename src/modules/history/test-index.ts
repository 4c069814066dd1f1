import { z } from 'zod';

import type { Logger } from '@/modules/device/logger';
import {
  storedTestSchema,
  type UnsupportedTest,
  unsupportedTestSchema,
} from '@/modules/model/migrations';
import { createTombstone, isFinishedTest, type TestRecord } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';
import {
  parseJson,
  serializeJson,
  serializeJsonLines,
  splitLines,
} from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

import { deleteMarker, type DeletionMarker, listMarkers } from './deletion-markers';
import {
  deleteEventFile,
  deleteTemporaryEventFile,
  listEventFileTestIds,
  readLastSummary,
} from './event-files';

const INDEX_PATH = 'index.jsonl';

type TestIndex = {
  testsById: Map<string, TestRecord>;
  unsupportedTestsById: Map<string, UnsupportedTest>;
  /**
   * What compaction writes, in order: the last line of each test by its ID, and each line that is
   * damaged or unsupported by its line index.
   */
  linesByKey: Map<string | number, string>;
  lineCount: number;
  /** Whether a write to the index was interrupted. */
  isTruncated: boolean;
  needsCompaction: boolean;
  /** Deleted tests whose event file still exists. */
  obsoleteEventFileIds: string[];
  /** Deletions that `testsById` includes and the index file may lack. */
  markers: DeletionMarker[];
};

export function appendToIndex(fileStore: FileStore, tests: readonly TestRecord[]): void {
  fileStore.appendText(INDEX_PATH, serializeJsonLines(tests));
}

/** Reads every test, tombstones included, with the changes that did not reach the index file. */
export async function readIndex(fileStore: FileStore, logger: Logger): Promise<TestIndex> {
  const index = parseIndex((await readReplacedFile(fileStore, INDEX_PATH)) ?? '');
  for (const testId of listEventFileTestIds(fileStore)) {
    if (index.testsById.get(testId)?.deleted) {
      index.obsoleteEventFileIds.push(testId);
    } else if (mayBeOutdated(index, testId)) {
      // One unreadable file must not hide the other tests.
      await restoreFromEventFile(fileStore, index, testId).catch((error: unknown) =>
        logger.logError(`Reading the event file of testId=${testId} failed`, error),
      );
    }
  }
  for (const marker of listMarkers(fileStore)) applyMarker(index, marker);
  return index;
}

function applyMarker(index: TestIndex, marker: DeletionMarker): void {
  const test = index.testsById.get(marker.testId);
  if (marker.scope === 'thisPhone') removeIndexedTest(index, marker.testId);
  else if (test?.deleted === false)
    replaceIndexedTest(index, createTombstone(test, marker.deletedAt));
  index.obsoleteEventFileIds.push(marker.testId);
  index.markers.push(marker);
}

function removeIndexedTest(index: TestIndex, testId: string): void {
  index.testsById.delete(testId);
  index.linesByKey.delete(testId);
  index.needsCompaction = true;
  if (!index.unsupportedTestsById.delete(testId)) return;

  for (const [key, line] of index.linesByKey) {
    if (typeof key === 'number' && parseJson(line, unsupportedTestSchema)?.id === testId) {
      index.linesByKey.delete(key);
    }
  }
}

function setLine(index: TestIndex, test: TestRecord, line: string): void {
  const { testsById, unsupportedTestsById, linesByKey } = index;
  const unsupportedTest = unsupportedTestsById.get(test.id);
  if (unsupportedTest !== undefined && unsupportedTest.updatedAt >= test.updatedAt) return;

  unsupportedTestsById.delete(test.id);
  testsById.set(test.id, test);
  // Deleting first moves the line to the end.
  linesByKey.delete(test.id);
  linesByKey.set(test.id, line);
}

function addLine(index: TestIndex, line: string): void {
  const lineIndex = index.lineCount++;
  const test = parseJson(line, storedTestSchema);
  if (test !== null) return setLine(index, test, line);

  index.linesByKey.set(lineIndex, line);
  const unsupportedTest = parseJson(line, unsupportedTestSchema);
  if (unsupportedTest === null) return;
  index.testsById.delete(unsupportedTest.id);
  index.unsupportedTestsById.set(unsupportedTest.id, unsupportedTest);
}

export function replaceIndexedTest(index: TestIndex, test: TestRecord): void {
  setLine(index, test, serializeJson(test));
  index.needsCompaction = true;
}

function parseIndex(text: string): TestIndex {
  const lines = splitLines(text);
  const index: TestIndex = {
    testsById: new Map(),
    unsupportedTestsById: new Map(),
    linesByKey: new Map(),
    lineCount: 0,
    isTruncated: false,
    needsCompaction: false,
    obsoleteEventFileIds: [],
    markers: [],
  };
  for (const line of lines) addLine(index, line);

  const unterminatedLine = text.slice(text.lastIndexOf('\n') + 1);
  const isLastLineCut =
    unterminatedLine !== '' && parseJson(unterminatedLine, z.unknown()) === null;
  index.isTruncated = isLastLineCut || text.includes('\0');
  index.needsCompaction = index.isTruncated || index.linesByKey.size < lines.length;
  return index;
}

/** A summary reaches its event file before the index, so after a crash the file can be ahead. */
function mayBeOutdated(index: TestIndex, testId: string): boolean {
  const test = index.testsById.get(testId);
  if (test === undefined) return !index.unsupportedTestsById.has(testId);
  return index.isTruncated || !isFinishedTest(test);
}

async function restoreFromEventFile(
  fileStore: FileStore,
  index: TestIndex,
  testId: string,
): Promise<void> {
  const lastSummary = await readLastSummary(fileStore, testId);
  const indexedUpdatedAt = index.testsById.get(testId)?.updatedAt ?? 0;
  if (lastSummary === null || lastSummary.updatedAt < indexedUpdatedAt) return;
  addLine(index, serializeJson(lastSummary));
  index.needsCompaction = true;
}

/** Deletes what a crash left behind, and removes superseded lines from the index. */
export function repairFiles(fileStore: FileStore, index: TestIndex, logger: Logger): void {
  try {
    deleteTemporaryEventFile(fileStore);
    for (const testId of index.obsoleteEventFileIds) deleteEventFile(fileStore, testId);
    // The final newline tells the next launch that a damaged last line is not new.
    if (index.needsCompaction)
      replaceFile(fileStore, INDEX_PATH, `${[...index.linesByKey.values()].join('\n')}\n`);
    for (const marker of index.markers) deleteMarker(fileStore, marker);
  } catch (error) {
    // History must open on a full disk. The previous index is intact, and the next launch retries.
    logger.logError('Repairing the stored files failed', error);
  }
}
