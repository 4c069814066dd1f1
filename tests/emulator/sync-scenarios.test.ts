import { BackendError } from '@/lib/utils/backend-error';
import { DAY_MS } from '@/lib/utils/durations';
import { createUniqueCredentials } from '@dev/emulators/test-login';
import { START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { createEmulatorServices } from '@tests/support/emulator-services';
import {
  buildSamples,
  launchPhonePair,
  type SyncPhone,
  syncPhones,
  type SyncRequest,
} from '@tests/support/sync-phone';

const TWO_CHUNKS_OF_SAMPLES = buildSamples(501);

let phoneA: SyncPhone;
let phoneB: SyncPhone;
let login: Awaited<ReturnType<SyncPhone['createAccount']>>;

/** Runs `action` just before the phone's next request of `method` reaches the server. */
function runBeforeRequest(phone: SyncPhone, method: SyncRequest['method'], action: () => unknown) {
  phone.interceptRequests(async (request) => {
    if (request.method === method) {
      phone.interceptRequests(null);
      await action();
    }
    return request.forwardRequest();
  });
}

/** The last write reaches the server, but its response and every later request are lost. */
function dropConnectionAfterWrites(phone: SyncPhone, writeCount: number) {
  let remainingWriteCount = writeCount;
  phone.interceptRequests(async ({ method, forwardRequest }) => {
    if (remainingWriteCount > 0) {
      const response = await forwardRequest();
      if (method.startsWith('write')) remainingWriteCount--;
      if (remainingWriteCount > 0) return response;
    }
    throw new BackendError('unreachable');
  });
}

function listCloudChunkIndexes() {
  return phoneB.services.syncBackend.listChunkIndexes({
    userId: login.userId,
    collectionName: 'tests',
    id: 'walk',
  });
}

beforeEach(async () => {
  ({ phoneA, phoneB, login } = await launchPhonePair(createEmulatorServices));
});

it('delivers a test saved offline at 10:00 and uploaded at 10:10 to a phone that synced at 10:05', async () => {
  phoneA.setOnline(false);
  phoneA.setWallTime(Date.UTC(2026, 5, 15, 10, 0));
  phoneA.saveSurvey('walk');

  phoneB.setWallTime(Date.UTC(2026, 5, 15, 10, 5));
  phoneB.saveSurvey('later-walk');
  await syncPhones(phoneB, phoneB);
  phoneB.advanceTime(120_000);
  await syncPhones(phoneB);

  phoneA.setWallTime(Date.UTC(2026, 5, 15, 10, 10));
  await syncPhones(phoneA, phoneB);

  expect(await phoneB.readEvents('walk')).toEqual(buildSamples(3));
});

describe.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])('when the clock of phone A is a day %s', (_, skewMs) => {
  beforeEach(() => phoneA.setWallTime(START_TIMESTAMP + skewMs));

  it('syncs its rename of a test from phone B', async () => {
    phoneB.saveSurvey('walk');
    await syncPhones(phoneB, phoneA);
    phoneA.renameTest('walk', 'Canal');
    await syncPhones(phoneA, phoneB);
    expect(phoneB.getTest('walk')?.name).toBe('Canal');
  });

  it('syncs the deletion of its test by phone B', async () => {
    phoneA.saveSurvey('walk');
    await syncPhones(phoneA, phoneB);
    phoneB.deleteTest('walk');
    await syncPhones(phoneB, phoneA);
    expect(phoneA.getTest('walk')?.deleted).toBe(true);
  });
});

