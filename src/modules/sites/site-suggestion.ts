import type { NetworkState } from '@/modules/model/network';
import type { Site } from '@/modules/model/site';
import type { Test } from '@/modules/model/test-record';

import { hasWifiName } from './site-groups';

/** Creating a site counts as using it. */
function findLastUsedSite(sites: readonly Site[], tests: readonly Test[]): Site | null {
  const usages = sites.map((site) => ({
    site,
    usedAt: tests
      .filter(({ siteId }) => siteId === site.id)
      .reduce((usedAt, { startedAt }) => Math.max(usedAt, startedAt), site.createdAt),
  }));
  return usages.sort((first, second) => first.usedAt - second.usedAt).pop()?.site ?? null;
}

/**
 * Returns the last used site of those that the current network allows. An unfamiliar Wi-Fi name
 * rules out the sites with other names, so a new customer's tests do not join the previous one's.
 */
export function findSuggestedSite(
  sites: readonly Site[],
  tests: readonly Test[],
  network: Pick<NetworkState, 'type' | 'carrierOrSsid'>,
): Site | null {
  const wifiName = network.type === 'wifi' ? network.carrierOrSsid : null;
  if (wifiName === null) return findLastUsedSite(sites, tests);

  const wifiTests = tests.filter(
    ({ networkType, carrierOrSsid }) => networkType === 'wifi' && carrierOrSsid === wifiName,
  );
  const testedSiteIds = new Set(wifiTests.map(({ siteId }) => siteId));
  const wifiSites = sites.filter(
    (site) => hasWifiName(site, wifiName) || testedSiteIds.has(site.id),
  );
  const sitesWithoutWifi = sites.filter(({ wifiNames }) => wifiNames.length === 0);
  return findLastUsedSite(wifiSites, wifiTests) ?? findLastUsedSite(sitesWithoutWifi, tests);
}
