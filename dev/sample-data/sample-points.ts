import type { MeasurementPoint } from '@/modules/model/measurement-point';

import { buildFailedReading, buildPoint } from './point-builders';
import { createSeededRandom } from './seeded-random';

const REFERENCE_POSITION = { x: 0.13, y: 0.21 };

/** A null download is a point without a connection. */
type PointRow = [x: number, y: number, downMbps: number | null, label?: string];

function buildPoints(rows: readonly PointRow[]): MeasurementPoint[] {
  return rows.map(([x, y, downMbps, label = null], index) =>
    buildPoint({
      pointNumber: index + 1,
      position: { x, y },
      label,
      isReferenceMeasurement: x === REFERENCE_POSITION.x && y === REFERENCE_POSITION.y,
      ...(downMbps === null
        ? buildFailedReading('noConnection')
        : { downMbps, upMbps: downMbps * 0.28, latencyMs: 12 + 390 / downMbps }),
    }),
  );
}

/** Points on the sample plans. */
export const SAMPLE_POINTS = {
  ground: buildPoints([
    [REFERENCE_POSITION.x, REFERENCE_POSITION.y, 412, 'Living room'],
    [0.43, 0.29, 356],
    [0.17, 0.46, 388],
    [0.75, 0.21, 164, 'Kitchen'],
    [0.86, 0.39, 96],
    [0.5, 0.58, 188, 'Hall'],
    [0.17, 0.82, 142, 'Bedroom'],
    [0.47, 0.86, 44, 'Bath'],
    [0.83, 0.68, 14],
    [0.71, 0.86, 8.1],
    [0.87, 0.89, 6.2, 'Office'],
  ]),
  groundWithNode: buildPoints([
    [REFERENCE_POSITION.x, REFERENCE_POSITION.y, 398, 'Living room'],
    [0.43, 0.29, 371],
    [0.17, 0.46, 376],
    [0.75, 0.21, 181, 'Kitchen'],
    [0.86, 0.39, 128],
    [0.5, 0.58, 204, 'Hall'],
    [0.17, 0.82, 157, 'Bedroom'],
    [0.47, 0.86, 162, 'Bath'],
    [0.83, 0.68, 148],
    [0.71, 0.86, 131],
    [0.87, 0.89, 112, 'Office'],
  ]),
  upper: buildPoints([
    [0.2, 0.27, 214, 'Bedroom'],
    [0.41, 0.22, 168],
    [0.75, 0.27, 58, 'Guest room'],
    [0.47, 0.53, 104],
    [0.21, 0.83, 47, 'Shower'],
    [0.55, 0.84, 12],
    [0.86, 0.54, 18],
    [0.86, 0.86, null, 'Studio'],
  ]),
};

/** Points at seeded positions, with a noisy download that falls with distance from the router. */
export function generatePoints(pointCount: number): MeasurementPoint[] {
  const getRandom = createSeededRandom(1);
  return buildPoints(
    Array.from({ length: pointCount }, (): PointRow => {
      const x = 0.05 + 0.9 * getRandom();
      const y = 0.05 + 0.9 * getRandom();
      const distance = Math.hypot(x - REFERENCE_POSITION.x, y - REFERENCE_POSITION.y);
      return [x, y, 450 * Math.exp(-5 * distance ** 2) * (0.7 + 0.6 * getRandom())];
    }),
  );
}
