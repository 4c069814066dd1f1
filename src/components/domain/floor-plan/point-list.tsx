import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { useFormatters } from '@/hooks/app-context';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import { getRegionName } from './plan-geometry';
import { describePointReading, getPointTitle } from './point-presentation';

type PointListProps = {
  points: readonly MeasurementPoint[];
  onPointPress?: (point: MeasurementPoint) => void;
};

/** A plan's points as text, which is how a screen reader gets them. */
export function PointList({ points, onPointPress }: PointListProps): ReactElement {
  const formatters = useFormatters();
  return (
    <PagedListCard
      items={points}
      renderRow={(point) => (
        <ListRow
          key={point.pointNumber}
          title={getPointTitle(point)}
          value={point.isReferenceMeasurement ? 'beside the router' : getRegionName(point.position)}
          subtitle={describePointReading(formatters, point)}
          onPress={onPointPress && (() => onPointPress(point))}
        />
      )}
    />
  );
}
