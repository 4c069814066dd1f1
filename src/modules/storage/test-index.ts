import { isFinishedTest, type Test, testSchema } from '@/modules/model/test-record';

import {
  deleteEventFile,
  deleteTemporaryEventFiles,
  listEventFileTestIds,
  readLastSummary,
} from './event-files';
import type { FileStore } from './file-store';
import { parseJson, serializeJsonLines, splitLines } from './json-codec';
import { readReplacedFile, replaceFile } from './replace-file';

const INDEX_PATH = 'index.jsonl';

type TestIndex = {
  testsById: Map<string, Test>;
  /** Damaged lines and lines of a newer schema version. They are never discarded. */
  unparsedLines: string[];
  isTruncated: boolean;
  needsCompaction: boolean;
};

export function appendToIndex(fileStore: FileStore, tests: readonly Test[]): void {
  fileStore.appendText(INDEX_PATH, serializeJsonLines(tests));
}

/** Loads every test, tombstones included, and repairs what a crash left behind. */
export async function loadIndex(fileStore: FileStore): Promise<Map<string, Test>> {
  const index = parseIndex(await readReplacedFile(fileStore, INDEX_PATH));
  deleteTemporaryEventFiles(fileStore);
  await reconcileWithEventFiles(fileStore, index);
  if (index.needsCompaction) compactIndex(fileStore, index);
  return index.testsById;
}

function parseIndex(text: string | null): TestIndex {
  const lines = splitLines(text);
  const testsById = new Map<string, Test>();
  const unparsedLines: string[] = [];
  let isTruncated = false;

  for (const line of lines) {
    const test = parseJson(line, testSchema);
    if (test === null) unparsedLines.push(line);
    else testsById.set(test.id, test);
    isTruncated = test === null;
  }

  const hasSupersededLines = lines.length > testsById.size + unparsedLines.length;
  return {
    testsById,
    unparsedLines,
    isTruncated,
    needsCompaction: isTruncated || hasSupersededLines,
  };
}

/** A summary reaches its event file before the index, so after a crash the file can be ahead. */
async function reconcileWithEventFiles(fileStore: FileStore, index: TestIndex): Promise<void> {
  for (const testId of listEventFileTestIds(fileStore)) {
    const indexedTest = index.testsById.get(testId);
    if (indexedTest?.deleted) {
      deleteEventFile(fileStore, testId);
    } else if (indexedTest === undefined || !isFinishedTest(indexedTest) || index.isTruncated) {
      const lastSummary = await readLastSummary(fileStore, testId);
      if (lastSummary !== null && lastSummary.updatedAt >= (indexedTest?.updatedAt ?? 0)) {
        index.testsById.set(testId, lastSummary);
        index.needsCompaction = true;
      }
    }
  }
}

function compactIndex(fileStore: FileStore, { testsById, unparsedLines }: TestIndex): void {
  const text = unparsedLines.join('\n') + serializeJsonLines([...testsById.values()]);
  try {
    replaceFile(fileStore, INDEX_PATH, text);
  } catch (error) {
    // History must open on a full disk. The previous index is intact, and the next launch retries.
    console.warn(`Compaction of ${INDEX_PATH} failed`, error);
  }
}
