import { findDegradedSegments } from '@/modules/analysis/outages/degraded-segments';
import { locateEvents } from '@/modules/location/located-events';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

import { createPositionFields, type ExportRecord } from './export-fields';
import { formatIsoTime } from './iso-time';
import { createSpeedResultFields, createThroughputRecords } from './speed-records';
import {
  createDegradedSegmentRecord,
  createEventRecord,
  createRoomSummaryFields,
  createSurveySummaryFields,
} from './survey-records';

function createResultFields(test: Test, events: readonly TestEvent[]): ExportRecord {
  if (test.type === 'speed') return createSpeedResultFields(test.speedResult);
  const fields = createSurveySummaryFields(test.surveySummary, filterEvents(events, 'speedSample'));
  switch (test.type) {
    case 'coverage':
      return fields;
    case 'drive':
      return { drive_mode: test.driveMode, ...fields };
    case 'room':
      return { ...fields, ...createRoomSummaryFields(test.roomSummary) };
  }
}

function createSummaryRecord(test: Test, events: readonly TestEvent[]): ExportRecord {
  const [position] = filterEvents(events, 'position');
  return {
    record_type: test.type === 'speed' ? 'speed_result' : 'survey_summary',
    time: formatIsoTime(test.startedAt),
    status: test.status,
    failure_reason: test.failureReason,
    network: test.networkType,
    network_name: test.carrierOrSsid,
    data_used_bytes: Math.round(test.bytesUsed),
    ...(position && createPositionFields(position)),
    ...createResultFields(test, events),
  };
}

/** Returns the test's summary, then its weak spots, then its events in stored order. */
export function listExportRecords(test: Test, events: readonly TestEvent[]): ExportRecord[] {
  const degradedSegments = isRouteSurvey(test) ? findDegradedSegments(test, events) : [];
  const locatedEvents = isRouteSurvey(test) ? locateEvents(events) : events;
  return [
    createSummaryRecord(test, events),
    ...degradedSegments.map(createDegradedSegmentRecord),
    ...filterEvents(events, 'throughput').flatMap(createThroughputRecords),
    ...locatedEvents.filter((event) => 'elapsedMs' in event).map(createEventRecord),
  ];
}
