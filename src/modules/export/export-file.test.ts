import Papa from 'papaparse';

import { buildSample, buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';
import { joinChunks } from '@dev/stand-ins/fake-file-sharer';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { storeTest } from '@tests/support/store-test';

import { exportHistory, listExportFormats } from './export-file';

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

    const { content } = await joinChunks(exportHistory(fileStore, [speedTest, walk], 'comma', 0));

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
