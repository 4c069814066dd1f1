import { readEvents } from '@/modules/history/event-files';
import type { TestEvent } from '@/modules/model/test-event';

import { countChunks, parseChunk, serializeChunk } from './cloud-format';
import { type PassContext, sendRequest } from './pass-context';
import type { TestKey } from './sync-backend';

// Chunks move one at a time. A request cannot be cancelled, so this bounds the traffic that is
// still in flight when a measurement starts.

/** Returns the number of chunks written. */
export async function uploadEvents(context: PassContext, key: TestKey): Promise<number> {
  const events = await readEvents(context.fileStore, key.testId);
  const chunkCount = countChunks(events);
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const text = serializeChunk(events, chunkIndex);
    await sendRequest(context, () => context.syncBackend.writeChunk(key, chunkIndex, text));
  }
  return chunkCount;
}

/** A missing chunk is a `conflict`: the test was deleted after its summary was read. */
export async function downloadEvents(
  context: PassContext,
  key: TestKey,
  chunkCount: number,
): Promise<TestEvent[] | 'conflict' | 'unreadable'> {
  const events: TestEvent[] = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const text = await sendRequest(context, () => context.syncBackend.readChunk(key, chunkIndex));
    if (text === null) return 'conflict';
    const chunkEvents = parseChunk(text);
    if (chunkEvents === null) return 'unreadable';
    events.push(...chunkEvents);
  }
  return events;
}
