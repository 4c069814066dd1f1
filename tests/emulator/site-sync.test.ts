import { listImageFileIds, readImageFile } from '@/modules/sites/floor-image-files';
import { buildFloorImageInput } from '@dev/sample-data/site-builders';
import { createEmulatorServices } from '@tests/support/emulator-services';
import { launchFakePhonePair } from '@tests/support/fake-phone-pair';
import { launchPhonePair, type SyncPhone, syncPhones } from '@tests/support/sync-phone';

const TWO_CHUNK_BASE64 = 'A'.repeat(150_000) + 'B'.repeat(1000);

const getSiteState = (phone: SyncPhone) => phone.siteStore.getState();
const listImageFiles = (phone: SyncPhone) => listImageFileIds(phone.services.fileStore);

function readImage(phone: SyncPhone) {
  return readImageFile(phone.services.fileStore, getSiteState(phone).floors[0]!.image!);
}

describe.each([
  ['the fake cloud', () => launchFakePhonePair()],
  ['Firestore', () => launchPhonePair(createEmulatorServices)],
])('a site on two phones with %s', (_, launchPair) => {
  let phoneA: SyncPhone;
  let phoneB: SyncPhone;
  let login: Awaited<ReturnType<SyncPhone['createAccount']>>;
  let siteId: string;
  let floorId: string;

  function listDocuments() {
    const key = { userId: login.userId, collectionName: 'sites' };
    return phoneB.services.syncBackend.listDocuments(key, { serverUpdatedAtUs: 0 }, 100);
  }

  async function countCloudImageChunks() {
    const key = { userId: login.userId, collectionName: 'sites' };
    const documents = await listDocuments();
    const chunkIndexes = await Promise.all(
      documents.map(({ id }) => phoneB.services.syncBackend.listChunkIndexes({ ...key, id })),
    );
    return chunkIndexes.flat().length;
  }

  function replaceImage(phone: SyncPhone, base64: string) {
    getSiteState(phone).setFloorImage(floorId, buildFloorImageInput({ base64 }));
  }

  /** Both phones end offline, and the clock of phone B is later. */
  beforeEach(async () => {
    ({ phoneA, phoneB, login } = await launchPair());
    const { createSite, addFloor } = getSiteState(phoneA);
    siteId = createSite({ name: 'Home', wifiNames: ['Attic'], contractedDownMbps: 100 }).id;
    const image = buildFloorImageInput({ base64: TWO_CHUNK_BASE64 });
    floorId = addFloor(siteId, { name: 'Ground', routerPosition: { x: 0.5, y: 0 }, image }).id;
    await syncPhones(phoneA, phoneB);
    for (const phone of [phoneA, phoneB]) phone.setOnline(false);
    phoneA.advanceTime(1000);
    phoneB.advanceTime(2000);
  });

  it('arrives with its floor and image', async () => {
    const { sites, floors } = getSiteState(phoneA);
    expect(getSiteState(phoneB)).toMatchObject({ sites, floors });
    expect(await readImage(phoneB)).toBe(TWO_CHUNK_BASE64);
  });

  it('syncs a moved test', async () => {
    phoneA.saveSurvey('walk');
    await syncPhones(phoneA, phoneB);
    getSiteState(phoneB).moveTests(['walk'], siteId);
    await syncPhones(phoneB, phoneA);
    expect(phoneA.getTest('walk')).toMatchObject({ siteId });
  });

  it('keeps a replaced image when the other phone renames the floor later', async () => {
    replaceImage(phoneA, 'CCCC');
    getSiteState(phoneB).updateFloor(floorId, { name: 'Shop' });
    await syncPhones(phoneA, phoneB, phoneA);
    expect(getSiteState(phoneA).floors[0]?.name).toBe('Shop');
    expect(await readImage(phoneB)).toBe('CCCC');
  });

  it('keeps only the later of two replacement images', async () => {
    replaceImage(phoneA, 'CCCC');
    replaceImage(phoneB, 'DDDD');
    await syncPhones(phoneA, phoneB, phoneA);
    expect(await readImage(phoneA)).toBe('DDDD');
    expect([listImageFiles(phoneA).length, listImageFiles(phoneB).length]).toEqual([1, 1]);
    expect(await countCloudImageChunks()).toBe(1);
  });

  it('deletes a floor that the other phone added to a deleted site', async () => {
    getSiteState(phoneA).deleteSite(siteId, { shouldDeleteTests: false });
    getSiteState(phoneB).addFloor(siteId, { name: 'Loft', image: buildFloorImageInput() });
    await syncPhones(phoneB, phoneA, phoneB);
    expect([...listImageFiles(phoneA), ...listImageFiles(phoneB)]).toEqual([]);
    expect(await countCloudImageChunks()).toBe(0);
    expect(JSON.stringify(await listDocuments())).not.toContain('Loft');
  });

  it('keeps the new floor of a deleted site that a later edit restores', async () => {
    getSiteState(phoneA).deleteSite(siteId, { shouldDeleteTests: false });
    getSiteState(phoneB).updateSite(siteId, { name: 'Old mill' });
    getSiteState(phoneB).addFloor(siteId, { name: 'Loft' });
    await syncPhones(phoneB, phoneA, phoneB);
    expect(getSiteState(phoneA).floors).toMatchObject([{ name: 'Loft' }]);
  });

  it('returns at sign-in after it was removed from one phone', async () => {
    await phoneB.signOut();
    getSiteState(phoneB).removeSite(siteId);
    expect(listImageFiles(phoneB)).toEqual([]);
    phoneB.setOnline(true);
    await phoneB.signIn(login);
    expect(await readImage(phoneB)).toBe(TWO_CHUNK_BASE64);
  });

  it('is deleted with the account', async () => {
    phoneA.setOnline(true);
    await phoneA.accountDeletionStore
      .getState()
      .deleteAccount({ ...login, shouldKeepTests: false });
    const paths = [...phoneA.services.fileStore.textsByPath.keys()];
    expect(paths.filter((path) => /^(site|floor)/.test(path))).toEqual([]);
    expect(await listDocuments()).toEqual([]);
  });

  it('moves to a new account when kept after account deletion', async () => {
    phoneA.setOnline(true);
    await phoneA.accountDeletionStore.getState().deleteAccount({ ...login, shouldKeepTests: true });
    const { userId } = await phoneA.createAccount();
    expect(getSiteState(phoneA).floors[0]?.image).toMatchObject({ userId, syncState: 'synced' });
  });
});
