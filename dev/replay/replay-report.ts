import { listOutages, type Outage, type OutageCause } from '@/modules/analysis/outages/outages';
import { convertToSeconds, roundDegrees, roundMeasurement } from '@/modules/export/export-fields';
import type { SurveyRequest } from '@/modules/measurement/survey/survey-definitions';
import type { SurveyType } from '@/modules/model/test-record';

import { createReplayPhone, type RecordedSurvey } from './replay-phone';
import type { Trace } from './trace';

/** The position is that of the outage's start. */
type OutageReport = {
  startS: number;
  durationS: number;
  lat: number | null;
  lon: number | null;
  cause: OutageCause;
};
type TestReport = { distanceM: number | null; outages: OutageReport[] };
type ReplayReport = { tests: TestReport[] };

/** Each type's request, without transfers. */
export const REQUEST_FACTORIES: Record<SurveyType, (traceIndex: number) => SurveyRequest> = {
  coverage: () => ({ type: 'coverage' }),
  drive: () => ({
    type: 'drive',
    driveMode: 'quality',
    server: null,
    cellularLimitBytes: null,
    shouldSpeakAlerts: false,
  }),
  room: (traceIndex) => ({ type: 'room', spotName: `Spot ${traceIndex}` }),
};

function createOutageReport({
  startElapsedMs,
  durationMs,
  path: [start],
  cause,
}: Outage): OutageReport {
  return {
    startS: convertToSeconds(startElapsedMs),
    durationS: convertToSeconds(durationMs),
    lat: start ? roundDegrees(start.lat) : null,
    lon: start ? roundDegrees(start.lon) : null,
    cause,
  };
}

function createTestReport({ test, events }: RecordedSurvey): TestReport {
  return {
    distanceM: test.type === 'speed' ? null : roundMeasurement(test.surveySummary.distanceM),
    outages: listOutages(test, events).map(createOutageReport),
  };
}

/** Records each trace in turn on one phone, and reports the app's own analysis of what it stored. */
export async function replayTraces(
  type: SurveyType,
  traces: readonly Trace[],
): Promise<ReplayReport> {
  const phone = await createReplayPhone();
  const surveys: RecordedSurvey[] = [];
  for (const [index, trace] of traces.entries()) {
    surveys.push(await phone.recordTrace(REQUEST_FACTORIES[type](index), trace));
  }
  return { tests: surveys.map(createTestReport) };
}
