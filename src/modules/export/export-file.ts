import { sum } from 'simple-statistics';

import { scaleProgress } from '@/lib/utils/progress';
import type { Steps } from '@/lib/utils/steps';
import type { LongTask } from '@/lib/utils/time-slicer';
import type { SharedFile } from '@/modules/device/file-sharer';
import { getTestTitle } from '@/modules/format/test-title';
import { readEventsInSlices } from '@/modules/history/event-files';
import { hasMissingEvents } from '@/modules/history/missing-events';
import type { TestEvent } from '@/modules/model/test-event';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';
import { type ChunkRestorer, readWithoutRestoring } from '@/modules/sync/restore-chunks';

import { createCsvSerializer, type CsvDialect } from './csv';
import type { ExportOutput } from './export-output';
import { createFileName } from './file-name';
import { writeGeoJson } from './geojson';
import { type KmlFormatters, writeKml } from './kml';

/** The share of a test's progress that reading its events takes. */
const READ_PROGRESS_RATIO = 0.3;

/** Exporting a test without probes takes about as long as this many probes do. */
const BASE_TEST_COST = 20;

export const ROUTE_FORMATS = {
  geojson: { mimeType: 'application/geo+json', writeRoute: writeGeoJson },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', writeRoute: writeKml },
};

type ExportContext = LongTask & {
  fileStore: FileStore;
  readOrRestore?: ChunkRestorer['readOrRestore'];
};

export type ExportFormat = CsvDialect | keyof typeof ROUTE_FORMATS;

export const CSV_DIALECTS: readonly CsvDialect[] = ['comma', 'semicolon'];
export const EXPORT_FORMATS: readonly ExportFormat[] = [...CSV_DIALECTS, 'geojson', 'kml'];

export function listExportFormats(test: Test): readonly ExportFormat[] {
  const hasRoute = isRouteSurvey(test) && test.surveySummary.distanceM !== null;
  return hasRoute ? EXPORT_FORMATS : CSV_DIALECTS;
}

function estimateCost(test: Test): number {
  return BASE_TEST_COST + (test.type === 'speed' ? 0 : test.surveySummary.probeCount);
}

/** Holds the events of only one test in memory at a time. */
function createChunkWriter(
  { fileStore, timeSlicer, onProgress, readOrRestore = readWithoutRestoring }: ExportContext,
  tests: readonly Test[],
  writeTest: (test: Test, events: readonly TestEvent[], output: ExportOutput) => Steps,
): SharedFile['writeChunks'] {
  return async (writeChunk) => {
    const totalCost = sum(tests.map(estimateCost));
    let startRatio = 0;
    for (const test of tests) {
      const endRatio = startRatio + estimateCost(test) / totalCost;
      const onTestProgress = scaleProgress(onProgress, startRatio, endRatio);
      const onReadProgress = scaleProgress(onTestProgress, 0, READ_PROGRESS_RATIO);
      const output = {
        writeChunk,
        onProgress: scaleProgress(onTestProgress, READ_PROGRESS_RATIO, 1),
      };
      const events = await readOrRestore(
        test,
        () => readEventsInSlices(fileStore, test.id, timeSlicer, onReadProgress),
        (storedEvents) => hasMissingEvents(test, storedEvents),
      );
      await timeSlicer.runSteps(writeTest(test, events, output));
      startRatio = endRatio;
    }
    onProgress(1);
  };
}

function createCsvFile(
  context: ExportContext,
  tests: readonly Test[],
  dialect: CsvDialect,
  fileName: string,
): SharedFile {
  const { header, writeTest } = createCsvSerializer(tests, dialect);
  return {
    fileName,
    mimeType: 'text/csv',
    encoding: 'utf8',
    content: header,
    writeChunks: createChunkWriter(context, tests, writeTest),
  };
}

export function exportTest(
  context: ExportContext & { formatters: KmlFormatters },
  test: Test,
  format: ExportFormat,
): SharedFile {
  const title = getTestTitle(test);
  if (format === 'comma' || format === 'semicolon') {
    return createCsvFile(context, [test], format, createFileName(title, test.startedAt, 'csv'));
  }

  const { mimeType, writeRoute } = ROUTE_FORMATS[format];
  return {
    fileName: createFileName(title, test.startedAt, format),
    mimeType,
    encoding: 'utf8',
    content: '',
    writeChunks: createChunkWriter(context, [test], (_, events, output) =>
      writeRoute(test, events, output, context.formatters),
    ),
  };
}

export function exportHistory(
  context: ExportContext,
  tests: readonly Test[],
  dialect: CsvDialect,
  nowMs: number,
): SharedFile {
  return createCsvFile(context, tests, dialect, createFileName('History', nowMs, 'csv'));
}
