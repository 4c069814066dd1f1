import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/modules/app/services';
import type { NetworkMonitor } from '@/modules/device/device-state';
import type { Server } from '@/modules/model/server';
import type { Endpoint } from '@/modules/network/sockets/sockets';

import { LOOPBACK_HOST } from '../endpoints';
import { DEFAULT_LINK_CONDITIONS, includesPort, type LinkConditions } from './link-conditions';
import { GATEWAY_ENDPOINT, LINK_PORT_RANGES } from './link-ports';
import { createRelaySockets } from './relay-client';
import { RELAY_PORT } from './relay-messages';

const UNREACHABLE_ENDPOINT = { host: LOOPBACK_HOST, port: LINK_PORT_RANGES.unreachable.first };

export type LinkStore = StoreApi<LinkConditions>;

export type LinkServices = Pick<Services, 'sockets' | 'gatewayLocator'>;

type PreviewLink = LinkServices & { linkStore: LinkStore };

/** Connects the browser preview to the relay. Setting the network type to `none` cuts the link. */
export function createPreviewLink(
  networkMonitor: NetworkMonitor,
  getLanServers: () => Server[],
): PreviewLink {
  const linkStore = createStore<LinkConditions>(() => DEFAULT_LINK_CONDITIONS);
  networkMonitor.subscribe(({ type }) =>
    linkStore.setState({ isOnline: type !== 'none', isWifiWithoutInternet: false }),
  );
  const sockets = createRelaySockets(
    new WebSocket(`ws://${LOOPBACK_HOST}:${RELAY_PORT}`),
    linkStore,
  );

  function isUnreachable(endpoint: Endpoint): boolean {
    const { isInternetDown, isRouterSilent, isWifiWithoutInternet } = linkStore.getState();
    if (endpoint.port === GATEWAY_ENDPOINT.port) return isRouterSilent;
    const isLanEndpoint = getLanServers().some(
      ({ host, portRange }) => host === endpoint.host && includesPort(portRange, endpoint.port),
    );
    return isLanEndpoint ? isWifiWithoutInternet : isInternetDown;
  }

  return {
    linkStore,
    sockets: {
      ...sockets,
      openTcpSocket: (endpoint, timeoutMs, handlers) =>
        sockets.openTcpSocket(
          isUnreachable(endpoint) ? UNREACHABLE_ENDPOINT : endpoint,
          timeoutMs,
          handlers,
        ),
    },
    gatewayLocator: {
      getGatewayEndpoints: async () => (linkStore.getState().hasGateway ? [GATEWAY_ENDPOINT] : []),
    },
  };
}
