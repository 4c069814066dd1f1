import type { StoreApi } from 'zustand/vanilla';

import type { Grade } from '@/modules/model/grade';
import type { Server } from '@/modules/model/server';
import type { PauseReason, StallEvent, SurveyEvent } from '@/modules/model/survey-events';
import type { DriveMode } from '@/modules/model/survey-summary';

import type { LiveSummary } from './summary-accumulator';

export type DriveRequest = {
  type: 'drive';
  driveMode: DriveMode;
  /** The server of mode `speed30`. Without one, the drive records quality only. */
  server: Server | null;
  /** Null turns the limit off. */
  cellularLimitBytes: number | null;
  shouldSpeakAlerts: boolean;
};

export type SurveyRequest =
  { type: 'coverage' } | { type: 'room'; spotName: string } | DriveRequest;

/** `loading` is a stream's initial buffering, until it has lasted long enough to be a stall. */
export type StreamStatus = 'loading' | 'playing' | 'stalled' | 'serviceError';

/** A running or paused survey. */
export type SurveyRun = {
  testId: string;
  request: SurveyRequest;
  /** `warmingUp` follows each start and resume, and takes no samples. */
  status: 'warmingUp' | 'recording' | 'paused';
  /** Null unless paused. */
  pauseReason: PauseReason | null;
  /**
   * One array for the whole run, appended in place: select `eventCount` and read the new entries.
   * Samples, pauses and resumes are in time order. A stall or speed sample follows when it ends.
   */
  events: readonly SurveyEvent[];
  eventCount: number;
  /** Recording time, updated every second. */
  elapsedMs: number;
  /** The grade of the last gradable sample since the start or resume. */
  grade: Grade | null;
  /** The latency of that sample; null when its probe was lost. */
  latencyMs: number | null;
  summary: LiveSummary;
  /** Null until a region has replied. */
  probeRegion: string | null;
  bytesUsed: number;
  cellularBytesUsed: number;
  isWaitingForGps: boolean;
  /** The probe service answered the last probe with an error. `grade` is null meanwhile. */
  hasProbeServiceError: boolean;
  /** The last probes were intercepted or reset, as by a network that requires a sign-in. */
  isCaptivePortalLikely: boolean;
  /** A room survey that started on Wi-Fi is now without it. */
  isWifiLost: boolean;
  /** A speed sample is moving data. */
  isTransferActive: boolean;
  /** Transfers have stopped at the cellular limit. They continue on Wi-Fi. */
  isDataLimitReached: boolean;
  /** Null while no stream is open. */
  streamStatus: StreamStatus | null;
  hasStreamPlayed: boolean;
  /** The start of the stall in progress, which becomes an event when it ends. */
  stallStart: Omit<StallEvent, 'kind' | 'durationMs'> | null;
};

export type StartOutcome =
  'started' | 'offline' | 'locationUnavailable' | 'anotherTestActive' | 'storageError';

export type FinishedRun = { testId: string; reason: 'user' | 'timeLimit' };

export type SurveyState = {
  /** A run that a crash interrupted appears here, paused, once History has loaded. */
  run: SurveyRun | null;
  /** Set in the update that clears `run`, and cleared by the next start. */
  finishedRun: FinishedRun | null;
  /** Asks for location access first if it was never asked. `run` is set once it has `started`. */
  startSurvey: (request: SurveyRequest) => Promise<StartOutcome>;
  pauseSurvey: () => void;
  /** While the disk refuses writes, the run stays paused with `storageError`. */
  resumeSurvey: () => void;
  /** Saves the run. When the disk refuses it, the run is paused with `storageError` instead. */
  stopSurvey: () => void;
};
export type SurveyStore = StoreApi<SurveyState>;
