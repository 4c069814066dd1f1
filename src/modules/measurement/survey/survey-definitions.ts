import type { z } from 'zod';

import type { GradedSurvey } from '@/modules/grading/grade-window';
import type { PauseReason, Sample, SurveyEvent } from '@/modules/model/survey-events';
import type { SurveyTest, SurveyType } from '@/modules/model/test-record';

import { COVERAGE_DEFINITION, type CoverageRun } from './coverage/coverage-definition';
import { DRIVE_DEFINITION } from './drive/drive-definition';
import type { DriveRun } from './drive/drive-run';
import { FLOOR_PLAN_DEFINITION } from './floor-plan/floor-plan-definition';
import type { FloorPlanRun } from './floor-plan/floor-plan-run';
import { MONITOR_DEFINITION } from './monitor/monitor-definition';
import type { MonitorRun } from './monitor/monitor-run';
import { ROOM_DEFINITION, type RoomRun } from './room/room-definition';
import type { EventTime, RecordingContext, RunAccess, RunDependencies } from './run-context';
import type { SummaryAccumulator } from './summary-accumulator';
import type { BaseRun } from './survey-state';

/** A running or paused survey. */
export type SurveyRun = CoverageRun | DriveRun | RoomRun | FloorPlanRun | MonitorRun;
export type SurveyRequest = SurveyRun['request'];

export const SURVEY_DEFINITIONS: Record<SurveyType, SurveyDefinition> = {
  coverage: COVERAGE_DEFINITION,
  drive: DRIVE_DEFINITION,
  room: ROOM_DEFINITION,
  floorPlan: FLOOR_PLAN_DEFINITION,
  monitor: MONITOR_DEFINITION,
};

/**
 * Everything in which the recording of one survey type differs from the others. Its methods receive
 * only requests, runs and tests of that type. `Stored` is the part of `Run` that survives a crash.
 */
export type SurveyDefinition<
  Run extends SurveyRun = SurveyRun,
  Stored = { request: Run['request'] },
> = {
  /** Whether a run requires location access and gives its events positions. */
  needsLocation: boolean;
  /** Set by a type that sends no probes. */
  shouldSkipProbeWarmUp?: boolean;
  /** Which network the saved test names: the one at the start, or the one with most samples. */
  savedNetwork: 'initial' | 'mostSampled';
  /** The initial values of the fields that `Run` adds to `BaseRun`. */
  initialState: Omit<Run, keyof BaseRun | 'request'>;
  checkpointSchema: z.ZodType<Stored> & { shape: z.ZodRawShape };
  /** Replaces a checkpoint that is missing or damaged. */
  inferCheckpoint(test: SurveyTest & { type: Run['type'] }): Stored;
  /** The recording time after which a run stops and saves itself. */
  getMaxDurationMs(request: Run['request']): number;
  /** Set by a type whose user chooses that time. */
  timeLimitReason?: 'plannedEnd';
  createAccumulator(
    survey: GradedSurvey,
    request: Run['request'],
  ): SummaryAccumulator<Run['summary'], Stored>;
  /** Starts samples, router timing and transfers after each warm-up, until `context.signal`. */
  startMeasuring(dependencies: RunDependencies, context: RecordingContext<Run>): void;
  /** Called once per run, so alerts keep their state across pauses. Null turns them off. */
  createAlerts?(dependencies: RunDependencies, request: Run['request']): RunAlerts<Run> | null;
  /** Ends what was in progress at `crashTime`, and returns the events that this produces. */
  recoverEvents?(runAccess: RunAccess<Run>, crashTime: EventTime): SurveyEvent[];
};

export type RunAlerts<Run> = {
  addSample(sample: Sample): void;
  /** Called after each update of the run. */
  announceState(run: Run): void;
  announcePause(reason: PauseReason): void;
};
