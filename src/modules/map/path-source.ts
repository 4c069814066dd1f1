import type { Grade } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';

import { createLineLayer } from './line-layer';
import { createOverlaySource, type OverlaySource } from './overlay-source';
import type { LinePoint } from './route-edges';
import { createVertex } from './route-points';

type GradedPath = { path: readonly Coordinates[]; grade: Grade | null };

/** Draws no line from one path to the next. */
export function createPathSource(paths: readonly GradedPath[]): OverlaySource {
  const points = paths.flatMap(({ path, grade }) =>
    path.map((coordinates, index): LinePoint => ({
      vertex: createVertex(coordinates),
      sample: { grade, isTransferActive: false },
      lineKind: index === 0 ? 'gap' : 'line',
    })),
  );
  const findOverlays = createOverlaySource(points, createLineLayer);
  return function* findLines(box, zoom) {
    return (yield* findOverlays(box, zoom)).filter(({ kind }) => kind !== 'gap');
  };
}
