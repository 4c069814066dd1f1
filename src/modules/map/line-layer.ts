import simplify from 'simplify-js';

import type { Grade } from '@/modules/model/grade';

import { isWorseGrade } from './grade-severity';
import { createOverlayIndex } from './overlay-index';
import type { OverlayLayer } from './overlay-source';
import { createEdgeTracer, type LinePoint, type RouteEdge } from './route-edges';
import type { RouteOverlay } from './route-overlay';
import type { Vertex } from './route-points';
import {
  calculateBoundingBox,
  convertToWorldLength,
  createGridKey,
  hasIntersection,
} from './world-geometry';

// Lengths are screen points.
const MIN_EDGE_LENGTH = 4;
const OVERLAP_CELL_SIZE = 8;
const SIMPLIFICATION_TOLERANCE = 1;

/** Bounds the work of redrawing the line that is still growing. */
const MAX_VERTEX_COUNT = 32;

type Line = { id: string; kind: RouteEdge['kind']; grade: Grade | null; vertices: Vertex[] };

/**
 * Returns a function that records each edge and returns whether it shows something new. An edge
 * along an earlier one does not, unless its grade is worse, so laps of one building stay bounded.
 */
function createOverlapFilter(cellSize: number): (edge: RouteEdge) => boolean {
  const worstGradesByKey = new Map<string, Grade | null>();
  let previousKey: string | null = null;

  return ({ kind, from, to, grade }) => {
    const key = `${kind} ${createGridKey(from, cellSize)} ${createGridKey(to, cellSize)}`;
    const worstGrade = worstGradesByKey.get(key);
    const isWorst = worstGrade === undefined || isWorseGrade(grade, worstGrade);
    if (isWorst) worstGradesByKey.set(key, grade);

    // Consecutive edges within one cell share a key without overlapping.
    const isVisible = isWorst || key === previousKey;
    previousKey = isVisible ? key : null;
    return isVisible;
  };
}

/** Joins points into one simplified line per run of a kind and grade. */
export function createLineLayer(zoom: number): OverlayLayer<LinePoint> {
  const traceEdge = createEdgeTracer(convertToWorldLength(MIN_EDGE_LENGTH, zoom));
  const isVisibleEdge = createOverlapFilter(convertToWorldLength(OVERLAP_CELL_SIZE, zoom));
  const tolerance = convertToWorldLength(SIMPLIFICATION_TOLERANCE, zoom);
  const closedLines = createOverlayIndex();
  let openLine: Line | null = null;
  let lineCount = 0;

  function createOverlay({ id, kind, grade, vertices }: Line): RouteOverlay {
    // `simplify` returns a subset of the objects that it was given.
    const keptVertices = simplify(vertices, tolerance, true) as Vertex[];
    return { id, kind, grade, path: keptVertices.map((vertex) => vertex.coordinates) };
  }

  function closeLine(): void {
    if (openLine === null) return;
    closedLines.insertOverlay(createOverlay(openLine), calculateBoundingBox(openLine.vertices));
    openLine = null;
  }

  function appendEdge({ kind, grade, from, to }: RouteEdge): void {
    if (openLine?.kind !== kind || openLine.grade !== grade) closeLine();
    openLine ??= { id: `${kind} ${lineCount++}`, kind, grade, vertices: [from] };
    openLine.vertices.push(to);
    if (openLine.vertices.length === MAX_VERTEX_COUNT) closeLine();
  }

  return {
    addItem: (point) => {
      const edge = traceEdge(point);
      if (edge === null) return;
      if (isVisibleEdge(edge)) appendEdge(edge);
      else closeLine();
    },

    findOverlays: (box) => {
      const overlays = closedLines.findOverlays(box);
      if (openLine !== null && hasIntersection(calculateBoundingBox(openLine.vertices), box)) {
        return overlays.concat(createOverlay(openLine));
      }
      return overlays;
    },
  };
}
