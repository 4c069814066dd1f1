import { calculateByteCount } from '@/modules/measurement/speed-test/throughput';
import { estimateBytesPerHour } from '@/modules/measurement/survey/drive/data-estimate';
import {
  SURVEY_DEFINITIONS,
  type SurveyRequest,
} from '@/modules/measurement/survey/survey-definitions';
import type { ThroughputSeries, TransferDirection } from '@/modules/model/speed-result';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';
import { buildServer } from '@dev/stand-ins/fake-server-directory';

import { buildSpeedResult, buildTest } from './record-builders';
import { createSeededRandom } from './seeded-random';
import type { SpeedScenario } from './speed-scenarios';
import { GRID_ORIGIN } from './street-grid';
import { generateSurveyEvents } from './survey-generator';
import type { SurveyScenario } from './survey-scenarios';

/** An upload's points are the server's intervals. */
const POINT_INTERVALS_MS = { download: 250, upload: 1000 };
const RAMP_UP_TIME_CONSTANT_MS = 350;

export type RecordedTest = { test: Test; events: TestEvent[] };

type Recording = { id: string; startedAt: number; seed: number };

type FinishedTestFields = Partial<Test> & Pick<Test, 'networkType' | 'bytesUsed'>;

function buildFinishedTest(
  { id, startedAt }: Recording,
  endedAt: number,
  fields: FinishedTestFields,
): Test {
  const bytesUsed = Math.round(fields.bytesUsed);
  return buildTest({
    ...fields,
    id,
    startedAt,
    endedAt,
    updatedAt: endedAt,
    carrierOrSsid: fields.carrierOrSsid ?? NETWORK_STATES[fields.networkType].carrierOrSsid,
    bytesUsed,
    cellularBytesUsed: fields.networkType === 'cellular' ? bytesUsed : 0,
  });
}

function createRequest({ type, name, driveMode = 'quality' }: SurveyScenario): SurveyRequest {
  switch (type) {
    case 'coverage':
      return { type };
    case 'room':
      return { type, spotName: name ?? '' };
    case 'drive': {
      const server = buildServer('Example Net');
      return { type, driveMode, server, cellularLimitBytes: null, shouldSpeakAlerts: false };
    }
  }
}

function recordSurvey(scenario: SurveyScenario, recording: Recording): RecordedTest {
  const { type, name, networkType, durationS, driveMode = null } = scenario;
  const run = {
    request: createRequest(scenario),
    elapsedMs: durationS * 1000,
    probeRegion: 'europe-west1',
    cellularBytesUsed: 0,
    hasStreamPlayed: driveMode === 'stream',
    hadVideoServiceError: false,
  };
  const events = generateSurveyEvents(scenario, recording.startedAt, recording.seed);
  const accumulator = SURVEY_DEFINITIONS[type].createAccumulator(scenario, run.request);
  events.forEach(accumulator.addEvent);

  const test = buildFinishedTest(
    recording,
    events[events.length - 1]?.timestamp ?? recording.startedAt,
    {
      name,
      networkType,
      carrierOrSsid: scenario.carrier,
      ...accumulator.createResults(run),
      bytesUsed: (estimateBytesPerHour(driveMode ?? 'quality') * durationS) / 3600,
    },
  );
  return { test, events };
}

function recordSpeedTest(scenario: SpeedScenario, recording: Recording): RecordedTest {
  const { result, hasPosition, networkType = 'wifi', ...testFields } = scenario;
  const speedResult = buildSpeedResult(result);
  const { downMbps, upMbps, durationS } = speedResult;
  const transferMs = (durationS * 1000) / (speedResult.direction === 'both' ? 2 : 1);
  const getRandom = createSeededRandom(recording.seed);

  function generateThroughput(direction: TransferDirection, mbps: number): ThroughputSeries {
    const points = Array.from(
      { length: transferMs / POINT_INTERVALS_MS[direction] },
      (_, index) => {
        const elapsedMs = (index + 1) * POINT_INTERVALS_MS[direction];
        const rampUpRatio = 1 - Math.exp(-elapsedMs / RAMP_UP_TIME_CONSTANT_MS);
        return { elapsedMs, mbps: mbps * rampUpRatio * (0.94 + 0.12 * getRandom()) };
      },
    );
    return { kind: 'throughput', direction, points };
  }

  const events: TestEvent[] = [];
  if (downMbps !== null) events.push(generateThroughput('download', downMbps));
  if (upMbps !== null) events.push(generateThroughput('upload', upMbps));
  if (hasPosition) {
    events.push({
      kind: 'position',
      timestamp: recording.startedAt,
      ...GRID_ORIGIN,
      altM: 2,
      accuracyM: 12,
    });
  }
  const test = buildFinishedTest(recording, recording.startedAt + durationS * 1000, {
    ...testFields,
    networkType,
    speedResult,
    bytesUsed: calculateByteCount((downMbps ?? 0) + (upMbps ?? 0), transferMs),
  });
  return { test, events };
}

/** Returns what the app would have stored after running `scenario`. */
export function recordTest(
  scenario: SpeedScenario | SurveyScenario,
  recording: Recording,
): RecordedTest {
  return scenario.type === 'speed'
    ? recordSpeedTest(scenario, recording)
    : recordSurvey(scenario, recording);
}
