import { BackendError, type BackendErrorReason } from '@/lib/utils/backend-error';
import { systemClock } from '@/lib/utils/clock';
import type { FakeCollection } from '@dev/stand-ins/cloud/fake-cloud';
import { launchFakePhonePair } from '@tests/support/fake-phone-pair';
import {
  buildSamples,
  launchSyncPhone,
  type SyncPhone,
  syncPhones,
} from '@tests/support/sync-phone';

jest.useFakeTimers();

let phoneA: SyncPhone;
let phoneB: SyncPhone;
let cloudTests: FakeCollection;

function failRequestsForTest(phone: SyncPhone, failingTestId: string, reason: BackendErrorReason) {
  phone.interceptRequests(({ id, forwardRequest }) =>
    id === failingTestId ? Promise.reject(new BackendError(reason)) : forwardRequest(),
  );
}

async function uploadThreeSurveys() {
  for (const testId of ['first', 'second', 'third']) phoneA.saveSurvey(testId);
  await syncPhones(phoneA);
}

function listSyncStates(phone: SyncPhone) {
  return ['first', 'second', 'third'].map((testId) => phone.getTest(testId)?.syncState);
}

function changeCloudDocument(testId: string, changes: object) {
  Object.assign(cloudTests.documentsById.get(testId)!.data as object, changes);
}

beforeEach(async () => {
  ({ phoneA, phoneB, cloudTests } = await launchFakePhonePair());
});

describe.each(['permissionDenied', 'unreachable'] as const)('an upload that is %s', (reason) => {
  beforeEach(async () => {
    failRequestsForTest(phoneA, 'second', reason);
    await uploadThreeSurveys();
  });

  it('is marked error without blocking the others', () => {
    expect(listSyncStates(phoneA)).toEqual(['synced', 'error', 'synced']);
  });

  it('is reported', () => {
    expect(phoneA.syncStore.getState()).toMatchObject({ status: 'incomplete', queuedTestCount: 1 });
  });

  it('is logged', () => {
    expect(phoneA.services.logger.entries).toContainEqual({
      message: 'Syncing collection=tests id=second failed',
      error: new BackendError(reason),
    });
  });

  it('is retried', async () => {
    phoneA.interceptRequests(null);
    await syncPhones(phoneA);
    expect(phoneA.getTest('second')?.syncState).toBe('synced');
  });
});

describe('a failed download', () => {
  beforeEach(async () => {
    await uploadThreeSurveys();
    failRequestsForTest(phoneB, 'second', 'unreachable');
    await syncPhones(phoneB);
  });

  it('does not block the others', () => {
    expect(listSyncStates(phoneB)).toEqual(['synced', undefined, 'synced']);
  });

  it('is retried after the cursor has moved past it and the app has restarted', async () => {
    phoneB.advanceTime(120_000);
    await syncPhones(phoneB);
    const relaunchedPhone = await launchSyncPhone(phoneB.services);
    await syncPhones(relaunchedPhone);
    expect(await relaunchedPhone.readEvents('second')).toEqual(buildSamples(3));
  });
});

describe.each([
  ['a newer schema version', () => changeCloudDocument('second', { schemaVersion: 3 })],
  ['an invalid field', () => changeCloudDocument('second', { startedAt: 'noon' })],
  ['invalid content', () => changeCloudDocument('second', { content: '{' })],
  ['an unknown type', () => changeCloudDocument('second', { type: 'satellite' })],
  ['the ID of another test', () => changeCloudDocument('second', { id: 'first' })],
  [
    'an invalid chunk',
    () => cloudTests.chunksById.get('second')!.set(0, { schemaVersion: 2, content: '[1]' }),
  ],
])('a cloud test with %s', (_, damageTest) => {
  it('is counted as unreadable without blocking the others', async () => {
    await uploadThreeSurveys();
    damageTest();
    await syncPhones(phoneB);
    expect(listSyncStates(phoneB)).toEqual(['synced', undefined, 'synced']);
    expect(phoneB.syncStore.getState().unreadableTestCount).toBe(1);
  });
});

describe('a cloud test of a newer schema version', () => {
  beforeEach(async () => {
    await uploadThreeSurveys();
    changeCloudDocument('second', { schemaVersion: 3 });
  });

  it('is not overwritten by a local edit', async () => {
    phoneA.renameTest('second', 'Canal');
    await syncPhones(phoneA);
    expect(cloudTests.documentsById.get('second')?.data).toMatchObject({ name: null });
    expect(phoneA.getTest('second')?.syncState).toBe('error');
  });

  it('is read again after an app update', async () => {
    await syncPhones(phoneB);
    phoneB.advanceTime(120_000);
    await syncPhones(phoneB);

    changeCloudDocument('second', { schemaVersion: 2 });
    const updatedPhone = await launchSyncPhone({ ...phoneB.services, appVersion: '2.0.0' });
    await syncPhones(updatedPhone);

    expect(updatedPhone.getTest('second')).toBeDefined();
  });
});

