import { useMemo } from 'react';

import { useSurveyFloor } from '@/hooks/use-floor-survey';
import { concludeFloor, type FloorConclusion } from '@/modules/analysis/floors/floor-conclusion';
import type { HeatMapMetric } from '@/modules/analysis/heat-map/heat-map-bands';
import { hasMissingEvents } from '@/modules/history/missing-events';
import { getSurveyPoints } from '@/modules/model/current-points';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import type { LoadedTest } from '../test-loader';
import { HeatMapLayer } from './heat-map-layer';
import { NodeMarker } from './node-marker';
import type { PlanContent } from './plan-canvas';

type FloorResult = {
  test: FloorPlanSurvey;
  points: readonly MeasurementPoint[];
  /** Null when stored points are missing, since the weakest could be among them. */
  conclusion: FloorConclusion | null;
};

export function useFloorResult({ test, events }: LoadedTest<FloorPlanSurvey>): FloorResult {
  return useMemo(() => {
    const points = getSurveyPoints(test, events);
    const isComplete = !hasMissingEvents(test, events);
    return {
      test,
      points,
      conclusion: isComplete ? concludeFloor(points, test.floorPlanSummary) : null,
    };
  }, [test, events]);
}

/** What a `PlanView` or `PlanCanvas` draws for a finished survey. */
export function useHeatMapContent(
  { test, points, conclusion }: FloorResult,
  metric: HeatMapMetric,
): PlanContent {
  const floor = useSurveyFloor(test);
  const { aspectRatio, routerPosition } = test.floorPlanSummary;
  const { advice, weakestPoint, referencePoint } = conclusion ?? {};
  const nodePoint = advice?.kind === 'addNode' ? advice.point : null;
  // Where values overlap the last one is shown, so the points that the conclusion names go last.
  const orderedPoints = useMemo(() => {
    const namedPoints = [referencePoint, weakestPoint, nodePoint];
    return [...points].sort(
      (first, second) => namedPoints.indexOf(first) - namedPoints.indexOf(second),
    );
  }, [points, referencePoint, weakestPoint, nodePoint]);

  return {
    image: floor?.image ?? null,
    routerPosition,
    points: orderedPoints,
    metric,
    renderOverlay: (size) => (
      <HeatMapLayer points={points} metric={metric} aspectRatio={aspectRatio} {...size} />
    ),
    children: nodePoint && weakestPoint && (
      <NodeMarker position={nodePoint.position} weakestPosition={weakestPoint.position} />
    ),
  };
}
