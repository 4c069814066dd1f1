import { type ReactElement, useMemo } from 'react';

import { getCarrierNames } from '@/components/domain/carriers/carrier-presentation';
import { RouteMap } from '@/components/map/route-map';
import type { CarrierComparison } from '@/modules/analysis/carriers/carrier-comparison';
import { buildChangePathRoute } from '@/modules/map/change-route';

import { type MapLayoutProps, useMapSummary } from '../change-map';

export function CarrierMap({
  comparison,
  ...layoutProps
}: MapLayoutProps & { comparison: CarrierComparison }): ReactElement {
  const { changePaths, distancesM } = comparison;
  const route = useMemo(() => buildChangePathRoute(changePaths), [changePaths]);
  const summary = useMapSummary({ distancesM, names: getCarrierNames(comparison) });
  return <RouteMap {...layoutProps} route={route} summary={summary} />;
}
