import type { SharedFile } from '@/modules/device/file-sharer';
import { getTestTitle } from '@/modules/format/test-title';
import { readEvents } from '@/modules/history/event-files';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';

import { createCsvSerializer, type CsvDialect } from './csv';
import { createFileName } from './file-name';
import { serializeGeoJson } from './geojson';
import { type KmlFormatters, serializeKml } from './kml';

export const ROUTE_FORMATS = {
  geojson: { mimeType: 'application/geo+json', serialize: serializeGeoJson },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', serialize: serializeKml },
};

export type ExportFormat = CsvDialect | keyof typeof ROUTE_FORMATS;

export const CSV_DIALECTS: readonly CsvDialect[] = ['comma', 'semicolon'];
export const EXPORT_FORMATS: readonly ExportFormat[] = [...CSV_DIALECTS, 'geojson', 'kml'];

export function listExportFormats(test: Test): readonly ExportFormat[] {
  const hasRoute = isRouteSurvey(test) && test.surveySummary.distanceM !== null;
  return hasRoute ? EXPORT_FORMATS : CSV_DIALECTS;
}

function createCsvFile(
  fileStore: FileStore,
  tests: readonly Test[],
  dialect: CsvDialect,
  fileName: string,
): SharedFile {
  const { header, serializeTest } = createCsvSerializer(tests, dialect);
  return {
    fileName,
    mimeType: 'text/csv',
    encoding: 'utf8',
    content: header,
    chunkProducers: tests.map(
      (test) => async () => serializeTest(test, await readEvents(fileStore, test.id)),
    ),
  };
}

export async function exportTest(
  { fileStore, formatters }: { fileStore: FileStore; formatters: KmlFormatters },
  test: Test,
  format: ExportFormat,
): Promise<SharedFile> {
  const title = getTestTitle(test);
  if (format === 'comma' || format === 'semicolon') {
    return createCsvFile(fileStore, [test], format, createFileName(title, test.startedAt, 'csv'));
  }

  const { mimeType, serialize } = ROUTE_FORMATS[format];
  return {
    fileName: createFileName(title, test.startedAt, format),
    mimeType,
    encoding: 'utf8',
    content: serialize(test, await readEvents(fileStore, test.id), formatters),
  };
}

/** Holds the events of only one test in memory at a time. */
export function exportHistory(
  fileStore: FileStore,
  tests: readonly Test[],
  dialect: CsvDialect,
  nowMs: number,
): SharedFile {
  return createCsvFile(fileStore, tests, dialect, createFileName('History', nowMs, 'csv'));
}
