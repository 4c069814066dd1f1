import type { NetworkMonitor } from '@/modules/device/device-state';
import { hasWifiName } from '@/modules/sites/site-groups';
import { isRecordOfKind, type SiteRecordStore } from '@/modules/sites/site-records';

import type { RunSnapshot } from './run-snapshots';

export type OtherWifiDependencies = {
  networkMonitor: NetworkMonitor;
  siteRecordStore: SiteRecordStore;
};

/** The first three octets of an IPv4 address. */
const SUBNET_PATTERN = /^(\d+\.){3}/;

/**
 * Returns a predicate: whether a run that started on Wi-Fi is now on a Wi-Fi that is neither that one
 * nor one of its site's. A monitor does not move, so without names another subnet is another Wi-Fi.
 */
export function createOtherWifiDetector(
  { networkMonitor, siteRecordStore }: OtherWifiDependencies,
  { test, checkpoint: { request } }: RunSnapshot,
): () => boolean {
  const siteId = 'siteId' in request ? request.siteId : null;
  let initialSubnet = getSubnet();

  function getSubnet(): string | undefined {
    return networkMonitor.getState().ipAddress?.match(SUBNET_PATTERN)?.[0];
  }

  function isSiteWifi(wifiName: string): boolean {
    const site = siteId ? siteRecordStore.getState().recordsById.get(siteId) : undefined;
    return isRecordOfKind(site, 'site') && hasWifiName(site, wifiName);
  }

  return () => {
    const { type, carrierOrSsid: wifiName } = networkMonitor.getState();
    if (test.networkType !== 'wifi' || type !== 'wifi') return false;
    if (wifiName !== null && test.carrierOrSsid !== null) {
      return wifiName !== test.carrierOrSsid && !isSiteWifi(wifiName);
    }
    const subnet = getSubnet();
    initialSubnet ??= subnet;
    return request.type === 'monitor' && subnet !== undefined && subnet !== initialSubnet;
  };
}
