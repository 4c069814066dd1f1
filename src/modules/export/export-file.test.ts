import Papa from 'papaparse';

import { CancellationError } from '@/lib/utils/time-slicer';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSample, buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';
import { joinChunks } from '@dev/stand-ins/fake-file-sharer';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { createExportTask } from '@tests/support/export-content';
import { storeTest } from '@tests/support/store-test';

import { EXPORT_FORMATS, exportHistory, exportTest, listExportFormats } from './export-file';

describe('listExportFormats', () => {
  it('offers the map formats for a route', () => {
    expect(listExportFormats(buildTest({ type: 'drive' }))).toEqual([
      'comma',
      'semicolon',
      'geojson',
      'kml',
    ]);
  });

  it.each([
    ['a speed test', buildTest()],
    ['a room survey', buildTest({ type: 'room' })],
    [
      'a drive without positions',
      buildTest({ type: 'drive', surveySummary: buildSurveySummary({ distanceM: null }) }),
    ],
  ])('offers only CSV for %s', (_, test) => {
    expect(listExportFormats(test)).toEqual(['comma', 'semicolon']);
  });
});

describe('exportHistory', () => {
  it('writes tests of different types into one table', async () => {
    const fileStore = createFakeFileStore();
    const speedTest = buildTest({ id: 'speed' });
    const walk = buildTest({ id: 'walk', type: 'coverage' });
    storeTest(fileStore, walk, [buildSample()]);

    const { content } = await joinChunks(
      exportHistory({ ...createExportTask(), fileStore }, [speedTest, walk], 'comma', 0),
    );

    expect(Papa.parse(content, { header: true, skipEmptyLines: true })).toMatchObject({
      errors: [],
      data: [
        { test_id: 'speed', record_type: 'speed_result', jitter_ms: '2' },
        { test_id: 'walk', record_type: 'survey_summary', good_percent: '100' },
        { test_id: 'walk', record_type: 'sample', latency_ms: '30' },
      ],
    });
  });
});

describe.each(EXPORT_FORMATS)('exportTest as %s', (format) => {
  function exportDrive(task) {
    const fileStore = createFakeFileStore();
    const drive = buildTest({ type: 'drive' });
    const formatters = { formatDuration: String, formatSpeed: jest.fn() };
    storeTest(fileStore, drive, buildProbeSeries(Array(250).fill(20)));
    return joinChunks(exportTest({ ...task, fileStore, formatters }, drive, format));
  }

  it('reports rising progress that ends at 1', async () => {
    const task = createExportTask();

    await exportDrive(task);

    const ratios = task.onProgress.mock.calls.flat();
    expect(ratios[0]).toBeLessThan(0.5);
    expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
    expect(ratios.at(-1)).toBe(1);
  });

  it('rejects when it is cancelled midway', async () => {
    const controller = new AbortController();
    const task = { ...createExportTask(controller.signal), onProgress: () => controller.abort() };

    await expect(exportDrive(task)).rejects.toThrow(CancellationError);
  });
});
