import type { GradedSurvey } from '@/modules/grading/grade-window';
import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import type { SpeedSample, StallEvent } from '@/modules/model/survey-events';

import type { EventTime, RunAccess } from '../run-context';
import { startSampling } from '../sampler';
import { createBaseAccumulator, type SummaryAccumulator } from '../summary-accumulator';
import type { SurveyDefinition } from '../survey-definitions';
import { MAX_SURVEY_DURATION_MS } from '../survey-timing';
import { addDeadZoneWarnings } from './dead-zone-warnings';
import {
  type DriveCheckpoint,
  driveCheckpointSchema,
  type DriveLiveSummary,
  type DriveRequest,
  type DriveRun,
  getSpeedServer,
  hasReachedCellularLimit,
} from './drive-run';
import { startDriveTransfers } from './drive-transfers';
import { summarizeSpeedSamples } from './median-speed';
import { createSpokenAlerts } from './spoken-alerts';

export const DRIVE_DEFINITION: SurveyDefinition<DriveRun, DriveCheckpoint> = {
  needsLocation: true,
  savedNetwork: 'mostSampled',
  initialState: {
    type: 'drive',
    isDataLimitReached: false,
    streamStatus: null,
    hasStreamPlayed: false,
    hadVideoServiceError: false,
    stallStart: null,
  },
  checkpointSchema: driveCheckpointSchema,
  inferCheckpoint: ({ driveMode, surveySummary }) => ({
    request: {
      type: 'drive',
      driveMode,
      server: null,
      cellularLimitBytes: DEFAULT_SETTINGS.cellularLimitBytes,
      shouldSpeakAlerts: false,
    },
    hasStreamPlayed: surveySummary.stallCount !== null,
    hadVideoServiceError: surveySummary.hadVideoServiceError,
    stallStart: null,
  }),
  getMaxDurationMs: () => MAX_SURVEY_DURATION_MS,
  createAccumulator: createDriveAccumulator,
  createAlerts: (dependencies, { shouldSpeakAlerts }) =>
    shouldSpeakAlerts
      ? addDeadZoneWarnings(dependencies, createSpokenAlerts(dependencies.speech))
      : null,
  recoverEvents: endInterruptedStall,

  startMeasuring: (dependencies, context) => {
    startSampling(dependencies, context);
    startDriveTransfers(dependencies, context);
  },
};

function createDriveAccumulator(
  survey: GradedSurvey,
  request: DriveRequest,
): SummaryAccumulator<DriveLiveSummary, DriveCheckpoint> {
  const baseAccumulator = createBaseAccumulator(survey);
  const server = getSpeedServer(request);
  const speedSamples: SpeedSample[] = [];
  let lastMeasuredSpeedSample: SpeedSample | null = null;
  let stallCount = 0;
  let stallDurationMs = 0;

  return {
    addEvent: (event) => {
      baseAccumulator.addEvent(event);
      if (event.kind === 'stall') {
        stallCount += 1;
        stallDurationMs += event.durationMs;
      }
      if (event.kind === 'speedSample') {
        speedSamples.push(event);
        if (event.speedDownMbps !== null) lastMeasuredSpeedSample = event;
      }
    },

    getLiveSummary: () => ({
      ...baseAccumulator.getLiveSummary(),
      stallCount: request.driveMode === 'stream' ? stallCount : null,
      lastSpeedSample: speedSamples.at(-1) ?? null,
      lastMeasuredSpeedSample,
    }),

    createResults: (run) => ({
      type: 'drive',
      driveMode: request.driveMode,
      ...(server && { serverId: server.id }),
      surveySummary: {
        ...baseAccumulator.createSummary(run),
        ...(request.driveMode === 'speed30' && summarizeSpeedSamples(speedSamples)),
        // A count of 0 is a measurement only if the stream has played.
        ...((run.hasStreamPlayed || stallCount > 0) && { stallCount, stallDurationMs }),
        serverName: server?.name ?? null,
        wasDataLimitReached: hasReachedCellularLimit(run),
        hadVideoServiceError: run.hadVideoServiceError,
      },
    }),
  };
}

function endInterruptedStall(
  { getRun, updateRun }: RunAccess<DriveRun>,
  crashTime: EventTime,
): StallEvent[] {
  const { stallStart, events } = getRun();
  if (stallStart === null) return [];
  updateRun({ stallStart: null });

  // Events are written before the checkpoint, so a crash between the two leaves the stall in both.
  const isStored = events.some(
    ({ kind, elapsedMs }) => kind === 'stall' && elapsedMs === stallStart.elapsedMs,
  );
  const durationMs = crashTime.elapsedMs - stallStart.elapsedMs;
  return isStored || durationMs <= 0 ? [] : [{ ...stallStart, kind: 'stall', durationMs }];
}
