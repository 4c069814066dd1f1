import { systemClock } from '@/lib/utils/clock';
import { createFakeSockets, type FakeHost, SILENT_PEER } from '@dev/stand-ins/fake-sockets';

import { createLoadedLatencySampler } from './loaded-latency';

jest.useFakeTimers();

/** Requests a probe every 250 ms for 5 s. `getRttMs` receives the time at which one is sent. */
async function measureMedianMs(
  getRttMs: (elapsedMs: number) => number,
  acceptTcp: FakeHost['acceptTcp'] = () => SILENT_PEER,
) {
  const startMs = Date.now();
  const sockets = createFakeSockets(systemClock);
  sockets.hostsByName.set('iperf.test', {
    getRttMs: () => getRttMs(Date.now() - startMs),
    acceptTcp,
  });
  const sampler = createLoadedLatencySampler({ sockets, clock: systemClock });
  const controller = new AbortController();

  for (let index = 0; index < 20; index += 1) {
    void sampler.sendProbe({ host: 'iperf.test', port: 5201 }, controller.signal);
    await jest.advanceTimersByTimeAsync(250);
  }
  controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  return sampler.getMedianMs();
}

describe('loaded latency', () => {
  it('weights a slow period by its length, although it yields fewer probes', async () => {
    expect(await measureMedianMs((elapsedMs) => (elapsedMs < 1500 ? 10 : 900))).toBe(900);
  });

  it('counts the wait for a probe that is still unanswered at the end', async () => {
    expect(await measureMedianMs((elapsedMs) => (elapsedMs < 1000 ? 10 : 4500))).toBe(4000);
  });

  it('is not raised by two lost packets', async () => {
    const isLost = (elapsedMs: number) => elapsedMs % 2500 < 250;
    expect(await measureMedianMs((elapsedMs) => (isLost(elapsedMs) ? 1050 : 50))).toBe(50);
  });

  it('is not raised by consecutive lost packets', async () => {
    expect(await measureMedianMs((elapsedMs) => (elapsedMs < 750 ? 50 : 1070))).toBe(50);
  });

  it('is null when every probe fails at once', async () => {
    expect(
      await measureMedianMs(
        () => 0,
        () => 'unreachable',
      ),
    ).toBeNull();
  });
});
