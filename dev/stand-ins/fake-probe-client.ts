import { createStore, type StoreApi } from 'zustand/vanilla';

import { runOnAbort } from '@/lib/utils/abort';
import type { Clock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { ProbeClient, ProbeResponse } from '@/modules/network/probe/probe';
import { PROBE_HEADER_NAME, PROBE_REGIONS } from '@/modules/network/probe/probe-service';
import { createSeededRandom } from '@dev/sample-data/seeded-random';

const OTHER_REGION_EXTRA_DELAY_MS = 10;

export type FakeProbeState = {
  delayMs: number;
  /** Each request takes up to this much longer than `delayMs`. */
  jitterMs: number;
  lossPercent: number;
  /** `emulator` sends each request that is not lost to the real `probe` function. */
  response: 'reply' | 'captivePortal' | 'serviceError' | 'emulator';
  nearestRegion: string;
  /** Requests to `nearestRegion` time out, while the other regions work. */
  isNearestRegionDown: boolean;
};

export type FakeProbeClient = ProbeClient & StoreApi<FakeProbeState>;

function createResponse(response: FakeProbeState['response'], durationMs: number): ProbeResponse {
  return {
    status: response === 'serviceError' ? 503 : 200,
    durationMs,
    hasHeader: (name) => response === 'reply' && name === PROBE_HEADER_NAME,
  };
}

export function createFakeProbeClient(clock: Clock, emulatorClient?: ProbeClient): FakeProbeClient {
  const store = createStore<FakeProbeState>(() => ({
    delayMs: 30,
    jitterMs: 0,
    lossPercent: 0,
    response: 'reply',
    nearestRegion: 'europe-west1',
    isNearestRegionDown: false,
  }));
  const getRandom = createSeededRandom(1);

  return {
    ...store,
    sendRequest: async (region, signal) => {
      const { delayMs, jitterMs, lossPercent, response, nearestRegion, isNearestRegionDown } =
        store.getState();
      if (getRandom() * 100 < lossPercent || (isNearestRegionDown && region === nearestRegion)) {
        return new Promise((resolve) => runOnAbort(signal, () => resolve(null)));
      }
      if (response === 'emulator') {
        if (!emulatorClient) throw new Error('response=emulator requires emulatorClient');
        // The emulator starts a process for each region that it serves, so only one is reachable.
        return region === PROBE_REGIONS[0] ? emulatorClient.sendRequest(region, signal) : null;
      }

      const regionDelayMs = region === nearestRegion ? 0 : OTHER_REGION_EXTRA_DELAY_MS + jitterMs;
      const durationMs = delayMs + getRandom() * jitterMs + regionDelayMs;
      await waitForDelay(clock, durationMs, signal);
      return signal.aborted ? null : createResponse(response, durationMs);
    },
  };
}
