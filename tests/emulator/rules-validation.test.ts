import { inspect } from 'node:util';

import {
  assertFails,
  assertSucceeds,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';

import { networkTypeSchema } from '@/modules/model/network';
import { driveModeSchema } from '@/modules/model/survey-summary';
import {
  createTombstone,
  type TestRecord,
  MAX_NAME_LENGTH,
  TEST_TYPES,
} from '@/modules/model/test-record';
import { MAX_CHUNK_COUNT } from '@/modules/sync/cloud-format';
import { buildSpeedResult, buildTest } from '@dev/sample-data/record-builders';
import {
  MAX_CHUNK_LENGTH,
  MAX_CONTENT_LENGTH,
  MAX_TOMBSTONE_CONTENT_LENGTH,
} from '@dev/stand-ins/cloud/fake-rules';
import {
  buildTestDocument,
  createRulesEnvironment,
  EMPTY_CHUNK,
} from '@tests/support/rules-environment';

const TOMBSTONE = createTombstone(buildTest(), 0);

/** `undefined` omits the field. */
const FIELD_CASES = [
  { name: 'schemaVersion', allowed: [2, 3], refused: [undefined, 1, 2.5, '2'] },
  { name: 'id', allowed: ['test-1'], refused: [undefined, 1] },
  { name: 'updatedAt', allowed: [0, 1.5], refused: [undefined, null, '1'] },
  { name: 'deleted', allowed: [false], refused: [undefined, null, 0] },
  {
    name: 'chunkCount',
    allowed: [0, MAX_CHUNK_COUNT],
    refused: [undefined, -1, 1.5, MAX_CHUNK_COUNT + 1],
  },
  {
    name: 'content',
    allowed: ['x'.repeat(MAX_CONTENT_LENGTH)],
    refused: [undefined, {}, 'x'.repeat(MAX_CONTENT_LENGTH + 1)],
  },
  {
    name: 'type',
    allowed: [...TEST_TYPES, 'futureType', 'x'.repeat(32)],
    refused: [undefined, 1, '', 'a b', 'x'.repeat(33)],
  },
  { name: 'name', allowed: [undefined, null, 'x'.repeat(160)], refused: [1, [], 'x'.repeat(161)] },
  { name: 'startedAt', allowed: [1.5], refused: [undefined, null, '1'] },
  { name: 'endedAt', allowed: [undefined, null, 1.5], refused: ['1'] },
  { name: 'status', allowed: ['completed', 'cancelled', 'failed'], refused: [undefined, 'paused'] },
  { name: 'networkType', allowed: networkTypeSchema.options, refused: [undefined, null, 'text'] },
  {
    name: 'carrierOrSsid',
    allowed: [undefined, null, 'x'.repeat(300)],
    refused: [1, 'x'.repeat(301)],
  },
  { name: 'serverId', allowed: [undefined, null, 'x'.repeat(300)], refused: [1, 'x'.repeat(301)] },
  { name: 'driveMode', allowed: [undefined, null, ...driveModeSchema.options], refused: ['text'] },
  { name: 'bytesUsed', allowed: [0], refused: [undefined, null, '1'] },
];

let environment: RulesTestEnvironment;
let userId: string;

/** Omits the fields of `data` that are undefined. */
function writeDocument(path: string, data: object) {
  const database = environment.authenticatedContext(userId).firestore();
  const fields = Object.entries(data).filter(([, value]) => value !== undefined);
  return database.doc(`users/${userId}/tests/${path}`).set(Object.fromEntries(fields));
}

function writeTest(changes: object, test: TestRecord = buildTest()) {
  return writeDocument('test-1', { ...buildTestDocument(userId, test), ...changes });
}

function writeChunk(chunkId: number | string, changes: object = {}) {
  return writeDocument(`test-1/chunks/${chunkId}`, { ...EMPTY_CHUNK, ...changes });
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
    ['a result outside content', { speedResult: buildSpeedResult() }],
  ])('is refused with %s', (_, changes) => assertFails(writeTest(changes)));

  it('is allowed with result fields that the rules do not name', () => {
    const laterFields = {
      siteId: 'home',
      speedResult: { ...buildSpeedResult(), retransmitCount: 7 },
    };
    return assertSucceeds(writeTest({}, { ...buildTest(), ...laterFields }));
  });

  it('is refused with an id that is not a valid file name', () =>
    assertFails(writeDocument('a.b', { ...buildTestDocument(userId), id: 'a.b' })));
});

