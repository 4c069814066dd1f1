import { calculateMedian } from '@/lib/utils/statistics';
import { type Grade, GRADE_THRESHOLDS } from '@/modules/model/grade';

/** Ordered oldest first. A null entry is a lost probe. */
export type ProbeLatenciesMs = readonly (number | null)[];

/** Returns null when every probe was lost. */
export function calculateReplyMedianMs(latenciesMs: ProbeLatenciesMs): number | null {
  return calculateMedian(latenciesMs.filter((latencyMs) => latencyMs !== null));
}

export function gradeLatency(latencyMs: number): Exclude<Grade, 'none'> {
  if (latencyMs < GRADE_THRESHOLDS.fairMinLatencyMs) return 'good';
  return latencyMs <= GRADE_THRESHOLDS.fairMaxLatencyMs ? 'fair' : 'poor';
}

/** Grades the last five probes. Returns null for no probe, or for a single lost one. */
export function calculateGrade(latenciesMs: ProbeLatenciesMs): Grade | null {
  const windowLatenciesMs = latenciesMs.slice(-GRADE_THRESHOLDS.windowProbeCount);
  const lostCount = windowLatenciesMs.filter((latencyMs) => latencyMs === null).length;
  if (lostCount >= GRADE_THRESHOLDS.poorMinLostCount) return 'poor';

  const medianMs = calculateReplyMedianMs(windowLatenciesMs);
  return medianMs === null ? null : gradeLatency(medianMs);
}
