import type { ReactElement } from 'react';

import { describeZoneFrequency } from '@/components/domain/dead-zones/dead-zone-presentation';
import { useFormatters } from '@/hooks/app-context';
import { useDeadZones } from '@/hooks/use-dead-zones';
import { findZoneOfOutage } from '@/modules/analysis/dead-zones/dead-zones';
import type { DegradedSegment } from '@/modules/analysis/outages/degraded-segments';

import { DegradedSegmentList } from './degraded-segment-list';

type RouteSegmentListProps = {
  testId: string;
  segments: readonly DegradedSegment[];
  onSelect: (segment: DegradedSegment) => void;
};

function RecurrenceList({ testId, ...listProps }: RouteSegmentListProps): ReactElement {
  const formatters = useFormatters();
  const { analysis } = useDeadZones();

  function describeRecurrence({ startElapsedMs }: DegradedSegment): string | null {
    const zone = findZoneOfOutage(analysis?.zones ?? [], testId, startElapsedMs);
    return zone && `Dead zone: recurs on ${describeZoneFrequency(formatters, zone)}`;
  }

  return <DegradedSegmentList {...listProps} itemName="weak spot" getNote={describeRecurrence} />;
}

/** A route's degraded segments. Only a route with an outage loads the other trips. */
export function RouteSegmentList({ testId, ...listProps }: RouteSegmentListProps): ReactElement {
  return listProps.segments.some(({ kind }) => kind === 'outage') ? (
    <RecurrenceList testId={testId} {...listProps} />
  ) : (
    <DegradedSegmentList {...listProps} itemName="weak spot" />
  );
}
