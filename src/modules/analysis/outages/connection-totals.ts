import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { SurveySummary } from '@/modules/model/survey-summary';

type ConnectionTotals = {
  /** Null for a survey that lost probes and was stored without an outage count. */
  outageCount: number | null;
  outageDurationMs: number;
  /** The fraction of the measured time that lies in outages. */
  outageRatio: number;
  /** The fraction of probes that were lost, inside and outside outages. */
  lossRatio: number;
  unmeasuredDurationMs: number;
  /** The fraction of the recording time that was not measured. 1 for a survey without probes. */
  unmeasuredRatio: number;
};

/** Returns a value from 0 to 1, also for a `total` of 0. */
export function calculateRatio(part: number, total: number): number {
  return part === 0 ? 0 : part / Math.max(part, total);
}

/** A field that `summary` was stored without gets the worst value that its probe counts allow. */
export function getConnectionTotals(summary: SurveySummary): ConnectionTotals {
  const { activeDurationMs, probeCount, lostProbeCount } = summary;
  const outageDurationMs = summary.outageDurationMs ?? lostProbeCount * SAMPLE_INTERVAL_MS;
  const missingProbeCount = Math.max(
    0,
    Math.floor(activeDurationMs / SAMPLE_INTERVAL_MS) - probeCount,
  );
  const unmeasuredDurationMs =
    summary.unmeasuredDurationMs ?? missingProbeCount * SAMPLE_INTERVAL_MS;

  return {
    outageCount: summary.outageCount ?? (lostProbeCount === 0 ? 0 : null),
    outageDurationMs,
    outageRatio: calculateRatio(outageDurationMs, activeDurationMs - unmeasuredDurationMs),
    lossRatio: calculateRatio(lostProbeCount, probeCount),
    unmeasuredDurationMs,
    unmeasuredRatio: probeCount === 0 ? 1 : calculateRatio(unmeasuredDurationMs, activeDurationMs),
  };
}
