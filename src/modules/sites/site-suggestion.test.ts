import { buildTest } from '@dev/sample-data/record-builders';
import { buildSite } from '@dev/sample-data/site-builders';

import { findSuggestedSite } from './site-suggestion';

const DENTIST = buildSite({ id: 'dentist', wifiNames: ['Dentist', 'Guest'], createdAt: 1 });
const BAKERY = buildSite({ id: 'bakery', wifiNames: ['Bakery', 'Guest'], createdAt: 2 });
const TESTS = [
  buildTest({ siteId: 'dentist', carrierOrSsid: 'Guest', startedAt: 3 }),
  buildTest({ siteId: 'dentist', carrierOrSsid: 'Dentist 5G', startedAt: 4 }),
];

function suggestOnWifi(carrierOrSsid: string | null, sites = [DENTIST, BAKERY]) {
  return findSuggestedSite(sites, TESTS, { type: 'wifi', carrierOrSsid });
}

describe('findSuggestedSite', () => {
  it('returns the site with the Wi-Fi name', () => {
    expect(suggestOnWifi('Bakery')).toBe(BAKERY);
  });

  it('returns the last used of two sites that share the name', () => {
    expect(suggestOnWifi('Guest')).toBe(DENTIST);
  });

  it('returns a site that was tested on the Wi-Fi without listing it', () => {
    expect(suggestOnWifi('Dentist 5G')).toBe(DENTIST);
  });

  it('returns the last used site when the phone hides the name', () => {
    expect(suggestOnWifi(null)).toBe(DENTIST);
  });

  it('returns null on an unfamiliar Wi-Fi', () => {
    expect(suggestOnWifi('Florist')).toBeNull();
  });

  it('returns a site without Wi-Fi names on an unfamiliar Wi-Fi', () => {
    const home = buildSite();
    expect(suggestOnWifi('Florist', [DENTIST, home])).toBe(home);
  });
});