describe.each(FIELD_CASES)('the field $name', ({ name, allowed, refused }) => {
  const labelValues = (values: readonly unknown[]) =>
    values.map((value) => [inspect(value, { maxStringLength: 12 }), value]);

  it.each(labelValues(allowed))('is allowed as %s', (_, value) =>
    assertSucceeds(writeTest({ [name]: value })),
  );

  it.each(labelValues(refused))('is refused as %s', (_, value) =>
    assertFails(writeTest({ [name]: value })),
  );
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

describe('a test of schemaVersion 3', () => {
  beforeEach(() => writeTest({ schemaVersion: 3, updatedAt: 1000 }));

  describe.each([
    ['an update', (schemaVersion: number) => writeTest({ schemaVersion, updatedAt: 2000 })],
    ['a tombstone', (schemaVersion: number) => writeTest({ schemaVersion }, TOMBSTONE)],
    ['a chunk', (schemaVersion: number) => writeChunk(0, { schemaVersion })],
  ])('with %s', (_, writeVersion) => {
    it.each([3, 4])('accepts version %i', (version) => assertSucceeds(writeVersion(version)));

    it('refuses version 2', () => assertFails(writeVersion(2)));
  });
});

describe('a tombstone', () => {
  it('is allowed without a name or result', () => assertSucceeds(writeTest({}, TOMBSTONE)));

  it('is allowed at the content limit', () =>
    assertSucceeds(writeTest({ content: 'x'.repeat(MAX_TOMBSTONE_CONTENT_LENGTH) }, TOMBSTONE)));

  it('allows a later request to delete a chunk', async () => {
    await writeChunk(0);
    await writeTest({}, TOMBSTONE);
    const database = environment.authenticatedContext(userId).firestore();
    await assertSucceeds(database.doc(`users/${userId}/tests/test-1/chunks/0`).delete());
  });

  it.each([
    ['a name', { name: 'Kitchen' }],
    ['a network name', { carrierOrSsid: 'Home' }],
    ['a server', { serverId: 'server-1' }],
    ['a drive mode', { driveMode: 'quality' }],
    ['a result', { content: JSON.stringify({ speedResult: buildSpeedResult() }) }],
    ['oversized content', { content: 'x'.repeat(MAX_TOMBSTONE_CONTENT_LENGTH + 1) }],
    ['chunks', { chunkCount: 1 }],
  ])('is refused with %s', (_, changes) => assertFails(writeTest(changes, TOMBSTONE)));
});

describe('a chunk', () => {
  it('is allowed at the size limit', () =>
    assertSucceeds(writeChunk(0, { content: 'x'.repeat(MAX_CHUNK_LENGTH) })));

  it('is refused when oversized', () =>
    assertFails(writeChunk(0, { content: 'x'.repeat(MAX_CHUNK_LENGTH + 1) })));

  it('is allowed at the last index', () => assertSucceeds(writeChunk(MAX_CHUNK_COUNT - 1)));

  it.each([MAX_CHUNK_COUNT, '-1', '01', 'first'])('is refused with the ID %s', (chunkId) =>
    assertFails(writeChunk(chunkId)),
  );

  it.each([undefined, 1, '2'])('is refused with schemaVersion %p', (schemaVersion) =>
    assertFails(writeChunk(0, { schemaVersion })),
  );

  it('cannot replace a chunk of a newer version', async () => {
    await writeChunk(0, { schemaVersion: 3 });
    await assertFails(writeChunk(0));
  });

  it('is refused with another key', () => assertFails(writeChunk(0, { plan: 'paid' })));

  it('is refused when content is not a string', () => assertFails(writeChunk(0, { content: [] })));
});
