import { createTcpAdapter } from '@/lib/device/tcp-adapter';
import { createUdpAdapter } from '@/lib/device/udp-adapter';
import type { Services } from '@/modules/app/services';

import { createTargetResolver, type TargetPolicy } from './allowed-targets';
import { GATEWAY_ENDPOINT } from './link-ports';
import { createNodeTcpModule } from './node-tcp-module';
import { createNodeUdpModule } from './node-udp-module';

/** The app's own socket adapters over real sockets in this Node process, with a loopback gateway. */
export function createLoopbackNetworkServices(
  policy?: TargetPolicy,
): Pick<Services, 'sockets' | 'gatewayLocator'> {
  const resolveTarget = createTargetResolver(policy);
  return {
    sockets: {
      ...createTcpAdapter(createNodeTcpModule(resolveTarget)),
      ...createUdpAdapter(createNodeUdpModule(resolveTarget)),
    },
    gatewayLocator: { getGatewayEndpoints: async () => [GATEWAY_ENDPOINT] },
  };
}
