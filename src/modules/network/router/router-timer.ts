import type { Clock } from '@/lib/utils/clock';
import type { GatewayLocator, NetworkMonitor } from '@/modules/device/device-state';
import { measureRoundTrip } from '@/modules/network/sockets/round-trip';
import type { Endpoint, Sockets } from '@/modules/network/sockets/sockets';

import { findRouter } from './router';

/** A search fails until iOS's Local Network prompt is answered, so it is repeated. */
const SEARCH_RETRY_DELAY_MS = 10_000;

export type RouterTimerDependencies = {
  sockets: Sockets;
  gatewayLocator: GatewayLocator;
  networkMonitor: NetworkMonitor;
  clock: Clock;
};

/**
 * Returns a function that times one round trip to the router. It resolves to null off Wi-Fi and
 * until the router is found; the search runs in the background, so it never delays a sample.
 */
export function createRouterTimer(
  dependencies: RouterTimerDependencies,
  signal: AbortSignal,
): () => Promise<number | null> {
  const { networkMonitor, clock } = dependencies;
  let router: { endpoint: Endpoint; phoneAddress: string | null } | null = null;
  let nextSearchTimeMs = -Infinity;

  async function searchForRouter(phoneAddress: string | null): Promise<void> {
    nextSearchTimeMs = Infinity;
    const endpoint = await findRouter(dependencies, signal);
    router = endpoint && { endpoint, phoneAddress };
    nextSearchTimeMs = clock.getMonotonicTimeMs() + SEARCH_RETRY_DELAY_MS;
  }

  return async () => {
    const { type, ipAddress } = networkMonitor.getState();
    if (type !== 'wifi') return null;
    if (router !== null && router.phoneAddress === ipAddress) {
      return measureRoundTrip(dependencies, router.endpoint, signal);
    }
    if (clock.getMonotonicTimeMs() >= nextSearchTimeMs) void searchForRouter(ipAddress);
    return null;
  };
}
