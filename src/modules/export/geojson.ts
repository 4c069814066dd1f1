import { getTestTitle } from '@/modules/format/test-title';
import { locateEvents } from '@/modules/location/located-events';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import {
  describeRoute,
  listDegradedFeatures,
  listEventFeatures,
  listLineFeatures,
  type MapFileMetadata,
  type RouteFeature,
} from './route-features';

function createGeometry(positions: RouteFeature['positions']): object | null {
  if (positions.length === 0) return null;
  return positions.length === 1
    ? { type: 'Point', coordinates: positions[0] }
    : { type: 'LineString', coordinates: positions };
}

function createGeoJsonFeature({ positions, record }: RouteFeature): object {
  return { type: 'Feature', geometry: createGeometry(positions), properties: record };
}

export function serializeFeatureCollection(
  metadata: MapFileMetadata,
  features: readonly RouteFeature[],
): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    ...metadata,
    features: features.map(createGeoJsonFeature),
  });
}

export function serializeGeoJson(test: Test, events: readonly TestEvent[]): string {
  const locatedEvents = locateEvents(events);
  const features = [
    ...listLineFeatures(test, events),
    ...listDegradedFeatures(test, events),
    ...listEventFeatures(locatedEvents, 'speedSample'),
    ...listEventFeatures(locatedEvents, 'stall'),
    ...listEventFeatures(locatedEvents, 'sample'),
  ];
  return serializeFeatureCollection(
    { name: getTestTitle(test), description: describeRoute(test) },
    features,
  );
}
