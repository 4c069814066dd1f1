import { useMemo } from 'react';

import type { LoadedTest } from '@/components/domain/test-loader';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useSurveyPoints } from '@/hooks/use-floor-survey';
import { findPreviousFloorSurvey } from '@/modules/analysis/comparison/comparable-tests';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import { compareFloors } from '@/modules/analysis/comparison/floor-comparison';
import { hasMissingEvents } from '@/modules/history/missing-events';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

/** Compares a survey with the previous one. Null unless both are complete and share a point. */
export function useFloorChange(
  { test, events }: LoadedTest<FloorPlanSurvey>,
  points: readonly MeasurementPoint[],
): Extract<Comparison, { kind: 'floor' }> | null {
  const before = findPreviousFloorSurvey(test, useFinishedTests());
  const beforePoints = useSurveyPoints(before);
  return useMemo(() => {
    if (before === null || beforePoints === null || hasMissingEvents(test, events)) return null;
    const result = compareFloors(beforePoints, points, test.floorPlanSummary.aspectRatio);
    return result.pointChanges.length === 0
      ? null
      : { kind: 'floor', before, after: test, ...result };
  }, [before, beforePoints, test, events, points]);
}