describe.each([
  { step: 'the first chunk', writeCount: 1, publishedEventCount: 0 },
  { step: 'the last chunk', writeCount: 2, publishedEventCount: 0 },
  { step: 'the document', writeCount: 3, publishedEventCount: 501 },
])('when the connection drops after $step', ({ writeCount, publishedEventCount }) => {
  beforeEach(async () => {
    dropConnectionAfterWrites(phoneA, writeCount);
    phoneA.saveSurvey('walk', TWO_CHUNKS_OF_SAMPLES);
    await syncPhones(phoneA);
    expect(phoneA.getTest('walk')?.syncState).toBe('error');
    phoneA.interceptRequests(null);
  });

  it('shows another phone all of the test or none of it', async () => {
    await syncPhones(phoneB);
    expect(phoneB.getTest('walk') !== undefined).toBe(publishedEventCount > 0);
    expect(await phoneB.readEvents('walk')).toHaveLength(publishedEventCount);
  });

  it('completes the upload in the next pass', async () => {
    await syncPhones(phoneA, phoneB);
    expect(phoneA.getTest('walk')?.syncState).toBe('synced');
    expect(await phoneB.readEvents('walk')).toEqual(TWO_CHUNKS_OF_SAMPLES);
  });

  it('leaves no route in the cloud when the test is then deleted', async () => {
    phoneA.deleteTest('walk');
    await syncPhones(phoneA);
    expect(await listCloudChunkIndexes()).toEqual([]);
  });
});

describe.each([
  ['the rename is uploaded first', () => syncPhones(phoneA, phoneB, phoneA)],
  ['the deletion is uploaded first', () => syncPhones(phoneB, phoneA, phoneB)],
  [
    'the deletion commits during the upload of the rename',
    () => {
      runBeforeRequest(phoneA, 'writeDocument', () => syncPhones(phoneB));
      return syncPhones(phoneA, phoneB);
    },
  ],
  [
    'the rename commits during the upload of the deletion',
    () => {
      runBeforeRequest(phoneB, 'writeDocument', () => syncPhones(phoneA));
      return syncPhones(phoneB, phoneA);
    },
  ],
])('when a rename races a deletion and %s', (_, syncBothPhones) => {
  beforeEach(async () => {
    phoneA.saveSurvey('walk');
    await syncPhones(phoneA, phoneB);
    for (const phone of [phoneA, phoneB]) phone.setOnline(false);
  });

  it('restores the test with its route if the rename is later', async () => {
    phoneB.deleteTest('walk');
    phoneA.advanceTime(1000);
    phoneA.renameTest('walk', 'Canal');

    await syncBothPhones();

    expect(phoneB.getTest('walk')).toMatchObject({ name: 'Canal', deleted: false });
    expect(await phoneB.readEvents('walk')).toEqual(buildSamples(3));
  });

  it('deletes the test with its route if the deletion is later', async () => {
    phoneA.renameTest('walk', 'Canal');
    phoneB.advanceTime(1000);
    phoneB.deleteTest('walk');

    await syncBothPhones();

    expect(phoneA.getTest('walk')).toMatchObject({ deleted: true });
    expect(phoneA.getTest('walk')).not.toHaveProperty('name');
    expect(await listCloudChunkIndexes()).toEqual([]);
  });
});

describe('when the account changes during a pass', () => {
  beforeEach(async () => {
    const accountChange = new Promise((resolve) => {
      runBeforeRequest(phoneA, 'writeChunk', async () => {
        await phoneA.signOut();
        resolve(await phoneA.accountStore.getState().createAccount(createUniqueCredentials()));
      });
    });
    phoneA.saveSurvey('walk', TWO_CHUNKS_OF_SAMPLES);
    await accountChange;
    await syncPhones(phoneA);
  });

  it('uploads nothing of the first account to the second', async () => {
    const key = {
      userId: phoneA.accountStore.getState().account!.userId,
      collectionName: 'tests',
      id: 'walk',
    };
    expect(await phoneA.services.syncBackend.readDocument(key)).toBeNull();
    expect(await phoneA.services.syncBackend.listChunkIndexes(key)).toEqual([]);
  });

  it('keeps the test pending for the first account', () => {
    expect(phoneA.getTest('walk')).toMatchObject({ userId: login.userId, syncState: 'pending' });
  });

  it('uploads the test when the first account signs in again', async () => {
    await phoneA.signOut();
    await phoneA.signIn(login);
    await syncPhones(phoneB);
    expect(await phoneB.readEvents('walk')).toEqual(TWO_CHUNKS_OF_SAMPLES);
  });
});
