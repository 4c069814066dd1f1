import type { TestRecord } from '@/modules/model/test-record';

import { downloadEvents, uploadEvents } from './chunk-transfer';
import { cloudSummarySchema, convertToCloudSummary, convertToSyncedTest } from './cloud-format';
import { isSameVersion, mergeTest } from './merge-test';
import { type PassContext, sendRequest } from './pass-context';
import type { SummaryDocument, SummaryWrite, TestKey } from './sync-backend';

const MAX_ATTEMPT_COUNT = 3;

/** `conflict` means that either side changed during the attempt. */
type AttemptResult = 'reconciled' | 'unreadable' | 'conflict';

type TestContext = PassContext & { key: TestKey };
type RemoteVersion = { test: TestRecord; chunkCount: number; serverUpdatedAtUs: number };

function getLocalTest({ historyStore, key }: TestContext): TestRecord | undefined {
  return historyStore.getState().testsById.get(key.testId);
}

/** Returns null for an invalid document, or one of a newer schema version. */
function parseRemoteVersion(key: TestKey, document: SummaryDocument): RemoteVersion | null {
  const { data: summary } = cloudSummarySchema.safeParse(document.data);
  if (summary?.id !== key.testId || summary.userId !== key.userId) return null;
  return {
    test: convertToSyncedTest(summary),
    chunkCount: summary.chunkCount,
    serverUpdatedAtUs: document.serverUpdatedAtUs,
  };
}

/** Without a live summary, any chunks are left over from an interrupted upload. */
async function listRemoteChunkIndexes(
  context: TestContext,
  remote: RemoteVersion | null,
): Promise<number[]> {
  if (remote?.test.deleted === false) return [...Array(remote.chunkCount).keys()];
  return sendRequest(context, () => context.syncBackend.listChunkIndexes(context.key));
}

/** Uploads the events if the cloud lacks them, and returns the write that publishes `test`. */
async function prepareWrite(
  context: TestContext,
  test: TestRecord,
  remote: RemoteVersion | null,
): Promise<SummaryWrite> {
  const expectedServerUpdatedAtUs = remote?.serverUpdatedAtUs ?? null;
  if (test.deleted) {
    return {
      summary: convertToCloudSummary(test, 0),
      expectedServerUpdatedAtUs,
      deletedChunkIndexes: await listRemoteChunkIndexes(context, remote),
    };
  }

  const chunkCount =
    remote?.test.deleted === false ? remote.chunkCount : await uploadEvents(context, context.key);
  return {
    summary: convertToCloudSummary(test, chunkCount),
    expectedServerUpdatedAtUs,
    deletedChunkIndexes: [],
  };
}

function commitWrite(context: TestContext, write: SummaryWrite): Promise<'written' | 'conflict'> {
  return sendRequest(context, () => context.syncBackend.writeSummary(context.key, write));
}

async function pushTest(
  context: TestContext,
  localTest: TestRecord,
  remote: RemoteVersion | null,
): Promise<AttemptResult> {
  const write = await prepareWrite(context, localTest, remote);
  if ((await commitWrite(context, write)) === 'conflict') return 'conflict';

  // An edit made during the upload stays pending.
  if (getLocalTest(context) === localTest) {
    context.historyStore.getState().saveTest({ ...localTest, syncState: 'synced' });
  }
  return 'reconciled';
}

/** Deletes what this phone uploaded of a version that then lost to the tombstone `remote`. */
async function deleteOrphanedChunks(
  context: TestContext,
  remote: RemoteVersion,
): Promise<'written' | 'conflict' | 'skipped'> {
  const write = await prepareWrite(context, remote.test, remote);
  return write.deletedChunkIndexes.length === 0 ? 'skipped' : commitWrite(context, write);
}

/** Stores a remote version whose events this phone has, or does not need. */
async function pullSummary(
  context: TestContext,
  localTest: TestRecord | undefined,
  remote: RemoteVersion,
): Promise<AttemptResult> {
  if (localTest?.syncState === 'synced') {
    if (isSameVersion(localTest, remote.test)) return 'reconciled';
  } else if (localTest !== undefined && remote.test.deleted) {
    const result = await deleteOrphanedChunks(context, remote);
    if (result === 'conflict' || getLocalTest(context) !== localTest) return 'conflict';
  }

  context.historyStore.getState().saveTest(remote.test);
  return 'reconciled';
}

async function pullTest(
  context: TestContext,
  localTest: TestRecord | undefined,
  remote: RemoteVersion,
): Promise<AttemptResult> {
  const hasEvents = localTest?.deleted === false;
  if (hasEvents || remote.test.deleted) return pullSummary(context, localTest, remote);

  const download = await downloadEvents(context, context.key, remote.chunkCount);
  if (download === 'conflict' || download === 'unreadable') return download;
  if (getLocalTest(context) !== localTest) return 'conflict';

  context.historyStore.getState().saveTest(remote.test, download);
  return 'reconciled';
}

async function attemptReconciliation(
  context: TestContext,
  document: SummaryDocument | null,
): Promise<AttemptResult> {
  const localTest = getLocalTest(context);
  if (document === null) {
    return localTest?.userId === context.userId ? pushTest(context, localTest, null) : 'reconciled';
  }

  const remote = parseRemoteVersion(context.key, document);
  if (remote === null) return 'unreadable';
  if (localTest === undefined) return pullTest(context, localTest, remote);

  if (localTest.userId !== context.userId) {
    // Another phone deleted the test's account, kept the test and uploaded it to this one. The copy
    // here is never uploaded. It is replaced, unless that would lose an edit.
    const isReplaceable = localTest.syncState === 'synced' || localTest.deleted;
    return isReplaceable ? pullTest(context, localTest, remote) : 'reconciled';
  }

  return mergeTest(localTest, remote.test) === localTest
    ? pushTest(context, localTest, remote)
    : pullTest(context, localTest, remote);
}

/**
 * Makes this phone and the cloud agree on one test, in whichever direction `mergeTest` decides.
 * `listedDocument` saves the first read when the pass has already listed the test's summary.
 */
export async function reconcileTest(
  passContext: PassContext,
  testId: string,
  listedDocument: SummaryDocument | undefined,
): Promise<'reconciled' | 'unreadable'> {
  const context = { ...passContext, key: { userId: passContext.userId, testId } };

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const document =
      attemptIndex === 0 && listedDocument !== undefined
        ? listedDocument
        : await sendRequest(context, () => context.syncBackend.readSummary(context.key));
    const result = await attemptReconciliation(context, document);
    if (result !== 'conflict') return result;
  }
  throw new Error(`testId=${testId} conflicted in ${MAX_ATTEMPT_COUNT} consecutive attempts`);
}
