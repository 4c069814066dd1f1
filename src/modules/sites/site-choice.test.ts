import { createStores } from '@/modules/app/stores';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';
import { createFakeServices } from '@dev/stand-ins/fake-services';

import { saveSiteChoice, suggestSiteChoice } from './site-choice';

function buildWifi(carrierOrSsid) {
  return { ...NETWORK_STATES.wifi, carrierOrSsid };
}

async function loadSiteStore() {
  const { siteStore } = createStores(createFakeServices());
  await siteStore.getState().loadSites();
  return siteStore;
}

describe('suggestSiteChoice', () => {
  it('names the first site Home', async () => {
    const { getState } = await loadSiteStore();

    expect(suggestSiteChoice(getState(), buildWifi('Box-12'))).toEqual({ id: null, name: 'Home' });
  });

  it('suggests a new site on an unknown Wi-Fi', async () => {
    const { getState } = await loadSiteStore();
    getState().createSite({ name: 'Home', wifiNames: ['Box-12'] });

    expect(suggestSiteChoice(getState(), buildWifi('Clinic'))).toEqual({
      id: null,
      name: 'Clinic',
    });
  });
});

describe('saveSiteChoice', () => {
  it('adds an unassigned Wi-Fi name to the chosen site', async () => {
    const { getState } = await loadSiteStore();
    const site = getState().createSite({ name: 'Home', wifiNames: ['Box'] });

    saveSiteChoice(getState(), site, buildWifi('Box 5G'));

    expect(getState().sites).toMatchObject([{ wifiNames: ['Box', 'Box 5G'] }]);
  });

  it('leaves an assigned Wi-Fi name with its site', async () => {
    const { getState } = await loadSiteStore();
    getState().createSite({ name: 'Bakery', wifiNames: ['Guest'] });

    const siteId = saveSiteChoice(getState(), { id: null, name: 'Clinic' }, buildWifi('Guest'));

    expect(getState().sites.find(({ id }) => id === siteId).wifiNames).toEqual([]);
  });
});
