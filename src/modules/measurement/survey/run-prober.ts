import type { NetworkMonitor } from '@/modules/device/device-state';
import type { Sample } from '@/modules/model/survey-events';
import {
  createFailedResult,
  type ProbeDependencies,
  type ProbeResult,
  sendProbe,
  warmUpRegion,
} from '@/modules/network/probe/probe';
import { PROBE_REGIONS } from '@/modules/network/probe/probe-service';
import { selectFastestRegion } from '@/modules/network/probe/region-selection';

import { ESTIMATED_PROBE_BYTES } from './drive/data-estimate';
import type { RunContext } from './run-context';

const [FALLBACK_REGION] = PROBE_REGIONS;

export type RunProberDependencies = ProbeDependencies & { networkMonitor: NetworkMonitor };

/** Probes the one region that a run selects and keeps. */
export type RunProber = {
  warmUp: () => Promise<void>;
  /** Resolves to null when the probe must not become a sample. */
  sendSampleProbe: () => Promise<(ProbeResult & Pick<Sample, 'hasBackupReply'>) | null>;
};

export function createRunProber(
  { probeClient, clock, networkMonitor }: RunProberDependencies,
  { getRun, updateRun, signal, countBytes }: RunContext,
): RunProber {
  const probeDependencies: ProbeDependencies = {
    clock,
    probeClient: {
      sendRequest: (region, requestSignal) => {
        if (signal.aborted) return Promise.resolve(null);
        countBytes(ESTIMATED_PROBE_BYTES);
        return probeClient.sendRequest(region, requestSignal);
      },
    },
  };
  let isSelectingRegion = false;

  function isOffline(): boolean {
    return networkMonitor.getState().type === 'none';
  }

  async function selectRegion(): Promise<void> {
    isSelectingRegion = true;
    const probeRegion = await selectFastestRegion(probeDependencies);
    if (!signal.aborted) updateRun({ probeRegion });
    isSelectingRegion = false;
  }

  /**
   * A run that starts in a dead zone has no region. Its failures are recorded, and a reply
   * starts the selection instead, because the fallback region's latency would be misleading.
   */
  async function sendProbeWithoutRegion(): Promise<ProbeResult | null> {
    const result = await sendProbe(probeDependencies, FALLBACK_REGION);
    if (result.probeFailure !== null) return result;
    if (!isSelectingRegion) void selectRegion();
    return null;
  }

  return {
    warmUp: async () => {
      if (isOffline()) return;
      const { probeRegion } = getRun();
      if (probeRegion === null) await selectRegion();
      else await warmUpRegion(probeDependencies, probeRegion);
    },

    sendSampleProbe: () => {
      if (isOffline()) return Promise.resolve(createFailedResult('offline'));
      const { probeRegion } = getRun();
      if (probeRegion === null) return sendProbeWithoutRegion();
      return sendProbe(probeDependencies, probeRegion);
    },
  };
}
