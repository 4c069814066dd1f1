import { systemClock as clock } from '@/lib/utils/clock';
import { createFakeProbeClient } from '@dev/stand-ins/fake-probe-client';

import { sendProbe } from './probe';

beforeEach(() => jest.useFakeTimers());

function probeWithResponse(status: number, headerNames: string[], durationMs = 41.26) {
  const hasHeader = (name: string) => headerNames.includes(name);
  const probeClient = { sendRequest: async () => ({ status, durationMs, hasHeader }) };
  return sendProbe({ probeClient, clock }, 'europe-west1');
}

async function probeWithDelay(delayMs: number) {
  const probeClient = createFakeProbeClient(clock);
  probeClient.setState({ delayMs });
  const pendingResult = sendProbe({ probeClient, clock }, 'europe-west1');
  await jest.advanceTimersByTimeAsync(2000);
  return pendingResult;
}

describe('sendProbe', () => {
  it('counts a 200 with the probe header as a reply', async () => {
    expect(await probeWithResponse(200, ['X-Wayping-Probe'])).toEqual({
      latencyMs: 41.3,
      probeFailure: null,
    });
  });

  it.each([200, 302, 407, 511])("does not count a captive portal's status %d", async (status) => {
    expect(await probeWithResponse(status, [])).toEqual({
      latencyMs: null,
      probeFailure: 'unexpectedResponse',
    });
  });

  it.each([403, 404, 429, 500, 503])('reports status %d as a service error', async (status) => {
    expect((await probeWithResponse(status, [])).probeFailure).toBe('serviceError');
  });

  it.each([0, 0.04, -3, NaN, Infinity])(
    'records no latency for a duration of %d ms',
    async (durationMs) => {
      expect(await probeWithResponse(200, ['X-Wayping-Probe'], durationMs)).toEqual({
        latencyMs: null,
        probeFailure: 'serviceError',
      });
    },
  );

  it('accepts a reply just within 2 s', async () => {
    expect((await probeWithDelay(1999)).latencyMs).toBe(1999);
  });

  it('times out after 2 s', async () => {
    expect((await probeWithDelay(2001)).probeFailure).toBe('timeout');
  });

  it('reports a failed request as a network error', async () => {
    const probeClient = { sendRequest: async () => null };
    const result = await sendProbe({ probeClient, clock }, 'europe-west1');
    expect(result.probeFailure).toBe('networkError');
  });
});
