import { z } from 'zod';

import { isFinishedTest, type TestRecord, testRecordSchema } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';
import {
  parseJson,
  serializeJson,
  serializeJsonLines,
  splitLines,
} from '@/modules/storage/json-codec';
import { readReplacedFile, replaceFile } from '@/modules/storage/replace-file';

import {
  deleteEventFile,
  deleteTemporaryEventFile,
  listEventFileTestIds,
  readLastSummary,
} from './event-files';

const INDEX_PATH = 'index.jsonl';

/** Without a JIT, a compiled schema validates about four times faster. */
const indexLineSchema = z.compile(testRecordSchema);

type TestIndex = {
  testsById: Map<string, TestRecord>;
  /**
   * What compaction writes, in order: the last line of each test by its ID, and each line that is
   * damaged or has a newer schema version by its line index.
   */
  linesByKey: Map<string | number, string>;
  /** Whether the last write to the index was interrupted. */
  isTruncated: boolean;
  needsCompaction: boolean;
  /** Deleted tests whose event file still exists. */
  obsoleteEventFileIds: string[];
};

export function appendToIndex(fileStore: FileStore, tests: readonly TestRecord[]): void {
  fileStore.appendText(INDEX_PATH, serializeJsonLines(tests));
}

/** Reads every test, tombstones included, and restores those that a crash kept from the index. */
export async function readIndex(fileStore: FileStore): Promise<TestIndex> {
  const index = parseIndex((await readReplacedFile(fileStore, INDEX_PATH)) ?? '');
  for (const testId of listEventFileTestIds(fileStore)) {
    if (index.testsById.get(testId)?.deleted) index.obsoleteEventFileIds.push(testId);
    else if (mayBeOutdated(index, testId)) await restoreFromEventFile(fileStore, index, testId);
  }
  return index;
}

function setLine({ testsById, linesByKey }: TestIndex, test: TestRecord, line: string): void {
  testsById.set(test.id, test);
  // Deleting first moves the line to the end.
  linesByKey.delete(test.id);
  linesByKey.set(test.id, line);
}

export function replaceIndexedTest(index: TestIndex, test: TestRecord): void {
  setLine(index, test, serializeJson(test));
  index.needsCompaction = true;
}

function parseIndex(text: string): TestIndex {
  const lines = splitLines(text);
  const index: TestIndex = {
    testsById: new Map(),
    linesByKey: new Map(),
    isTruncated: false,
    needsCompaction: false,
    obsoleteEventFileIds: [],
  };
  lines.forEach((line, lineIndex) => {
    const test = parseJson(line, indexLineSchema);
    if (test === null) index.linesByKey.set(lineIndex, line);
    else setLine(index, test, line);
  });

  index.isTruncated = index.linesByKey.has(lines.length - 1) && !text.endsWith('\n');
  index.needsCompaction = index.isTruncated || index.linesByKey.size < lines.length;
  return index;
}

/** A summary reaches its event file before the index, so after a crash the file can be ahead. */
function mayBeOutdated({ testsById, isTruncated }: TestIndex, testId: string): boolean {
  const test = testsById.get(testId);
  return test === undefined || isTruncated || !isFinishedTest(test);
}

async function restoreFromEventFile(
  fileStore: FileStore,
  index: TestIndex,
  testId: string,
): Promise<void> {
  try {
    const lastSummary = await readLastSummary(fileStore, testId);
    const indexedUpdatedAt = index.testsById.get(testId)?.updatedAt ?? 0;
    if (lastSummary !== null && lastSummary.updatedAt >= indexedUpdatedAt)
      replaceIndexedTest(index, lastSummary);
  } catch (error) {
    // One unreadable file must not hide the other tests.
    console.warn(`Reading the event file of testId=${testId} failed`, error);
  }
}

/** Deletes what a crash left behind, and removes superseded lines from the index. */
export function repairFiles(fileStore: FileStore, index: TestIndex): void {
  try {
    deleteTemporaryEventFile(fileStore);
    for (const testId of index.obsoleteEventFileIds) deleteEventFile(fileStore, testId);
    // The final newline tells the next launch that a damaged last line is not new.
    if (index.needsCompaction)
      replaceFile(fileStore, INDEX_PATH, `${[...index.linesByKey.values()].join('\n')}\n`);
  } catch (error) {
    // History must open on a full disk. The previous index is intact, and the next launch retries.
    console.warn('Repairing the stored files failed', error);
  }
}
