import { launchFakePhonePair } from '@tests/support/fake-phone-pair';
import { type SyncPhone, syncPhones } from '@tests/support/sync-phone';

let phoneA: SyncPhone;
let phoneB: SyncPhone;

/** Returns the progress at each chunk transfer of one pass. */
async function recordProgress(phone: SyncPhone) {
  const texts: string[] = [];
  phone.interceptRequests(({ method, forwardRequest }) => {
    const progress = phone.syncStore.getState().testProgress;
    if (method.endsWith('Chunk')) texts.push(`${progress?.syncedCount}/${progress?.totalCount}`);
    return forwardRequest();
  });
  await syncPhones(phone);
  return texts;
}

beforeEach(async () => {
  ({ phoneA, phoneB } = await launchFakePhonePair());
  phoneA.setOnline(false);
  for (const testId of ['first', 'second', 'third']) phoneA.saveSurvey(testId);
});

describe('testProgress', () => {
  it('counts uploads', async () => {
    expect(await recordProgress(phoneA)).toEqual(['0/3', '1/3', '2/3']);
  });

  it('counts downloads without tombstones', async () => {
    phoneA.deleteTest('second');
    await syncPhones(phoneA);
    expect(await recordProgress(phoneB)).toEqual(['0/2', '1/2']);
  });

  it('continues after an interruption', async () => {
    phoneA.interceptRequests(({ id, forwardRequest }) => {
      if (id === 'third') phoneA.setOnline(false);
      return forwardRequest();
    });
    await syncPhones(phoneA);
    expect(await recordProgress(phoneA)).toEqual(['2/3']);
  });

  it('is null after the pass', async () => {
    await syncPhones(phoneA);
    expect(phoneA.syncStore.getState().testProgress).toBeNull();
  });
});
