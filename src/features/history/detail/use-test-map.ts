import { useMemo, useState } from 'react';

import { useFormatters } from '@/components/formatters-context';
import { useRouteMap } from '@/hooks/use-route-map';
import { type DegradedSegment, findDegradedSegments } from '@/modules/analysis/degraded-segments';
import type { Formatters } from '@/modules/format/formatters';
import { isRouteSurvey } from '@/modules/history/survey-test';
import { type Coordinates, hasCoordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import type { Test } from '@/modules/model/test-record';
import { buildRoute } from '@/modules/route/route';
import type { RouteMapState } from '@/modules/route/route-map-state';

import type { LoadedTest } from './test-loader';

/** The moment that the user touched on the latency graph. */
export type SampleSelection = {
  selectedSample: Sample | null;
  onSelectSample: (sample: Sample) => void;
};

export type TestMap = {
  /** Null when the test has no position. */
  mapProps: (RouteMapState & { summary: string }) | null;
  degradedSegments: readonly DegradedSegment[];
  selection: SampleSelection;
};

function describeMap(test: Test, segmentCount: number, formatters: Formatters): string {
  if (!isRouteSurvey(test)) return 'Map of where this test ran';
  const { distanceM, gradeShares } = test.surveySummary;
  const distance = formatters.formatDistance(distanceM).text;
  const goodShare = formatters.formatPercent(gradeShares?.good ?? null);
  return `Map of a ${distance} route: ${goodShare} good, ${segmentCount} weak ${segmentCount === 1 ? 'spot' : 'spots'}`;
}

/** The map of a finished test, with its degraded segments and the selected sample marked. */
export function useTestMap(
  { test, events }: LoadedTest,
  focusPositions?: readonly Coordinates[],
): TestMap {
  const formatters = useFormatters();
  const [selectedSample, onSelectSample] = useState<Sample | null>(null);
  const route = useMemo(() => buildRoute(events, test.type), [events, test.type]);
  const routeType = isRouteSurvey(test) ? test.type : null;
  const degradedSegments = useMemo(
    () => (routeType === null ? [] : findDegradedSegments(events, routeType)),
    [events, routeType],
  );
  const degradedPositions = useMemo(
    () => degradedSegments.flatMap(({ path }) => path[Math.floor(path.length / 2)] ?? []),
    [degradedSegments],
  );
  const markedPosition = selectedSample && hasCoordinates(selectedSample) ? selectedSample : null;
  const mapState = useRouteMap(route, { degradedPositions, focusPositions, markedPosition });
  const summary = describeMap(test, degradedSegments.length, formatters);

  return {
    mapProps: route.hasPositions() ? { ...mapState, summary } : null,
    degradedSegments,
    selection: { selectedSample, onSelectSample },
  };
}
