import Papa from 'papaparse';

import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import {
  buildSample,
  buildSpeedResult,
  buildSpeedSample,
  buildSurveySummary,
  buildTest,
  buildTransferDetails,
  START_TIMESTAMP,
} from '@dev/sample-data/record-builders';
import { createSampleHistory } from '@dev/sample-data/sample-history';
import { collectText, listExportRecords } from '@tests/support/export-content';

import { createCsvSerializer, type CsvDialect } from './csv';

const DRIVE = buildTest({ type: 'drive' });

function createCsv(test: Test, events: TestEvent[] = [], dialect: CsvDialect = 'comma') {
  const { header, writeTest } = createCsvSerializer([test], dialect);
  return header + collectText((output) => writeTest(test, events, output));
}

function findRow(csv: string, recordType: string) {
  const { data } = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true });
  return data.find((row) => row.record_type === recordType)!;
}

describe('CSV records', () => {
  it('has one row for every sample', () => {
    expect(createCsv(DRIVE, buildProbeSeries([20, null, 30])).match(/,sample,/g)).toHaveLength(3);
  });

  it.each([
    [29, 'true'],
    [30, 'false'],
  ])('writes %d of 30 samples as incomplete=%s', (sampleCount, expectedValue) => {
    const csv = createCsv(DRIVE, buildProbeSeries(Array(sampleCount).fill(20)));
    expect(findRow(csv, 'survey_summary').incomplete).toBe(expectedValue);
  });

  it('marks a speed test beside the router', () => {
    const csv = createCsv(buildTest({ isReferenceMeasurement: true }));
    expect(findRow(csv, 'speed_result').beside_router).toBe('true');
  });

  it('writes the loss that the verdicts count', () => {
    const download = buildTransferDetails({ udpLossRatio: 0.15, udpHalfRateLossRatio: 0.02 });
    const csv = createCsv(buildTest({ speedResult: buildSpeedResult({ download }) }));
    expect(findRow(csv, 'speed_result').download_udp_half_rate_loss_percent).toBe('2');
  });

  it('writes a sample with its position, latency and grade', () => {
    expect(
      findRow(createCsv(DRIVE, [buildSample({ latencyMs: 31.23456 })]), 'sample'),
    ).toMatchObject({
      latitude_deg: '52.37',
      longitude_deg: '4.89',
      latency_ms: '31.235',
      grade: 'good',
    });
  });

  it.each([
    ['sample', { lost: 'true', latency_ms: '' }],
    ['weak_spot', { weak_spot_kind: 'outage', duration_s: '2' }],
  ])('counts a cellular reply in a Wi-Fi room as lost in its %s', (recordType, expectedCells) => {
    const csv = createCsv(buildTest({ type: 'room' }), [buildSample({ networkType: 'cellular' })]);
    expect(findRow(csv, recordType)).toMatchObject(expectedCells);
  });

  it('leaves a value that was not measured empty', () => {
    const sample = buildSample({ ...UNKNOWN_POSITION, latencyMs: null, lost: true });
    expect(findRow(createCsv(DRIVE, [sample]), 'sample')).toMatchObject({
      latitude_deg: '',
      latency_ms: '',
      lost: 'true',
    });
  });

  it('writes a speed sample', () => {
    const event = buildSpeedSample({
      speedDownMbps: 142,
      speedUpMbps: null,
      failureReason: 'busy',
    });
    expect(findRow(createCsv(DRIVE, [event]), 'speed_sample')).toMatchObject({
      download_mbit_s: '142',
      upload_mbit_s: '',
      failure_reason: 'busy',
    });
  });

  it('marks a median speed that is a lower bound', () => {
    const surveySummary = buildSurveySummary({ medianUpMbps: 20, isUpLowerBound: true });
    expect(findRow(createCsv({ ...DRIVE, surveySummary }), 'survey_summary')).toMatchObject({
      download_limited_by: '',
      upload_limited_by: 'device',
    });
  });

  it.each(['speed_sample', 'survey_summary'])(
    'names a rising rate as the limit in a %s',
    (recordType) => {
      const drive = { ...DRIVE, surveySummary: buildSurveySummary({ isDownLowerBound: true }) };
      const event = buildSpeedSample({ isDownLowerBound: true, risingDirections: ['download'] });
      expect(findRow(createCsv(drive, [event]), recordType)).toMatchObject({
        download_limited_by: 'rampUp',
        upload_limited_by: '',
      });
    },
  );

  it('writes a stall', () => {
    const stall = { ...buildSample(), kind: 'stall', durationMs: 1500 } as const;
    expect(findRow(createCsv(DRIVE, [stall]), 'stall')).toMatchObject({
      duration_s: '1.5',
      latitude_deg: '52.37',
    });
  });

  it('writes a weak spot', () => {
    const samples = buildProbeSeries([20, 20, null, null, null, 20]);
    expect(findRow(createCsv(DRIVE, samples), 'weak_spot')).toMatchObject({
      weak_spot_kind: 'outage',
      elapsed_s: '4',
      duration_s: '6',
    });
  });

  it('writes a speed result with the details of each direction', () => {
    const speedResult = buildSpeedResult({
      upload: buildTransferDetails({ limitedBy: 'udpTarget', udpLossRatio: 0.07 }),
    });
    expect(findRow(createCsv(buildTest({ speedResult })), 'speed_result')).toMatchObject({
      download_mbit_s: '100',
      upload_mbit_s: '20',
      upload_limited_by: 'udpTarget',
      upload_udp_loss_percent: '7',
    });
  });

  it('writes how long a transfer ran when it ended early', () => {
    const speedResult = buildSpeedResult({
      download: buildTransferDetails({ udpEarlyEndMs: 1100 }),
    });
    expect(findRow(createCsv(buildTest({ speedResult })), 'speed_result')).toMatchObject({
      download_ended_early_after_s: '1.1',
      upload_ended_early_after_s: '',
    });
  });

  it('has a column for every field of every kind of test', () => {
    const missingFields = createSampleHistory(START_TIMESTAMP).flatMap(({ test, events }) => {
      const columns = createCsvSerializer([test], 'comma').header.split(',');
      return listExportRecords(test, events)
        .flatMap(Object.entries)
        .filter(([field, value]) => value !== null && !columns.includes(field));
    });
    expect(missingFields).toEqual([]);
  });
});

