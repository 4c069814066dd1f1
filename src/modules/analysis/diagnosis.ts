import { gradeLatency } from '@/modules/latency/grade';
import type { Test } from '@/modules/model/test-record';

/** Healthy Wi-Fi adds a few milliseconds. From here it takes up half of the limit for good. */
const SLOW_ROUTER_MIN_RTT_MS = 30;

/** Every reply crosses the Wi-Fi, so a router this much slower than the internet is just busy. */
const MAX_PLAUSIBLE_ROUTER_RATIO = 2;

export type DelayCause = 'wifi' | 'beyondRouter' | 'both';

export type Diagnosis = {
  cause: DelayCause;
  routerRttMs: number;
  /** Null when only the router replied. */
  internetRttMs: number | null;
};

function getDelayCause(routerRttMs: number, internetRttMs: number): DelayCause {
  if (routerRttMs < SLOW_ROUTER_MIN_RTT_MS) return 'beyondRouter';
  return routerRttMs >= internetRttMs / 2 ? 'wifi' : 'both';
}

/** Returns null for a healthy connection, and when the two round trips cannot locate the delay. */
export function diagnoseDelay(routerRttMs: number | null, internetRttMs: number): Diagnosis | null {
  if (routerRttMs === null || gradeLatency(internetRttMs) === 'good') return null;
  if (routerRttMs > internetRttMs * MAX_PLAUSIBLE_ROUTER_RATIO) return null;
  return { cause: getDelayCause(routerRttMs, internetRttMs), routerRttMs, internetRttMs };
}

export function diagnoseRoom({ roomSummary, surveySummary }: Test): Diagnosis | null {
  const routerRttMs = roomSummary?.medianRouterRttMs ?? null;
  const isTooShort = roomSummary?.worstGrade === null;
  if (routerRttMs === null || surveySummary === null || isTooShort) return null;

  const internetRttMs = surveySummary.medianLatencyMs;
  if (internetRttMs !== null) return diagnoseDelay(routerRttMs, internetRttMs);
  if (routerRttMs >= SLOW_ROUTER_MIN_RTT_MS) return null;
  return { cause: 'beyondRouter', routerRttMs, internetRttMs };
}
