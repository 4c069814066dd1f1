import type { StoreApi } from 'zustand/vanilla';

import type { GradedSurvey } from '@/modules/grading/grade-window';
import type { Position } from '@/modules/model/position';
import type { SurveyEvent } from '@/modules/model/survey-events';

import type { SurveyRun } from './survey-state';

/** What the recorder gives to the parts that measure. */
export type RunContext = {
  survey: GradedSurvey;
  runStore: StoreApi<SurveyRun>;
  /** Aborts at the next pause or stop. An abort listener can still record an event. */
  signal: AbortSignal;
  recordEvent: (event: SurveyEvent) => void;
  countBytes: (byteCount: number) => void;
  onTimeLimit: () => void;
};

export type EventTime = Pick<SurveyEvent, 'timestamp' | 'elapsedMs'>;
export type TimeAndPosition = EventTime & Position;

/** A run's context once its warm-up has ended and its time is running. */
export type RecordingContext = RunContext & { getTimeAndPosition: () => TimeAndPosition };
