import type { ReactElement } from 'react';

import { describeDeadZones } from '@/components/domain/dead-zones/dead-zone-presentation';
import { RouteMap, type RouteMapProps } from '@/components/map/route-map';
import { useFormatters } from '@/hooks/app-context';

import type { FilteredZones } from './use-filtered-zones';

type ZoneMapProps = FilteredZones & Omit<RouteMapProps, 'summary'>;

export function ZoneMap({ analysis, ...mapProps }: ZoneMapProps): ReactElement {
  const { title } = describeDeadZones(useFormatters(), analysis);
  return <RouteMap {...mapProps} summary={`Map of your trips. ${title}.`} />;
}
