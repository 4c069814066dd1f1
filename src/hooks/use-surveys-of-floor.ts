import type { FloorPlanSurvey } from '@/modules/model/test-record';

import { useFinishedTests } from './use-finished-tests';

/** The floor's finished surveys, newest first. */
export function useSurveysOfFloor(floorId: string | undefined): FloorPlanSurvey[] {
  return useFinishedTests()
    .filter((test) => test.type === 'floorPlan')
    .filter((survey) => survey.floorId === floorId);
}
