import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';

import { RouteMap } from '@/components/map/route-map';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { MapPadding } from '@/modules/map/map-view-props';

import { useRun } from '../use-run';
import { GpsPill } from './gps-pill';

export type LiveMapProps = {
  followZoom: number;
  /** A pill beside the back button. */
  headerPill: ReactNode;
  /** A pill in the lower corner. */
  statusPill?: ReactNode;
  insets: Partial<MapPadding>;
};

export function LiveMap({
  followZoom,
  headerPill,
  statusPill,
  insets,
}: LiveMapProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const route = useRun((run) => run.route);
  const degradedSegmentCount = useRun((run) => run.degradedSegmentCount);
  const distanceM = useRun((run) => run.summary.distanceM);
  const isPositionCurrent = useRun((run) => run.status === 'recording' && !run.isWaitingForGps);
  const markedPosition = isPositionCurrent ? route.lastPoint?.fix.coordinates : null;

  return (
    <RouteMap
      route={route}
      followZoom={followZoom}
      markedPosition={markedPosition}
      layout="fullScreen"
      summary={`Map of your route, ${formatDistance(distanceM).text} so far. Weak spots: ${degradedSegmentCount}`}
      insets={insets}
      header={
        <>
          <IconButton icon={ChevronLeft} label="Back" hasSurface onPress={navigation.goBack} />
          {headerPill}
        </>
      }
      status={
        <>
          <GpsPill />
          {statusPill}
        </>
      }
    />
  );
}
