import { BackendError } from '@/lib/utils/backend-error';
import { ensureCollection } from '@dev/stand-ins/cloud/fake-cloud';
import { createFakeCloudServices } from '@dev/stand-ins/cloud/fake-cloud-services';
import { launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { buildSamples, launchSyncPhone, syncPhones } from '@tests/support/sync-phone';

jest.useFakeTimers();

describe('deleteAccount', () => {
  async function launchWithSyncedTest() {
    const { phoneA: phone, phoneB, login, cloudTests } = await launchPairWithSyncedTest();
    const deleteAccount = (changes = {}, signal?: AbortSignal) =>
      phone.accountDeletionStore
        .getState()
        .deleteAccount({ password: login.password, shouldKeepTests: true, ...changes }, signal);
    return { phone, phoneB, login, cloudTests, deleteAccount };
  }

  it('deletes nothing with a wrong password', async () => {
    const { cloudTests, deleteAccount } = await launchWithSyncedTest();
    expect(await deleteAccount({ password: 'wrong' })).toEqual({
      kind: 'failed',
      failure: 'invalidCredentials',
    });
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
    expect(phone.getTest('walk')).toBeUndefined();
    expect(await phone.readEvents('walk')).toEqual([]);
  });

  it('deletes the sync checkpoint', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    await deleteAccount();
    expect(phone.services.fileStore.listFileNames('sync')).toEqual([]);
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
    expect(await deleteAccount()).toEqual({ kind: 'deleted' });
  });

  it('reports a full disk', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    phone.services.fileStore.setDiskFull(true);
    expect(await deleteAccount()).toEqual({ kind: 'failed', failure: 'storageError' });
  });

  it('makes the tests local at the next launch after a full disk', async () => {
    const { phone, deleteAccount } = await launchWithSyncedTest();
    phone.services.fileStore.setDiskFull(true);
    await deleteAccount();
    phone.services.fileStore.setDiskFull(false);
    const relaunchedPhone = await launchSyncPhone(phone.services);
    await jest.advanceTimersByTimeAsync(0);
    expect(relaunchedPhone.getTest('walk')?.userId).toBeNull();
  });

  it('removes a test of a newer release when tests are not kept', async () => {
    const { phone, login } = await launchWithSyncedTest();
    const { fileStore } = phone.services;
    const newerTest = { ...phone.getTest('walk'), schemaVersion: 99 };
    fileStore.appendText('index.jsonl', `\n${JSON.stringify(newerTest)}`);
    const { accountDeletionStore } = await launchSyncPhone(phone.services);

    await accountDeletionStore.getState().deleteAccount({ ...login, shouldKeepTests: false });

    const { historyStore } = await launchSyncPhone(phone.services);
    expect(historyStore.getState().unsupportedTestsById.size).toBe(0);
    expect(fileStore.listFileNames('events')).toEqual([]);
  });

  describe('with two tests that are not downloaded', () => {
    async function launchWithMissingTests({ canDownload }: { canDownload: boolean }) {
      const context = await launchWithSyncedTest();
      for (const id of ['canal', 'park', 'deleted']) context.phoneB.saveSurvey(id);
      context.phoneB.deleteTest('deleted');
      await syncPhones(context.phoneB);
      context.phone.interceptRequests(({ method, forwardRequest }) =>
        method === 'readChunk' && !canDownload
          ? Promise.reject(new BackendError('unreachable'))
          : forwardRequest(),
      );
      return context;
    }

    it('downloads them first', async () => {
      const { phone, deleteAccount } = await launchWithMissingTests({ canDownload: true });
      expect(await deleteAccount()).toEqual({ kind: 'deleted' });
      expect(await phone.readEvents('canal')).toEqual(buildSamples(3));
    });

    it('deletes nothing when their download fails', async () => {
      const { cloudTests, deleteAccount } = await launchWithMissingTests({ canDownload: false });
      expect(await deleteAccount()).toEqual({ kind: 'downloadIncomplete', missingTestCount: 2 });
      expect(cloudTests.documentsById.size).toBe(4);
    });

    it('deletes nothing when they cannot be listed', async () => {
      const { phone, deleteAccount } = await launchWithMissingTests({ canDownload: false });
      phone.interceptRequests(() => Promise.reject(new BackendError('unreachable')));
      expect(await deleteAccount()).toEqual({ kind: 'failed', failure: 'unreachable' });
    });

    it('deletes them once their loss is confirmed', async () => {
      const { deleteAccount } = await launchWithMissingTests({ canDownload: false });
      expect(await deleteAccount({ isLossConfirmed: true })).toEqual({ kind: 'deleted' });
    });

    it('deletes nothing when it is cancelled during the download', async () => {
      const { phone, cloudTests, deleteAccount } = await launchWithMissingTests({
        canDownload: true,
      });
      const controller = new AbortController();
      phone.historyStore.subscribe(() => controller.abort());
      expect(await deleteAccount({}, controller.signal)).toEqual({ kind: 'cancelled' });
      expect(cloudTests.documentsById.size).toBe(4);
    });
  });
});

describe('when another phone has deleted the account', () => {
  async function launchAfterDeletion() {
    const pair = await launchPairWithSyncedTest();
    pair.phoneB.setOnline(false);
    await pair.phoneA.accountDeletionStore
      .getState()
      .deleteAccount({ ...pair.login, shouldKeepTests: false });
    pair.phoneB.saveSurvey('canal');
    return pair;
  }

  it('the next pass makes the tests local', async () => {
    const { phoneB } = await launchAfterDeletion();
    await syncPhones(phoneB);
    await jest.advanceTimersByTimeAsync(0);
    expect([phoneB.getTest('walk')?.userId, phoneB.getTest('canal')?.userId]).toEqual([null, null]);
  });

  it('a launch whose sign-in has ended reports the deletion', async () => {
    const { phoneB, cloud } = await launchAfterDeletion();
    const { fileStore } = phoneB.services;
    const { accountStore } = await launchSyncPhone({
      ...createFakeCloudServices(cloud),
      fileStore,
    });
    await jest.advanceTimersByTimeAsync(0);
    expect(accountStore.getState().session?.status).toBe('deleted');
  });

  it('a new account receives the tests, also after signing out offline', async () => {
    const { phoneB, cloud } = await launchAfterDeletion();
    await phoneB.signOut();
    phoneB.setOnline(true);
    const { userId } = await phoneB.createAccount();
    const { documentsById } = ensureCollection(cloud.dataByUserId.get(userId)!, 'tests');
    expect([...documentsById.keys()].sort()).toEqual(['canal', 'walk']);
  });
});
