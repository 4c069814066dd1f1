import type { AccountService, Credentials } from '@/modules/account/account-service';
import { createUniqueCredentials } from '@dev/emulators/test-login';
import { createFakeCloudServices } from '@dev/stand-ins/cloud/fake-cloud-services';
import { createEmulatorServices } from '@tests/support/emulator-services';
import { launchSyncPhone, type SyncPhone } from '@tests/support/sync-phone';

const { signal } = new AbortController();
const INVALID_CREDENTIALS = { reason: 'invalidCredentials' };

describe.each([
  ['fake', () => createFakeCloudServices()],
  ['Firebase', createEmulatorServices],
])('the %s account service', (_, createServices) => {
  let phone: SyncPhone;
  let service: AccountService;
  let login: Credentials & { userId: string };

  beforeEach(async () => {
    phone = await launchSyncPhone(createServices());
    service = phone.services.accountService;
    login = await phone.createAccount();
  });

  it('reports no account after sign-out', async () => {
    await service.signOut();
    expect(phone.accountStore.getState().account).toBeNull();
  });

  it('reports the same account after signing in again', async () => {
    await service.signOut();
    await service.signIn(login, signal);
    expect(phone.accountStore.getState().account).toEqual({
      userId: login.userId,
      email: login.email,
    });
  });

  it.each([
    ['a wrong password', { password: 'wrong-password' }],
    ['an unknown address', { email: 'unknown@example.com' }],
  ])('refuses a sign-in with %s', async (_description, changes) => {
    await expect(service.signIn({ ...login, ...changes }, signal)).rejects.toMatchObject(
      INVALID_CREDENTIALS,
    );
  });

  it('stays signed out when the response to an aborted sign-in arrives', async () => {
    await service.signOut();
    await expect(service.signIn(login, AbortSignal.abort())).rejects.toThrow();
    expect(phone.accountStore.getState().account).toBeNull();
  });

  it('refuses a second account for one address', async () => {
    await expect(service.createAccount(login, signal)).rejects.toMatchObject({
      reason: 'emailInUse',
    });
  });

  it('refuses a five-character password', async () => {
    const credentials = { ...createUniqueCredentials(), password: '12345' };
    await expect(service.createAccount(credentials, signal)).rejects.toMatchObject({
      reason: 'weakPassword',
    });
  });

  it('does not reveal that a password reset has an unknown address', async () => {
    await expect(service.sendPasswordReset('unknown@example.com')).resolves.toBeUndefined();
  });

  it('refuses reauthentication with a wrong password', async () => {
    await expect(service.reauthenticate({ ...login, password: 'wrong' })).rejects.toMatchObject(
      INVALID_CREDENTIALS,
    );
  });

  it('reports a new account as not deleted', async () => {
    expect(await service.isAccountDeleted(login.userId)).toBe(false);
  });

  it('reports a deleted account as deleted', async () => {
    await service.deleteAccountData();
    expect(await service.isAccountDeleted(login.userId)).toBe(true);
  });

  it('reports a finished deletion without a sign-in', async () => {
    await service.deleteAccountData();
    await service.signOut();
    expect(await service.isDeletionFinished(login.userId)).toBe(true);
  });

  it('reports no deletion of an existing account without a sign-in', async () => {
    await service.signOut();
    expect(await service.isDeletionFinished(login.userId)).toBe(false);
  });

  it('refuses a sign-in to a deleted account', async () => {
    await service.deleteAccountData();
    await expect(service.signIn(login, signal)).rejects.toMatchObject(INVALID_CREDENTIALS);
  });

  it('accepts a repeated deletion', async () => {
    await service.deleteAccountData();
    await expect(service.deleteAccountData()).resolves.toBeUndefined();
  });
});
