import { gradeLatency } from '@/modules/grading/grade';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import { GRADE_THRESHOLDS } from '@/modules/model/grade';

const { windowProbeCount, poorMinLostCount } = GRADE_THRESHOLDS;

/** `outage` has no reply at all. `slow` has slow replies, or lost probes between replies. */
export type DegradationKind = 'outage' | 'slow';

/** `index` counts a survey's samples. `latencyMs` is null for a lost probe. */
type Probe = { index: number; elapsedMs: number; latencyMs: number | null; isOffline: boolean };

/** A segment's first and last degraded probes. */
export type DegradedRange = { kind: DegradationKind; first: Probe; last: Probe };

export type OutageRangeTotals = { outageCount: number; outageDurationMs: number };

type DegradedRangeDetector = {
  /** Ordered oldest first. The last range grows while its segment continues. */
  ranges: readonly DegradedRange[];
  addProbe: (probe: Probe) => void;
  /** Reports a reply whose latency does not describe the network. It still disproves an outage. */
  endOutage: () => void;
  /** Keeps the next probe from continuing any range. */
  breakSeries: () => void;
  /** Has a constant cost. */
  getOutageTotals: () => OutageRangeTotals;
};

export function getRangeDurationMs({ first, last }: DegradedRange): number {
  return last.elapsedMs + SAMPLE_INTERVAL_MS - first.elapsedMs;
}

function isDegraded({ latencyMs }: Probe): boolean {
  return latencyMs === null || gradeLatency(latencyMs) === 'poor';
}

function isPoorWindow(window: readonly Probe[]): boolean {
  const lostCount = window.filter(({ latencyMs }) => latencyMs === null).length;
  return lostCount >= poorMinLostCount || window.filter(isDegraded).length > windowProbeCount / 2;
}

/**
 * The five-probe grade turns poor late and recovers later still. This detector uses the same
 * thresholds to confirm a segment, and takes the boundaries from the probes themselves.
 */
export function createDegradedRangeDetector(): DegradedRangeDetector {
  const ranges: DegradedRange[] = [];
  const outageTotals = { outageCount: 0, outageDurationMs: 0 };
  let openRange: DegradedRange | null = null;
  let window: Probe[] = [];
  // Lost probes that are too few for an outage so far.
  let pendingLostProbes: Probe[] = [];

  function startRange(kind: DegradationKind, firstProbe: Probe, lastProbe: Probe): DegradedRange {
    openRange = { kind, first: firstProbe, last: lastProbe };
    ranges.push(openRange);
    return openRange;
  }

  function breakSeries(): void {
    openRange = null;
    window = [];
    pendingLostProbes = [];
  }

  function addToWindow(probe: Probe): void {
    window.push(probe);
    if (window.length > windowProbeCount) window.shift();
    if (!isDegraded(probe)) {
      if (openRange === null) return;
      const nextWindow = window.slice(1 - windowProbeCount);
      if (!nextWindow.some(isDegraded)) openRange = null;
    } else if (openRange !== null) {
      openRange.last = probe;
    } else if (isPoorWindow(window)) {
      startRange('slow', window.find(isDegraded) ?? probe, probe);
    }
  }

  function addLostProbe(probe: Probe): void {
    if (openRange?.kind === 'outage') {
      outageTotals.outageDurationMs += probe.elapsedMs - openRange.last.elapsedMs;
      openRange.last = probe;
      return;
    }
    const firstLostProbe = pendingLostProbes[0] ?? probe;
    pendingLostProbes.push(probe);
    if (probe.isOffline || pendingLostProbes.length >= poorMinLostCount) {
      breakSeries();
      const range = startRange('outage', firstLostProbe, probe);
      outageTotals.outageCount += 1;
      outageTotals.outageDurationMs += getRangeDurationMs(range);
    }
  }

  function endOutage(): void {
    if (openRange?.kind === 'outage') openRange = null;
    pendingLostProbes.forEach(addToWindow);
    pendingLostProbes = [];
  }

  function addReply(probe: Probe): void {
    endOutage();
    addToWindow(probe);
  }

  return {
    ranges,
    addProbe: (probe) => (probe.latencyMs === null ? addLostProbe(probe) : addReply(probe)),
    endOutage,
    breakSeries,
    getOutageTotals: () => ({ ...outageTotals }),
  };
}
