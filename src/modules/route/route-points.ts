import { createMovementFilter, hasPreciseAccuracy } from '@/modules/location/movement-filter';
import type { Grade } from '@/modules/model/grade';
import { type Coordinates, hasCoordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';
import type { SurveyType } from '@/modules/model/test-record';

import { isWorseGrade } from './grade-severity';
import { projectCoordinates, type WorldPoint } from './world-geometry';

export type Vertex = WorldPoint & { coordinates: Coordinates };

/** A stretch without positions. `grade` is the worst grade recorded in it; a pause has none. */
type RouteGap = { grade: Grade | null };

/** A sample that has a place on the route. */
export type RoutePoint = {
  /** Where the line passes. It does not move with standing-still noise. */
  vertex: Vertex;
  /** The position that the phone reported. */
  fix: Vertex;
  sample: Sample;
  isImprecise: boolean;
  precedingGap: RouteGap | null;
};

function createVertex({ lat, lon }: Coordinates): Vertex {
  const coordinates = { lat, lon };
  const { x, y } = projectCoordinates(coordinates);
  return { x, y, coordinates };
}

/** Returns a function that takes each event in order and returns the point that it adds, if any. */
export function createPointTracer(surveyType: SurveyType): (event: TestEvent) => RoutePoint | null {
  const movementFilter = createMovementFilter(surveyType);
  let lastPoint: RoutePoint | null = null;
  let openGap: RouteGap | null = null;

  function traceSample(sample: Sample): RoutePoint | null {
    const step = movementFilter.addSample(sample);
    if (step.kind === 'outlier' && lastPoint !== null && openGap === null) {
      return { ...lastPoint, sample, precedingGap: null };
    }
    if (step.coordinates === null || !hasCoordinates(sample)) {
      if (openGap === null || isWorseGrade(sample.grade, openGap.grade)) {
        openGap = { grade: sample.grade };
      }
      return null;
    }

    if (step.kind === 'start') openGap ??= { grade: null };
    const fix = createVertex(sample);
    lastPoint = {
      vertex: step.kind === 'stationary' && lastPoint !== null ? lastPoint.vertex : fix,
      fix,
      sample,
      isImprecise: !hasPreciseAccuracy(sample),
      precedingGap: openGap,
    };
    openGap = null;
    return lastPoint;
  }

  return (event) => {
    if (event.kind === 'pause') movementFilter.breakRoute();
    return event.kind === 'sample' ? traceSample(event) : null;
  };
}
