import { createHttpProbeClient } from './probe-client';

const PROBE_URL = 'https://europe-west1.example/probe';

let requests: FakeRequest[];
let timingEntries: { name: string; duration: number }[];

/** Like the real class, it ends every request with `loadend`, and a failed one with status 0. */
class FakeRequest {
  status = 0;
  open = jest.fn();
  setRequestHeader = jest.fn();
  private listeners: Record<string, () => void> = {};

  addEventListener(type: string, listener: () => void) {
    this.listeners[type] = listener;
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
  fakeFetch.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  Object.assign(globalThis, {
    XMLHttpRequest: FakeRequest,
    PerformanceObserver: FakeObserver,
    fetch: fakeFetch,
  });
});

/** Returns a function that sends one request. An XMLHttpRequest ends with `status` after 50 ms. */
function createRequestSender() {
  const client = createHttpProbeClient((region, name) => `https://${region}.example/${name}`);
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
    expect(requests[0]?.setRequestHeader).toHaveBeenCalledWith('Cache-Control', 'no-store');
  });

  it.each([
    ['X-Wayping-Probe', true],
    ['X-Other', false],
  ])('reports the presence of header %s as %s', async (name, isPresent) => {
    expect((await createRequestSender()(200))?.hasHeader(name)).toBe(isPresent);
  });

  it('prefers the native duration of its own request', async () => {
    timingEntries.push({ name: PROBE_URL, duration: 21 }, { name: 'other', duration: 900 });
    expect((await createRequestSender()(200))?.durationMs).toBe(21);
  });

  it('times the request itself without a native duration', async () => {
    expect((await createRequestSender()(200))?.durationMs).toBe(50);
  });

  it('resolves to null on a network error', async () => {
    expect(await createRequestSender()(0)).toBeNull();
  });

  it('resolves to null on abort', async () => {
    const controller = new AbortController();
    const client = createHttpProbeClient(() => PROBE_URL);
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
