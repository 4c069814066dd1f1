import { buildTest } from '@dev/sample-data/record-builders';
import { buildSite } from '@dev/sample-data/site-builders';

import { createSiteResolver, groupTestsBySite } from './site-groups';

const SITES = [
  buildSite({ id: 'dentist', wifiNames: ['Dr. Lee’s WiFi', 'Guest'] }),
  buildSite({ id: 'bakery', wifiNames: ['Bakery', 'Guest'] }),
];

describe('createSiteResolver', () => {
  it.each([
    [
      'its siteId before its Wi-Fi name',
      { siteId: 'dentist', carrierOrSsid: 'Bakery' },
      'site:dentist',
    ],
    ['its Wi-Fi name', { carrierOrSsid: 'Bakery' }, 'site:bakery'],
    [
      'a Wi-Fi name that was typed differently',
      { carrierOrSsid: "dr. lee's wifi" },
      'site:dentist',
    ],
    [
      'its Wi-Fi name after its site is deleted',
      { siteId: 'deleted', carrierOrSsid: 'Bakery' },
      'site:bakery',
    ],
    ['network when two sites share its Wi-Fi name', { carrierOrSsid: 'Guest' }, 'wifi:Guest'],
    [
      'network when its carrier is named like a Wi-Fi',
      { networkType: 'cellular', carrierOrSsid: 'Bakery' },
      'cellular:bakery',
    ],
    ['network type without a name', { carrierOrSsid: null }, 'wifi:'],
  ] as const)('groups a test by %s', (_, fields, expectedKey) => {
    expect(createSiteResolver(SITES)(buildTest(fields)).key).toBe(expectedKey);
  });
});

describe('groupTestsBySite', () => {
  const tests = [
    buildTest({ id: 'first', carrierOrSsid: 'Bakery' }),
    buildTest({ id: 'second', carrierOrSsid: 'Cafe' }),
    buildTest({ id: 'third', siteId: 'bakery' }),
  ];

  it('keeps the order of the tests in a group', () => {
    expect(groupTestsBySite(tests, SITES)[0]?.tests).toEqual([tests[0], tests[2]]);
  });

  it('lists sites without tests last', () => {
    const keys = groupTestsBySite(tests, SITES).map(({ key }) => key);
    expect(keys).toEqual(['site:bakery', 'wifi:Cafe', 'site:dentist']);
  });
});
