import { BackendError } from '@/lib/utils/backend-error';
import { systemClock } from '@/lib/utils/clock';
import { buildTest } from '@dev/sample-data/record-builders';
import type { FakeCollection } from '@dev/stand-ins/cloud/fake-cloud';
import { launchFakePhonePair } from '@tests/support/fake-phone-pair';
import { buildSamples, launchSyncPhone, type SyncPhone } from '@tests/support/sync-phone';

jest.useFakeTimers();

let phoneA: SyncPhone;
let phoneB: SyncPhone;
let login: { email: string; password: string; userId: string };
let cloudTests: FakeCollection;

/** Lets the passes that were triggered run, without requesting one. */
function runTriggeredPasses(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function uploadSurveyFromPhoneB() {
  phoneB.saveSurvey('walk');
  await runTriggeredPasses();
}

beforeEach(async () => {
  ({ phoneA, phoneB, login, cloudTests } = await launchFakePhonePair({ clock: systemClock }));
});

describe('sync runs', () => {
  it('after sign-in', async () => {
    await phoneA.signOut();
    phoneA.saveSurvey('walk');
    await phoneA.accountStore.getState().signIn(login);
    await runTriggeredPasses();
    expect(phoneA.getTest('walk')?.syncState).toBe('synced');
  });

  it('after a test', async () => {
    await uploadSurveyFromPhoneB();
    expect(phoneB.getTest('walk')?.syncState).toBe('synced');
  });

  it('after an edit', async () => {
    await uploadSurveyFromPhoneB();
    phoneB.renameTest('walk', 'Canal');
    await runTriggeredPasses();
    expect(cloudTests.documentsById.get('walk')?.data).toMatchObject({ name: 'Canal' });
  });

  it('on connect', async () => {
    phoneA.setOnline(false);
    await uploadSurveyFromPhoneB();
    phoneA.setOnline(true);
    await runTriggeredPasses();
    expect(phoneA.getTest('walk')).toBeDefined();
  });

  it('on return to the app', async () => {
    phoneA.services.visibilityMonitor.setState('background');
    await uploadSurveyFromPhoneB();
    phoneA.services.visibilityMonitor.setState('foreground');
    await runTriggeredPasses();
    expect(phoneA.getTest('walk')).toBeDefined();
  });

  it('at launch', async () => {
    await uploadSurveyFromPhoneB();
    const relaunchedPhone = await launchSyncPhone(phoneA.services);
    await runTriggeredPasses();
    expect(relaunchedPhone.getTest('walk')).toBeDefined();
  });

  it('three more times after a failure', async () => {
    const refuseRequest = jest.fn().mockRejectedValue(new BackendError('unreachable'));
    phoneA.interceptRequests(refuseRequest);
    await phoneA.requestSync();
    await runTriggeredPasses(86_400_000);
    expect(refuseRequest).toHaveBeenCalledTimes(4);
  });
});

describe('sync sends no request', () => {
  it.each([
    ['while signed out', () => phoneA.signOut()],
    ['while offline', () => phoneA.setOnline(false)],
    ['during a measurement', () => phoneA.activeRunStore.getState().acquireLock('speed')],
  ])('%s', async (_, blockSync) => {
    const interceptor = jest.fn();
    phoneA.interceptRequests(interceptor);
    await blockSync();
    phoneA.saveSurvey('walk');
    await phoneA.requestSync();
    expect(interceptor).not.toHaveBeenCalled();
  });
});

describe('when a measurement starts during an upload', () => {
  beforeEach(async () => {
    phoneA.interceptRequests(({ method, forwardRequest }) => {
      if (method === 'writeChunk') phoneA.activeRunStore.getState().acquireLock('speed');
      return forwardRequest();
    });
    phoneA.saveSurvey('walk', buildSamples(1001));
    await runTriggeredPasses();
    phoneA.interceptRequests(null);
  });

  it('stops after the chunk in flight', () => {
    expect(cloudTests.chunksById.get('walk')?.size).toBe(1);
  });

  it('reports waiting, not a failure', () => {
    expect(phoneA.syncStore.getState().status).toBe('waitingForTest');
    expect(phoneA.getTest('walk')?.syncState).toBe('pending');
  });

  it('completes the upload when the measurement ends', async () => {
    phoneA.activeRunStore.getState().releaseLock();
    await runTriggeredPasses();
    expect(phoneA.getTest('walk')?.syncState).toBe('synced');
  });
});

describe('adoption', () => {
  it('assigns a test that finishes offline to the signed-in account at once', () => {
    phoneA.setOnline(false);
    phoneA.saveSurvey('walk');
    expect(phoneA.getTest('walk')).toMatchObject({ userId: login.userId, syncState: 'pending' });
  });

  it('skips an unfinished test', async () => {
    phoneA.historyStore.getState().saveTest(buildTest({ id: 'walk', status: 'paused' }));
    await phoneA.requestSync();
    expect(phoneA.getTest('walk')?.userId).toBeNull();
  });

  it('skips a test that was deleted before sign-in', async () => {
    await phoneA.signOut();
    phoneA.saveSurvey('walk');
    phoneA.deleteTest('walk');
    await phoneA.signIn(login);
    expect(cloudTests.documentsById.size).toBe(0);
  });
});
