import { type DeadZone, type DeadZoneAnalysis, hasOutage } from '@/modules/dead-zones/dead-zones';
import type { RecordedOutage } from '@/modules/dead-zones/outage-clusters';
import type { SharedFile } from '@/modules/device/file-sharer';
import { calculatePathLengthM, findPathMiddle } from '@/modules/location/path-geometry';
import { getTestCarrier, listCarriers } from '@/modules/model/carrier';
import type { Coordinates } from '@/modules/model/position';

import { serializeCsvTable } from './csv';
import {
  convertToSeconds,
  DEAD_ZONE_FIELDS,
  type ExportRecord,
  roundDegrees,
} from './export-fields';
import { type ExportFormat, ROUTE_FORMATS } from './export-file';
import { createFileName } from './file-name';
import { serializeFeatureCollection } from './geojson';
import { formatIsoTime } from './iso-time';
import { type KmlFormatters, serializeKmlDocument } from './kml';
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
export function exportDeadZones(
  { analysis, description, nowMs }: DeadZoneExport,
  format: ExportFormat,
  formatters: KmlFormatters,
): SharedFile {
  const zones = analysis.zones.map(createZoneFeature);
  const oneOffOutages = analysis.oneOffOutages.map(createOneOffFeature);
  const features = [...zones, ...oneOffOutages];
  if (format === 'comma' || format === 'semicolon') {
    const records = features.map(({ record }) => record);
    return {
      fileName: createFileName(TITLE, nowMs, 'csv'),
      mimeType: 'text/csv',
      encoding: 'utf8',
      content: serializeCsvTable(DEAD_ZONE_FIELDS, records, format),
    };
  }

  const metadata = { name: TITLE, description };
  const layers = { [TITLE]: zones, 'One-off outages': oneOffOutages };
  return {
    fileName: createFileName(TITLE, nowMs, format),
    mimeType: ROUTE_FORMATS[format].mimeType,
    encoding: 'utf8',
    content:
      format === 'kml'
        ? serializeKmlDocument(metadata, layers, formatters)
        : serializeFeatureCollection(metadata, features),
  };
}
