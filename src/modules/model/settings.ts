import { z } from 'zod';

import { serverSchema } from './server';
import { speedTestOptionsSchema } from './speed-result';
import { createStoredObjectSchema } from './stored-object';
import { driveModeSchema } from './survey-summary';

export const SETTINGS_SCHEMA_VERSION = 1;

export const settingsSchema = createStoredObjectSchema({
  schemaVersion: z.literal(SETTINGS_SCHEMA_VERSION),
  speedTestOptions: speedTestOptionsSchema,
  selectedServerId: z.string().nullable(),
  customServers: z.array(serverSchema),
  units: z.enum(['mbit', 'mbyte']),
  driveMode: driveModeSchema,
  /** The cellular data that one drive may use; null turns the limit off. */
  cellularLimitBytes: z.number().positive().nullable(),
  shouldSpeakAlerts: z.boolean(),
  /** The carrier of new tests; null uses the name that the phone reports. */
  chosenCarrier: z.string().nullable(),
  shouldMeasureRoomSpeed: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type SpeedUnits = Settings['units'];

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SETTINGS_SCHEMA_VERSION,
  speedTestOptions: {
    mode: 'tcp',
    streamCount: 4,
    durationS: 10,
    direction: 'both',
    udpTargetMbps: null,
  },
  selectedServerId: null,
  customServers: [],
  units: 'mbit',
  driveMode: 'quality',
  cellularLimitBytes: 2_000_000_000,
  shouldSpeakAlerts: true,
  chosenCarrier: null,
  shouldMeasureRoomSpeed: true,
};
