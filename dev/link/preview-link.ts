import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/modules/app/services';
import type { NetworkMonitor } from '@/modules/device/device-state';

import { LOOPBACK_HOST } from '../endpoints';
import { DEFAULT_LINK_CONDITIONS, type LinkConditions } from './link-conditions';
import { GATEWAY_ENDPOINT } from './link-ports';
import { createRelaySockets } from './relay-client';
import { RELAY_PORT } from './relay-messages';

export type LinkStore = StoreApi<LinkConditions>;

export type LinkServices = Pick<Services, 'sockets' | 'gatewayLocator'>;

type PreviewLink = LinkServices & { linkStore: LinkStore };

/** Connects the browser preview to the relay. Setting the network type to `none` cuts the link. */
export function createPreviewLink(networkMonitor: NetworkMonitor): PreviewLink {
  const linkStore = createStore<LinkConditions>(() => DEFAULT_LINK_CONDITIONS);
  networkMonitor.subscribe(({ type }) => linkStore.setState({ isOnline: type !== 'none' }));

  return {
    linkStore,
    sockets: createRelaySockets(new WebSocket(`ws://${LOOPBACK_HOST}:${RELAY_PORT}`), linkStore),
    gatewayLocator: {
      getGatewayEndpoints: async () => (linkStore.getState().hasGateway ? [GATEWAY_ENDPOINT] : []),
    },
  };
}
