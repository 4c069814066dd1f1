import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDegradedSegmentDetector } from '@/modules/analysis/outages/degraded-segments';
import type { GradedSurvey } from '@/modules/grading/grade-window';
import { convertToGradedEvent } from '@/modules/grading/graded-event';
import {
  appendToLatencySeries,
  EMPTY_LATENCY_SERIES,
  type LatencySeries,
} from '@/modules/grading/latency-series';
import type { HistoryStore } from '@/modules/history/history-store';
import { createRouteBuilder, EMPTY_ROUTE, type Route } from '@/modules/map/route';

import type { SurveyRun, SurveyStore } from './survey-state';

/** What the run screens draw from the active survey's events. It outlives those screens. */
export type LiveSurveyState = {
  route: Route;
  latencySeries: LatencySeries;
  degradedSegmentCount: number;
};
export type LiveSurveyStore = StoreApi<LiveSurveyState>;

type LiveSurveyDependencies = { surveyStore: SurveyStore; historyStore: HistoryStore };

const EMPTY_STATE: LiveSurveyState = {
  route: EMPTY_ROUTE,
  latencySeries: EMPTY_LATENCY_SERIES,
  degradedSegmentCount: 0,
};

/** Returns a function that reads the events appended since its last call and returns the state. */
function createEventReader({ events }: SurveyRun, survey: GradedSurvey): () => LiveSurveyState {
  const routeBuilder = createRouteBuilder();
  const segmentDetector = createDegradedSegmentDetector();
  let latencySeries = EMPTY_LATENCY_SERIES;
  let readEventCount = 0;

  return () => {
    for (const event of events.slice(readEventCount)) {
      routeBuilder.addEvent(event);
      segmentDetector.addEvent(event);
      latencySeries = appendToLatencySeries(latencySeries, convertToGradedEvent(survey, event));
    }
    readEventCount = events.length;
    return {
      route: routeBuilder.createSnapshot(),
      latencySeries,
      degradedSegmentCount: segmentDetector.ranges.length,
    };
  };
}

export function createLiveSurveyStore({
  surveyStore,
  historyStore,
}: LiveSurveyDependencies): LiveSurveyStore {
  const store = createStore<LiveSurveyState>(() => EMPTY_STATE);
  let readNewEvents: (() => LiveSurveyState) | null = null;

  function getSurvey(testId: string): GradedSurvey {
    const test = historyStore.getState().testsById.get(testId);
    if (test === undefined) throw new Error(`The active run's testId=${testId} is not stored`);
    return test;
  }

  surveyStore.subscribe(({ run }, { run: previousRun }) => {
    const isOtherRun = run?.events !== previousRun?.events;
    if (isOtherRun) readNewEvents = run && createEventReader(run, getSurvey(run.testId));
    if (isOtherRun || run?.eventCount !== previousRun?.eventCount) {
      store.setState(readNewEvents?.() ?? EMPTY_STATE);
    }
  });
  return store;
}
