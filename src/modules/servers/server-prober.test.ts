import { createActiveRunStore } from '@/modules/measurement/active-run-store';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { buildServer } from '@dev/stand-ins/fake-server-directory';
import { createFakeServices } from '@dev/stand-ins/fake-services';

import { createServerProber } from './server-prober';

/** Requests a probe of three servers. Probing starts at 400 ms, and each takes 800 ms. */
function requestProbes() {
  const services = createFakeServices();
  const activeRunStore = createActiveRunStore(services);
  const prober = createServerProber({ ...services, activeRunStore });
  const controller = new AbortController();
  const statusesByHost: Record<string, string> = {};

  for (const host of ['first', 'second', 'third']) {
    const server = buildServer(host, { host });
    addFakeIperf3Server(services.sockets, server).behavior.rttMs = 100;
    prober.requestProbe(server, controller.signal).then(
      ({ status }) => (statusesByHost[host] = status),
      () => (statusesByHost[host] = 'rejected'),
    );
  }
  return { sockets: services.sockets, activeRunStore, controller, statusesByHost };
}

describe('server prober', () => {
  beforeEach(() => jest.useFakeTimers());

  it('lets the requesting screen render before it connects', async () => {
    const { sockets } = requestProbes();
    await jest.advanceTimersByTimeAsync(399);
    expect(sockets.getOpenSocketCount()).toBe(0);
  });

  it('opens two connections at a time', async () => {
    const { sockets } = requestProbes();
    await jest.advanceTimersByTimeAsync(450);
    expect(sockets.getOpenSocketCount()).toBe(2);
  });

  it('probes in the order of the requests', async () => {
    const { statusesByHost } = requestProbes();
    await jest.advanceTimersByTimeAsync(1250);
    expect(statusesByHost).toEqual({ first: 'available', second: 'available' });
  });

  it('starts a waiting probe when another has finished', async () => {
    const { statusesByHost } = requestProbes();
    await jest.advanceTimersByTimeAsync(2050);
    expect(statusesByHost.third).toBe('available');
  });

  it('closes its connections when a test starts', async () => {
    const { sockets, activeRunStore } = requestProbes();
    await jest.advanceTimersByTimeAsync(450);

    activeRunStore.getState().acquireLock('speed');
    await jest.advanceTimersByTimeAsync(0);

    expect(sockets.getOpenSocketCount()).toBe(0);
  });

  it('rejects an aborted probe instead of reporting the server as unreachable', async () => {
    const { controller, statusesByHost } = requestProbes();
    await jest.advanceTimersByTimeAsync(450);

    controller.abort();
    await jest.advanceTimersByTimeAsync(1000);

    expect(statusesByHost).toEqual({ first: 'rejected', second: 'rejected', third: 'rejected' });
  });
});
