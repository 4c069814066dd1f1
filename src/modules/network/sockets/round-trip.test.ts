import { systemClock } from '@/lib/utils/clock';
import { createFakeSockets, SILENT_PEER } from '@dev/stand-ins/fake-sockets';
import { advanceUntilSettled } from '@tests/support/speed-test-harness';

import { measureRoundTrip, measureRoundTripSeries } from './round-trip';

jest.useFakeTimers();

describe('measureRoundTripSeries', () => {
  it('excludes a retransmitted handshake', async () => {
    const getRttMs = jest.fn().mockReturnValueOnce(1020).mockReturnValue(20);
    const sockets = createFakeSockets(systemClock);
    sockets.hostsByName.set('iperf.test', { getRttMs, acceptTcp: () => SILENT_PEER });

    const series = measureRoundTripSeries(
      { sockets, clock: systemClock },
      { host: 'iperf.test', port: 5201 },
      new AbortController().signal,
      () => {},
    );

    expect(await advanceUntilSettled(series)).toEqual(Array(9).fill(20));
  });
});

describe('measureRoundTrip', () => {
  it.each([0, NaN])('is null when the clock gives an elapsed time of %d', async (timeMs) => {
    const clock = { ...systemClock, getMonotonicTimeMs: () => timeMs };
    const roundTrip = measureRoundTrip(
      { sockets: createFakeSockets(clock), clock },
      { host: 'router.test', port: 53 },
      new AbortController().signal,
    );
    expect(await advanceUntilSettled(roundTrip)).toBeNull();
  });
});
