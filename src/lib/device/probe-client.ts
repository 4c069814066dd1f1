import { Platform } from 'react-native';

import type { NetworkMonitor } from '@/modules/device/device-state';
import type { ProbeClient, ProbeResponse } from '@/modules/network/probe/probe';

const TRANSPORT_SWITCH_FAILURE_COUNT = 2;

const PROBE_HEADERS = { 'Cache-Control': 'no-store' };
const CLOSE_CONNECTION_HEADERS = { ...PROBE_HEADERS, Connection: 'close' };

type HttpClient = (
  url: string,
  headers: Record<string, string>,
  signal: AbortSignal,
) => Promise<ProbeResponse | null>;

type Transport = (url: string, signal: AbortSignal) => Promise<ProbeResponse | null>;

/**
 * Returns a function that ends the observation and returns the native duration of the request to
 * `url`, if there is one. That duration excludes time spent waiting for the JavaScript thread.
 */
function observeNativeDuration(url: string): () => number | null {
  const entries: PerformanceEntry[] = [];
  const observer = new PerformanceObserver((list) => entries.push(...list.getEntries()));
  observer.observe({ type: 'resource' });

  return () => {
    entries.push(...observer.takeRecords());
    observer.disconnect();
    const entry = entries.filter(({ name }) => name === url).pop();
    if (entry === undefined) return null;
    // React Native sets an entry's timestamps, but leaves its `duration` at 0.
    const { startTime, responseEnd } = entry as PerformanceResourceTiming;
    return responseEnd > startTime ? responseEnd - startTime : null;
  };
}

const sendWithXmlHttpRequest: HttpClient = (url, headers, signal) =>
  new Promise((resolve) => {
    const request = new XMLHttpRequest();
    const takeNativeDurationMs = observeNativeDuration(url);
    const startTimeMs = performance.now();

    request.addEventListener('loadend', () => {
      const durationMs = takeNativeDurationMs() ?? performance.now() - startTimeMs;
      const { status } = request;
      const hasHeader = (name: string): boolean => request.getResponseHeader(name) !== null;
      resolve(status === 0 || signal.aborted ? null : { status, durationMs, hasHeader });
    });
    signal.addEventListener('abort', () => request.abort());
    request.open('HEAD', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send();
  });

const sendWithFetch: HttpClient = async (url, headers, signal) => {
  const startTimeMs = performance.now();
  try {
    const response = await fetch(url, { method: 'HEAD', headers, signal });
    const durationMs = performance.now() - startTimeMs;
    return { status: response.status, durationMs, hasHeader: (name) => response.headers.has(name) };
  } catch {
    return null;
  }
};

/**
 * After a network switch, Android keeps a pooled connection on the previous network, so probes would
 * still measure that one. An untimed request with `Connection: close` removes it from the pool.
 */
function createCurrentNetworkTransport(
  sendRequest: HttpClient,
  networkMonitor: NetworkMonitor,
): Transport {
  let connectionNetworkKey: string | null = null;

  return async (url, signal) => {
    const networkKey = JSON.stringify(networkMonitor.getState());
    connectionNetworkKey ??= networkKey;
    if (Platform.OS === 'android' && connectionNetworkKey !== networkKey) {
      // OkHttp acts on the header only once the response has arrived.
      if ((await sendRequest(url, CLOSE_CONNECTION_HEADERS, signal)) === null) return null;
      connectionNetworkKey = networkKey;
    }
    return sendRequest(url, PROBE_HEADERS, signal);
  };
}

/**
 * Android keeps using a dead HTTP/2 connection, which would prolong an outage. XMLHttpRequest and
 * fetch have separate connection pools, so consecutive failures switch to the other one.
 */
function createAlternatingTransport(networkMonitor: NetworkMonitor): Transport {
  let activeTransport = createCurrentNetworkTransport(sendWithXmlHttpRequest, networkMonitor);
  let standbyTransport = createCurrentNetworkTransport(sendWithFetch, networkMonitor);
  let failureCount = 0;

  return async (url, signal) => {
    const response = await activeTransport(url, signal);
    failureCount = response === null ? failureCount + 1 : 0;
    if (failureCount === TRANSPORT_SWITCH_FAILURE_COUNT) {
      failureCount = 0;
      [activeTransport, standbyTransport] = [standbyTransport, activeTransport];
    }
    return response;
  };
}

export function createHttpProbeClient(
  getFunctionUrl: (region: string, functionName: string) => string,
  networkMonitor: NetworkMonitor,
): ProbeClient {
  const transportsByRegion: Record<string, Transport> = {};
  return {
    sendRequest: (region, signal) => {
      const transport = (transportsByRegion[region] ??= createAlternatingTransport(networkMonitor));
      return transport(getFunctionUrl(region, 'probe'), signal);
    },
  };
}
