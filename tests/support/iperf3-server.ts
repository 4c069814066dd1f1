import { once } from 'node:events';

import { LOOPBACK_HOST } from '@dev/endpoints';
import { spawnIperf3Server } from '@dev/link/iperf3-process';

import { startTcpListener } from './tcp-listener';

/** Starts a real iperf3 server on an ephemeral loopback port. */
export async function startIperf3Server(host = LOOPBACK_HOST) {
  // iperf3 cannot choose a port itself.
  const { port, portRange, stop: releasePort } = await startTcpListener(undefined, host);
  await releasePort();
  const serverProcess = await spawnIperf3Server({ host, port });
  const exit = once(serverProcess, 'close');

  return {
    host,
    portRange,
    stop: async () => {
      serverProcess.kill('SIGKILL');
      await exit;
    },
  };
}
