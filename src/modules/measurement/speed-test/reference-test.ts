import { HOUR_MS } from '@/lib/utils/durations';
import type { NetworkState } from '@/modules/model/network';
import type { Server } from '@/modules/model/server';
import type { SpeedTestOptions } from '@/modules/model/speed-result';
import type { SpeedTest } from '@/modules/model/test-record';

/** After this long, a difference between two tests may come from the time of day. */
export const MAX_REFERENCE_INTERVAL_MS = HOUR_MS;

export type ReferenceTestBlocker =
  'expired' | 'serverMissing' | 'notOnWifi' | 'differentWifi' | 'anotherTestActive';

type ReferenceTestContext = {
  servers: readonly Server[];
  network: NetworkState;
  nowMs: number;
  isAnotherTestActive: boolean;
};

type ReferenceTestPlan =
  { blocker: ReferenceTestBlocker } | { blocker: null; server: Server; options: SpeedTestOptions };

/** Returns the server and options that repeat `originalTest`, or why the two would not compare. */
export function planReferenceTest(
  originalTest: SpeedTest,
  { servers, network, nowMs, isAnotherTestActive }: ReferenceTestContext,
): ReferenceTestPlan {
  const { startedAt, serverId, carrierOrSsid: ssid, speedResult } = originalTest;
  const { serverHost, mode, streamCount, durationS, direction, udpTargetMbps } = speedResult;
  const server = servers.find(({ id, host }) => id === serverId && host === serverHost);
  const areSsidsKnown = ssid !== null && network.carrierOrSsid !== null;

  if (nowMs - startedAt > MAX_REFERENCE_INTERVAL_MS) return { blocker: 'expired' };
  if (server === undefined) return { blocker: 'serverMissing' };
  if (network.type !== 'wifi') return { blocker: 'notOnWifi' };
  if (areSsidsKnown && ssid !== network.carrierOrSsid) return { blocker: 'differentWifi' };
  if (isAnotherTestActive) return { blocker: 'anotherTestActive' };
  return {
    blocker: null,
    server,
    options: { mode, streamCount, durationS, direction, udpTargetMbps },
  };
}
