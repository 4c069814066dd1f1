import { Platform } from 'react-native';

import { createFakeNetworkMonitor } from '@dev/stand-ins/fake-network-monitor';

import { createHttpProbeClient } from './probe-client';

const PROBE_URL = 'https://europe-west1.example/probe';

let requests: FakeRequest[];
let timingEntries: object[];
let networkMonitor: ReturnType<typeof createFakeNetworkMonitor>;

/** `reportResourceTiming` in PerformanceEntryReporter.cpp sets the timestamps, but no duration. */
function addTimingEntry(name: string, elapsedMs: number) {
  timingEntries.push({ name, startTime: 1000, responseEnd: 1000 + elapsedMs, duration: 0 });
}

/** Like the real class, it ends every request with `loadend`, and a failed one with status 0. */
class FakeRequest {
  status = 0;
  open = jest.fn();
  headers: Record<string, string> = {};
  private listeners: Record<string, () => void> = {};

  addEventListener(type: string, listener: () => void) {
    this.listeners[type] = listener;
  }
  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }
  getResponseHeader(name: string) {
    return name === 'X-Wayping-Probe' ? '1' : null;
  }
  send() {
    requests.push(this);
  }
  abort() {
    this.endRequest(0);
  }
  endRequest(status: number) {
    this.status = status;
    this.listeners.loadend?.();
  }
}

class FakeObserver {
  observe() {}
  disconnect() {}
  takeRecords() {
    return timingEntries.splice(0);
  }
}

const fakeFetch = jest.fn();

beforeEach(() => {
  requests = [];
  timingEntries = [];
  networkMonitor = createFakeNetworkMonitor();
  fakeFetch.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  Object.assign(globalThis, {
    XMLHttpRequest: FakeRequest,
    PerformanceObserver: FakeObserver,
    fetch: fakeFetch,
  });
});

/** Returns a function that sends one request. An XMLHttpRequest ends with `status` after 50 ms. */
function createRequestSender() {
  const client = createHttpProbeClient(
    (region, name) => `https://${region}.example/${name}`,
    networkMonitor,
  );
  return (status: number, region = 'europe-west1') => {
    const previousRequestCount = requests.length;
    const pendingResponse = client.sendRequest(region, new AbortController().signal);
    jest.advanceTimersByTime(50);
    requests[previousRequestCount]?.endRequest(status);
    return pendingResponse;
  };
}

describe('HTTP probe client', () => {
  it("sends an uncached HEAD request to the region's function", async () => {
    await createRequestSender()(200);
    expect(requests[0]?.open).toHaveBeenCalledWith('HEAD', PROBE_URL);
    expect(requests[0]?.headers).toEqual({ 'Cache-Control': 'no-store' });
  });

  it.each([
    ['X-Wayping-Probe', true],
    ['X-Other', false],
  ])('reports the presence of header %s as %s', async (name, isPresent) => {
    expect((await createRequestSender()(200))?.hasHeader(name)).toBe(isPresent);
  });

  it('takes the duration from the native timestamps of its own request', async () => {
    addTimingEntry(PROBE_URL, 21);
    addTimingEntry('other', 900);
    expect((await createRequestSender()(200))?.durationMs).toBe(21);
  });

  it('times the request itself without a native duration', async () => {
    expect((await createRequestSender()(200))?.durationMs).toBe(50);
  });

  it.each([0, -5, NaN])(
    'times the request itself when the native timestamps differ by %d',
    async (elapsedMs) => {
      addTimingEntry(PROBE_URL, elapsedMs);
      expect((await createRequestSender()(200))?.durationMs).toBe(50);
    },
  );

  it('resolves to null on a network error', async () => {
    expect(await createRequestSender()(0)).toBeNull();
  });

  it('resolves to null on abort', async () => {
    const controller = new AbortController();
    const client = createHttpProbeClient(() => PROBE_URL, networkMonitor);
    const pendingResponse = client.sendRequest('europe-west1', controller.signal);
    controller.abort();
    expect(await pendingResponse).toBeNull();
  });

  it("switches to fetch's connection pool after two consecutive failures", async () => {
    const sendRequest = createRequestSender();
    for (const status of [0, 0]) await sendRequest(status);
    expect(await sendRequest(0)).toMatchObject({ status: 200, durationMs: 50 });
  });

  it('switches back after two more failures', async () => {
    fakeFetch.mockRejectedValue(new Error('Network request failed'));
    const sendRequest = createRequestSender();
    for (const status of [0, 0, 0, 0]) await sendRequest(status);
    expect(await sendRequest(200)).toMatchObject({ status: 200 });
  });

  it('does not switch after isolated failures', async () => {
    const sendRequest = createRequestSender();
    for (const status of [0, 200, 0, 200]) await sendRequest(status);
    expect(fakeFetch).not.toHaveBeenCalled();
  });

  it("does not switch after another region's failures", async () => {
    const sendRequest = createRequestSender();
    for (const status of [0, 0]) await sendRequest(status, 'asia-south1');
    await sendRequest(200);
    expect(fakeFetch).not.toHaveBeenCalled();
  });
});

describe('HTTP probe client after a network switch', () => {
  const RTTS_MS: Record<string, number> = { wifi: 10, cellular: 80 };

  /** Returns a function that sends one probe over a model of OkHttp's pool, for its duration. */
  function createPooledSender() {
    const client = createHttpProbeClient(() => PROBE_URL, networkMonitor);
    let connectionNetworkType: string | null = null;

    return async (status = 200) => {
      let requestIndex = requests.length;
      const pendingResponse = client.sendRequest('europe-west1', new AbortController().signal);
      while (requestIndex < requests.length) {
        const request = requests[requestIndex++]!;
        connectionNetworkType ??= networkMonitor.getState().type;
        jest.advanceTimersByTime(RTTS_MS[connectionNetworkType]!);
        // CallServerInterceptor.kt reads the request's `Connection` header after the response.
        if (status !== 0 && request.headers.Connection === 'close') connectionNetworkType = null;
        request.endRequest(status);
        await jest.advanceTimersByTimeAsync(0);
      }
      return (await pendingResponse)?.durationMs;
    };
  }

  async function switchFromWifiToCellular(platform: 'android' | 'ios') {
    jest.replaceProperty(Platform, 'OS', platform);
    const sendProbe = createPooledSender();
    await sendProbe();
    networkMonitor.setNetworkType('cellular');
    requests = [];
    return sendProbe;
  }

  afterEach(() => jest.restoreAllMocks());

  it('measures the new network on Android', async () => {
    const sendProbe = await switchFromWifiToCellular('android');
    expect(await sendProbe()).toBe(80);
  });

  it('closes the previous connection only once', async () => {
    const sendProbe = await switchFromWifiToCellular('android');
    await sendProbe();
    await sendProbe();
    expect(requests.map(({ headers }) => headers.Connection)).toEqual([
      'close',
      undefined,
      undefined,
    ]);
  });

  it('repeats a closing request that failed', async () => {
    const sendProbe = await switchFromWifiToCellular('android');
    await sendProbe(0);
    expect(await sendProbe()).toBe(80);
  });

  it('sends no extra request on iOS', async () => {
    const sendProbe = await switchFromWifiToCellular('ios');
    await sendProbe();
    expect(requests).toHaveLength(1);
  });
});
