import { BackendError } from '@/lib/utils/backend-error';
import { buildTest } from '@dev/sample-data/record-builders';
import { launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { syncPhones } from '@tests/support/sync-phone';

import { resolveConflict } from './reconcile-record';

describe('resolveConflict', () => {
  it.each([
    ['a later local edit', { updatedAt: 2 }, { updatedAt: 1 }, 'local'],
    ['a later remote edit', { updatedAt: 1 }, { updatedAt: 2 }, 'remote'],
    ['an edit after a deletion', { updatedAt: 2 }, { updatedAt: 1, deleted: true }, 'local'],
    ['a local tombstone in a tie', { deleted: true }, {}, 'local'],
    ['a remote tombstone in a tie', {}, { deleted: true }, 'remote'],
    ["the server's edit in a tie", {}, {}, 'remote'],
    ["the server's tombstone in a tie", { deleted: true }, { deleted: true }, 'remote'],
  ])('chooses %s', (_, localFields, remoteFields, expectedName) => {
    const local = { ...buildTest({ name: 'local' }), ...localFields };
    const remote = { ...buildTest({ name: 'remote' }), ...remoteFields };
    expect(resolveConflict(local, remote).name).toBe(expectedName);
  });
});

it('deletes the chunks of an interrupted restore that then loses to a tombstone', async () => {
  const { phoneA, phoneB, cloudTests } = await launchPairWithSyncedTest();
  phoneB.deleteTest('walk');
  await syncPhones(phoneB);
  phoneA.interceptRequests(({ method, forwardRequest }) =>
    method === 'writeDocument' ? Promise.reject(new BackendError('unreachable')) : forwardRequest(),
  );
  phoneA.advanceTime(1000);
  phoneA.renameTest('walk', 'Canal');
  await syncPhones(phoneA);
  expect(cloudTests.chunksById.get('walk')?.size).toBe(1);
  Object.assign(cloudTests.documentsById.get('walk')!.data as object, { updatedAt: 9e12 });

  phoneA.interceptRequests(null);
  await syncPhones(phoneA);

  expect(cloudTests.chunksById.get('walk')?.size).toBe(0);
});

describe('when phone A has moved a test from a deleted account to a new one', () => {
  async function moveTestToNewAccount() {
    const { phoneA, phoneB, login } = await launchPairWithSyncedTest();
    // Phone B follows the deletion of only the account that it used last.
    await phoneB.signOut();
    await phoneB.createAccount();
    await phoneB.signOut();
    await phoneA.accountDeletionStore.getState().deleteAccount({ ...login, shouldKeepTests: true });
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
