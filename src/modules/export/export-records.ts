import type { ProgressListener } from '@/lib/utils/progress';
import { forEachBatchInSteps, mapInSteps, type Steps } from '@/lib/utils/steps';
import { assessSurvey } from '@/modules/analysis/assessment/survey-assessment';
import { assessFloor } from '@/modules/analysis/floors/floor-assessment';
import { listReportedSegmentsInSteps } from '@/modules/analysis/outages/outages';
import { convertToGradedEvent } from '@/modules/grading/grade-window';
import { completeSummaryInSteps } from '@/modules/history/complete-summary';
import { hasMissingEvents } from '@/modules/history/missing-events';
import { listUnmergedPeriods } from '@/modules/history/unmerged-periods';
import { locateEvents } from '@/modules/location/located-events';
import { buildTrackInSteps } from '@/modules/location/track';
import { getNetworkName } from '@/modules/model/carrier';
import { getSurveyPoints, isPointEvent } from '@/modules/model/current-points';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

import { createPositionFields, type ExportRecord } from './export-fields';
import { formatIsoTime } from './iso-time';
import { createMonitorSummaryFields, createPeriodRecords } from './monitor-records';
import { createPointRecord } from './point-records';
import { createSpeedResultFields, createThroughputRecords } from './speed-records';
import {
  createDegradedSegmentRecord,
  createEventRecord,
  createRoomSummaryFields,
  createSurveySummaryFields,
} from './survey-records';

function createResultFields(test: Test, events: readonly TestEvent[]): ExportRecord {
  if (test.type === 'speed') {
    return {
      ...createSpeedResultFields(test.speedResult),
      beside_router: test.isReferenceMeasurement,
    };
  }
  const { finding, grade } =
    test.type === 'floorPlan' ? assessFloor(test.floorPlanSummary) : assessSurvey(test);
  const fields = {
    conclusion: finding,
    overall_grade: grade,
    ...createSurveySummaryFields(test.surveySummary, filterEvents(events, 'speedSample')),
  };
  switch (test.type) {
    case 'coverage':
      return fields;
    case 'monitor':
      return { ...fields, ...createMonitorSummaryFields(test.monitorSummary) };
    case 'drive':
      return { drive_mode: test.driveMode, ...fields };
    case 'room':
      return { ...fields, ...createRoomSummaryFields(test) };
    case 'floorPlan':
      // The distance comes from probes, and a floor plan sends none.
      return {
        ...fields,
        distance_m: null,
        floor_name: test.floorPlanSummary.floorName,
      };
  }
}

function createSummaryRecord(test: Test, events: readonly TestEvent[]): ExportRecord {
  const [position] = filterEvents(events, 'position');
  return {
    record_type: test.type === 'speed' ? 'speed_result' : 'survey_summary',
    time: formatIsoTime(test.startedAt),
    status: test.status,
    incomplete: hasMissingEvents(test, events),
    failure_reason: test.failureReason,
    network: test.networkType,
    network_name: getNetworkName(test),
    data_used_bytes: Math.round(test.bytesUsed),
    ...(position && createPositionFields(position)),
    ...createResultFields(test, events),
  };
}

/** Writes the test's summary, its degraded segments or points, then its events in stored order. */
export function* writeExportRecords(
  test: Test,
  events: readonly TestEvent[],
  writeRecords: (records: ExportRecord[]) => void,
  onProgress: ProgressListener,
): Steps {
  const track = yield* buildTrackInSteps(events);
  const degradedSegments = yield* listReportedSegmentsInSteps(test, events, track);
  const overviewRecords = [
    createSummaryRecord(yield* completeSummaryInSteps(test, events), events),
    ...(yield* mapInSteps(degradedSegments, createDegradedSegmentRecord)),
    ...(test.type === 'monitor' ? createPeriodRecords(listUnmergedPeriods(test, events)) : []),
    ...filterEvents(events, 'throughput').flatMap(createThroughputRecords),
    ...(test.type === 'floorPlan' ? getSurveyPoints(test, events).map(createPointRecord) : []),
  ];
  yield* forEachBatchInSteps(overviewRecords, writeRecords);

  yield* forEachBatchInSteps(events, (batch, startIndex) => {
    const gradedEvents = batch.map((event) => convertToGradedEvent(test, event));
    const locatedEvents = isRouteSurvey(test) ? locateEvents(track, gradedEvents) : gradedEvents;
    writeRecords(
      locatedEvents.flatMap((event) =>
        'elapsedMs' in event && !isPointEvent(event) ? createEventRecord(event) : [],
      ),
    );
    onProgress(startIndex / events.length);
  });
}
