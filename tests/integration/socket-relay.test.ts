import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocket as NodeWebSocket, type WebSocketServer } from 'ws';
import { createStore } from 'zustand/vanilla';

import { systemClock } from '@/lib/utils/clock';
import { measureTcpDownload } from '@/modules/measurement/speed-test/tcp-download';
import { runUdpUpload } from '@/modules/measurement/speed-test/udp-upload';
import { createIperf3Client } from '@/modules/network/iperf3/client';
import { connectTcp } from '@/modules/network/sockets/tcp-connect';
import { LOOPBACK_HOST, PREVIEW_URL } from '@dev/endpoints';
import { DEFAULT_LINK_CONDITIONS, type LinkConditions } from '@dev/link/link-conditions';
import { createRelaySockets } from '@dev/link/relay-client';
import { startRelayServer } from '@dev/link/relay-server';
import { startIperf3Server } from '@tests/support/iperf3-server';

const { signal } = new AbortController();

let relay: WebSocketServer;
let server: Awaited<ReturnType<typeof startIperf3Server>>;

beforeEach(async () => {
  [relay, server] = await Promise.all([startRelayServer(0), startIperf3Server()]);
});

afterEach(async () => {
  for (const client of relay.clients) client.terminate();
  relay.close();
  await server.stop();
});

function openWebSocket(origin: string) {
  const { port } = relay.address() as AddressInfo;
  return new NodeWebSocket(`ws://${LOOPBACK_HOST}:${port}`, { origin });
}

function connectPreview(conditions: Partial<LinkConditions>) {
  const sockets = createRelaySockets(
    openWebSocket(PREVIEW_URL) as unknown as WebSocket,
    createStore(() => ({ ...DEFAULT_LINK_CONDITIONS, ...conditions })),
  );
  const dependencies = { sockets, clock: systemClock };
  return { ...dependencies, client: createIperf3Client(dependencies, { server, signal }) };
}

function connectToServer(conditions: Partial<LinkConditions>) {
  const endpoint = { host: server.host, port: server.portRange.first };
  return connectTcp(connectPreview(conditions), endpoint, { timeoutMs: 10_000, signal });
}

describe('the socket relay', () => {
  it('rejects a page from another origin', async () => {
    const [error] = await once(openWebSocket('http://localhost:9999'), 'error');
    expect(error.message).toBe('Unexpected server response: 401');
  });

  it('adds the round trip to a connect', async () => {
    expect((await connectToServer({ rttMs: 200 })).elapsedMs).toBeGreaterThan(195);
  });

  it('has no route while the phone is offline', async () => {
    expect((await connectToServer({ isOnline: false })).status).toBe('unreachable');
  });

  it('limits a TCP download to the rate of the link', async () => {
    const request = { streamCount: 2, durationMs: 2000 };
    const { mbps } = await measureTcpDownload(connectPreview({ downMbps: 10 }), request);
    expect(mbps).toBeGreaterThan(0);
    expect(mbps).toBeLessThan(12);
  });

  it('drops the datagrams above the rate of the link', async () => {
    const request = { streamCount: 2, durationMs: 1000, targetMbps: 10, idleRttMs: 12 };
    const { mbps } = await runUdpUpload(connectPreview({ upMbps: 2 }), request);
    expect(mbps).toBeGreaterThan(0);
    expect(mbps).toBeLessThan(2.4);
  });
});
