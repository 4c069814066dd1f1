import { rankSpots } from '@/modules/analysis/assessment/spots';
import { compareRuns, type ComparisonOutcome } from '@/modules/analysis/comparison/comparison';
import { type DeadZone, findDeadZones } from '@/modules/analysis/dead-zones/dead-zones';
import { listOutages, type Outage } from '@/modules/analysis/outages/outages';
import { convertToSeconds, roundDegrees, roundMeasurement } from '@/modules/export/export-fields';
import type { SurveyRequest } from '@/modules/measurement/survey/survey-definitions';
import { MAX_SURVEY_DURATION_MS } from '@/modules/measurement/survey/survey-timing';
import type { OutageCause } from '@/modules/model/monitor-summary';
import { isRouteSurvey, type SurveyType } from '@/modules/model/test-record';
import { buildTripRecord } from '@/modules/trips/build-trip-record';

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
type DeadZoneReport = Pick<DeadZone, 'lat' | 'lon' | 'lengthM' | 'outageTripCount' | 'tripCount'>;
type ReplayReport = {
  tests: TestReport[];
  /** The second of two traces against the first. */
  comparison?: ComparisonOutcome;
  /** The indices of room traces, best first. */
  ranking?: number[];
  /** For routes, worst first. */
  deadZones?: DeadZoneReport[];
};

/** A floor plan has points instead of a trace of probes. */
export type TraceSurveyType = Exclude<SurveyType, 'floorPlan'>;

/** Each type's request, without transfers. */
export const REQUEST_FACTORIES: Record<TraceSurveyType, (traceIndex: number) => SurveyRequest> = {
  coverage: () => ({ type: 'coverage' }),
  drive: () => ({
    type: 'drive',
    driveMode: 'quality',
    server: null,
    cellularLimitBytes: null,
    shouldSpeakAlerts: false,
  }),
  room: (traceIndex) => ({ type: 'room', spotName: `Spot ${traceIndex}` }),
  monitor: () => ({
    type: 'monitor',
    durationMs: MAX_SURVEY_DURATION_MS,
    siteId: null,
    speedSampling: null,
  }),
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

function createDeadZoneReport(zone: DeadZone): DeadZoneReport {
  return {
    lat: roundDegrees(zone.lat),
    lon: roundDegrees(zone.lon),
    lengthM: Math.round(zone.lengthM),
    outageTripCount: zone.outageTripCount,
    tripCount: zone.tripCount,
  };
}

/** Records each trace in turn on one phone, and reports the app's own analysis of what it stored. */
export async function replayTraces(
  type: TraceSurveyType,
  traces: readonly Trace[],
): Promise<ReplayReport> {
  const phone = await createReplayPhone();
  const surveys: RecordedSurvey[] = [];
  for (const [index, trace] of traces.entries()) {
    surveys.push(await phone.recordTrace(REQUEST_FACTORIES[type](index), trace));
  }

  const report: ReplayReport = { tests: surveys.map(createTestReport) };
  const [first, second] = surveys;
  if (first && second && surveys.length === 2)
    report.comparison = compareRuns(first, second).outcome;
  if (type === 'room') {
    const tests = surveys.map(({ test }) => test);
    report.ranking = rankSpots(tests).map(({ test }) => tests.indexOf(test));
  }
  const trips = surveys.flatMap(({ test, events }) =>
    isRouteSurvey(test) ? { ...buildTripRecord(test, events), test } : [],
  );
  if (trips.length > 0) report.deadZones = findDeadZones(trips).zones.map(createDeadZoneReport);
  return report;
}
