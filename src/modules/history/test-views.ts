import { forEachInSteps, type Steps } from '@/lib/utils/steps';
import {
  listReportedSegmentsInSteps,
  type ReportedSegment,
} from '@/modules/analysis/outages/outages';
import { convertToGradedEvent } from '@/modules/grading/grade-window';
import {
  appendToLatencySeries,
  EMPTY_LATENCY_SERIES,
  type LatencySeries,
} from '@/modules/grading/latency-series';
import { buildRouteInSteps, type Route } from '@/modules/map/route';
import { prepareOverviewInSteps } from '@/modules/map/visible-overlays';
import type { SurveySummary } from '@/modules/model/survey-summary';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import { completeSummaryInSteps } from './complete-summary';

/** What a finished test's screens derive from its events. It is too slow to build in a render. */
export type TestViews = {
  /** With the totals that format 1 lacks. Null when the stored summary needs no change. */
  surveySummary: SurveySummary | null;
  route: Route;
  degradedSegments: readonly ReportedSegment[];
  latencySeries: LatencySeries;
};

export function* buildTestViewsInSteps(test: Test, events: readonly TestEvent[]): Steps<TestViews> {
  const completedTest = yield* completeSummaryInSteps(test, events);
  const surveySummary =
    completedTest === test || completedTest.type === 'speed' ? null : completedTest.surveySummary;
  const route = yield* buildRouteInSteps(events);
  yield* prepareOverviewInSteps(route);
  const degradedSegments = yield* listReportedSegmentsInSteps(test, events, route.trackPoints);
  let latencySeries = EMPTY_LATENCY_SERIES;
  yield* forEachInSteps(events, (event) => {
    latencySeries = appendToLatencySeries(latencySeries, convertToGradedEvent(test, event));
  });
  return { surveySummary, route, degradedSegments, latencySeries };
}
