import { BackendError } from '@/lib/utils/backend-error';
import { createFakeNetworkMonitor } from '@dev/stand-ins/fake-network-monitor';
import { launchFakePhonePair, launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import {
  buildSamples,
  launchSyncPhone,
  type SyncPhone,
  syncPhones,
  type SyncRequest,
} from '@tests/support/sync-phone';

const THREE_CHUNKS_OF_SAMPLES = buildSamples(1001);

function failAfterRequests(phone: SyncPhone, method: SyncRequest['method'], requestCount: number) {
  let remainingCount = requestCount;
  phone.interceptRequests((request) =>
    request.method === method && remainingCount-- <= 0
      ? Promise.reject(new BackendError('unreachable'))
      : request.forwardRequest(),
  );
}

describe('an upload that stops after two of three chunks', () => {
  it('sends only the third in the next pass', async () => {
    const { phoneA, phoneB } = await launchFakePhonePair();
    const writeChunk = jest.fn();
    failAfterRequests(phoneA, 'writeChunk', 2);
    phoneA.saveSurvey('walk', THREE_CHUNKS_OF_SAMPLES);
    await syncPhones(phoneA);

    phoneA.interceptRequests(({ method, forwardRequest }) => {
      if (method === 'writeChunk') writeChunk();
      return forwardRequest();
    });
    await syncPhones(phoneA, phoneB);

    expect(writeChunk).toHaveBeenCalledTimes(1);
    expect(await phoneB.readEvents('walk')).toEqual(THREE_CHUNKS_OF_SAMPLES);
  });

  it('does not repeat them after the app was killed', async () => {
    const { phoneA, cloudTests } = await launchFakePhonePair();
    await new Promise((resolve) => {
      phoneA.interceptRequests(({ forwardRequest }) =>
        cloudTests.chunksById.get('walk')?.size === 2
          ? new Promise(() => resolve(null))
          : forwardRequest(),
      );
      phoneA.saveSurvey('walk', THREE_CHUNKS_OF_SAMPLES);
    });
    const secondChunk = cloudTests.chunksById.get('walk')!.get(1);

    const networkMonitor = createFakeNetworkMonitor();
    const relaunchedPhone = await launchSyncPhone({ ...phoneA.services, networkMonitor });
    await syncPhones(relaunchedPhone);

    expect(relaunchedPhone.getTest('walk')?.syncState).toBe('synced');
    expect(cloudTests.chunksById.get('walk')!.get(1)).toBe(secondChunk);
  });
});

describe('deleting a survey of 12 MB', () => {
  async function deleteLargeSurvey() {
    const pair = await launchPairWithSyncedTest();
    const chunks = pair.cloudTests.chunksById.get('walk')!;
    for (let index = 0; index < 40; index++) {
      chunks.set(index, { schemaVersion: 2, content: 'x'.repeat(300_000) });
    }
    Object.assign(pair.cloudTests.documentsById.get('walk')!.data as object, { chunkCount: 40 });
    pair.phoneA.setOnline(false);
    pair.phoneA.deleteTest('walk');
    return { ...pair, chunks };
  }

  it('removes every chunk', async () => {
    const { phoneA, chunks } = await deleteLargeSurvey();
    await syncPhones(phoneA);
    expect(chunks.size).toBe(0);
    expect(phoneA.getTest('walk')?.syncState).toBe('synced');
  });

  it('reaches another phone with the first batch', async () => {
    const { phoneA, phoneB } = await deleteLargeSurvey();
    failAfterRequests(phoneA, 'writeDocument', 1);
    await syncPhones(phoneA, phoneB);
    expect(phoneB.getTest('walk')?.deleted).toBe(true);
  });

  it('resumes after a relaunch', async () => {
    const { phoneA, chunks } = await deleteLargeSurvey();
    failAfterRequests(phoneA, 'writeDocument', 1);
    await syncPhones(phoneA);
    expect(chunks.size).toBe(30);

    await syncPhones(await launchSyncPhone(phoneA.services));
    expect(chunks.size).toBe(0);
  });
});

it('restores a test whole when a resumed deletion removes chunks of its interrupted upload', async () => {
  const samples = buildSamples(5501);
  const { phoneA, phoneB } = await launchFakePhonePair();
  phoneA.saveSurvey('walk', samples);
  await syncPhones(phoneA, phoneB);
  failAfterRequests(phoneA, 'writeDocument', 1);
  phoneA.deleteTest('walk');
  await syncPhones(phoneA);
  failAfterRequests(phoneB, 'writeChunk', 5);
  phoneB.advanceTime(1000);
  phoneB.renameTest('walk', 'Canal');
  await syncPhones(phoneB);

  for (const phone of [phoneA, phoneB]) phone.interceptRequests(null);
  await syncPhones(phoneA, phoneB, phoneA);

  expect(await phoneA.readEvents('walk')).toHaveLength(5501);
});
