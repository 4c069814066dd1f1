import { mean, quantile, sum } from 'simple-statistics';

import { sortAscending } from '@/lib/utils/statistics';
import { completeSteps, type Steps } from '@/lib/utils/steps';
import {
  calculateTypicalLatencyMs,
  LOST_PROBE_LATENCY_MS,
} from '@/modules/grading/typical-latency';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import { GRADE_THRESHOLDS } from '@/modules/model/grade';
import type { Measurement } from '@/modules/model/speed-result';

import type { Estimate, Estimates } from './comparison-rule';

/** 30 seconds. The delay of a shorter survey is not compared. */
export const MIN_COMPARABLE_PROBE_COUNT = 15;
const MIN_COMPARABLE_SPEED_COUNT = 3;
const UNKNOWN_RANGE = { low: 0, high: Infinity };

/** A network drifts, so a median of n values must change by a factor of 1 + drift / √n. */
const LATENCY_DRIFT = 3;
const SPEED_DRIFT = 1.8;

/** Steady runs can prove a smaller change, but nobody would notice it. */
const MIN_CHANGE_FACTOR = 1.1;

/** Faults come in bursts: up to this duration of them, against none, can be chance. */
const MAX_RANDOM_BURST_MS = 29_000;

/** Lost probes whose indices differ by at least this are independent of each other. */
const INDEPENDENT_LOSS_SPACING = 5;

/** Added to each stall in the range, so that many short stalls are a clear change too. */
const STALL_PENALTY_MS = 3000;

/** The low end of `slowRatio` counts from here, so a latency near the grade's limit is no change. */
const CLEARLY_SLOW_LATENCY_MS = 200;

/** `latencyMs` is null for a lost probe. `isOffline`: the phone reported the network as gone. */
export type ComparedProbe = { latencyMs: number | null; isInOutage: boolean; isOffline: boolean };

/** The arcsine scale gives the range the same confidence at every `ratio`. */
function estimateRatio(ratio: number, durationMs: number): Estimate {
  const value = Math.min(ratio, 1);
  const angle = Math.asin(Math.sqrt(value));
  const margin = Math.sqrt(MAX_RANDOM_BURST_MS / durationMs) / 2;
  return {
    value,
    low: Math.sin(Math.max(angle - margin, 0)) ** 2,
    high: Math.sin(Math.min(angle + margin, Math.PI / 2)) ** 2,
    minChangeFactor: 1.5,
  };
}

/** Returns the quantile that lies `standardErrorCount` standard errors from the median. */
function calculateMedianBound(values: number[], standardErrorCount: number): number {
  const probability = 0.5 + standardErrorCount / (2 * Math.sqrt(values.length));
  return quantile(values, Math.min(Math.max(probability, 0), 1));
}

function calculateMinChangeFactor(drift: number, valueCount: number): number {
  return Math.max(MIN_CHANGE_FACTOR, 1 + drift / Math.sqrt(valueCount));
}

function* estimateLatency(latenciesMs: number[]): Steps<Estimate> {
  const value = calculateTypicalLatencyMs(latenciesMs);
  yield;
  return {
    value,
    // Spikes and lost probes only raise a median, so the range extends further down than up.
    low: calculateMedianBound(latenciesMs, -4.5),
    high: calculateMedianBound(latenciesMs, 0.5),
    minChangeFactor: calculateMinChangeFactor(LATENCY_DRIFT, latenciesMs.length),
    ...(latenciesMs.length < MIN_COMPARABLE_PROBE_COUNT && UNKNOWN_RANGE),
  };
}

function countIndependentLosses(probes: readonly ComparedProbe[]): number {
  let lossCount = 0;
  let nextIndex = 0;
  probes.forEach(({ latencyMs }, index) => {
    if (latencyMs !== null || index < nextIndex) return;
    lossCount += 1;
    nextIndex = index + INDEPENDENT_LOSS_SPACING;
  });
  return lossCount;
}

