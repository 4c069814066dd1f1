import { runWithTimeoutSignal } from '@/lib/utils/abort';
import type { Clock } from '@/lib/utils/clock';
import type { ProbeFailure } from '@/modules/model/survey-events';

import { PROBE_HEADER_NAME } from './probe-service';

const PROBE_TIMEOUT_MS = 2000;

/** Allows for a cold start of the function and a TLS handshake. */
const WARM_UP_TIMEOUT_MS = 5000;

export type ProbeResponse = {
  status: number;
  durationMs: number;
  hasHeader: (name: string) => boolean;
};

export type ProbeClient = {
  /** Sends HEAD to the region's `probe` function. Resolves to null on a network error or abort. */
  sendRequest: (region: string, signal: AbortSignal) => Promise<ProbeResponse | null>;
};

export type ProbeDependencies = { probeClient: ProbeClient; clock: Clock };

export type ProbeResult =
  { latencyMs: number; probeFailure: null } | { latencyMs: null; probeFailure: ProbeFailure };

export function createFailedResult(probeFailure: ProbeFailure): ProbeResult {
  return { latencyMs: null, probeFailure };
}

function classifyResponse({ status, durationMs, hasHeader }: ProbeResponse): ProbeResult {
  if (isServiceErrorStatus(status)) return createFailedResult('serviceError');
  if (status !== 200 || !hasHeader(PROBE_HEADER_NAME)) {
    return createFailedResult('unexpectedResponse');
  }
  const latencyMs = Math.round(durationMs * 10) / 10;
  // An invalid duration is classified like a service error, so that it is not graded.
  if (!Number.isFinite(latencyMs) || latencyMs <= 0) return createFailedResult('serviceError');
  return { latencyMs, probeFailure: null };
}

export async function sendProbe(
  { probeClient, clock }: ProbeDependencies,
  region: string,
): Promise<ProbeResult> {
  const result = await runWithTimeoutSignal(clock, PROBE_TIMEOUT_MS, async (timeoutSignal) => {
    const response = await probeClient.sendRequest(region, timeoutSignal);
    return response === null ? createFailedResult('networkError') : classifyResponse(response);
  });
  return result ?? createFailedResult('timeout');
}

/**
 * Starts the function and opens the connection, so that the next probe times one round trip.
 * Resolves to whether a response arrived.
 */
export async function warmUpRegion(
  { probeClient, clock }: ProbeDependencies,
  region: string,
): Promise<boolean> {
  const response = await runWithTimeoutSignal(clock, WARM_UP_TIMEOUT_MS, (timeoutSignal) =>
    probeClient.sendRequest(region, timeoutSignal),
  );
  return response !== null;
}

/** A proxy or a captive portal that requires authentication. */
const NETWORK_AUTHENTICATION_STATUSES = [407, 511];

/** An error status crossed the network over TLS, so it is the fault of the service that sent it. */
export function isServiceErrorStatus(httpStatus: number): boolean {
  return httpStatus >= 400 && !NETWORK_AUTHENTICATION_STATUSES.includes(httpStatus);
}
