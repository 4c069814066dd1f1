import { createFormatters } from '@/modules/format/formatters';
import type { Test } from '@/modules/model/test-record';
import {
  buildSpeedResult,
  buildSurveySummary,
  buildTest,
  buildTransferDetails,
} from '@dev/sample-data/record-builders';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { getTestHeadline } from './test-headline';

const formatters = createFormatters(DEFAULT_LOCALE, 'mbit');

describe('getTestHeadline', () => {
  it.each<[string, Partial<Test>]>([
    ['100 Mbit/s', { type: 'speed' }],
    ['20.0 Mbit/s up', { speedResult: buildSpeedResult({ direction: 'upload' }) }],
    [
      'at least 100 Mbit/s',
      {
        speedResult: buildSpeedResult({ download: buildTransferDetails({ limitedBy: 'device' }) }),
      },
    ],
    ['30 ms', { type: 'room' }],
    ['100% good', { type: 'coverage' }],
    ['42.0 Mbit/s', { type: 'drive', surveySummary: buildSurveySummary({ medianDownMbps: 42 }) }],
    [
      'at least 42.0 Mbit/s',
      {
        type: 'drive',
        surveySummary: buildSurveySummary({ medianDownMbps: 42, isDownLowerBound: true }),
      },
    ],
    ['1 stall', { type: 'drive', surveySummary: buildSurveySummary({ stallCount: 1 }) }],
    ['0 stalls', { type: 'drive', surveySummary: buildSurveySummary({ stallCount: 0 }) }],
  ])('reads "%s"', (expectedText, fields) => {
    expect(getTestHeadline(buildTest(fields), formatters)?.text).toBe(expectedText);
  });

  it.each(['failed', 'cancelled'] as const)(
    'is null for a %s test with a download speed',
    (status) => {
      expect(getTestHeadline(buildTest({ status }), formatters)).toBeNull();
    },
  );

  it('is null for a survey that graded nothing', () => {
    const test = buildTest({
      type: 'coverage',
      surveySummary: buildSurveySummary({ gradeShares: null }),
    });
    expect(getTestHeadline(test, formatters)).toBeNull();
  });
});
