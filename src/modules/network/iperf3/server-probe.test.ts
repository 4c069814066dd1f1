import { SILENT_PEER } from '@dev/stand-ins/fake-sockets';
import { addFakeTcpProxy } from '@dev/stand-ins/fake-tcp-proxy';
import {
  advanceUntilSettled,
  createSpeedTestHarness,
  TEST_SERVER,
} from '@tests/support/speed-test-harness';

import { probeServer } from './server-probe';

jest.useFakeTimers();

function createProbeHarness() {
  const harness = createSpeedTestHarness();
  const { dependencies, controller } = harness;
  const runProbe = (host = TEST_SERVER.host) =>
    advanceUntilSettled(probeServer(dependencies, { ...TEST_SERVER, host }, controller.signal));
  return { ...harness, runProbe };
}

describe('probeServer', () => {
  it('reports an idle server as available, with its round trip', async () => {
    expect(await createProbeHarness().runProbe()).toEqual({ status: 'available', latencyMs: 10 });
  });

  it('reports a server as available when only its first port is busy', async () => {
    const { runProbe, behavior } = createProbeHarness();
    behavior.busyPorts = [5201];
    expect((await runProbe()).status).toBe('available');
  });

  it('reports a server as busy when its first three ports are', async () => {
    const { runProbe, behavior } = createProbeHarness();
    behavior.busyPorts = [5201, 5202, 5203];
    expect(await runProbe()).toEqual({ status: 'busy', latencyMs: 10 });
  });

  it.each([
    ['refuses', 'refused' as const],
    ['never answers', 'timeout' as const],
    ['is not iperf3', SILENT_PEER],
  ])('reports a server that %s as unreachable', async (_description, answer) => {
    const { runProbe, behavior } = createProbeHarness();
    behavior.interceptConnect = () => answer;
    expect(await runProbe()).toEqual({ status: 'unreachable', latencyMs: null });
  });

  it('reports a one-port server as available while its listener restarts', async () => {
    const { behavior, controller, dependencies } = createProbeHarness();
    behavior.interceptConnect = jest.fn().mockReturnValueOnce('refused');
    const server = { ...TEST_SERVER, portRange: { first: 5201, last: 5201 } };
    const probe = await advanceUntilSettled(probeServer(dependencies, server, controller.signal));
    expect(probe.status).toBe('available');
  });

  it('reports the round trip to the server behind a proxy that answers handshakes', async () => {
    const { runProbe, behavior, sockets } = createProbeHarness();
    behavior.rttMs = 600;
    addFakeTcpProxy(sockets);
    expect((await runProbe()).latencyMs).toBeCloseTo(600, -1);
  });

  it('leaves the DNS look-up out of the round trip', async () => {
    const { runProbe, sockets } = createProbeHarness();
    const host = sockets.hostsByName.get(TEST_SERVER.host)!;
    sockets.hostsByName.set('alias.test', { ...host, getRttMs: () => 200 });
    const { openTcpSocket } = sockets;
    sockets.openTcpSocket = (endpoint, timeoutMs, handlers) =>
      openTcpSocket(endpoint, timeoutMs, {
        ...handlers,
        onConnect: () => handlers.onConnect(TEST_SERVER.host),
      });
    expect((await runProbe('alias.test')).latencyMs).toBe(10);
  });

  it('reports the lowest of three timings', async () => {
    const { runProbe, sockets } = createProbeHarness();
    const { openTcpSocket } = sockets;
    const eventDelaysMs = [80, 10, 120];
    sockets.openTcpSocket = (endpoint, timeoutMs, handlers) => {
      jest.advanceTimersByTime(eventDelaysMs.shift()!);
      return openTcpSocket(endpoint, timeoutMs, handlers);
    };
    expect((await runProbe()).latencyMs).toBe(15);
  });

  it('closes its socket as soon as it is aborted', async () => {
    const { behavior, controller, dependencies, sockets } = createProbeHarness();
    behavior.interceptConnect = () => SILENT_PEER;
    const probe = probeServer(dependencies, TEST_SERVER, controller.signal);
    await jest.advanceTimersByTimeAsync(100);
    controller.abort();
    await probe;
    expect(sockets.getOpenSocketCount()).toBe(0);
  });
});
