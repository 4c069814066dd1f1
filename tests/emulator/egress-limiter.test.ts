import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import { Firestore } from 'firebase-admin/firestore';

import { DEFAULT_FUNCTION_REGION } from '@/lib/firebase/firebase-settings';
import { createEmulatorFunctionUrlResolver } from '@dev/emulators/emulator-settings';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@dev/endpoints';
import { createRulesEnvironment } from '@tests/support/rules-environment';

import { createClientKey, createEgressLimiter } from '../../functions/src/egress-limiter';

const SEGMENT_BYTES = 1_000_000;
const DAILY_BYTE_LIMIT = 400_000_000;

// The Admin SDK must use the emulator and look for no Google Cloud credentials.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';
const firestore = new Firestore({ projectId: EMULATOR_PROJECT_ID });

afterEach(() => jest.restoreAllMocks());
afterAll(() => firestore.terminate());

/** Each limiter stands for one function instance. */
function createInstances() {
  const collection = firestore.collection(randomUUID());
  const createInstance = () => createEgressLimiter(collection, DAILY_BYTE_LIMIT);
  return { collection, first: createInstance(), second: createInstance() };
}

async function countSegmentsUntilRefused(limiter, clientKey) {
  let segmentCount = 0;
  while ((await limiter.consumeBytes(clientKey, SEGMENT_BYTES)) === null) segmentCount += 1;
  return segmentCount;
}

describe('the egress limiter', () => {
  it('bounds a client to a tenth of the budget across concurrent instances', async () => {
    const { first, second } = createInstances();
    const [firstCount, secondCount] = await Promise.all([
      countSegmentsUntilRefused(first, 'client'),
      countSegmentsUntilRefused(second, 'client'),
    ]);
    expect(firstCount + secondCount).toBe(40);
  });

  it('bounds all clients together across instances', async () => {
    const { first, second } = createInstances();
    let segmentCount = 0;
    for (let index = 0; index < 12; index++) {
      segmentCount += await countSegmentsUntilRefused(
        index % 2 ? first : second,
        `client-${index}`,
      );
    }
    expect(segmentCount).toBe(400);
  });

  it('serves another client after refusing one', async () => {
    const { first } = createInstances();
    await countSegmentsUntilRefused(first, 'client');
    expect(await first.consumeBytes('other-client', SEGMENT_BYTES)).toBeNull();
  });

  it('reports a refusal on an instance that still has reserved bytes', async () => {
    const { first, second } = createInstances();
    await second.consumeBytes('client', SEGMENT_BYTES);
    await countSegmentsUntilRefused(first, 'client');
    expect(await second.findRefusal('client')).toBeGreaterThan(Date.now());
  });

  it('repeats a refusal without a transaction', async () => {
    const { first } = createInstances();
    await countSegmentsUntilRefused(first, 'client');
    const runTransaction = jest.spyOn(firestore, 'runTransaction');
    await first.consumeBytes('client', SEGMENT_BYTES);
    expect(runTransaction).not.toHaveBeenCalled();
  });

  it('refuses until a day after the first request', async () => {
    const { first } = createInstances();
    await countSegmentsUntilRefused(first, 'client');
    const refusedUntilMs = await first.consumeBytes('client', SEGMENT_BYTES);
    expect((refusedUntilMs! - Date.now()) / 3_600_000).toBeCloseTo(24, 1);
  });

  it('serves the client again once its counter has expired', async () => {
    const { collection, first, second } = createInstances();
    await countSegmentsUntilRefused(first, 'client');
    await collection.doc('client').update({ expiresAt: new Date(0) });
    expect(await countSegmentsUntilRefused(second, 'client')).toBe(40);
  });

  it('allows nothing while Firestore fails', async () => {
    jest.spyOn(firestore, 'runTransaction').mockRejectedValue(new Error('UNAVAILABLE'));
    await expect(createInstances().first.consumeBytes('client', 1)).rejects.toThrow('UNAVAILABLE');
  });
});

describe('serveVideoStream', () => {
  it.each([
    ['GET', '0.m4s'],
    ['HEAD', 'playlist.m3u8'],
  ])('answers %s %s with 429 after a client used its budget', async (method, fileName) => {
    const address = '192.0.2.1';
    await firestore
      .doc(`videoEgress/${createClientKey(address)}`)
      .set({ points: 8_333_333_333, expiresAt: new Date(Date.now() + 60_000) });

    const streamUrl = createEmulatorFunctionUrlResolver(LOOPBACK_HOST)(
      DEFAULT_FUNCTION_REGION,
      'serveVideoStream',
    );
    const headers = { 'X-Forwarded-For': address };
    const response = await fetch(`${streamUrl}/stream-1/${fileName}`, { method, headers });

    expect(response.status).toBe(429);
  });

  it('has counters that no user can write', async () => {
    const environment = await createRulesEnvironment();
    const database = environment.authenticatedContext('user').firestore();
    await assertFails(database.doc('videoEgress/total').set({ points: 0 }));
    await environment.cleanup();
  });
});
