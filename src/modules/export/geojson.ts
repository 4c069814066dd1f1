import { getTestTitle } from '@/modules/format/test-title';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import {
  describeRoute,
  listDegradedFeatures,
  listEventFeatures,
  listLineFeatures,
  type RouteFeature,
} from './route-features';

function createGeoJsonFeature({ positions, record }: RouteFeature): object {
  const geometry =
    positions.length === 1
      ? { type: 'Point', coordinates: positions[0] }
      : { type: 'LineString', coordinates: positions };
  return { type: 'Feature', geometry, properties: record };
}

export function serializeGeoJson(test: Test, events: readonly TestEvent[]): string {
  const features = [
    ...listLineFeatures(test, events),
    ...listDegradedFeatures(test, events),
    ...listEventFeatures(events, 'speedSample'),
    ...listEventFeatures(events, 'stall'),
    ...listEventFeatures(events, 'sample'),
  ];
  return JSON.stringify({
    type: 'FeatureCollection',
    name: getTestTitle(test),
    description: describeRoute(test),
    features: features.map(createGeoJsonFeature),
  });
}
