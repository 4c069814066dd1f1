import { gradeLatency } from '@/modules/grading/grade';
import type { RoomSurvey } from '@/modules/model/test-record';

/** Half of the latency threshold for `good`. A normal router RTT is a few milliseconds. */
export const SLOW_ROUTER_MIN_RTT_MS = 30;

/** A router RTT this far above the total RTT measures the router's load, not the Wi-Fi link. */
const MAX_PLAUSIBLE_ROUTER_RATIO = 2;

/** From this share of lost probes, the medians of the replies leave out too much of a survey. */
const HIGH_LOSS_RATIO = 0.2;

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

/** A low router RTT does not exclude Wi-Fi as the cause after a disconnection or probe loss. */
export function diagnoseRoom({ roomSummary, surveySummary }: RoomSurvey): Diagnosis | null {
  const { medianRouterRttMs: routerRttMs, wasWifiLost, worstGrade } = roomSummary;
  const { medianLatencyMs: internetRttMs, lostProbeCount, probeCount } = surveySummary;
  const isTooShort = worstGrade === null;
  if (routerRttMs === null || isTooShort) return null;

  const isRouterRttLow = routerRttMs < SLOW_ROUTER_MIN_RTT_MS;
  if (isRouterRttLow && wasWifiLost) return null;
  if (internetRttMs === null) {
    return isRouterRttLow ? { cause: 'beyondRouter', routerRttMs, internetRttMs } : null;
  }
  if (isRouterRttLow && lostProbeCount / probeCount >= HIGH_LOSS_RATIO) return null;
  return diagnoseDelay(routerRttMs, internetRttMs);
}
