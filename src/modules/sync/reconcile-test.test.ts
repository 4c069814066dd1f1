import { BackendError } from '@/lib/utils/backend-error';
import { launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { syncPhones } from '@tests/support/sync-phone';

it('deletes the chunks of an interrupted restore that then loses to a tombstone', async () => {
  const { phoneA, phoneB, userData } = await launchPairWithSyncedTest();
  phoneB.deleteTest('walk');
  await syncPhones(phoneB);
  phoneA.interceptRequests(({ method, forwardRequest }) =>
    method === 'writeSummary' ? Promise.reject(new BackendError('unreachable')) : forwardRequest(),
  );
  phoneA.advanceTime(1000);
  phoneA.renameTest('walk', 'Canal');
  await syncPhones(phoneA);
  expect(userData.chunksByTestId.get('walk')?.size).toBe(1);
  Object.assign(userData.summariesByTestId.get('walk')!.data as object, { updatedAt: 9e12 });

  phoneA.interceptRequests(null);
  await syncPhones(phoneA);

  expect(userData.chunksByTestId.get('walk')?.size).toBe(0);
});

describe('when phone A has moved a test from a deleted account to a new one', () => {
  async function moveTestToNewAccount() {
    const { phoneA, phoneB, login } = await launchPairWithSyncedTest();
    await phoneB.signOut();
    await phoneA.accountStore.getState().deleteAccount({ ...login, shouldKeepTests: true });
    return { phoneA, phoneB, newLogin: await phoneA.createAccount() };
  }

  it("gives phone B the new account's version", async () => {
    const { phoneA, phoneB, newLogin } = await moveTestToNewAccount();
    await phoneB.signIn(newLogin);
    expect(phoneB.getTest('walk')).toEqual(phoneA.getTest('walk'));
  });

  it('neither uploads nor replaces an edit that phone B made in the old account', async () => {
    const { phoneA, phoneB, newLogin } = await moveTestToNewAccount();
    phoneB.renameTest('walk', 'Canal');
    await phoneB.signIn(newLogin);
    await syncPhones(phoneA);
    expect([phoneA.getTest('walk')?.name, phoneB.getTest('walk')?.name]).toEqual([null, 'Canal']);
  });
});
