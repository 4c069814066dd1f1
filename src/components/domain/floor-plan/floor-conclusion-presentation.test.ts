import { concludeFloor } from '@/modules/analysis/floors/floor-conclusion';
import { createFormatters } from '@/modules/format/formatters';
import {
  buildFailedReading,
  buildFloorPlanSummary,
  buildPoint,
} from '@dev/sample-data/point-builders';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { describeFloorConclusion } from './floor-conclusion-presentation';

function describeWithUnmeasuredPoint(speedsMbps: number[]) {
  const points = [
    ...speedsMbps.map((downMbps) => buildPoint({ downMbps })),
    buildPoint(buildFailedReading('busy')),
  ];
  return describeFloorConclusion(
    createFormatters(DEFAULT_LOCALE, 'mbit'),
    concludeFloor(points, buildFloorPlanSummary()),
  );
}

describe('a floor with an unmeasured point', () => {
  it('is not called good or faulty when its measured points are fast', () => {
    expect(describeWithUnmeasuredPoint([90, 80, 70, 60])).toMatchObject({
      title: 'No problem at the 4 measured points',
      tone: 'none',
    });
  });

  it('keeps the warning of a slow point', () => {
    expect(describeWithUnmeasuredPoint([90, 80, 70, 9]).tone).toBe('fair');
  });
});
