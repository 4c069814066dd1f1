import {
  assertFails,
  assertSucceeds,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';

import { createTombstone, MAX_NAME_LENGTH } from '@/modules/model/test-record';
import { MAX_CHUNK_COUNT, MAX_CHUNK_LENGTH } from '@/modules/sync/cloud-format';
import {
  buildSpeedResult,
  buildTest,
  buildTransferDetails,
} from '@dev/sample-data/record-builders';
import { buildSummaryDocument, createRulesEnvironment } from '@tests/support/rules-environment';

const TOMBSTONE = createTombstone(buildTest(), 0);

let environment: RulesTestEnvironment;
let userId: string;

function writeDocument(path: string, data: object) {
  const database = environment.authenticatedContext(userId).firestore();
  return database.doc(`users/${userId}/tests/${path}`).set(data);
}

function writeTest(changes: object, test = buildTest()) {
  return writeDocument('test-1', { ...buildSummaryDocument(userId, test), ...changes });
}

function writeChunk(chunkId: number | string, data: object = { events: '[]' }) {
  return writeDocument(`test-1/chunks/${chunkId}`, data);
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

beforeEach(() => {
  userId = crypto.randomUUID();
});

afterAll(() => environment.cleanup());

describe('a new test', () => {
  it.each([
    ['the longest name in emoji', { name: '🏠'.repeat(MAX_NAME_LENGTH) }],
    ['an updatedAt far ahead of the server', { updatedAt: Date.UTC(2100, 0, 1) }],
  ])('is allowed with %s', (_, changes) => assertSucceeds(writeTest(changes)));

  it.each([
    ['a userId that differs from the path', { userId: 'other-user' }],
    ['an id that differs from the path', { id: 'test-2' }],
    ['a role', { role: 'admin' }],
    ['a plan', { plan: 'paid' }],
    ['a forged serverUpdatedAt', { serverUpdatedAt: new Date(Date.UTC(2100, 0, 1)) }],
    ['a name that is too long', { name: '🏠'.repeat(MAX_NAME_LENGTH + 1) }],
    ['the status running', { status: 'running' }],
    ['a newer schemaVersion', { schemaVersion: 2 }],
  ])('is refused with %s', (_, changes) => assertFails(writeTest(changes)));

  it('stays within the expression limit when each field takes its longest check', () => {
    const details = buildTransferDetails({ loadedLatencyMs: null, loadedRouterRttMs: null });
    const speedResult = buildSpeedResult({
      udpTargetMbps: 50,
      downMbps: null,
      upMbps: null,
      latencyMs: null,
      jitterMs: null,
      routerRttMs: null,
      download: details,
      upload: details,
    });
    return assertSucceeds(writeTest({ name: 'Desk', serverId: 'server-1', speedResult }));
  });

  it('is refused with an id that is not a valid file name', () =>
    assertFails(writeDocument('a.b', { ...buildSummaryDocument(userId), id: 'a.b' })));
});

describe('an update', () => {
  beforeEach(() => writeTest({ updatedAt: 1000 }));

  it('is allowed with a later updatedAt', () => assertSucceeds(writeTest({ updatedAt: 1001 })));

  it.each([
    ['a stale updatedAt', { updatedAt: 999 }],
    ['an equal updatedAt', { updatedAt: 1000 }],
    ['a role', { updatedAt: 1001, role: 'admin' }],
    ['a forged serverUpdatedAt', { updatedAt: 1001, serverUpdatedAt: new Date(0) }],
  ])('is refused with %s', (_, changes) => assertFails(writeTest(changes)));

  it('is allowed for a tombstone with an equal updatedAt', () =>
    assertSucceeds(writeTest({ updatedAt: 1000 }, TOMBSTONE)));

  it('is refused for a tombstone with a stale updatedAt', () =>
    assertFails(writeTest({ updatedAt: 999 }, TOMBSTONE)));
});

describe('a tombstone', () => {
  it('is allowed without content', () => assertSucceeds(writeTest({}, TOMBSTONE)));

  it.each([
    ['a name', { name: 'Kitchen' }],
    ['a network name', { carrierOrSsid: 'Home' }],
    ['a result', { speedResult: buildSpeedResult() }],
    ['chunks', { chunkCount: 1 }],
  ])('is refused with %s', (_, changes) => assertFails(writeTest(changes, TOMBSTONE)));
});

describe('a chunk', () => {
  it('is allowed at the size limit', () =>
    assertSucceeds(writeChunk(0, { events: 'x'.repeat(MAX_CHUNK_LENGTH) })));

  it('is refused when oversized', () =>
    assertFails(writeChunk(0, { events: 'x'.repeat(MAX_CHUNK_LENGTH + 1) })));

  it('is allowed at the last index', () => assertSucceeds(writeChunk(MAX_CHUNK_COUNT - 1)));

  it.each([MAX_CHUNK_COUNT, '-1', '01', 'first'])('is refused with the ID %s', (chunkId) =>
    assertFails(writeChunk(chunkId)),
  );

  it('is refused with another key', () => assertFails(writeChunk(0, { events: '', plan: 'paid' })));

  it('is refused when events is not a string', () => assertFails(writeChunk(0, { events: [] })));
});
