import { BackendError } from '@/lib/utils/backend-error';
import { createStores, launchApp } from '@/modules/app/stores';
import { replaceEventFile } from '@/modules/history/event-files';
import { readImageFile, writeImageFile } from '@/modules/sites/floor-image-files';
import { buildFloorImageInput } from '@dev/sample-data/site-builders';
import { launchFakePhonePair, launchPairWithSyncedTest } from '@tests/support/fake-phone-pair';
import { buildSamples, syncPhones } from '@tests/support/sync-phone';

/** The cloud has three samples of the walk, and the relaunched phone has `sampleCount`. */
async function launchPhoneWithSamples(sampleCount: number) {
  const { phoneA, login } = await launchPairWithSyncedTest();
  const { services, readEvents, setOnline } = phoneA;
  replaceEventFile(services.fileStore, phoneA.getTest('walk'), buildSamples(sampleCount));
  const stores = createStores(services);
  await launchApp(services, stores);
  await new Promise(setImmediate);

  const { signal } = new AbortController();
  return {
    ...services,
    ...stores,
    readEvents,
    setOnline,
    restoreWalk: () => stores.chunkRestorer.restoreChunks('walk', login.userId, signal),
    deleteAccountKeepingTests: () =>
      stores.accountDeletionStore.getState().deleteAccount({ ...login, shouldKeepTests: true }),
  };
}

describe('restoreChunks', () => {
  it('restores the events that the cloud has', async () => {
    const phone = await launchPhoneWithSamples(1);
    expect(await phone.restoreWalk()).toBe(true);
    expect(await phone.readEvents('walk')).toEqual(buildSamples(3));
  });

  it('keeps a file with more events than the cloud', async () => {
    const phone = await launchPhoneWithSamples(4);
    expect(await phone.restoreWalk()).toBe(false);
    expect(await phone.readEvents('walk')).toHaveLength(4);
  });

  it('writes nothing for a test that is deleted during the download', async () => {
    const phone = await launchPhoneWithSamples(1);
    phone.setOnline(false);
    const restoration = phone.restoreWalk();
    phone.historyStore.getState().deleteTest('walk');
    await restoration;
    expect(phone.fileStore.listFileNames('events')).toEqual([]);
  });
});

describe('loading trips', () => {
  it('restores a cut walk', async () => {
    const phone = await launchPhoneWithSamples(1);
    await phone.tripStore.getState().loadTrips();
    expect(await phone.readEvents('walk')).toHaveLength(3);
  });

  it('downloads nothing during a measurement', async () => {
    const phone = await launchPhoneWithSamples(1);
    phone.activeRunStore.getState().acquireLock('drive');
    await phone.tripStore.getState().loadTrips();
    expect(await phone.readEvents('walk')).toHaveLength(1);
  });
});

describe('deleting the account and keeping its records', () => {
  it('first restores a cut test', async () => {
    const phone = await launchPhoneWithSamples(1);
    expect(await phone.deleteAccountKeepingTests()).toEqual({ kind: 'deleted' });
    expect(await phone.readEvents('walk')).toHaveLength(3);
  });

  it('deletes nothing when that fails', async () => {
    const phone = await launchPhoneWithSamples(1);
    jest.spyOn(phone.syncBackend, 'readChunk').mockRejectedValue(new BackendError('unreachable'));
    expect(await phone.deleteAccountKeepingTests()).toMatchObject({ missingTestCount: 1 });
  });

  it('first restores a cut floor image', async () => {
    const phone = await launchPhoneWithSamples(3);
    const { createSite, addFloor } = phone.siteStore.getState();
    const input = buildFloorImageInput();
    const { image } = addFloor(createSite({ name: 'Home' }).id, { name: 'Ground', image: input });
    await phone.syncStore.getState().requestSync();
    writeImageFile(phone.fileStore, image.id, 'AA');

    await phone.deleteAccountKeepingTests();

    expect(await readImageFile(phone.fileStore, image)).toBe(input.base64);
  });
});

it.each([
  [2, true],
  [3, false],
])(
  'an upload of %d of 3 samples has wasUploadedIncomplete=%s',
  async (sampleCount, expectedFlag) => {
    const { phoneA, phoneB } = await launchFakePhonePair();
    phoneA.saveSurvey('walk');
    replaceEventFile(phoneA.services.fileStore, phoneA.getTest('walk'), buildSamples(sampleCount));
    await syncPhones(phoneA, phoneB);
    const flags = [phoneA, phoneB].map((phone) => phone.getTest('walk').wasUploadedIncomplete);
    expect(flags).toEqual([expectedFlag, expectedFlag]);
  },
);
