import { IPv4 } from 'ipaddr.js';
import { NetworkInfo } from 'react-native-network-info';

import type { GatewayLocator } from '@/modules/speed-test/router';

/** DNS comes first, because iOS exempts the network's DNS server from its Local Network prompt. */
const GATEWAY_PORTS = [53, 80, 443];

/** What Android reports on a network without an IPv4 gateway. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

export const deviceGatewayLocator: GatewayLocator = {
  getGatewayEndpoints: async () => {
    const host = await NetworkInfo.getGatewayIPAddress().catch(() => null);
    if (!host || host === UNSPECIFIED_ADDRESS || !IPv4.isValidFourPartDecimal(host)) return [];
    return GATEWAY_PORTS.map((port) => ({ host, port }));
  },
};
