import { type ChildProcess, spawn } from 'node:child_process';

import type { Endpoint } from '@/modules/network/sockets/sockets';

/**
 * Starts `iperf3 --server` and resolves once it listens. It ends with this process at the latest.
 * `commandPrefix` can put it in a network namespace.
 */
export function spawnIperf3Server(
  { host, port }: Endpoint,
  commandPrefix: readonly string[] = [],
): Promise<ChildProcess> {
  const serverCommand = ['iperf3', '--server', '--forceflush', '--bind', host, '--port', `${port}`];
  const server = spawn('env', [...commandPrefix, ...serverCommand]);
  const stopServer = (): boolean => server.kill('SIGKILL');
  process.once('exit', stopServer);

  return new Promise((resolve, reject) => {
    let errorOutput = '';
    server.stderr.on('data', (chunk) => (errorOutput = String(chunk)));
    server.stdout.once('data', () => resolve(server));
    server.once('close', () => {
      process.off('exit', stopServer);
      reject(new Error(`iperf3 did not listen on host=${host} port=${port}: ${errorOutput}`));
    });
  });
}
