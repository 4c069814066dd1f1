import { launchFakePhonePair, launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { launchSyncPhone, type SyncPhone, syncPhones } from '@tests/support/sync-phone';

/** Runs a pass and returns the number of documents that it lists. */
async function countListedDocuments(phone: SyncPhone) {
  let documentCount = 0;
  phone.interceptRequests(async ({ method, forwardRequest }) => {
    const response = await forwardRequest();
    if (method === 'listDocuments') documentCount += (response as unknown[]).length;
    return response;
  });
  await phone.requestSync();
  return documentCount;
}

describe('listChanges', () => {
  it('pages through tests that share one server timestamp', async () => {
    const { phoneA, phoneB, cloudTests } = await launchFakePhonePair();
    for (let index = 0; index < 101; index++) phoneA.saveSurvey(`walk-${index}`, []);
    await syncPhones(phoneA);
    for (const document of cloudTests.documentsById.values()) document.serverUpdatedAtUs = 1e15;

    await syncPhones(phoneB);

    expect(phoneB.historyStore.getState().testsById.size).toBe(101);
  });

  it("finds a write that commits 59 s behind the cursor, whatever the phone's date does", async () => {
    const { phoneA, phoneB, cloud } = await launchPairWithSyncedTest();
    phoneB.advanceTime(59_000);
    phoneB.setWallTime(Date.UTC(2100, 0, 1));
    await syncPhones(phoneB);

    cloud.serverTimeUs -= 59_000_000;
    phoneA.saveSurvey('late-walk');
    await syncPhones(phoneA, phoneB);

    expect(phoneB.getTest('late-walk')).toBeDefined();
  });

  it('lists nothing once a pass has run a minute after the last change', async () => {
    const { phoneB } = await launchPairWithSyncedTest();
    phoneB.advanceTime(60_001);
    await syncPhones(phoneB);
    expect(await countListedDocuments(phoneB)).toBe(0);
  });

  it('keeps the cursor across a launch', async () => {
    const { phoneB } = await launchPairWithSyncedTest();
    phoneB.advanceTime(60_001);
    await syncPhones(phoneB);
    expect(await countListedDocuments(await launchSyncPhone(phoneB.services))).toBe(0);
  });

  it('counts the time that the app was closed towards that minute', async () => {
    const { phoneB } = await launchPairWithSyncedTest();
    phoneB.advanceTime(60_001);
    const relaunchedPhone = await launchSyncPhone(phoneB.services);
    await syncPhones(relaunchedPhone);
    expect(await countListedDocuments(relaunchedPhone)).toBe(0);
  });

  it('keeps a separate cursor for each account', async () => {
    const { phoneA, phoneB, login } = await launchFakePhonePair();
    await phoneB.signOut();
    phoneA.saveSurvey('walk');
    await syncPhones(phoneA);
    await phoneB.createAccount();
    phoneB.saveSurvey('later-walk');
    await syncPhones(phoneB, phoneB);
    phoneB.advanceTime(60_001);
    await syncPhones(phoneB);

    await phoneB.signOut();
    await phoneB.signIn(login);

    expect(phoneB.getTest('walk')).toBeDefined();
  });
});
