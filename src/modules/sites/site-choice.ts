import type { NetworkState } from '@/modules/model/network';
import type { Site } from '@/modules/model/site';
import type { Test } from '@/modules/model/test-record';

import { siteFieldsSchema } from './site-fields';
import { hasWifiName, type SiteGroup } from './site-groups';
import type { SiteState } from './site-store';

const FIRST_SITE_NAME = 'Home';

/** An existing site, or with a null `id`, one that `saveSiteChoice` will create. */
export type SiteChoice = { id: string | null; name: string };

type Network = Pick<NetworkState, 'type' | 'carrierOrSsid'>;

/** A Wi-Fi name that two sites share identifies neither, so an assigned name is left out. */
function listUnassignedWifiNames(sites: readonly Site[], network: Network): string[] {
  const wifiName = network.type === 'wifi' ? network.carrierOrSsid?.trim() : null;
  return wifiName && !sites.some((site) => hasWifiName(site, wifiName)) ? [wifiName] : [];
}

/** Returns the suggested site, or else a new one. Every new site but the first has its Wi-Fi's name. */
export function suggestSiteChoice(state: SiteState, network: NetworkState): SiteChoice {
  const [wifiName] =
    state.listJoinableSites().length === 0 ? [] : listUnassignedWifiNames([], network);
  return state.suggestSite(network) ?? { id: null, name: wifiName ?? FIRST_SITE_NAME };
}

/** Returns the tests that the chosen site will have once `saveSiteChoice` has assigned its Wi-Fi name. */
export function listTestsOfChoice(
  groups: readonly SiteGroup[],
  choice: SiteChoice,
  network: Network,
): Test[] {
  const sites = groups.flatMap((group) => (group.kind === 'site' ? group.site : []));
  const [addedName] = listUnassignedWifiNames(sites, network);
  return groups
    .filter((group) =>
      group.kind === 'site'
        ? group.site.id === choice.id
        : group.networkType === 'wifi' && group.networkName === addedName,
    )
    .flatMap(({ tests }) => tests);
}

/** Creates the site if it is new, assigns it the Wi-Fi name of `network`, and returns its ID. */
export function saveSiteChoice(state: SiteState, choice: SiteChoice, network: Network): string {
  const addedNames = listUnassignedWifiNames(state.listJoinableSites(), network);
  const site = state.sites.find(({ id }) => id === choice.id);
  if (site === undefined) return state.createSite({ name: choice.name, wifiNames: addedNames }).id;

  const wifiNames = siteFieldsSchema.shape.wifiNames.safeParse([...site.wifiNames, ...addedNames]);
  if (wifiNames.success) state.updateSite(site.id, { wifiNames: wifiNames.data });
  return site.id;
}
