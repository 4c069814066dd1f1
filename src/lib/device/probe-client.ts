import type { ProbeClient, ProbeResponse } from '@/modules/latency/probe';

const TRANSPORT_SWITCH_FAILURE_COUNT = 2;

type Transport = (url: string, signal: AbortSignal) => Promise<ProbeResponse | null>;

/**
 * Returns a function that ends the observation and returns the native duration of the request to
 * `url`, if there is one. That duration excludes time spent waiting for the JavaScript thread.
 */
function observeNativeDuration(url: string): () => number | undefined {
  const entries: PerformanceEntry[] = [];
  const observer = new PerformanceObserver((list) => entries.push(...list.getEntries()));
  observer.observe({ type: 'resource' });

  return () => {
    entries.push(...observer.takeRecords());
    observer.disconnect();
    return entries.filter((entry) => entry.name === url).pop()?.duration;
  };
}

function sendWithXmlHttpRequest(url: string, signal: AbortSignal): Promise<ProbeResponse | null> {
  return new Promise((resolve) => {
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
    request.setRequestHeader('Cache-Control', 'no-store');
    request.send();
  });
}

async function sendWithFetch(url: string, signal: AbortSignal): Promise<ProbeResponse | null> {
  const startTimeMs = performance.now();
  try {
    const { status, headers } = await fetch(url, {
      method: 'HEAD',
      headers: { 'Cache-Control': 'no-store' },
      signal,
    });
    const durationMs = performance.now() - startTimeMs;
    return { status, durationMs, hasHeader: (name) => headers.has(name) };
  } catch {
    return null;
  }
}

/**
 * Android keeps using a dead HTTP/2 connection, which would prolong an outage. XMLHttpRequest and
 * fetch have separate connection pools, so consecutive failures switch to the other one.
 */
function createAlternatingTransport(): Transport {
  let transport: Transport = sendWithXmlHttpRequest;
  let failureCount = 0;

  return async (url, signal) => {
    const response = await transport(url, signal);
    failureCount = response === null ? failureCount + 1 : 0;
    if (failureCount === TRANSPORT_SWITCH_FAILURE_COUNT) {
      failureCount = 0;
      transport = transport === sendWithFetch ? sendWithXmlHttpRequest : sendWithFetch;
    }
    return response;
  };
}

export function createHttpProbeClient(
  getFunctionUrl: (region: string, functionName: string) => string,
): ProbeClient {
  const transportsByRegion: Record<string, Transport> = {};
  return {
    sendRequest: (region, signal) => {
      const transport = (transportsByRegion[region] ??= createAlternatingTransport());
      return transport(getFunctionUrl(region, 'probe'), signal);
    },
  };
}