it('keeps a local test of a newer schema version, and counts its cloud copy as unreadable', async () => {
  await uploadThreeSurveys();
  const newerLine = JSON.stringify({ ...phoneA.getTest('second'), schemaVersion: 3 });
  phoneB.services.fileStore.appendText('index.jsonl', `\n${newerLine}`);

  const relaunchedPhone = await launchSyncPhone(phoneB.services);
  await syncPhones(relaunchedPhone);

  expect(listSyncStates(relaunchedPhone)).toEqual(['synced', undefined, 'synced']);
  expect(relaunchedPhone.syncStore.getState()).toMatchObject({
    status: 'synced',
    unreadableTestCount: 1,
  });
});

describe('a pass', () => {
  it('uploads an edit that is made during the upload', async () => {
    phoneA.interceptRequests(({ method, forwardRequest }) => {
      if (method === 'writeChunk') phoneA.renameTest('walk', 'Canal');
      return forwardRequest();
    });
    phoneA.saveSurvey('walk');
    await syncPhones(phoneA, phoneB);
    expect(phoneB.getTest('walk')?.name).toBe('Canal');
  });

  it('stores the tombstone of a test that is deleted during its download', async () => {
    phoneA.saveSurvey('walk');
    await syncPhones(phoneA);
    phoneB.interceptRequests(async ({ method, forwardRequest }) => {
      if (method === 'readChunk') phoneA.deleteTest('walk');
      await syncPhones(phoneA);
      return forwardRequest();
    });
    await syncPhones(phoneB);
    expect(phoneB.getTest('walk')?.deleted).toBe(true);
  });

  it('marks pending tests error when the server is unreachable', async () => {
    phoneA.interceptRequests(() => Promise.reject(new BackendError('unreachable')));
    await uploadThreeSurveys();
    expect(listSyncStates(phoneA)).toEqual(['error', 'error', 'error']);
  });

  it('ends after two connection errors, and the next one starts with the remaining tests', async () => {
    phoneA.interceptRequests(({ id, forwardRequest }) =>
      id === 'first' || id === 'second'
        ? Promise.reject(new BackendError('unreachable'))
        : forwardRequest(),
    );
    await uploadThreeSurveys();
    expect(phoneA.getTest('third')?.syncState).toBe('error');
    await syncPhones(phoneA);
    expect(phoneA.getTest('third')?.syncState).toBe('synced');
  });

  it('reports an unresponsive server after 30 s', async () => {
    const { phoneA: phone } = await launchFakePhonePair({ clock: systemClock });
    phone.interceptRequests(() => new Promise(() => {}));
    void phone.requestSync();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(phone.syncStore.getState().status).toBe('unreachable');
  });

  it('reports a full disk', async () => {
    await uploadThreeSurveys();
    phoneB.services.fileStore.setDiskFull(true);
    await syncPhones(phoneB);
    expect(phoneB.syncStore.getState().status).toBe('storageError');
  });

  it('does not report a programming error as a full disk', async () => {
    phoneA.interceptRequests(() => Promise.reject(new TypeError('Not a function')));
    await syncPhones(phoneA);
    expect(phoneA.syncStore.getState().status).toBe('internalError');
  });

  it('does not report an unreadable History as a full disk', async () => {
    jest.spyOn(phoneA.services.fileStore, 'readText').mockRejectedValueOnce(new Error('EIO'));
    await phoneA.historyStore.getState().loadHistory();
    await syncPhones(phoneA);
    expect(phoneA.syncStore.getState().status).toBe('loadError');
  });

  it('logs the error that ends it', async () => {
    const error = new TypeError('Not a function');
    phoneA.interceptRequests(() => Promise.reject(error));
    await syncPhones(phoneA);
    expect(phoneA.services.logger.entries).toEqual([{ message: 'The sync pass failed', error }]);
  });

  it('downloads what a full disk refused once there is space', async () => {
    await uploadThreeSurveys();
    phoneB.services.fileStore.setDiskFull(true);
    await syncPhones(phoneB);
    phoneB.services.fileStore.setDiskFull(false);
    await syncPhones(phoneB);
    expect(listSyncStates(phoneB)).toEqual(['synced', 'synced', 'synced']);
  });

  it('updates the last sync time only when every test is synced', async () => {
    phoneA.setWallTime(1000);
    await syncPhones(phoneA);
    phoneA.setWallTime(2000);
    failRequestsForTest(phoneA, 'second', 'permissionDenied');
    await uploadThreeSurveys();
    expect(phoneA.syncStore.getState().lastSyncedAt).toBe(1000);
  });
});
