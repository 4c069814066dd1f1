/** @jest-environment ./tests/support/amsterdam-environment.ts */
import dayjs from 'dayjs';

import { buildDegradedPeriod, buildMonitorSummary } from '@dev/sample-data/monitor-builders';

import { createDailyTimelines, getSharedRange } from './daily-timelines';

const HOUR_MS = 3_600_000;

function formatTime(timestamp) {
  return dayjs(timestamp).format('HH:mm');
}

function listSpans(start, hourCount, outages = []) {
  const monitor = buildMonitorSummary(Date.parse(start), hourCount * HOUR_MS, { outages });
  return createDailyTimelines([monitor]).flatMap(({ dayStartMs, spans }) =>
    spans.map(
      (span) =>
        `${dayjs(dayStartMs).format('D MMM')} ${span.status} ${formatTime(span.startTimestamp)}-${formatTime(span.endTimestamp)}`,
    ),
  );
}

describe('createDailyTimelines', () => {
  it('splits a monitor at midnight', () => {
    expect(listSpans('2026-06-15T22:00+02:00', 4)).toEqual([
      '16 Jun online 00:00-02:00',
      '15 Jun online 22:00-00:00',
    ]);
  });

  it('adds no day for a monitor that ends at midnight', () => {
    expect(listSpans('2026-06-15T23:00+02:00', 1)).toEqual(['15 Jun online 23:00-00:00']);
  });

  it('keeps clock times when daylight-saving time starts', () => {
    expect(listSpans('2026-03-29T01:00+01:00', 4)).toEqual(['29 Mar online 01:00-06:00']);
  });

  it('keeps an outage during which daylight-saving time ends', () => {
    const outage = buildDegradedPeriod(Date.parse('2026-10-25T02:55+02:00'), 600_000);
    expect(listSpans('2026-10-25T01:00+02:00', 4, [outage])).toEqual([
      '25 Oct online 01:00-04:00',
      '25 Oct offline 02:55-03:05',
    ]);
  });
});

describe('getSharedRange', () => {
  it('covers the monitored hours of all days', () => {
    const monitors = ['2026-06-15T19:20+02:00', '2026-06-16T21:10+02:00'].map((start) =>
      buildMonitorSummary(Date.parse(start), HOUR_MS),
    );
    const { startMs, endMs } = getSharedRange(createDailyTimelines(monitors));
    expect([startMs, endMs].map(formatTime)).toEqual(['19:00', '23:00']);
  });
});
