import { z } from 'zod';

import { readStoredEvents } from '@/modules/history/event-files';
import type { HistoryStore } from '@/modules/history/history-store';
import { parseJson } from '@/modules/storage/json-codec';

import { downloadChunks } from './chunk-transfer';
import { decodeDocument } from './cloud-format';
import { type PassContext, sendRequest } from './pass-context';
import { createTestCollection } from './test-collection';

type RestoreContext = Pick<
  PassContext,
  'syncBackend' | 'clock' | 'fileStore' | 'userId' | 'signal'
> & {
  historyStore: HistoryStore;
};

function countEvents(chunks: readonly string[]): number {
  return chunks.flatMap((chunk) => parseJson(chunk, z.array(z.unknown())) ?? []).length;
}

/**
 * Replaces a test's event file with the cloud's copy if that has more events, and resolves to
 * whether it did. Rejects when a request or the write fails.
 */
export async function restoreEvents(context: RestoreContext, testId: string): Promise<boolean> {
  const { syncBackend, fileStore, userId } = context;
  const collection = createTestCollection(context);
  const key = { userId, collectionName: collection.name, id: testId };
  const document = await sendRequest(context, () => syncBackend.readDocument(key));
  const remote = document && decodeDocument(document.data, collection);
  const chunks = remote && (await downloadChunks(context, key, remote.chunkCount));
  if (chunks === null) return false;

  const localEvents = await readStoredEvents(fileStore, testId);
  // The test can have been renamed or deleted during the download.
  const test = collection.getRecordsById().get(testId);
  if (test === undefined || countEvents(chunks) <= localEvents.length) return false;
  return collection.saveChunks(test, chunks) === 'saved';
}
