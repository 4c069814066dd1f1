// The write conditions of firestore.rules. One contract suite runs against both.
import { createTombstone, MAX_NAME_LENGTH } from '@/modules/model/test-record';
import {
  type CloudSummary,
  cloudSummarySchema,
  convertToSyncedTest,
  MAX_CHUNK_COUNT,
  MAX_CHUNK_LENGTH,
} from '@/modules/sync/cloud-format';
import type { SummaryDocument, SummaryWrite, TestKey } from '@/modules/sync/sync-backend';

const MAX_NAME_CODE_UNITS = 2 * MAX_NAME_LENGTH;
const MAX_TEXT_CODE_UNITS = 300;
const NAME_KEYS = ['name', 'spotName'];

/** Lists the entries of `value` and of every object nested in it. */
function listFields(value: unknown): [string, unknown][] {
  if (typeof value !== 'object' || value === null) return [];
  return [...Object.entries(value), ...Object.values(value).flatMap(listFields)];
}

function hasValidFields(summary: CloudSummary): boolean {
  const fields = listFields(summary);
  // Parsing drops unknown keys, and yields no fields at all for an invalid summary.
  const knownFields = listFields(cloudSummarySchema.safeParse(summary).data);
  return (
    fields.length === knownFields.length &&
    fields.every(
      ([key, value]) =>
        typeof value !== 'string' ||
        value.length <= (NAME_KEYS.includes(key) ? MAX_NAME_CODE_UNITS : MAX_TEXT_CODE_UNITS),
    )
  );
}

function isEmptyTombstone(summary: CloudSummary): boolean {
  const test = convertToSyncedTest(summary);
  const { updatedAt, syncState } = test;
  const emptyTest = { ...createTombstone(test, updatedAt), updatedAt, syncState };
  return summary.chunkCount === 0 && JSON.stringify(test) === JSON.stringify(emptyTest);
}

function supersedesDocument(summary: CloudSummary, document: SummaryDocument): boolean {
  const { updatedAt } = document.data as CloudSummary;
  return summary.updatedAt > updatedAt || (summary.updatedAt === updatedAt && summary.deleted);
}

export function isSummaryWriteAllowed(
  key: TestKey,
  { summary, deletedChunkIndexes }: SummaryWrite,
  storedDocument: SummaryDocument | undefined,
): boolean {
  return (
    summary.id === key.testId &&
    summary.userId === key.userId &&
    hasValidFields(summary) &&
    (summary.deleted ? isEmptyTombstone(summary) : deletedChunkIndexes.length === 0) &&
    (storedDocument === undefined || supersedesDocument(summary, storedDocument))
  );
}

export function isChunkWriteAllowed(chunkIndex: number, text: string): boolean {
  return chunkIndex >= 0 && chunkIndex < MAX_CHUNK_COUNT && text.length <= MAX_CHUNK_LENGTH;
}
