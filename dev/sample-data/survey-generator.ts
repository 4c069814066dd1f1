import { createGradeWindow } from '@/modules/grading/grade-window';
import { SHORT_SPEED_TEST_DURATION_MS } from '@/modules/measurement/speed-test/short-speed-test';
import {
  SAMPLE_INTERVAL_MS,
  SPEED_SLOT_INTERVAL_MS,
} from '@/modules/measurement/survey/survey-timing';
import { type Position, UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample, SpeedSample, StallEvent, SurveyEvent } from '@/modules/model/survey-events';

import { createSeededRandom } from './seeded-random';
import { createStreetPath, TRAVEL_SPEEDS_MPS } from './street-grid';
import type { SurveyScenario, SurveyZone } from './survey-scenarios';

const PAUSE_DURATION_MS = 90_000;
const INTERNET_RTT_MS = 18;
const VIDEO_BUFFER_MS = 2600;

type Probe = Pick<Sample, 'latencyMs' | 'lost' | 'probeFailure' | 'networkType' | 'routerRttMs'>;

/** Rises from the base latency to the zone's peak, and falls back. */
function calculateLatencyMs(
  { baseLatencyMs }: SurveyScenario,
  zone: SurveyZone,
  ratio: number,
): number {
  const { range, peakLatencyMs = baseLatencyMs } = zone;
  const zoneRatio = (ratio - range[0]) / (range[1] - range[0]);
  return baseLatencyMs + (peakLatencyMs - baseLatencyMs) * Math.sin(Math.PI * zoneRatio);
}

function createProbe(scenario: SurveyScenario, zone: SurveyZone, latencyMs: number | null): Probe {
  const networkType = zone.networkType ?? scenario.networkType;
  if (networkType === 'none' || latencyMs === null) {
    const probeFailure = networkType === 'none' ? 'offline' : 'timeout';
    return { latencyMs: null, lost: true, probeFailure, networkType, routerRttMs: null };
  }
  const hasRouter = scenario.type === 'room' && networkType === 'wifi';
  const routerRttMs = hasRouter ? Math.max(2, latencyMs - INTERNET_RTT_MS) : null;
  return { latencyMs, lost: false, probeFailure: null, networkType, routerRttMs };
}

function createPositionSource({
  type,
  routeSeed,
}: SurveyScenario): (travelMs: number, accuracyM: number) => Position {
  if (routeSeed === null) return () => UNKNOWN_POSITION;
  const travelMode = type === 'drive' ? 'drive' : 'walk';
  const speedMps = type === 'room' ? 0 : TRAVEL_SPEEDS_MPS[travelMode];
  const getCoordinates = createStreetPath(travelMode, routeSeed);
  return (travelMs, accuracyM) => ({
    ...getCoordinates((speedMps * travelMs) / 1000),
    altM: 2,
    accuracyM,
  });
}

function getTimeAndPosition(sample: Sample): Omit<StallEvent, 'kind' | 'durationMs'> {
  const { timestamp, elapsedMs, lat, lon, altM, accuracyM } = sample;
  return { timestamp, elapsedMs, lat, lon, altM, accuracyM };
}

const DEVICE_LIMIT_MBPS = 150;

/** The speed falls as the latency rises. */
function createSpeedSample(sample: Sample): SpeedSample {
  const speedDownMbps = sample.latencyMs === null ? null : 220_000 / sample.latencyMs ** 2;
  return {
    kind: 'speedSample',
    ...getTimeAndPosition(sample),
    speedDownMbps,
    speedUpMbps: speedDownMbps === null ? null : speedDownMbps / 6.5,
    isDownLowerBound: speedDownMbps !== null && speedDownMbps > DEVICE_LIMIT_MBPS,
    isUpLowerBound: false,
    failureReason: sample.lost ? 'noConnection' : null,
    networkType: sample.networkType,
  };
}

/** The stream stalls when consecutive `lostSamples` outlast its buffer. */
function createStalls(lostSamples: readonly Sample[]): StallEvent[] {
  const durationMs = lostSamples.length * SAMPLE_INTERVAL_MS - VIDEO_BUFFER_MS;
  const [, stalledSample] = lostSamples;
  return stalledSample ? [{ kind: 'stall', ...getTimeAndPosition(stalledSample), durationMs }] : [];
}

/** Returns the events that recording `scenario` would have stored. */
export function generateSurveyEvents(
  scenario: SurveyScenario,
  startedAt: number,
  seed: number,
): SurveyEvent[] {
  const { driveMode, zones, pauseRatio = 1 } = scenario;
  const getRandom = createSeededRandom(seed);
  const getPosition = createPositionSource(scenario);
  const gradeWindow = createGradeWindow(scenario);
  const sampleCount = (scenario.durationS * 1000) / SAMPLE_INTERVAL_MS;
  const resumeIndex = Math.round(pauseRatio * sampleCount);

  function createSample(index: number): Sample {
    const ratio = index / sampleCount;
    const zone: SurveyZone = zones.find(({ range }) => ratio >= range[0] && ratio < range[1]) ?? {
      range: [0, 1],
    };
    const elapsedMs = index * SAMPLE_INTERVAL_MS;
    const travelMs = elapsedMs + (index >= resumeIndex ? PAUSE_DURATION_MS : 0);
    const isLost = getRandom() < (zone.lossRatio ?? 0);
    const latencyMs = calculateLatencyMs(scenario, zone, ratio) * (0.85 + 0.45 * getRandom() ** 2);
    const sample: Sample = {
      kind: 'sample',
      timestamp: startedAt + travelMs,
      elapsedMs,
      ...(zone.hasNoFixes ? UNKNOWN_POSITION : getPosition(travelMs, zone.accuracyM ?? 5)),
      ...createProbe(scenario, zone, isLost ? null : latencyMs),
      grade: null,
      isTransferActive:
        driveMode === 'speed30' &&
        !isLost &&
        elapsedMs % SPEED_SLOT_INTERVAL_MS < SHORT_SPEED_TEST_DURATION_MS,
    };
    return { ...sample, grade: gradeWindow.addSample(sample) };
  }

  const events: SurveyEvent[] = [];
  const lostSamples: Sample[] = [];
  for (let index = 0; index < sampleCount; index++) {
    const elapsedMs = index * SAMPLE_INTERVAL_MS;
    if (index === resumeIndex) {
      const timestamp = startedAt + elapsedMs;
      events.push({ kind: 'pause', timestamp, elapsedMs, reason: 'background' });
      events.push({ kind: 'resume', timestamp: timestamp + PAUSE_DURATION_MS, elapsedMs });
      gradeWindow.clear();
    }
    const sample = createSample(index);
    events.push(sample);
    if (driveMode === 'speed30' && elapsedMs % SPEED_SLOT_INTERVAL_MS === 0) {
      events.push(createSpeedSample(sample));
    }
    if (driveMode === 'stream') {
      if (sample.lost) lostSamples.push(sample);
      else events.push(...createStalls(lostSamples.splice(0)));
    }
  }
  return events;
}
