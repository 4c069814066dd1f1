import { createDegradedSegmentDetector } from '@/modules/analysis/outages/degraded-segments';
import { convertToGradedEvent, type GradedSurvey } from '@/modules/grading/grade-window';
import { appendToLatencySeries, EMPTY_LATENCY_SERIES } from '@/modules/grading/latency-series';
import { createRouteBuilder } from '@/modules/map/route';
import type { SurveyEvent } from '@/modules/model/survey-events';

import type { SummaryAccumulator } from './summary-accumulator';
import type { RunLogState } from './survey-state';

/** A run's events in memory, and the state derived from them. Both methods have a constant cost. */
type RunLog = {
  addEvent: (event: SurveyEvent) => void;
  getState: () => RunLogState;
};

export function createRunLog(survey: GradedSurvey, accumulator: SummaryAccumulator): RunLog {
  const events: SurveyEvent[] = [];
  const routeBuilder = createRouteBuilder();
  const segmentDetector = createDegradedSegmentDetector(survey);
  let latencySeries = EMPTY_LATENCY_SERIES;

  return {
    addEvent: (event) => {
      events.push(event);
      accumulator.addEvent(event);
      routeBuilder.addEvent(event);
      segmentDetector.addEvent(event);
      latencySeries = appendToLatencySeries(latencySeries, convertToGradedEvent(survey, event));
    },

    getState: () => ({
      events,
      eventCount: events.length,
      summary: accumulator.getLiveSummary(),
      route: routeBuilder.createSnapshot(),
      latencySeries,
      degradedSegmentCount: segmentDetector.ranges.length,
    }),
  };
}
