import { type PassContext, sendRequest } from './pass-context';
import type { PageStart, SummaryDocument } from './sync-backend';
import type { SyncCheckpoint } from './sync-checkpoint';

const PAGE_SIZE = 100;

/** Server timestamps are not in commit order: a write can appear up to this far behind the cursor. */
const OVERLAP_MS = 60_000;

function getFirstPageStart({ cursor, isCursorSettled }: SyncCheckpoint): PageStart {
  if (cursor === null) return { serverUpdatedAtUs: 0 };
  if (isCursorSettled) return cursor;
  return { serverUpdatedAtUs: cursor.serverUpdatedAtUs - OVERLAP_MS * 1000 };
}

async function listAllPages(context: PassContext, start: PageStart): Promise<SummaryDocument[]> {
  const { syncBackend, userId } = context;
  const documents: SummaryDocument[] = [];
  let page: SummaryDocument[];
  do {
    const pageStart = documents[documents.length - 1] ?? start;
    page = await sendRequest(context, () =>
      syncBackend.listSummaries(userId, pageStart, PAGE_SIZE),
    );
    documents.push(...page);
  } while (page.length === PAGE_SIZE);
  return documents;
}

/** Lists the summaries that changed since `checkpoint`, queues them and advances its cursor. */
export async function listChanges(
  context: PassContext,
  checkpoint: SyncCheckpoint,
): Promise<SummaryDocument[]> {
  const { clock } = context;
  const startedAtMs = clock.getMonotonicTimeMs();
  // Newest first, so that a new phone fills the top of History first.
  const documents = (await listAllPages(context, getFirstPageStart(checkpoint))).reverse();
  for (const { testId } of documents) checkpoint.queuedTestIds.add(testId);

  const { cursor } = checkpoint;
  const [newest] = documents;
  const hasCursorMoved =
    newest !== undefined &&
    (newest.serverUpdatedAtUs !== cursor?.serverUpdatedAtUs || newest.testId !== cursor.testId);
  if (hasCursorMoved) {
    checkpoint.cursor = { serverUpdatedAtUs: newest.serverUpdatedAtUs, testId: newest.testId };
    checkpoint.cursorMovedAt = clock.getWallTimeMs();
    checkpoint.cursorMovedAtMonotonicMs = clock.getMonotonicTimeMs();
    checkpoint.isCursorSettled = false;
  } else if (startedAtMs - checkpoint.cursorMovedAtMonotonicMs > OVERLAP_MS) {
    checkpoint.isCursorSettled = true;
  }
  return documents;
}
