// Weights measurements by the ground that they cover, so that neither more nor slower trips count more.
import { sum } from 'simple-statistics';

import type { Estimate, Estimates } from '@/modules/analysis/comparison/comparison-rule';
import {
  type ComparedProbe,
  estimateProbes,
  estimateSpeedSamples,
} from '@/modules/analysis/comparison/estimates';
import { LOST_PROBE_LATENCY_MS } from '@/modules/grading/typical-latency';
import type { Waypoint } from '@/modules/location/route-matching';
import {
  calculateMedianSpeed,
  getCountedSpeedMbps,
} from '@/modules/measurement/survey/drive/median-speed';
import type { TransferDirection } from '@/modules/model/speed-result';
import type { SpeedSample } from '@/modules/model/survey-events';
import type { Trip, TripSection } from '@/modules/trips/trip-record';

import type { CellFinder, CellPass } from './route-cells';

/** Bounds the cost. It is over five hours of probes, beyond which a range hardly narrows. */
const MAX_RESAMPLED_COUNT = 10_000;

/** The ground that a section at a standstill stands for, so that an outage there still counts. */
const MIN_SECTION_DISTANCE_M = 10;

const PROBE_RESULTS = {
  lost: { latencyMs: null, isInOutage: false, isOffline: false },
  outage: { latencyMs: null, isInOutage: true, isOffline: false },
  offline: { latencyMs: null, isInOutage: true, isOffline: true },
} satisfies Record<string, ComparedProbe>;

/** A reply's latency in ms, or why there was none. */
type ProbeResult = number | keyof typeof PROBE_RESULTS;

type Weighted<Value> = { value: Value; weight: number };

/**
 * Returns equally weighted values with the distribution of `entries`, starting with the first entry.
 * Their count is Kish's effective sample size, so unevenly covered ground gives a wider range.
 */
function resampleByWeight<Value>(
  entries: readonly Weighted<Value>[],
  squaredWeightSum: number,
): Value[] {
  const totalWeight = sum(entries.map(({ weight }) => weight));
  const count = Math.min(Math.round(totalWeight ** 2 / squaredWeightSum), MAX_RESAMPLED_COUNT);
  const values: Value[] = [];
  let cumulativeWeight = 0;
  for (const { value, weight } of entries) {
    cumulativeWeight += weight;
    const endIndex = Math.min((count * cumulativeWeight) / totalWeight, count);
    while (values.length < endIndex) values.push(value);
  }
  return values;
}

function listProbeResults({ isInOutage, isOffline, latenciesMs }: TripSection): ProbeResult[] {
  if (!isInOutage) return latenciesMs.map((latencyMs) => latencyMs ?? 'lost');
  // A section of an outage has no gradable probe if a speed sample spans it.
  return Array(Math.max(latenciesMs.length, 1)).fill(isOffline ? 'offline' : 'outage');
}

function createProbe(result: ProbeResult): ComparedProbe {
  if (typeof result === 'string') return PROBE_RESULTS[result];
  return { latencyMs: result, isInOutage: false, isOffline: false };
}

function compareSeverity(first: ComparedProbe, second: ComparedProbe): number {
  return (
    Number(second.isOffline) - Number(first.isOffline) ||
    Number(second.isInOutage) - Number(first.isInOutage) ||
    (second.latencyMs ?? LOST_PROBE_LATENCY_MS) - (first.latencyMs ?? LOST_PROBE_LATENCY_MS)
  );
}

/** `cells` holds the passes of one carrier through each cell. */
export function estimateCellProbes(cells: readonly CellPass[][]): Estimates {
  const weightsByResult = new Map<ProbeResult, number>();
  let squaredWeightSum = 0;
  for (const passes of cells) {
    for (const section of passes.flat()) {
      const results = listProbeResults(section);
      const distanceM = Math.max(section.distanceM, MIN_SECTION_DISTANCE_M);
      const weight = distanceM / passes.length / results.length;
      for (const result of results) {
        weightsByResult.set(result, (weightsByResult.get(result) ?? 0) + weight);
        squaredWeightSum += weight * weight;
      }
    }
  }
  const entries = [...weightsByResult]
    .map(([result, weight]) => ({ value: createProbe(result), weight }))
    .sort((first, second) => compareSeverity(first.value, second.value));
  return estimateProbes(resampleByWeight(entries, squaredWeightSum));
}

type SpeedOptions = { direction: TransferDirection; findCell: CellFinder };
type SamplesByCell = Map<Waypoint, SpeedSample[]>;

function groupSpeedSamples(
  samples: Trip['speedSamples'],
  { direction, findCell }: SpeedOptions,
): SamplesByCell {
  const samplesByCell: SamplesByCell = new Map();
  for (const sample of samples) {
    const cell = getCountedSpeedMbps(sample, direction) === null ? null : findCell(sample);
    if (cell === null) continue;
    const cellSamples = samplesByCell.get(cell) ?? [];
    cellSamples.push(sample);
    samplesByCell.set(cell, cellSamples);
  }
  return samplesByCell;
}

/** Estimates both carriers' speeds in the cells where both sampled it. Null without such a cell. */
export function estimateSharedSpeeds(
  beforeSamples: Trip['speedSamples'],
  afterSamples: Trip['speedSamples'],
  options: SpeedOptions,
): { before: Estimate | null; after: Estimate | null } {
  const { direction } = options;
  const getSpeedMbps = ({ value }: Weighted<SpeedSample>): number =>
    getCountedSpeedMbps(value, direction) ?? 0;

  function estimateSpeed(ownCells: SamplesByCell, otherCells: SamplesByCell): Estimate | null {
    const entries = [...ownCells]
      .filter(([cell]) => otherCells.has(cell))
      .flatMap(([, samples]) => samples.map((value) => ({ value, weight: 1 / samples.length })))
      .sort((first, second) => getSpeedMbps(first) - getSpeedMbps(second));
    const samples = resampleByWeight(entries, sum(entries.map(({ weight }) => weight * weight)));
    const median = calculateMedianSpeed(samples, direction);
    return median && estimateSpeedSamples({ ...median, value: median.mbps }, median.seriesMbps);
  }

  const before = groupSpeedSamples(beforeSamples, options);
  const after = groupSpeedSamples(afterSamples, options);
  return { before: estimateSpeed(before, after), after: estimateSpeed(after, before) };
}
