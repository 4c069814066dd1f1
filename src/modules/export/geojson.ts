import type { Steps } from '@/lib/utils/steps';
import { getTestTitle } from '@/modules/format/test-title';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import { roundDegrees } from './export-fields';
import type { ExportOutput } from './export-output';
import {
  createEventFeature,
  describeRoute,
  listRouteFeaturesInSteps,
  type MapFileMetadata,
  type RouteFeature,
} from './route-features';

const COLLECTION_END = ']}';

type Positions = RouteFeature['positions'];

/** RFC 7946, section 3.1.9: a reader draws an uncut line the long way around the globe. */
function cutAtAntimeridian(positions: Positions): Positions[] {
  let line: Positions = [];
  const lines = [line];
  for (const [lon, lat] of positions) {
    const [previousLon, previousLat] = line.at(-1) ?? [lon, lat];
    if (Math.abs(lon - previousLon) > 180) {
      const edgeLon = Math.sign(previousLon) * 180;
      const edgeLat = roundDegrees((previousLat + lat) / 2);
      line.push([edgeLon, edgeLat]);
      line = [[-edgeLon, edgeLat]];
      lines.push(line);
    }
    line.push([lon, lat]);
  }
  return lines;
}

function createGeometry(positions: Positions): object | null {
  if (positions.length === 0) return null;
  if (positions.length === 1) return { type: 'Point', coordinates: positions[0] };
  const lines = cutAtAntimeridian(positions);
  return lines.length === 1
    ? { type: 'LineString', coordinates: positions }
    : { type: 'MultiLineString', coordinates: lines };
}

function createGeoJsonFeature({ positions, record }: RouteFeature): object {
  return { type: 'Feature', geometry: createGeometry(positions), properties: record };
}

export function* writeFeatureCollection(
  metadata: MapFileMetadata,
  features: Iterable<RouteFeature>,
  { writeChunk }: ExportOutput,
): Steps {
  const emptyCollection = JSON.stringify({ type: 'FeatureCollection', ...metadata, features: [] });
  writeChunk(emptyCollection.slice(0, -COLLECTION_END.length));
  let separator = '';
  for (const feature of features) {
    writeChunk(separator + JSON.stringify(createGeoJsonFeature(feature)));
    separator = ',';
    yield;
  }
  writeChunk(COLLECTION_END);
}

/** Only samples are left out when they have no position. */
export function* writeGeoJson(
  test: Test,
  events: readonly TestEvent[],
  output: ExportOutput,
): Steps {
  const { track, lines, degradedSegments, speedSamples, stalls } = yield* listRouteFeaturesInSteps(
    test,
    events,
  );

  function* generateFeatures(): Generator<RouteFeature> {
    yield* [...lines, ...degradedSegments, ...speedSamples, ...stalls];
    for (const [index, { sample, position }] of track.entries()) {
      if (position === null) continue;
      yield createEventFeature(track, sample);
      output.onProgress(index / track.length);
    }
  }

  const metadata = { name: getTestTitle(test), description: describeRoute(test) };
  yield* writeFeatureCollection(metadata, generateFeatures(), output);
}
