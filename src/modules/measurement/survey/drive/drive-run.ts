import { z } from 'zod';

import { type Server, serverSchema } from '@/modules/model/server';
import { type SpeedSample, stallEventSchema } from '@/modules/model/survey-events';
import { driveModeSchema } from '@/modules/model/survey-summary';

import type { RecordingContext } from '../run-context';
import type { LiveSummary } from '../summary-accumulator';
import type { BaseRun } from '../survey-state';

export const driveCheckpointSchema = z.object({
  request: z.object({
    type: z.literal('drive'),
    driveMode: driveModeSchema,
    /** The server of mode `speed30`. Without one, the drive records quality only. */
    server: serverSchema.nullable(),
    /** Null turns the limit off. */
    cellularLimitBytes: z.number().nullable(),
    shouldSpeakAlerts: z.boolean(),
  }),
  hasStreamPlayed: z.boolean(),
  hadVideoServiceError: z.boolean().default(false),
  /** The start of the stall in progress, which becomes an event when it ends. */
  stallStart: stallEventSchema.omit({ kind: true, durationMs: true }).nullable().default(null),
});
export type DriveCheckpoint = z.infer<typeof driveCheckpointSchema>;
export type DriveRequest = DriveCheckpoint['request'];

/** `loading` is a stream's initial buffering, until it has lasted long enough to be a stall. */
export type StreamStatus = 'loading' | 'playing' | 'stalled' | 'serviceError';

export type DriveLiveSummary = LiveSummary & {
  /** Null unless the mode is `stream`. */
  stallCount: number | null;
  /** The last speed sample, failed or not. */
  lastSpeedSample: SpeedSample | null;
  /** The last speed sample that measured a download speed. */
  lastMeasuredSpeedSample: SpeedSample | null;
};

export type DriveRun = BaseRun &
  DriveCheckpoint & {
    type: 'drive';
    summary: DriveLiveSummary;
    /** Transfers have stopped at the cellular limit. They continue on Wi-Fi. */
    isDataLimitReached: boolean;
    /** Null while no stream is open. */
    streamStatus: StreamStatus | null;
  };

export type DriveContext = RecordingContext<DriveRun>;

/** Returns null unless `request` runs speed samples. */
export function getSpeedServer(request: DriveRequest): Server | null {
  return request.driveMode === 'speed30' ? request.server : null;
}

export function hasReachedCellularLimit({
  request,
  cellularBytesUsed,
}: Pick<DriveRun, 'request' | 'cellularBytesUsed'>): boolean {
  if (request.driveMode === 'quality') return false;
  return request.cellularLimitBytes !== null && cellularBytesUsed >= request.cellularLimitBytes;
}
