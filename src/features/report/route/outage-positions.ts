import {
  createPositionMask,
  MASK_RADIUS_M,
  type PositionMask,
} from '@/modules/export/report/position-mask';
import { formatCoordinates } from '@/modules/format/coordinates';
import { findPathMiddle } from '@/modules/location/path-geometry';
import type { Coordinates } from '@/modules/model/position';
import type { TripOutage } from '@/modules/trips/trip-record';

import type { Column } from '../document/table';
import type { ReportContext } from '../report-content';

export const ROUTE_METHOD =
  'Every 2 seconds, the phone timed a reply from a server on the internet and recorded its GPS position. An outage is a run of checks without a reply. Where GPS was missing, as in a tunnel, the position is estimated from the time. Coordinates are latitude and longitude (WGS 84) of an outage’s middle. Where numbers would overlap on the drawing, only the lowest is shown.';

export function createTripEndMask(
  { options }: ReportContext,
  tripEnds: readonly Coordinates[],
): PositionMask {
  return createPositionMask(options.includesTripEnds ? [] : tripEnds);
}

export function describePosition(
  mask: PositionMask,
  position: Coordinates | null,
  isEstimated: boolean,
): string {
  if (position === null) return 'Unknown';
  if (mask.isMasked(position)) return 'Left out: near a start or end';
  return `${formatCoordinates(position)}${isEstimated ? ' (estimated)' : ''}`;
}

/** Says what the mask hides, so that a drawing without outages does not read as a good result. */
export async function describeMask(
  { formatters, options, timeSlicer }: ReportContext,
  mask: PositionMask,
  outages: readonly TripOutage[],
): Promise<string | false> {
  if (options.includesTripEnds) return false;

  const maskedFlags = await timeSlicer.mapItems(outages, ({ path }) => path.some(mask.isMasked));
  const maskedCount = maskedFlags.filter(Boolean).length;
  const omission = `Positions within ${formatters.formatDistance(MASK_RADIUS_M).text} of a start or end are left out.`;
  if (maskedCount === 0) return `${omission} The figures include that ground.`;
  const maskedOutages = formatters.formatCount(maskedCount, 'outage');
  return `${omission} The figures include that ground, and the ${maskedOutages} on it.`;
}

export function listOutageColumns(
  { formatters }: ReportContext,
  mask: PositionMask,
): Column<TripOutage>[] {
  const { formatDate, formatTimeWithSeconds, formatDuration } = formatters;
  return [
    {
      label: 'Start',
      width: 1.6,
      renderCell: ({ startTimestamp }) =>
        `${formatDate(startTimestamp)}, ${formatTimeWithSeconds(startTimestamp)}`,
    },
    { label: 'Length', renderCell: ({ durationMs }) => formatDuration(durationMs) },
    {
      label: 'Coordinates',
      width: 2,
      renderCell: ({ path, isPositionEstimated }) =>
        describePosition(mask, findPathMiddle(path), isPositionEstimated),
    },
  ];
}
