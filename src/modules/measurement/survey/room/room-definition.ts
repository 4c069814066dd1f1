import { z } from 'zod';

import { runOnAbort } from '@/lib/utils/abort';
import { isWifiLostSample } from '@/modules/grading/grade-window';
import { serverSchema } from '@/modules/model/server';
import { createRouterTimer } from '@/modules/network/router/router-timer';

import { startSampling } from '../sampler';
import type { SurveyDefinition } from '../survey-definitions';
import type { BaseRun } from '../survey-state';
import { MAX_SURVEY_DURATION_MS } from '../survey-timing';
import { createRoomAccumulator, type RoomLiveSummary } from './room-accumulator';

const requestSchema = z.object({
  type: z.literal('room'),
  spotName: z.string(),
  siteId: z.string().nullish(),
  isReferenceMeasurement: z.boolean().optional(),
  /** The server of the speed sample at Finish. Without one, no sample is taken. */
  speedServer: serverSchema.optional(),
});

export type RoomRun = BaseRun & {
  type: 'room';
  request: z.infer<typeof requestSchema>;
  summary: RoomLiveSummary;
  /** The survey started on Wi-Fi, and its last sample was taken without it. */
  isWifiLost: boolean;
};

export const ROOM_DEFINITION: SurveyDefinition<RoomRun> = {
  needsLocation: true,
  // A room is graded against the network on which its survey started.
  savedNetwork: 'initial',
  initialState: { type: 'room', isWifiLost: false },
  checkpointSchema: z.object({ request: requestSchema }),
  inferCheckpoint: ({ name, siteId, isReferenceMeasurement }) => ({
    request: { type: 'room', spotName: name ?? '', siteId, isReferenceMeasurement },
  }),
  getMaxDurationMs: () => MAX_SURVEY_DURATION_MS,
  createAccumulator: createRoomAccumulator,

  startMeasuring: (dependencies, context) => {
    const { survey, signal, updateRun } = context;
    runOnAbort(signal, () => updateRun({ isWifiLost: false }));
    startSampling(dependencies, context, {
      measureRouterRtt: createRouterTimer(dependencies, signal),
      onSample: (sample) => updateRun({ isWifiLost: isWifiLostSample(survey, sample) }),
    });
  },
};
