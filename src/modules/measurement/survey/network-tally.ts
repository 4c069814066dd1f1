import type { NetworkType } from '@/modules/model/network';
import { filterEvents } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import type { RunSnapshot } from './run-snapshots';

type SampledNetwork = Pick<Test, 'networkType' | 'carrierOrSsid'>;

/** Finds the network that carried most samples. A drive often starts on the Wi-Fi at home. */
type NetworkTally = {
  addSample: (network: SampledNetwork) => void;
  getMainNetwork: () => SampledNetwork;
};

export function createNetworkTally({ test, events }: RunSnapshot): NetworkTally {
  const sampleCounts: Record<NetworkType, number> = { wifi: 0, cellular: 0, other: 0, none: 0 };
  const names: Partial<Record<NetworkType, string | null>> = {
    [test.networkType]: test.carrierOrSsid,
  };
  let mainType = test.networkType;

  function addSample({ networkType, carrierOrSsid }: SampledNetwork): void {
    if (networkType === 'none') return;
    names[networkType] ??= carrierOrSsid;
    sampleCounts[networkType] += 1;
    if (sampleCounts[networkType] > sampleCounts[mainType]) mainType = networkType;
  }

  for (const { networkType } of filterEvents(events, 'sample')) {
    addSample({ networkType, carrierOrSsid: null });
  }

  return {
    addSample,
    getMainNetwork: () => ({ networkType: mainType, carrierOrSsid: names[mainType] ?? null }),
  };
}
