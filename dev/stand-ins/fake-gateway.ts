import type { GatewayLocator } from '@/modules/device/device-state';
import type { Endpoint } from '@/modules/network/sockets/sockets';

import { type FakeHost, type FakeSockets, SILENT_PEER } from './fake-sockets';

const ROUTER_ENDPOINT: Endpoint = { host: 'router.test', port: 53 };

export type FakeGatewayLocator = GatewayLocator & { endpoints: Endpoint[] };

/** Knows no gateway until `addFakeRouter` adds one. */
export function createFakeGatewayLocator(): FakeGatewayLocator {
  const endpoints: Endpoint[] = [];
  return { endpoints, getGatewayEndpoints: async () => endpoints };
}

/** A later change to `router.rttMs`, or to the returned host, applies to the next connect. */
export function addFakeRouter(
  { sockets, gatewayLocator }: { sockets: FakeSockets; gatewayLocator: FakeGatewayLocator },
  router: { rttMs: number },
): FakeHost {
  const host: FakeHost = { getRttMs: () => router.rttMs, acceptTcp: () => SILENT_PEER };
  sockets.hostsByName.set(ROUTER_ENDPOINT.host, host);
  gatewayLocator.endpoints.push(ROUTER_ENDPOINT);
  return host;
}
