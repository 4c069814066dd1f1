// Starts the network that the browser preview measures: loopback servers and the socket relay.
import { createServer } from 'node:net';

import type { PortRange } from '@/modules/model/server';
import { listPorts } from '@/modules/network/iperf3/ports';
import { STATES } from '@/modules/network/iperf3/protocol';

import { LOOPBACK_HOST } from '../endpoints';
import { requireExecutable } from './prerequisites';
import { spawnIperf3Server } from '../link/iperf3-process';
import { LINK_PORT_RANGES } from '../link/link-ports';
import { RELAY_PORT } from '../link/relay-messages';
import { startRelayServer } from '../link/relay-server';

function startFixedReplyServer({ first: port }: PortRange, reply: string | Uint8Array): void {
  createServer((socket) => {
    socket.on('error', () => socket.destroy());
    socket.resume().end(reply);
  }).listen(port, LOOPBACK_HOST);
}

async function startLink(): Promise<void> {
  const { working, udpBlocked, busy, notIperf3 } = LINK_PORT_RANGES;
  const ports = [...working, udpBlocked].flatMap((range) => listPorts(range));
  await Promise.all(ports.map((port) => spawnIperf3Server({ host: LOOPBACK_HOST, port })));
  startFixedReplyServer(busy, Uint8Array.of(STATES.ACCESS_DENIED));
  startFixedReplyServer(notIperf3, 'HTTP/1.1 400 Bad Request\r\n\r\n');
  await startRelayServer(RELAY_PORT);
  console.log(`Socket relay on port ${RELAY_PORT}; iperf3 on ports ${ports.join(', ')}`);
}

requireExecutable('iperf3');
// Exiting normally runs the handlers that stop the iperf3 processes.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
void startLink();
