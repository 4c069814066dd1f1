import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { LOOPBACK_HOST } from '@dev/endpoints';
import { spawnIperf3Server } from '@dev/link/iperf3-process';

/** A port that the kernel has just assigned and released, so nothing listens on it. */
export async function findFreePort(host = LOOPBACK_HOST) {
  const listener = createServer().listen(0, host);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts a real iperf3 server on an ephemeral loopback port. */
export async function startIperf3Server(host = LOOPBACK_HOST) {
  const port = await findFreePort(host);
  const serverProcess = await spawnIperf3Server({ host, port });
  const exit = once(serverProcess, 'close');

  return {
    host,
    portRange: { first: port, last: port },
    stop: async () => {
      serverProcess.kill('SIGKILL');
      await exit;
    },
  };
}
