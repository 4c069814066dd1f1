import { type ReactElement, useMemo, useState } from 'react';

import { useTestViews } from '@/components/domain/test-loader';
import { RouteMap, type RouteMapProps } from '@/components/map/route-map';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { DegradedSegment } from '@/modules/analysis/outages/degraded-segments';
import { getTimeShares } from '@/modules/analysis/outages/time-shares';
import type { Formatters } from '@/modules/format/formatters';
import { formatTimeShares } from '@/modules/format/time-share-texts';
import { locateEvent } from '@/modules/location/located-events';
import { type Coordinates, hasCoordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';

/** The sample that the user selected on the latency graph. */
export type SampleSelection = {
  selectedSample: Sample | null;
  onSelectSample: (sample: Sample) => void;
};

type TestMap = {
  /** Null when the test has no position. */
  mapProps: Omit<RouteMapProps, 'layout'> | null;
  degradedSegments: readonly DegradedSegment[];
  selection: SampleSelection;
};

function describeMap(test: Test, segmentCount: number, formatters: Formatters): string {
  if (!isRouteSurvey(test)) return 'Map of where this test ran';
  const distance = formatters.formatDistance(test.surveySummary.distanceM).text;
  const goodShare = formatTimeShares(formatters, getTimeShares(test.surveySummary)).good;
  return `Map of a ${distance} route: ${goodShare} good, ${formatters.formatCount(segmentCount, 'weak spot')}`;
}

/** The map of a finished test, with its degraded segments and the selected sample marked. */
export function useTestMap(test: Test, focusPositions?: readonly Coordinates[]): TestMap {
  const formatters = useFormatters();
  const [selectedSample, onSelectSample] = useState<Sample | null>(null);
  const { route, degradedSegments } = useTestViews();
  const degradedPositions = useMemo(
    () =>
      degradedSegments.flatMap(({ kind, path }) => {
        const coordinates = path[Math.floor(path.length / 2)];
        return coordinates ? { coordinates, isOutage: kind === 'outage' } : [];
      }),
    [degradedSegments],
  );
  const markedPosition = useMemo(() => {
    const sample = selectedSample && locateEvent(route.trackPoints, selectedSample);
    return sample && hasCoordinates(sample) ? sample : null;
  }, [route, selectedSample]);
  const summary = describeMap(test, degradedSegments.length, formatters);

  return {
    mapProps: route.hasPositions()
      ? { route, degradedPositions, focusPositions, markedPosition, summary }
      : null,
    degradedSegments,
    selection: { selectedSample, onSelectSample },
  };
}

type EmbeddedMapProps = Pick<TestMap, 'mapProps'> & { testId: string };

export function EmbeddedMap({ testId, mapProps }: EmbeddedMapProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (mapProps === null) return null;
  return (
    <RouteMap
      {...mapProps}
      layout="embedded"
      onExpand={() => navigation.navigate('FullScreenMap', { testId })}
    />
  );
}
