import { replaceEventFile } from '@/modules/history/event-files';
import { hasMissingEvents } from '@/modules/history/missing-events';
import { launchFakePhonePair, launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { buildSamples, type SyncPhone, syncPhones } from '@tests/support/sync-phone';

import { restoreEvents } from './restore-events';

function restoreWalk({ services, historyStore, getTest }: SyncPhone) {
  const { signal } = new AbortController();
  return restoreEvents(
    { ...services, historyStore, signal, userId: getTest('walk').userId },
    'walk',
  );
}

/** The cloud has three samples of the walk. */
async function launchPhoneWithSamples(sampleCount: number) {
  const { phoneA } = await launchPairWithSyncedTest();
  replaceEventFile(phoneA.services.fileStore, phoneA.getTest('walk'), buildSamples(sampleCount));
  return phoneA;
}

describe('restoreEvents', () => {
  it('restores the events that the cloud has', async () => {
    const phone = await launchPhoneWithSamples(1);
    expect(await restoreWalk(phone)).toBe(true);
    expect(await phone.readEvents('walk')).toEqual(buildSamples(3));
  });

  it('keeps a file with more events than the cloud', async () => {
    const phone = await launchPhoneWithSamples(4);
    expect(await restoreWalk(phone)).toBe(false);
    expect(await phone.readEvents('walk')).toHaveLength(4);
  });

  it('writes nothing for a test that is deleted during the download', async () => {
    const phone = await launchPhoneWithSamples(1);
    phone.setOnline(false);
    const restoration = restoreWalk(phone);
    phone.deleteTest('walk');
    await restoration;
    expect(phone.services.fileStore.listFileNames('events')).toEqual([]);
  });
});

describe('a test that was cut before its upload', () => {
  it('is incomplete on the other phone too', async () => {
    const { phoneA, phoneB } = await launchFakePhonePair();
    phoneA.saveSurvey('walk', buildSamples(29));
    await syncPhones(phoneA, phoneB);
    expect(hasMissingEvents(phoneB.getTest('walk'), await phoneB.readEvents('walk'))).toBe(true);
  });
});