describe('CSV cells', () => {
  it('starts with the byte order mark that Excel needs', () => {
    expect(createCsv(DRIVE)).toMatch(/^\ufefftest_name,/);
  });

  it('writes ISO times with an offset', () => {
    const { time } = findRow(createCsv(DRIVE), 'survey_summary');
    expect(time).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}[+-]\d\d:\d\d$/);
    expect(new Date(time!).toISOString()).toBe('2026-06-15T12:00:00.000Z');
  });

  it.each([
    ['comma', ',-23.55052,-46,'],
    ['semicolon', ';-23,55052;-46;'],
  ] as const)('keeps negative coordinates numeric in the %s dialect', (dialect, expectedText) => {
    expect(createCsv(DRIVE, [buildSample({ lat: -23.55052, lon: -46 })], dialect)).toContain(
      expectedText,
    );
  });

  describe.each(['comma', 'semicolon'] as const)('in the %s dialect', (dialect) => {
    it.each(['Sala, "São João" 客厅', '</name>&', '../x', 'a;b', 'Floor 1.5'])(
      'keeps the name %s',
      (name) => {
        expect(
          findRow(createCsv({ ...DRIVE, name }, [], dialect), 'survey_summary').test_name,
        ).toBe(name);
      },
    );

    it('keeps a name from being a date', () => {
      const csv = createCsv({ ...DRIVE, name: '1/2', carrierOrSsid: '3-4' }, [], dialect);
      expect(findRow(csv, 'survey_summary')).toMatchObject({
        test_name: "'1/2",
        network_name: "'3-4",
      });
    });

    it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1\n+1'])(
      'keeps %j from being a formula',
      (text) => {
        const csv = createCsv({ ...DRIVE, name: text, carrierOrSsid: text }, [], dialect);
        expect(findRow(csv, 'survey_summary')).toMatchObject({
          test_name: `'${text}`,
          network_name: `'${text}`,
        });
      },
    );
  });
});
