import { median, quickselect } from 'simple-statistics';

import type { ProbeLatenciesMs } from './grade';

/** A probe's timeout, which sorts a lost probe after every reply. */
export const LOST_PROBE_LATENCY_MS = 2000;

/**
 * Returns the median of all probes, with a lost probe as LOST_PROBE_LATENCY_MS. Unlike the median
 * of the replies, it never falls when a slow reply is lost.
 */
export function calculateTypicalLatencyMs(latenciesMs: ProbeLatenciesMs): number {
  const valuesMs = latenciesMs.map((latencyMs) => latencyMs ?? LOST_PROBE_LATENCY_MS);
  const upperMedianIndex = Math.floor(valuesMs.length / 2);
  quickselect(valuesMs, upperMedianIndex);
  const upperMedianMs = valuesMs[upperMedianIndex] ?? LOST_PROBE_LATENCY_MS;
  // The mean of a reply and a lost probe is not a latency.
  return upperMedianMs >= LOST_PROBE_LATENCY_MS ? upperMedianMs : median(valuesMs);
}
