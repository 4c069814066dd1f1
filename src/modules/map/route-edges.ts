import { type Grade, GRADES } from '@/modules/model/grade';

import type { LineKind } from './route-overlay';
import type { RoutePoint, Vertex } from './route-points';
import { calculateWorldDistance } from './world-geometry';

export type LinePoint = Pick<RoutePoint, 'vertex' | 'lineKind'> & {
  sample: Pick<RoutePoint['sample'], 'grade' | 'isTransferActive'>;
};

export type RouteEdge = { kind: LineKind; from: Vertex; to: Vertex; grade: Grade | null };

type GradeCounts = Record<Grade, number>;

function createGradeCounts(): GradeCounts {
  return { good: 0, fair: 0, poor: 0, none: 0 };
}

/** A tie goes to the worse grade. */
function findMostFrequentGrade(counts: GradeCounts): Grade | null {
  const grade = GRADES.reduce((leader, next) => (counts[next] >= counts[leader] ? next : leader));
  return counts[grade] === 0 ? null : grade;
}

/**
 * Returns a function that takes each point in order and returns the edge that it completes, if any.
 * An edge is longer than `minLength`, a world length, and has the most frequent grade of its points.
 */
export function createEdgeTracer(minLength: number): (point: LinePoint) => RouteEdge | null {
  let startVertex: Vertex | null = null;
  let gradeCounts = createGradeCounts();
  let currentGrade: Grade | null = null;

  return ({ vertex, sample, lineKind: kind }) => {
    // A speed sample suspends grading for a few seconds, over which the line keeps its grade.
    if (!sample.isTransferActive || kind === 'gap') currentGrade = sample.grade;
    if (currentGrade !== null) gradeCounts[currentGrade] += 1;

    const from = (startVertex ??= vertex);
    if (calculateWorldDistance(from, vertex) <= minLength) return null;

    const grade = kind === 'gap' ? null : findMostFrequentGrade(gradeCounts);
    startVertex = vertex;
    gradeCounts = createGradeCounts();
    return { kind, from, to: vertex, grade };
  };
}
