import { forEachInSteps, mapInSteps, type Steps } from '@/lib/utils/steps';
import { MIN_IMPROVEMENT_FACTOR } from '@/modules/analysis/assessment/bottleneck';
import { getLinkLossRatio, getMeasurement } from '@/modules/analysis/assessment/speed-metrics';
import { createDegradedSegmentDetector } from '@/modules/analysis/outages/degraded-segments';
import { getGradedLatencyMs, isWifiLostSample } from '@/modules/grading/grade-window';
import { calculateMedianSpeed } from '@/modules/measurement/survey/drive/median-speed';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { TransferDirection } from '@/modules/model/speed-result';
import { isGradableSample } from '@/modules/model/survey-events';
import { getMedianSpeed } from '@/modules/model/survey-summary';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import type { SpeedTest, SurveyTest, Test } from '@/modules/model/test-record';

import type { Estimate, Estimates } from './comparison-rule';
import {
  type ComparedProbe,
  estimateIdleLatency,
  estimateProbesInSteps,
  estimateSingleValue,
  estimateSpeedSamples,
  estimateStalls,
  estimateTransfer,
} from './estimates';

export type ComparedRun<Variant extends Test = Test> = {
  test: Variant;
  events: readonly TestEvent[];
};

export function estimateSpeedTest({ test, events }: ComparedRun<SpeedTest>): Estimates {
  const { speedResult } = test;
  const { latencyMs, jitterMs } = speedResult;

  function estimateDirection(direction: TransferDirection): Estimate | null {
    const series = filterEvents(events, 'throughput').find(
      (entry) => entry.direction === direction,
    );
    const intervalSpeedsMbps = series?.points.map(({ mbps }) => mbps) ?? [];
    return estimateTransfer(getMeasurement(speedResult, direction), intervalSpeedsMbps);
  }

  return {
    lossRatio: estimateSingleValue(getLinkLossRatio(speedResult)),
    download: estimateDirection('download'),
    upload: estimateDirection('upload'),
    latency: latencyMs === null ? null : estimateIdleLatency(latencyMs, jitterMs ?? 0),
    loadedLatency: estimateSingleValue(getMeasurement(speedResult, 'loadedLatency').value),
    jitter: estimateSingleValue(jitterMs),
  };
}

/** Returns one entry for each sample of the run: its probe, or null if it is not gradable. */
export function* listProbesInSteps({
  test,
  events,
}: ComparedRun<SurveyTest>): Steps<(ComparedProbe | null)[]> {
  // `listOutages` would also build the track, for geometry that no estimate uses.
  const detector = createDegradedSegmentDetector(test);
  yield* forEachInSteps(events, detector.addEvent);
  const samples = filterEvents(events, 'sample');
  const outageFlags = samples.map(() => false);
  for (const { kind, first, last } of detector.ranges) {
    if (kind === 'outage') outageFlags.fill(true, first.index, last.index + 1);
  }

  return yield* mapInSteps(samples, (sample, index) => {
    if (!isGradableSample(sample)) return null;
    return {
      latencyMs: getGradedLatencyMs(test, sample),
      isInOutage: outageFlags[index] === true,
      isOffline: sample.networkType === 'none' || isWifiLostSample(test, sample),
    };
  });
}

function* estimateRunProbesInSteps(run: ComparedRun<SurveyTest>): Steps<Estimates> {
  const probes = yield* listProbesInSteps(run);
  return yield* estimateProbesInSteps(probes.filter((probe) => probe !== null));
}

export function* estimateRoomInSteps(run: ComparedRun<SurveyTest>): Steps<Estimates> {
  function estimateDirection(direction: TransferDirection): Estimate | null {
    const estimate = estimateTransfer(getMedianSpeed(run.test.surveySummary, direction), []);
    return estimate && { ...estimate, minChangeFactor: MIN_IMPROVEMENT_FACTOR };
  }

  return {
    ...(yield* estimateRunProbesInSteps(run)),
    download: estimateDirection('download'),
    upload: estimateDirection('upload'),
  };
}

/** Estimates the speed samples and stalls among `events`. */
export function estimateSurveyTransfers({ test, events }: ComparedRun<SurveyTest>): Estimates {
  function estimateDirection(direction: TransferDirection): Estimate | null {
    const median = calculateMedianSpeed(filterEvents(events, 'speedSample'), direction);
    return median && estimateSpeedSamples({ ...median, value: median.mbps }, median.seriesMbps);
  }

  const speeds = { download: estimateDirection('download'), upload: estimateDirection('upload') };

  const { stallCount, wasDataLimitReached, hadVideoServiceError } = test.surveySummary;
  const durationMs = filterEvents(events, 'sample').length * SAMPLE_INTERVAL_MS;
  if (stallCount === null || durationMs === 0) return speeds;

  const stallDurationsMs = filterEvents(events, 'stall').map((stall) => stall.durationMs);
  const stalls = estimateStalls(stallDurationsMs, durationMs);
  // A stream that stopped early could have stalled on the rest of the route.
  const lowerBound = (wasDataLimitReached || hadVideoServiceError) && {
    isLowerBound: true,
    high: Infinity,
  };
  return { ...speeds, stallRatio: { ...stalls, ...lowerBound } };
}

export function* estimateMonitorInSteps(run: ComparedRun<SurveyTest>): Steps<Estimates> {
  return {
    ...(yield* estimateRunProbesInSteps(run)),
    ...estimateSurveyTransfers(run),
  };
}
