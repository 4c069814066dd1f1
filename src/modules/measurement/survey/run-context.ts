import type { Speech } from '@/modules/device/device-actions';
import type { LocationDependencies } from '@/modules/device/location-provider';
import type { GradedSurvey } from '@/modules/grading/grade-window';
import type { Position } from '@/modules/model/position';
import type { SurveyEvent } from '@/modules/model/survey-events';
import type { RouterTimerDependencies } from '@/modules/network/router/router-timer';

import type { DeadZoneWarningDependencies } from './drive/dead-zone-warnings';
import type { DriveTransferDependencies } from './drive/drive-transfers';
import type { PointControlDependencies } from './floor-plan/point-controls';
import type { BatteryGuardDependencies } from './monitor/battery-guard';
import type { RunProber, RunProberDependencies } from './run-prober';
import type { BaseRun, FinishReason } from './survey-state';

export type RunDependencies = LocationDependencies &
  RunProberDependencies &
  RouterTimerDependencies &
  BatteryGuardDependencies &
  PointControlDependencies &
  DeadZoneWarningDependencies &
  DriveTransferDependencies & { speech: Speech };

/** Reads and updates one run. Updates after the run has finished do not reach the survey store. */
export type RunAccess<Run = BaseRun> = {
  getRun(this: void): Run;
  updateRun(this: void, changes: Partial<Run>): void;
  /** Returns the function that unsubscribes. */
  subscribeToRun(this: void, listener: () => void): () => void;
};

/** What the recorder gives to the parts that measure. */
export type RunContext<Run = BaseRun> = RunAccess<Run> & {
  survey: GradedSurvey;
  /** Aborts at the next pause or stop. An abort listener can still record an event. */
  signal: AbortSignal;
  isOnOtherWifi: () => boolean;
  recordEvent: (event: SurveyEvent) => void;
  countBytes: (byteCount: number) => void;
  /** Finishes and saves the run. */
  requestFinish: (reason: FinishReason) => void;
};

export type EventTime = Pick<SurveyEvent, 'timestamp' | 'elapsedMs'>;
export type TimeAndPosition = EventTime & Position;

/** A run's context once its warm-up has ended and its time is running. */
export type RecordingContext<Run = BaseRun> = RunContext<Run> & {
  getTimeAndPosition: () => TimeAndPosition;
  sendSampleProbe: RunProber['sendSampleProbe'];
};
