import { z } from 'zod';

import { startSampling } from '../sampler';
import { createBaseAccumulator } from '../summary-accumulator';
import type { SurveyDefinition } from '../survey-definitions';
import type { BaseRun } from '../survey-state';
import { MAX_SURVEY_DURATION_MS } from '../survey-timing';

export type CoverageRun = BaseRun & { type: 'coverage'; request: { type: 'coverage' } };

export const COVERAGE_DEFINITION: SurveyDefinition<CoverageRun> = {
  needsLocation: true,
  savedNetwork: 'mostSampled',
  initialState: { type: 'coverage' },
  checkpointSchema: z.object({ request: z.object({ type: z.literal('coverage') }) }),
  inferCheckpoint: () => ({ request: { type: 'coverage' } }),
  getMaxDurationMs: () => MAX_SURVEY_DURATION_MS,
  startMeasuring: startSampling,

  createAccumulator: (survey) => {
    const { addEvent, getLiveSummary, createSummary } = createBaseAccumulator(survey);
    return {
      addEvent,
      getLiveSummary,
      createResults: (run) => ({ type: 'coverage', surveySummary: createSummary(run) }),
    };
  },
};
