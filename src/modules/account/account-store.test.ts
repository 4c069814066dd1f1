import { BackendError } from '@/lib/utils/backend-error';
import { systemClock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import { createUniqueCredentials } from '@dev/emulators/test-login';
import { launchFakePhonePair, launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { launchSyncPhone } from '@tests/support/sync-phone';

jest.useFakeTimers();

describe('signIn', () => {
  async function signInWithResponseAfter(delayMs: number, { isCancelled = false } = {}) {
    const { phoneA, login } = await launchFakePhonePair({ clock: systemClock });
    await phoneA.signOut();
    const { accountService } = phoneA.services;
    const { signIn } = accountService;
    accountService.signIn = (...parameters) =>
      waitForDelay(systemClock, delayMs).then(() => signIn(...parameters));

    const controller = new AbortController();
    const result = phoneA.accountStore.getState().signIn(login, controller.signal);
    if (isCancelled) controller.abort();
    await jest.advanceTimersByTimeAsync(delayMs);
    return { failure: await result, account: phoneA.accountStore.getState().account };
  }

  it('succeeds with a response just within 10 s', async () => {
    expect((await signInWithResponseAfter(9_999)).failure).toBeNull();
  });

  it('times out and stays signed out with a response after 10 s', async () => {
    expect(await signInWithResponseAfter(10_001)).toEqual({ failure: 'timeout', account: null });
  });

  it('stays signed out when it is cancelled before the response', async () => {
    expect((await signInWithResponseAfter(5000, { isCancelled: true })).account).toBeNull();
  });

  it('downloads a test again that was removed from the phone while signed out', async () => {
    const { phoneA, login } = await launchPairWithSyncedTest();
    phoneA.advanceTime(120_000);
    await phoneA.requestSync();
    await phoneA.signOut();
    phoneA.historyStore.getState().removeTests(['walk']);
    await phoneA.signIn(login);
    expect(await phoneA.readEvents('walk')).toHaveLength(3);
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

describe('createAccount', () => {
  it('signs in when an earlier attempt succeeded but its response was lost', async () => {
    const { accountStore, services } = await launchSyncPhone();
    const credentials = createUniqueCredentials();
    const { createAccount } = services.accountService;
    await expect(createAccount(credentials, AbortSignal.abort())).rejects.toThrow(BackendError);

    expect(await accountStore.getState().createAccount(credentials)).toBeNull();
    expect(accountStore.getState().account?.email).toBe(credentials.email);
  });

  it('reports an address that has an account with another password', async () => {
    const { phoneA, login } = await launchFakePhonePair();
    await phoneA.signOut();
    const credentials = { ...login, password: 'another-password' };
    expect(await phoneA.accountStore.getState().createAccount(credentials)).toBe('emailInUse');
  });
});

describe('the session after a relaunch', () => {
  it('keeps its email address when the sign-in expired', async () => {
    const { phoneA, login } = await launchFakePhonePair();
    await phoneA.services.accountService.signOut();
    const { accountStore } = await launchSyncPhone(phoneA.services);
    expect(accountStore.getState().session).toMatchObject({ status: 'active', email: login.email });
  });

  it('is not active when the user signed out on a full disk', async () => {
    const { phoneA } = await launchFakePhonePair();
    phoneA.services.fileStore.setDiskFull(true);
    await phoneA.signOut();
    const { accountStore } = await launchSyncPhone(phoneA.services);
    expect(accountStore.getState().session).toBeNull();
  });

  it('has no email address when the user signed out', async () => {
    const { phoneA } = await launchFakePhonePair();
    await phoneA.signOut();
    const { accountStore } = await launchSyncPhone(phoneA.services);
    expect(accountStore.getState().session).toMatchObject({ status: 'signedOut', email: '' });
  });
});
