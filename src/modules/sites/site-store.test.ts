import { StorageError } from '@/lib/utils/storage-error';
import { listFinishedTests } from '@/modules/history/finished-tests';
import { buildTest } from '@dev/sample-data/record-builders';
import { buildFloorImageInput } from '@dev/sample-data/site-builders';
import { launchSyncPhone, type SyncPhone } from '@tests/support/sync-phone';

import { listImageFileIds, readFloorImageUri, writeImageFile } from './floor-image-files';

let phone: SyncPhone;
let siteId: string;
let floorId: string;

const getState = () => phone.siteStore.getState();
const countImageFiles = () => listImageFileIds(phone.services.fileStore).length;
const readImageUri = () =>
  readFloorImageUri(phone.services.fileStore, getState().floors[0]!.image!);

beforeEach(async () => {
  phone = await launchSyncPhone();
  siteId = getState().createSite({ name: 'Home', wifiNames: ['Attic'] }).id;
  floorId = getState().addFloor(siteId, { name: 'Ground', image: buildFloorImageInput() }).id;
});

it('has the same sites and floors after a relaunch', async () => {
  getState().updateSite(siteId, { name: 'São João 客厅', contractedDownMbps: 100 });
  getState().updateFloor(floorId, { routerPosition: { x: 0.2, y: 1 } });
  const { sites, floors } = getState();
  phone = await launchSyncPhone(phone.services);
  expect(getState()).toMatchObject({ sites, floors });
});

describe('updateSite', () => {
  it('keeps the other fields', () => {
    getState().updateSite(siteId, { name: ' Old  mill ' });
    expect(getState().sites).toMatchObject([{ name: 'Old mill', wifiNames: ['Attic'] }]);
  });

  it('drops empty and repeated Wi-Fi names', () => {
    getState().updateSite(siteId, { wifiNames: ['Attic', ' ', 'attic ', 'Garden'] });
    expect(getState().sites[0]?.wifiNames).toEqual(['Attic', 'Garden']);
  });

  it('makes no revision without a change', () => {
    const [site] = getState().sites;
    getState().updateSite(siteId, { name: 'Home' });
    expect(getState().sites[0]).toBe(site);
  });

  it.each([
    [{ name: ' ' }, 'Enter a name'],
    [{ contractedUpMbps: 0 }, 'above 0'],
  ])('refuses %j', (changes, message) => {
    expect(() => getState().updateSite(siteId, changes)).toThrow(message);
  });

  it('refuses the site of another account', async () => {
    await phone.createAccount();
    await phone.signOut();
    await phone.createAccount();
    expect(() => getState().updateSite(siteId, { name: 'Mine' })).toThrow('another account');
  });
});

describe('deleteSite', () => {
  function listDeletedFlags() {
    return ['moved', 'on-wifi', 'elsewhere'].map((testId) => phone.getTest(testId)?.deleted);
  }

  beforeEach(() => {
    phone.historyStore
      .getState()
      .saveTests([
        buildTest({ id: 'moved' }),
        buildTest({ id: 'on-wifi', carrierOrSsid: 'Attic' }),
        buildTest({ id: 'elsewhere' }),
      ]);
    getState().moveTests(['moved'], siteId);
  });

  it("deletes only the site's tests", () => {
    getState().deleteSite(siteId, { shouldDeleteTests: true });
    expect(listDeletedFlags()).toEqual([true, true, false]);
  });

  it('can keep the tests', () => {
    getState().deleteSite(siteId, { shouldDeleteTests: false });
    expect(listDeletedFlags()).toEqual([false, false, false]);
  });

  it('leaves no floor name or image on disk', () => {
    getState().deleteSite(siteId, { shouldDeleteTests: false });
    expect([...phone.services.fileStore.textsByPath.values()].join()).not.toMatch(/Ground|AAAA/);
  });
});

describe('a site that is deleted on a full disk', () => {
  beforeEach(async () => {
    await phone.createAccount();
    phone.setOnline(false);
    phone.services.fileStore.setDiskFull(true);
    getState().deleteSite(siteId, { shouldDeleteTests: true });
  });

  it('frees its image', () => {
    expect(countImageFiles()).toBe(0);
  });

  it('stays deleted while the disk is full', async () => {
    phone = await launchSyncPhone(phone.services);
    expect(getState()).toMatchObject({ status: 'ready', sites: [], floors: [] });
  });

  it('becomes a tombstone to sync once there is space', async () => {
    const { fileStore } = phone.services;
    fileStore.setDiskFull(false);
    await launchSyncPhone(phone.services);
    const tombstone = JSON.parse(fileStore.textsByPath.get(`sites/${siteId}.jsonl`)!);
    expect(tombstone).toMatchObject({ deleted: true, syncState: 'pending' });
    expect(fileStore.listFileNames('sites')).toHaveLength(3);
  });
});

describe("a floor's image", () => {
  it("sets the floor's aspect ratio", () => {
    getState().setFloorImage(floorId, buildFloorImageInput({ aspectRatio: 0.5 }));
    expect(getState().floors[0]?.aspectRatio).toBe(0.5);
  });

  it('is replaced even when the clock was set back', async () => {
    phone.setWallTime(1000);
    getState().setFloorImage(floorId, buildFloorImageInput({ base64: 'BBBB' }));
    expect(await readImageUri()).toBe('data:image/jpeg;base64,BBBB');
    expect(countImageFiles()).toBe(1);
  });

  it.each([
    ['it is removed', () => getState().setFloorImage(floorId, null)],
    ['its floor is deleted', () => getState().deleteFloor(floorId, { shouldDeleteTests: false })],
  ])('leaves no file when %s', (_, removeImage) => {
    removeImage();
    expect(countImageFiles()).toBe(0);
  });

  it('reads as null when its file is truncated', async () => {
    writeImageFile(phone.services.fileStore, getState().floors[0]!.image!.id, 'AA');
    expect(await readImageUri()).toBeNull();
  });

  it('stays when a full disk refuses its replacement', async () => {
    phone.services.fileStore.setDiskFull(true);
    const image = buildFloorImageInput({ base64: 'BBBB' });
    expect(() => getState().setFloorImage(floorId, image)).toThrow(StorageError);
    expect(await readImageUri()).toContain('AAAA');
  });

  it('is refused above 6 MB, along with its new floor', () => {
    const image = buildFloorImageInput({ base64: 'A'.repeat(8_000_004) });
    expect(() => getState().addFloor(siteId, { name: 'Loft', image })).toThrow('up to 6 MB');
    expect(getState().floors).toHaveLength(1);
  });
});

it('deletes at launch an image file whose record a crash lost', async () => {
  writeImageFile(phone.services.fileStore, 'interrupted', 'AAAA');
  await launchSyncPhone(phone.services);
  expect(countImageFiles()).toBe(1);
});

it.each([
  [true, ['other']],
  [false, ['other', 'own']],
])(
  'deleting a floor with shouldDeleteTests=%s leaves the surveys %j',
  (shouldDeleteTests, expectedIds) => {
    phone.historyStore
      .getState()
      .saveTests([
        buildTest({ id: 'other', type: 'floorPlan', floorId: 'other-floor' }),
        buildTest({ id: 'own', type: 'floorPlan', floorId }),
      ]);
    getState().deleteFloor(floorId, { shouldDeleteTests });
    const tests = listFinishedTests(phone.historyStore.getState().testsById);
    expect(tests.map(({ id }) => id).sort()).toEqual(expectedIds);
  },
);
