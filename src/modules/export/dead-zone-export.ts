import { mapInSteps, type Steps } from '@/lib/utils/steps';
import type { LongTask } from '@/lib/utils/time-slicer';
import {
  type DeadZone,
  type DeadZoneAnalysis,
  hasOutage,
} from '@/modules/analysis/dead-zones/dead-zones';
import type { RecordedOutage } from '@/modules/analysis/dead-zones/outage-clusters';
import type { SharedFile } from '@/modules/device/file-sharer';
import { calculatePathLengthM, findPathMiddle } from '@/modules/location/path-geometry';
import { getTestCarrier, listCarriers } from '@/modules/model/carrier';
import type { Coordinates } from '@/modules/model/position';

import { writeCsvTable } from './csv';
import {
  convertToSeconds,
  DEAD_ZONE_FIELDS,
  type ExportRecord,
  roundDegrees,
} from './export-fields';
import { type ExportFormat, ROUTE_FORMATS } from './export-file';
import type { ExportOutput } from './export-output';
import { createFileName } from './file-name';
import { writeFeatureCollection } from './geojson';
import { formatIsoTime } from './iso-time';
import { type KmlFormatters, writeKmlDocument } from './kml';
import { createFeature, type RouteFeature } from './route-features';

const TITLE = 'Dead zones';

type DeadZoneExport = {
  analysis: DeadZoneAnalysis;
  /** Names the carrier and the period, for a reader who has only the file. */
  description: string;
  nowMs: number;
};

function createPathFields(path: readonly Coordinates[]): ExportRecord {
  const middle = findPathMiddle(path);
  return {
    latitude_deg: middle && roundDegrees(middle.lat),
    longitude_deg: middle && roundDegrees(middle.lon),
    distance_m: middle && Math.round(calculatePathLengthM(path)),
  };
}

function createZoneFeature(zone: DeadZone, index: number): RouteFeature {
  const failedTests = zone.passes.filter(hasOutage).map(({ test }) => test);
  return createFeature(zone.path, {
    record_type: 'dead_zone',
    zone_number: index + 1,
    ...createPathFields(zone.path),
    duration_s: convertToSeconds(zone.typicalDurationMs),
    outage_trip_count: zone.outageTripCount,
    trip_count: zone.tripCount,
    time: formatIsoTime(zone.lastOutageTimestamp),
    network_name: listCarriers(failedTests).join(', ') || null,
    position_estimated: zone.isPositionEstimated,
  });
}

function createOneOffFeature(outage: RecordedOutage): RouteFeature {
  return createFeature(outage.path, {
    record_type: 'one_off_outage',
    ...createPathFields(outage.path),
    duration_s: convertToSeconds(outage.durationMs),
    outage_trip_count: 1,
    time: formatIsoTime(outage.startTimestamp),
    network_name: getTestCarrier(outage.test),
    position_estimated: outage.isPositionEstimated,
  });
}

/** Includes the one-off outages, so that a file never looks better than its trips. */
function* writeDeadZones(
  { analysis, description }: DeadZoneExport,
  format: ExportFormat,
  formatters: KmlFormatters,
  output: ExportOutput,
): Steps {
  const zones = yield* mapInSteps(analysis.zones, createZoneFeature);
  const oneOffOutages = yield* mapInSteps(analysis.oneOffOutages, createOneOffFeature);
  const features = [...zones, ...oneOffOutages];
  const metadata = { name: TITLE, description };
  if (format === 'geojson') {
    yield* writeFeatureCollection(metadata, features, output);
  } else if (format === 'kml') {
    const layers = { [TITLE]: zones, 'One-off outages': oneOffOutages };
    yield* writeKmlDocument(metadata, layers, formatters, output);
  } else {
    const records = features.map(({ record }) => record);
    yield* writeCsvTable(DEAD_ZONE_FIELDS, records, format, output);
  }
}

export function exportDeadZones(
  { timeSlicer, onProgress, formatters }: LongTask & { formatters: KmlFormatters },
  request: DeadZoneExport,
  format: ExportFormat,
): SharedFile {
  const isCsv = format === 'comma' || format === 'semicolon';
  return {
    fileName: createFileName(TITLE, request.nowMs, isCsv ? 'csv' : format),
    mimeType: isCsv ? 'text/csv' : ROUTE_FORMATS[format].mimeType,
    encoding: 'utf8',
    content: '',
    writeChunks: async (writeChunk) => {
      await timeSlicer.runSteps(
        writeDeadZones(request, format, formatters, { writeChunk, onProgress }),
      );
      onProgress(1);
    },
  };
}
