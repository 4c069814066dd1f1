import { useMemo } from 'react';

import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import { useFormatters } from '@/hooks/app-context';
import { useSurveyPoints } from '@/hooks/use-floor-survey';
import { concludeFloor } from '@/modules/analysis/floors/floor-conclusion';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import { describeFloorConclusion } from './floor-conclusion-presentation';

/** Returns null whenever `useSurveyPoints` does. */
export function useFloorConclusion(test: FloorPlanSurvey | null): ConclusionPresentation | null {
  const formatters = useFormatters();
  const points = useSurveyPoints(test);
  return useMemo(
    () =>
      test &&
      points &&
      describeFloorConclusion(formatters, concludeFloor(points, test.floorPlanSummary)),
    [formatters, points, test],
  );
}
