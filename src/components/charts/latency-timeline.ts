import type { LatencyBucket, LatencySeries } from '@/modules/grading/latency-series';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { Sample } from '@/modules/model/survey-events';

import { MAX_ELAPSED_AXIS_MS, type TimeRange } from './time-axis';

/** A null `latencyMs` breaks the line. */
type LatencyPoint = { timeMs: number; latencyMs: number | null };

/** A latency series on its time axis. */
export type LatencyTimeline = {
  /** Whether times are Unix timestamps. Otherwise they are recording times, without pauses. */
  usesClockTime: boolean;
  range: TimeRange;
  points: LatencyPoint[];
  lostRanges: TimeRange[];
  /** Pauses, and periods whose probes say nothing about the network, such as a speed test's. */
  unmeasuredRanges: TimeRange[];
  getTimeMs: (sample: Sample) => number;
};

/** False for a short survey, and for one during which the phone's clock was set back. */
export function usesClockTime({ buckets, lastSample }: LatencySeries): boolean {
  if (lastSample === null) return false;
  const timestamps = [...buckets.map(({ firstSample }) => firstSample), lastSample].map(
    ({ timestamp }) => timestamp,
  );
  const isAscending = timestamps.every((time, index) => time >= (timestamps[index - 1] ?? time));
  return isAscending && lastSample.timestamp - Math.min(...timestamps) > MAX_ELAPSED_AXIS_MS;
}

export function getWorstSample(bucket: LatencyBucket): Sample {
  return bucket.lostSample ?? bucket.peakSample ?? bucket.firstSample;
}

/** Joins ranges that have no room for a probe between them. */
function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const range of ranges.sort((first, second) => first.startMs - second.startMs)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange !== undefined && range.startMs - lastRange.endMs < SAMPLE_INTERVAL_MS / 2) {
      lastRange.endMs = Math.max(lastRange.endMs, range.endMs);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

export function createLatencyTimeline(series: LatencySeries): LatencyTimeline {
  const { buckets, pauses, lastSample } = series;
  const isClockTime = usesClockTime(series);
  const firstSample = buckets[0]?.firstSample;

  function getTimeMs(sample: Sample): number {
    return isClockTime ? sample.timestamp : sample.elapsedMs;
  }

  /** Each probe stands for the half interval on either side of it. */
  function createProbeRange(sample: Sample, probeCount: number): TimeRange {
    const startMs = getTimeMs(sample) - SAMPLE_INTERVAL_MS / 2;
    return { startMs, endMs: startMs + probeCount * SAMPLE_INTERVAL_MS };
  }

  const pauseRanges = pauses.map(({ previousSample, nextSample }) => ({
    startMs: getTimeMs(previousSample),
    endMs: getTimeMs(nextSample),
  }));
  const ungradedRanges = buckets
    .filter(({ peakSample, lostSample }) => peakSample === null && lostSample === null)
    .map((bucket) => createProbeRange(bucket.firstSample, bucket.sampleCount));
  const lostRanges = buckets.flatMap(({ lostSample, lostCount }) =>
    lostSample === null ? [] : createProbeRange(lostSample, lostCount),
  );
  const points = [
    ...buckets.map((bucket) => ({
      timeMs: getTimeMs(bucket.peakSample ?? bucket.firstSample),
      latencyMs: bucket.peakSample?.latencyMs ?? null,
    })),
    ...pauseRanges.map(({ startMs, endMs }) => ({
      timeMs: (startMs + endMs) / 2,
      latencyMs: null,
    })),
  ];

  return {
    usesClockTime: isClockTime,
    range: {
      startMs: isClockTime && firstSample ? firstSample.timestamp : 0,
      endMs: lastSample ? getTimeMs(lastSample) : 0,
    },
    points: points.sort((first, second) => first.timeMs - second.timeMs),
    lostRanges: mergeRanges(lostRanges),
    unmeasuredRanges: mergeRanges([...pauseRanges, ...ungradedRanges]),
    getTimeMs,
  };
}
