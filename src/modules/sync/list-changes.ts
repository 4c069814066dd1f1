import { type CollectionContext, sendRequest } from './pass-context';
import type { PageStart, CloudDocument } from './sync-backend';
import type { CollectionCheckpoint } from './sync-checkpoint';

const PAGE_SIZE = 100;

/** Server timestamps are not in commit order: a write can appear up to this far behind the cursor. */
const OVERLAP_MS = 60_000;

function getFirstPageStart({ cursor, isCursorSettled }: CollectionCheckpoint): PageStart {
  if (cursor === null) return { serverUpdatedAtUs: 0 };
  if (isCursorSettled) return cursor;
  return { serverUpdatedAtUs: cursor.serverUpdatedAtUs - OVERLAP_MS * 1000 };
}

export async function listAllPages(
  context: CollectionContext,
  start: PageStart,
): Promise<CloudDocument[]> {
  const { collection, syncBackend, userId } = context;
  const key = { userId, collectionName: collection.name };
  const documents: CloudDocument[] = [];
  let page: CloudDocument[];
  do {
    const pageStart = documents[documents.length - 1] ?? start;
    page = await sendRequest(context, () => syncBackend.listDocuments(key, pageStart, PAGE_SIZE));
    documents.push(...page);
  } while (page.length === PAGE_SIZE);
  return documents;
}

/** Lists the documents that changed since `checkpoint`, queues them and advances its cursor. */
export async function listChanges(
  context: CollectionContext,
  checkpoint: CollectionCheckpoint,
): Promise<CloudDocument[]> {
  const { clock } = context;
  const startedAtMs = clock.getMonotonicTimeMs();
  // Newest first, so that a new phone fills the top of History first.
  const documents = (await listAllPages(context, getFirstPageStart(checkpoint))).reverse();
  for (const { id } of documents) checkpoint.queuedIds.add(id);

  const { cursor } = checkpoint;
  const [newest] = documents;
  const hasCursorMoved =
    newest !== undefined &&
    (newest.serverUpdatedAtUs !== cursor?.serverUpdatedAtUs || newest.id !== cursor.id);
  if (hasCursorMoved) {
    checkpoint.cursor = { serverUpdatedAtUs: newest.serverUpdatedAtUs, id: newest.id };
    checkpoint.cursorMovedAt = clock.getWallTimeMs();
    checkpoint.cursorMovedAtMonotonicMs = clock.getMonotonicTimeMs();
    checkpoint.isCursorSettled = false;
  } else if (startedAtMs - checkpoint.cursorMovedAtMonotonicMs > OVERLAP_MS) {
    checkpoint.isCursorSettled = true;
  }
  return documents;
}