export function* estimateProbesInSteps(probes: readonly ComparedProbe[]): Steps<Estimates> {
  if (probes.length === 0) return {};

  const estimateShare = ({ length }: readonly unknown[]): Estimate =>
    estimateRatio(length / probes.length, probes.length * SAMPLE_INTERVAL_MS);
  const latenciesMs = probes.map(({ latencyMs }) => latencyMs ?? LOST_PROBE_LATENCY_MS);
  const estimateShareAbove = (limitMs: number): Estimate =>
    estimateShare(latenciesMs.filter((latencyMs) => latencyMs > limitMs));
  yield;
  const typicalLatency = yield* estimateLatency(latenciesMs);
  yield;

  const offline = estimateShare(probes.filter(({ isOffline }) => isOffline));
  const outage = estimateShare(probes.filter(({ isInOutage }) => isInOutage));
  const lostProbes = probes.filter(({ latencyMs }) => latencyMs === null);
  const loss = estimateShare(lostProbes);
  yield;
  // Neither time offline nor independent losses are one random burst, so they raise the low ends.
  return {
    outageRatio: {
      ...outage,
      low: Math.max(outage.low, offline.value),
      // A single lost probe can be an outage too short to detect.
      high: Math.max(outage.high, estimateShare(lostProbes.slice(0, 1)).high),
    },
    lossRatio: { ...loss, low: Math.max(loss.low, countIndependentLosses(probes) / probes.length) },
    typicalLatency,
    slowRatio: {
      ...estimateShareAbove(GRADE_THRESHOLDS.fairMaxLatencyMs),
      low: estimateShareAbove(CLEARLY_SLOW_LATENCY_MS).low,
    },
  };
}

export function estimateProbes(probes: readonly ComparedProbe[]): Estimates {
  return completeSteps(estimateProbesInSteps(probes));
}

function calculateGeometricMeanMbps(speedsMbps: readonly number[]): number {
  return Math.expm1(mean(speedsMbps.map(Math.log1p)));
}

/**
 * Estimates the median of speed samples, where a failure for lack of connection is 0. The range
 * is their mean without the few fastest, and without the few slowest.
 */
export function estimateSpeedSamples(
  { value, isLowerBound }: Measurement,
  speedsMbps: readonly number[],
): Estimate | null {
  if (value === null) return null;
  const { length } = speedsMbps;
  const estimate = {
    value,
    isLowerBound,
    minChangeFactor: calculateMinChangeFactor(SPEED_DRIFT, length),
  };
  if (length < MIN_COMPARABLE_SPEED_COUNT) return { ...estimate, ...UNKNOWN_RANGE };

  const sortedSpeedsMbps = sortAscending(speedsMbps);
  const omittedCount = Math.ceil(Math.sqrt(length));
  return {
    ...estimate,
    low: calculateGeometricMeanMbps(sortedSpeedsMbps.slice(0, -omittedCount)),
    high: isLowerBound
      ? Infinity
      : calculateGeometricMeanMbps(sortedSpeedsMbps.slice(omittedCount)),
  };
}

/** Estimates one transfer's speed. Without enough intervals, it must halve or double. */
export function estimateTransfer(
  { value, isLowerBound }: Measurement,
  intervalSpeedsMbps: readonly number[],
): Estimate | null {
  if (value === null) return null;
  const speedsMbps = [value, ...intervalSpeedsMbps];
  return {
    value,
    isLowerBound,
    low: Math.min(value, calculateMedianBound(speedsMbps, -2)),
    high: isLowerBound ? Infinity : Math.max(value, calculateMedianBound(speedsMbps, 2)),
    minChangeFactor: intervalSpeedsMbps.length < MIN_COMPARABLE_SPEED_COUNT ? 2 : MIN_CHANGE_FACTOR,
  };
}

export function estimateIdleLatency(latencyMs: number, jitterMs: number): Estimate {
  return {
    value: latencyMs,
    low: latencyMs - 2 * jitterMs,
    high: latencyMs + 2 * jitterMs,
    minChangeFactor: MIN_CHANGE_FACTOR,
  };
}

/** Estimates a value whose variation is unknown, and which must therefore halve or double. */
export function estimateSingleValue(value: number | null): Estimate | null {
  return value === null ? null : { value, low: value, high: value, minChangeFactor: 2 };
}

export function estimateStalls(stallDurationsMs: readonly number[], durationMs: number): Estimate {
  const stalledMs = sum([...stallDurationsMs]);
  const penalizedMs = stalledMs + stallDurationsMs.length * STALL_PENALTY_MS;
  return {
    ...estimateRatio(penalizedMs / durationMs, durationMs),
    value: Math.min(stalledMs / durationMs, 1),
  };
}
