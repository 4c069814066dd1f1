import { createComparisonKey } from '@/lib/utils/text';
import { mayShareOwner } from '@/modules/account/record-ownership';
import { getCarrierKey, getNetworkName, type TestNetwork } from '@/modules/model/carrier';
import type { NetworkType } from '@/modules/model/network';
import type { Site } from '@/modules/model/site';
import type { Test } from '@/modules/model/test-record';

type TestLocation = Pick<Test, 'siteId' | 'userId'> & TestNetwork;

/** `key` identifies the group across renders and launches, so it can be a route parameter. */
export type SiteGroupIdentity =
  | { kind: 'site'; key: string; site: Site }
  | { kind: 'network'; key: string; networkType: NetworkType; networkName: string | null };

export type SiteGroup<Item = Test> = SiteGroupIdentity & { tests: Item[] };

/** Ignores case, accents and spacing, because users type these names. */
export function hasWifiName(site: Site, wifiName: string): boolean {
  const key = createComparisonKey(wifiName);
  return site.wifiNames.some((name) => createComparisonKey(name) === key);
}

export function getSiteGroupKey(siteId: string): string {
  return `site:${siteId}`;
}

function createSiteIdentity(site: Site): SiteGroupIdentity {
  return { kind: 'site', key: getSiteGroupKey(site.id), site };
}

/**
 * Returns a function that finds a test's group: the site of its `siteId`, else the only site with
 * its Wi-Fi name, else its network. A Wi-Fi name that two sites share identifies neither, and the
 * sites of other accounts do not count.
 */
export function createSiteResolver(
  sites: readonly Site[],
): (test: TestLocation) => SiteGroupIdentity {
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  // Comparing names is slow and most of them repeat.
  const sitesByWifiName = new Map<string, Site[]>();

  function findSiteByWifi({ networkType, carrierOrSsid, userId }: TestLocation): Site | undefined {
    if (networkType !== 'wifi' || carrierOrSsid === null) return undefined;
    const namedSites =
      sitesByWifiName.get(carrierOrSsid) ??
      sites.filter((site) => hasWifiName(site, carrierOrSsid));
    sitesByWifiName.set(carrierOrSsid, namedSites);
    const matches = namedSites.filter((site) => mayShareOwner(site.userId, userId));
    return matches.length === 1 ? matches[0] : undefined;
  }

  return (test) => {
    const { siteId, networkType } = test;
    const site = (siteId === null ? undefined : sitesById.get(siteId)) ?? findSiteByWifi(test);
    if (site !== undefined) return createSiteIdentity(site);
    const networkName = getNetworkName(test);
    const nameKey = networkType === 'cellular' ? getCarrierKey(networkName ?? '') : networkName;
    return {
      kind: 'network',
      key: `${networkType}:${nameKey ?? ''}`,
      networkType,
      networkName,
    };
  };
}

/**
 * Groups `tests` as `createSiteResolver` decides, keeping their order. Groups are in the order of
 * their first test, followed by the sites without tests.
 */
export function groupTestsBySite<Item extends TestLocation>(
  tests: readonly Item[],
  sites: readonly Site[],
): SiteGroup<Item>[] {
  const resolveSite = createSiteResolver(sites);
  const groupsByKey = new Map<string, SiteGroup<Item>>();

  function ensureGroup(identity: SiteGroupIdentity): SiteGroup<Item> {
    const group = groupsByKey.get(identity.key) ?? { ...identity, tests: [] };
    groupsByKey.set(identity.key, group);
    return group;
  }

  for (const test of tests) ensureGroup(resolveSite(test)).tests.push(test);
  for (const site of sites) ensureGroup(createSiteIdentity(site));
  return [...groupsByKey.values()];
}
