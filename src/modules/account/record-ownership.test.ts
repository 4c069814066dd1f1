import { launchApp } from '@/modules/app/stores';
import { saveSiteChoice, suggestSiteChoice } from '@/modules/sites/site-choice';
import { createSiteResolver } from '@/modules/sites/site-groups';
import { createUniqueCredentials } from '@dev/emulators/test-login';
import { buildTest } from '@dev/sample-data/record-builders';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';
import { launchSurveyPhone } from '@tests/support/survey-phone';

/** `user-1` owns the test `walk`, and a site with a floor on the Wi-Fi `Home`. `user-2` is signed in. */
async function launchAsSecondAccount() {
  const phone = await launchSurveyPhone();
  await launchApp(phone, phone);
  const { createAccount, signOut } = phone.accountStore.getState();
  await createAccount(createUniqueCredentials());
  await jest.advanceTimersByTimeAsync(0);

  const actions = { ...phone.historyStore.getState(), ...phone.siteStore.getState() };
  actions.saveTest(buildTest({ id: 'walk' }));
  const siteId = actions.createSite({ name: 'Mill', wifiNames: ['Home'] }).id;
  const floorId = actions.addFloor(siteId, { name: 'Ground' }).id;
  await signOut();
  await createAccount(createUniqueCredentials());
  return { ...phone, ...actions, siteId, floorId };
}

describe("another account's record", () => {
  it.each([
    ['renameTest', (phone) => phone.renameTest('walk', 'Mine')],
    ['setTestCarrier', (phone) => phone.setTestCarrier('walk', 'Beta')],
    ['moveTests', (phone) => phone.moveTests(['walk'], phone.createSite({ name: 'Mine' }).id)],
    ['deleteSite', (phone) => phone.deleteSite(phone.siteId, { shouldDeleteTests: false })],
    ['addFloor', (phone) => phone.addFloor(phone.siteId, { name: 'Loft' })],
    ['updateFloor', (phone) => phone.updateFloor(phone.floorId, { name: 'Loft' })],
    ['setFloorImage', (phone) => phone.setFloorImage(phone.floorId, null)],
    ['deleteFloor', (phone) => phone.deleteFloor(phone.floorId, { shouldDeleteTests: false })],
  ])('is refused by %s', async (_, editRecord) => {
    const phone = await launchAsSecondAccount();
    expect(() => editRecord(phone)).toThrow('another account');
  });

  it('gets no tombstone from deleteTest', async () => {
    const { deleteTest, historyStore } = await launchAsSecondAccount();
    deleteTest('walk');
    expect(historyStore.getState().testsById.size).toBe(0);
  });
});

describe("another account's site", () => {
  it('is not suggested on its Wi-Fi', async () => {
    const { siteStore } = await launchAsSecondAccount();
    expect(suggestSiteChoice(siteStore.getState(), NETWORK_STATES.wifi).id).toBeNull();
  });

  it("leaves the tests on its Wi-Fi to the active account's site", async () => {
    const { siteStore } = await launchAsSecondAccount();
    saveSiteChoice(siteStore.getState(), { id: null, name: 'Mine' }, NETWORK_STATES.wifi);
    const test = buildTest({ userId: 'user-2', carrierOrSsid: 'Home' });
    expect(createSiteResolver(siteStore.getState().sites)(test).site?.name).toBe('Mine');
  });
});
