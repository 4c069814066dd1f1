import { waitForDelay } from '@/lib/utils/timeouts';
import type { GatewayLocator } from '@/modules/device/device-state';
import { measureRoundTrip } from '@/modules/network/sockets/round-trip';
import type { Endpoint, SocketDependencies } from '@/modules/network/sockets/sockets';

const PORT_TIMEOUT_MS = 1000;
const SEARCH_RETRY_DELAY_MS = 1000;

export type RouterDependencies = SocketDependencies & { gatewayLocator: GatewayLocator };

/**
 * Returns the first gateway port that accepts or refuses a connect. This connect is not timed,
 * because it is the one that raises iOS's Local Network prompt.
 */
export async function findRouter(
  dependencies: RouterDependencies,
  signal: AbortSignal,
): Promise<Endpoint | null> {
  for (const endpoint of await dependencies.gatewayLocator.getGatewayEndpoints()) {
    const roundTripMs = await measureRoundTrip(dependencies, endpoint, signal, PORT_TIMEOUT_MS);
    if (roundTripMs !== null) return endpoint;
  }
  return null;
}

/**
 * Repeats `findRouter` until it succeeds or `signal` aborts, because iOS blocks the router until
 * the user has answered its prompt. Returns a getter for the result.
 */
export function startRouterSearch(
  dependencies: RouterDependencies,
  signal: AbortSignal,
): () => Endpoint | null {
  let router: Endpoint | null = null;

  async function searchRouter(): Promise<void> {
    while (!signal.aborted) {
      router = await findRouter(dependencies, signal);
      if (router !== null) return;
      await waitForDelay(dependencies.clock, SEARCH_RETRY_DELAY_MS, signal);
    }
  }

  void searchRouter();
  return () => router;
}
