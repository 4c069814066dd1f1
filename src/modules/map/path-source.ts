import type { Grade } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';

import { createLineLayer } from './line-layer';
import { createOverlaySource, type OverlaySource } from './overlay-source';
import type { LinePoint } from './route-edges';
import { createVertex } from './route-points';

/** Draws no line from one path to the next. */
export function createPathSource(
  paths: readonly (readonly Coordinates[])[],
  grade: Grade | null,
): OverlaySource {
  const sample = { grade, isTransferActive: false };
  const points = paths.flatMap((path) =>
    path.map((coordinates, index): LinePoint => ({
      vertex: createVertex(coordinates),
      sample,
      lineKind: index === 0 ? 'gap' : 'line',
    })),
  );
  const findOverlays = createOverlaySource(points, createLineLayer);
  return (box, zoom) => findOverlays(box, zoom).filter(({ kind }) => kind !== 'gap');
}
