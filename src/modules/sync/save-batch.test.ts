import { launchFakePhonePair } from '@tests/support/fake-phone-pair';
import { syncPhones } from '@tests/support/sync-phone';

async function launchPairWithUploads(testCount: number) {
  const pair = await launchFakePhonePair();
  for (let index = 0; index < testCount; index++) pair.phoneA.saveSurvey(`test-${index}`);
  await syncPhones(pair.phoneA);
  return pair;
}

it('downloads 400 tests with fewer than 50 updates of History', async () => {
  const { phoneB } = await launchPairWithUploads(400);
  const listener = jest.fn();
  phoneB.historyStore.subscribe(listener);
  await syncPhones(phoneB);
  expect(phoneB.historyStore.getState().testsById.size).toBe(400);
  expect(listener.mock.calls.length).toBeLessThan(50);
});

it('keeps an edit of a test that waits in the batch', async () => {
  const { phoneA, phoneB } = await launchPairWithUploads(30);
  phoneA.interceptRequests(({ id, forwardRequest }) => {
    if (id === 'test-0') phoneA.renameTest('test-1', 'Second name');
    return forwardRequest();
  });
  phoneA.renameTest('test-1', 'First name');
  phoneA.renameTest('test-0', 'Other test');
  await syncPhones(phoneA, phoneB);
  expect(phoneB.getTest('test-1')?.name).toBe('Second name');
});
