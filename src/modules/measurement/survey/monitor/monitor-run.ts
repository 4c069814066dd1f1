import { z } from 'zod';

import type { TrackedPeriods } from '@/modules/analysis/outages/period-tracker';
import { serverSchema } from '@/modules/model/server';
import type { SpeedSample } from '@/modules/model/survey-events';

import type { RecordingContext } from '../run-context';
import type { LiveSummary } from '../summary-accumulator';
import type { BaseRun } from '../survey-state';

export const monitorCheckpointSchema = z.object({
  request: z.object({
    type: z.literal('monitor'),
    durationMs: z.number(),
    siteId: z.string().nullable(),
    /** Null turns speed samples off. */
    speedSampling: z
      .object({
        intervalMs: z.number(),
        server: serverSchema,
        /** Null turns the limit off. */
        cellularLimitBytes: z.number().nullable(),
      })
      .nullable(),
  }),
  isBatteryLow: z.boolean(),
});
export type MonitorCheckpoint = z.infer<typeof monitorCheckpointSchema>;
export type MonitorRequest = MonitorCheckpoint['request'];
export type SpeedSampling = NonNullable<MonitorRequest['speedSampling']>;

export type MonitorLiveSummary = LiveSummary & {
  periods: TrackedPeriods;
  /** Whether the monitor began on Wi-Fi. */
  isWifiMonitor: boolean;
  lastSpeedSample: SpeedSample | null;
};

export type MonitorRun = BaseRun &
  MonitorCheckpoint & { type: 'monitor'; summary: MonitorLiveSummary };

export type MonitorContext = RecordingContext<MonitorRun>;

export function hasReachedCellularLimit({
  request,
  cellularBytesUsed,
}: Pick<MonitorRun, 'request' | 'cellularBytesUsed'>): boolean {
  return cellularBytesUsed >= (request.speedSampling?.cellularLimitBytes ?? Infinity);
}
