import { buildSample, buildTest } from '@dev/sample-data/record-builders';
import { MAX_CHUNK_LENGTH } from '@dev/stand-ins/cloud/fake-rules';
import { launchFakePhonePair } from '@tests/support/fake-phone-pair';
import { syncPhones } from '@tests/support/sync-phone';

import { getTestSyncStatus, serializeChunks } from './test-collection';

const LONGEST_NUMBER = -1.2345678901234567e-100;

describe('serializeChunks', () => {
  it('fits 500 of the longest possible samples in a chunk', () => {
    const fields = Object.entries(buildSample({ probeFailure: 'unexpectedResponse' })).map(
      ([key, value]) => [key, typeof value === 'number' || value === null ? LONGEST_NUMBER : value],
    );
    const samples = Array(500).fill(Object.fromEntries(fields));
    expect(serializeChunks(samples)[0]!.length).toBeLessThan(MAX_CHUNK_LENGTH);
  });
});

describe('a test from a later release', () => {
  const events = [
    { ...buildSample(), band: '6GHz' },
    { kind: 'roam', accessPoint: 'Attic' },
  ];

  /** Phone B downloads the test, and uploads all of it again by renaming it after its deletion. */
  async function uploadFromSecondPhone() {
    const { phoneA, phoneB, cloudTests } = await launchFakePhonePair();
    const test = buildTest({ id: 'speed' });
    const laterFields = {
      siteId: 'home',
      speedResult: { ...test.speedResult, retransmitCount: 7 },
    };
    phoneA.historyStore.getState().saveTest({ ...test, ...laterFields }, events);
    await syncPhones(phoneA, phoneB);
    phoneA.deleteTest('speed');
    await syncPhones(phoneA);
    phoneB.advanceTime(86_400_000);
    phoneB.renameTest('speed', 'Desk');
    await syncPhones(phoneB);
    return cloudTests;
  }

  it('keeps its unknown fields', async () => {
    const { documentsById } = await uploadFromSecondPhone();
    const { content } = documentsById.get('speed')!.data as { content: string };
    expect(JSON.parse(content)).toMatchObject({
      siteId: 'home',
      speedResult: { retransmitCount: 7 },
    });
  });

  it('keeps its unknown event kinds and event fields', async () => {
    const { chunksById } = await uploadFromSecondPhone();
    expect(JSON.parse(chunksById.get('speed')!.get(0)!.content)).toEqual(events);
  });
});

describe('getTestSyncStatus', () => {
  it('returns local for a test without an owner', () => {
    expect(getTestSyncStatus(buildTest(), null)).toBe('local');
  });

  it.each([
    ['pending', 'owner'],
    ['signedOut', null],
    ['otherAccount', 'other-user'],
  ])('returns %s for a pending test when syncingUserId is %s', (expectedStatus, syncingUserId) => {
    const test = buildTest({ userId: 'owner', syncState: 'pending' });
    expect(getTestSyncStatus(test, syncingUserId)).toBe(expectedStatus);
  });
});
