import { BackendError } from '@/lib/utils/backend-error';
import { systemClock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import { launchFakePhonePair, launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { buildSamples } from '@tests/support/sync-phone';

jest.useFakeTimers();

describe('signIn', () => {
  async function signInWithResponseAfter(delayMs: number) {
    const { phoneA, login } = await launchFakePhonePair({ clock: systemClock });
    await phoneA.signOut();
    const { accountService } = phoneA.services;
    const { signIn } = accountService;
    accountService.signIn = (...parameters) =>
      waitForDelay(systemClock, delayMs).then(() => signIn(...parameters));

    const result = phoneA.accountStore.getState().signIn(login);
    await jest.advanceTimersByTimeAsync(delayMs);
    return { failure: await result, account: phoneA.accountStore.getState().account };
  }

  it('succeeds with a response just within 10 s', async () => {
    expect((await signInWithResponseAfter(9_999)).failure).toBeNull();
  });

  it('times out and stays signed out with a response after 10 s', async () => {
    expect(await signInWithResponseAfter(10_001)).toEqual({ failure: 'timeout', account: null });
  });

  it('fails at once when offline', async () => {
    const { phoneA, login } = await launchFakePhonePair();
    phoneA.setOnline(false);
    expect(await phoneA.accountStore.getState().signIn(login)).toBe('offline');
  });
});

describe('signOut', () => {
  it('keeps tests with their owner', async () => {
    const { phoneA, login } = await launchFakePhonePair();
    phoneA.saveSurvey('walk');
    await phoneA.signOut();
    expect(phoneA.getTest('walk')).toMatchObject({ userId: login.userId, deleted: false });
  });
});

describe('deleteAccount', () => {
  async function launchWithSyncedTest() {
    const { phoneA: phone, login, cloudTests } = await launchPairWithSyncedTest();
    const deleteAccount = (changes = {}) =>
      phone.accountStore
        .getState()
        .deleteAccount({ password: login.password, shouldKeepTests: true, ...changes });
    return { phone, cloudTests, deleteAccount };
  }

  it('deletes nothing with a wrong password', async () => {
    const { cloudTests, deleteAccount } = await launchWithSyncedTest();
    expect(await deleteAccount({ password: 'wrong' })).toBe('invalidCredentials');
    expect(cloudTests.documentsById.size).toBe(1);
  });

  it('signs out', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    await deleteAccount();
    expect(phone.accountStore.getState().account).toBeNull();
  });

  it('turns kept tests into local tests', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    await deleteAccount();
    expect(phone.getTest('walk')).toMatchObject({ userId: null, syncState: 'local' });
    expect(await phone.readEvents('walk')).toEqual(buildSamples(3));
  });

  it('deletes the tests and their routes when they are not kept', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    await deleteAccount({ shouldKeepTests: false });
    expect(phone.getTest('walk')?.deleted).toBe(true);
    expect(await phone.readEvents('walk')).toEqual([]);
  });

  it('leaves the tests of another account', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    await phone.signOut();
    await phone.createAccount();
    await deleteAccount({ shouldKeepTests: false });
    expect(phone.getTest('walk')).toMatchObject({ userId: 'user-1', deleted: false });
  });

  it('leaves the tests unchanged when the function fails', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    jest
      .spyOn(phone.services.accountService, 'deleteAccountData')
      .mockRejectedValue(new BackendError('unknown'));
    await deleteAccount({ shouldKeepTests: false });
    expect(phone.getTest('walk')).toMatchObject({ syncState: 'synced', deleted: false });
  });

  it('completes a deletion whose response was lost', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    await phone.services.accountService.deleteAccountData();
    expect(await deleteAccount()).toBeNull();
  });

  it('reports a full disk', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    phone.services.fileStore.setDiskFull(true);
    expect(await deleteAccount()).toBe('storageError');
  });
});
