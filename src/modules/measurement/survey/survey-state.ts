import type { StoreApi } from 'zustand/vanilla';

import type { ProbeLatenciesMs } from '@/modules/grading/grade';
import type { LatencySeries } from '@/modules/grading/latency-series';
import type { Route } from '@/modules/map/route';
import type { Grade } from '@/modules/model/grade';
import type { PauseReason, SurveyEvent } from '@/modules/model/survey-events';

import type { LiveSummary } from './summary-accumulator';
import type { SurveyRequest, SurveyRun } from './survey-definitions';

export type RunLogState = {
  /**
   * One array for the whole run, appended in place: select `eventCount` and read the new entries.
   * Samples, pauses and resumes are in time order. A stall or speed sample follows when it ends.
   */
  events: readonly SurveyEvent[];
  eventCount: number;
  summary: LiveSummary;
  route: Route;
  latencySeries: LatencySeries;
  degradedSegmentCount: number;
};

/** The state that runs of every survey type have. */
export type BaseRun = RunLogState & {
  testId: string;
  /** `warmingUp` follows each start and resume, and takes no samples. */
  status: 'warmingUp' | 'recording' | 'paused';
  /** Null unless paused. */
  pauseReason: PauseReason | null;
  /** Recording time, updated every second. */
  elapsedMs: number;
  /** The grade of the last gradable sample since the start or resume. */
  grade: Grade | null;
  /** The probes behind `grade`. */
  windowLatenciesMs: ProbeLatenciesMs;
  /** Their median. Null when loss or a missing network decided the grade instead. */
  latencyMs: number | null;
  /** Null until a region has replied. */
  probeRegion: string | null;
  bytesUsed: number;
  cellularBytesUsed: number;
  isWaitingForGps: boolean;
  /** The probe service answered the last probe with an error. `grade` is null meanwhile. */
  hasProbeServiceError: boolean;
  /** The last probes were intercepted or reset, as by a network that requires a sign-in. */
  isCaptivePortalLikely: boolean;
  /** A speed sample is moving data. */
  isTransferActive: boolean;
};

export type StartOutcome =
  'started' | 'offline' | 'locationUnavailable' | 'anotherTestActive' | 'storageError';

export type FinishReason = 'user' | 'timeLimit' | 'plannedEnd' | 'lowBattery';
type FinishedRun = { testId: string; reason: FinishReason };

export type SurveyState = {
  /** A run that a crash interrupted appears here, paused, once History has loaded. */
  run: SurveyRun | null;
  /** Set in the update that clears `run`, and cleared by the next start. */
  finishedRun: FinishedRun | null;
  /** Asks for location access if the type needs it. `run` is set once it has `started`. */
  startSurvey: (request: SurveyRequest) => Promise<StartOutcome>;
  pauseSurvey: () => void;
  /** While writes fail, the run stays paused with `storageError`. */
  resumeSurvey: () => void;
  /** Saves the run. When the write fails, the run is paused with `storageError` instead. */
  stopSurvey: () => void;
  /** Deletes a paused run. Returns false, and keeps the run, when it is measuring or storage fails. */
  discardSurvey: () => boolean;
};
export type SurveyStore = StoreApi<SurveyState>;
