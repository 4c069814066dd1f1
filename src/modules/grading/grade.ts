import { calculateMedian } from '@/lib/utils/statistics';
import { type Grade, GRADE_THRESHOLDS } from '@/modules/model/grade';

/** Ordered oldest first. A null entry is a lost probe. */
export type ProbeLatenciesMs = readonly (number | null)[];

/** Returns null when every probe was lost. */
export function calculateReplyMedianMs(latenciesMs: ProbeLatenciesMs): number | null {
  return calculateMedian(latenciesMs.filter((latencyMs) => latencyMs !== null));
}

/**
 * Counts a lost probe as the slowest reply, so that losing a slow probe does not lower the median.
 * Returns null when every probe was lost.
 */
export function calculateWindowMedianMs(latenciesMs: ProbeLatenciesMs): number | null {
  const repliesMs = latenciesMs.filter((latencyMs) => latencyMs !== null);
  if (repliesMs.length === 0) return null;
  const slowestReplyMs = Math.max(...repliesMs);
  return calculateMedian(latenciesMs.map((latencyMs) => latencyMs ?? slowestReplyMs));
}

export function countLostProbes(latenciesMs: ProbeLatenciesMs): number {
  return latenciesMs.filter((latencyMs) => latencyMs === null).length;
}

function hasPoorLoss(windowLatenciesMs: ProbeLatenciesMs): boolean {
  return countLostProbes(windowLatenciesMs) >= GRADE_THRESHOLDS.poorMinLostCount;
}

/** Returns the median that decides a window's grade, or null when its loss does. */
export function getDecidingLatencyMs(windowLatenciesMs: ProbeLatenciesMs): number | null {
  return hasPoorLoss(windowLatenciesMs) ? null : calculateWindowMedianMs(windowLatenciesMs);
}

export function gradeLatency(latencyMs: number): Exclude<Grade, 'none'> {
  if (latencyMs < GRADE_THRESHOLDS.fairMinLatencyMs) return 'good';
  return latencyMs <= GRADE_THRESHOLDS.fairMaxLatencyMs ? 'fair' : 'poor';
}

/** Grades the last five probes. Returns null for no probe, or for a single lost one. */
export function calculateGrade(latenciesMs: ProbeLatenciesMs): Grade | null {
  const windowLatenciesMs = latenciesMs.slice(-GRADE_THRESHOLDS.windowProbeCount);
  if (hasPoorLoss(windowLatenciesMs)) return 'poor';

  const medianMs = calculateWindowMedianMs(windowLatenciesMs);
  return medianMs === null ? null : gradeLatency(medianMs);
}
