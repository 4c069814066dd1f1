import { z } from 'zod';

import { runOnAbort } from '@/lib/utils/abort';

import type { SurveyDefinition } from '../survey-definitions';
import { MAX_SURVEY_DURATION_MS } from '../survey-timing';
import { createFloorPlanAccumulator } from './floor-plan-accumulator';
import { floorPlanRequestSchema } from './floor-plan-request';
import type { FloorPlanRun } from './floor-plan-run';
import { createPointControls } from './point-controls';

export const FLOOR_PLAN_DEFINITION: SurveyDefinition<FloorPlanRun> = {
  needsLocation: false,
  // Points are measured against the speed server, so a server on the LAN needs no internet.
  shouldSkipProbeWarmUp: true,
  savedNetwork: 'initial',
  initialState: {
    type: 'floorPlan',
    controls: null,
    activeMeasurement: null,
    repeatFailureReason: null,
  },
  checkpointSchema: z.object({ request: floorPlanRequestSchema }),
  inferCheckpoint: ({ siteId, floorId, floorPlanSummary }) => ({
    request: floorPlanRequestSchema.parse({
      ...floorPlanSummary,
      type: 'floorPlan',
      siteId,
      floorId,
      server: null,
      previousPoints: [],
    }),
  }),
  getMaxDurationMs: () => MAX_SURVEY_DURATION_MS,
  createAccumulator: createFloorPlanAccumulator,

  startMeasuring: (dependencies, context) => {
    context.updateRun({ controls: createPointControls(dependencies, context) });
    runOnAbort(context.signal, () => context.updateRun({ controls: null }));
  },
};
