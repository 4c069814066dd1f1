import { launchApp } from '@/modules/app/stores';
import { createUniqueCredentials } from '@dev/emulators/test-login';
import { launchSurveyPhone } from '@tests/support/survey-phone';

/** The survey was started by `user-1`, who is still signed in. */
async function launchWithPausedSurvey() {
  const phone = await launchSurveyPhone();
  // Sync waits until every collection has loaded.
  await launchApp(phone, phone);
  const login = createUniqueCredentials();
  await phone.accountStore.getState().createAccount(login);
  await phone.startRecording();
  await jest.advanceTimersByTimeAsync(10_000);
  phone.pauseSurvey();

  async function countCloudTests(userId: string) {
    await phone.syncStore.getState().requestSync();
    expect(phone.syncStore.getState().status).toBe('synced');
    const key = { userId, collectionName: 'tests' };
    return (await phone.syncBackend.listDocuments(key, { serverUpdatedAtUs: 0 }, 10)).length;
  }
  return { ...phone, ...phone.accountStore.getState(), login, countCloudTests };
}

describe('a paused survey', () => {
  it('is not uploaded', async () => {
    const phone = await launchWithPausedSurvey();
    expect(await phone.countCloudTests('user-1')).toBe(0);
  });

  it('becomes local when its account is deleted', async () => {
    const phone = await launchWithPausedSurvey();
    await phone.accountDeletionStore
      .getState()
      .deleteAccount({ ...phone.login, shouldKeepTests: true });
    phone.stopSurvey();
    expect(phone.getTest()).toMatchObject({ status: 'completed', userId: null });
  });
});

describe('a survey that a second account stops', () => {
  async function stopAsSecondAccount() {
    const phone = await launchWithPausedSurvey();
    await phone.signOut();
    await phone.createAccount(createUniqueCredentials());
    phone.stopSurvey();
    return phone;
  }

  it('is not uploaded to the second account', async () => {
    const phone = await stopAsSecondAccount();
    expect(await phone.countCloudTests('user-2')).toBe(0);
  });

  it('is uploaded when the first account signs in again', async () => {
    const phone = await stopAsSecondAccount();
    await phone.signOut();
    await phone.signIn(phone.login);
    expect(await phone.countCloudTests('user-1')).toBe(1);
  });
});

describe('a discarded survey', () => {
  async function discardSurvey() {
    const phone = await launchWithPausedSurvey();
    phone.surveyStore.getState().discardSurvey();
    return phone;
  }

  it('leaves no route on the phone', async () => {
    expect((await discardSurvey()).fileStore.listFileNames('events')).toEqual([]);
  });

  it('leaves nothing in the account', async () => {
    const phone = await discardSurvey();
    expect(await phone.countCloudTests('user-1')).toBe(0);
  });

  it('lets another survey start', async () => {
    const phone = await discardSurvey();
    expect(await phone.startSurvey({ type: 'coverage' })).toBe('started');
  });

  it('is not recovered by the next launch', async () => {
    const { fileStore } = await discardSurvey();
    expect((await launchSurveyPhone(fileStore)).getRun()).toBeNull();
  });
});
