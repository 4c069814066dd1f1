import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';

/** The chart library becomes slow and unreliable with many more points. Must be even. */
const MAX_BUCKET_COUNT = 120;

/** Consecutive samples that the chart draws as one point. */
export type LatencyBucket = {
  firstSample: Sample;
  sampleCount: number;
  /** The slowest gradable reply. */
  peakSample: Sample | null;
  /** The first gradable probe without a reply. */
  lostSample: Sample | null;
  lostCount: number;
};

/** A survey's latency over its active time, downsampled without losing a peak or an outage. */
export type LatencySeries = {
  buckets: readonly LatencyBucket[];
  /** The sample count of every bucket but the last. Doubles whenever the series is full. */
  bucketCapacity: number;
  /** The samples on either side of each pause that has ended. */
  pauses: readonly { previousSample: Sample; nextSample: Sample }[];
  /** Whether a pause followed `lastSample`. */
  isPaused: boolean;
  lastSample: Sample | null;
};

export const EMPTY_LATENCY_SERIES: LatencySeries = {
  buckets: [],
  bucketCapacity: 1,
  pauses: [],
  isPaused: false,
  lastSample: null,
};

export function createLatencySeries(events: readonly TestEvent[]): LatencySeries {
  return events.reduce(appendToLatencySeries, EMPTY_LATENCY_SERIES);
}

/** Costs the same for every sample. Returns `series` itself for an event that is not drawn. */
export function appendToLatencySeries(series: LatencySeries, event: TestEvent): LatencySeries {
  const { lastSample, isPaused, pauses } = series;
  if (event.kind === 'pause') return { ...series, isPaused: true };
  if (event.kind !== 'sample') return series;
  return {
    ...appendToBuckets(series, event),
    pauses:
      isPaused && lastSample !== null
        ? pauses.concat({ previousSample: lastSample, nextSample: event })
        : pauses,
    isPaused: false,
    lastSample: event,
  };
}

function appendToBuckets(
  { buckets, bucketCapacity }: LatencySeries,
  sample: Sample,
): Pick<LatencySeries, 'buckets' | 'bucketCapacity'> {
  const lastBucket = buckets.at(-1);
  const newBucket = createBucket(sample);

  if (lastBucket !== undefined && lastBucket.sampleCount < bucketCapacity) {
    const mergedBuckets = replaceLastBucket(buckets, mergeBuckets(lastBucket, newBucket));
    return { buckets: mergedBuckets, bucketCapacity };
  }
  if (buckets.length < MAX_BUCKET_COUNT) {
    return { buckets: buckets.concat(newBucket), bucketCapacity };
  }
  return {
    buckets: mergeBucketPairs(buckets).concat(newBucket),
    bucketCapacity: 2 * bucketCapacity,
  };
}

function createBucket(sample: Sample): LatencyBucket {
  const isGradable = isGradableSample(sample);
  const isLost = isGradable && sample.lost;
  return {
    firstSample: sample,
    sampleCount: 1,
    peakSample: isGradable && sample.latencyMs !== null ? sample : null,
    lostSample: isLost ? sample : null,
    lostCount: isLost ? 1 : 0,
  };
}

function mergeBuckets(first: LatencyBucket, second: LatencyBucket): LatencyBucket {
  const isSecondSlower = (second.peakSample?.latencyMs ?? -1) > (first.peakSample?.latencyMs ?? -1);
  return {
    firstSample: first.firstSample,
    sampleCount: first.sampleCount + second.sampleCount,
    peakSample: isSecondSlower ? second.peakSample : first.peakSample,
    lostSample: first.lostSample ?? second.lostSample,
    lostCount: first.lostCount + second.lostCount,
  };
}

function mergeBucketPairs(buckets: readonly LatencyBucket[]): LatencyBucket[] {
  return buckets.flatMap((bucket, index) => {
    const nextBucket = buckets[index + 1];
    return index % 2 === 0 && nextBucket !== undefined ? [mergeBuckets(bucket, nextBucket)] : [];
  });
}

function replaceLastBucket(
  buckets: readonly LatencyBucket[],
  lastBucket: LatencyBucket,
): LatencyBucket[] {
  const newBuckets = buckets.slice();
  newBuckets[newBuckets.length - 1] = lastBucket;
  return newBuckets;
}
