import { DAY_MS } from '@/lib/utils/durations';
import { createTimeFormatters } from '@/modules/format/time-formatters';
import { buildDegradedPeriod, buildMonitorSummary } from '@dev/sample-data/monitor-builders';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import {
  createTimelineTicks,
  layOutTimeline,
  listInternetSpans,
  listWifiSpans,
} from './status-timeline-geometry';

const DAY_RANGE = { startMs: 0, endMs: DAY_MS };

describe('layOutTimeline', () => {
  it.each([
    [0, 0],
    [DAY_MS / 2, 98.5],
    [DAY_MS - 4000, 197],
  ])('draws a 4 s outage at %d ms of a day on top, 3 points wide', (startTimestamp, expectedX) => {
    const summary = buildMonitorSummary(0, DAY_MS, {
      outages: [buildDegradedPeriod(startTimestamp, 4000)],
      slowPeriods: [buildDegradedPeriod(0, DAY_MS)],
    });
    expect(layOutTimeline(listInternetSpans(summary), DAY_RANGE, 200).at(-1)).toEqual({
      status: 'offline',
      x: expect.closeTo(expectedX, 1),
      width: 3,
    });
  });

  it('leaves out an outage outside the range', () => {
    const summary = buildMonitorSummary(-DAY_MS / 2, DAY_MS, {
      outages: [buildDegradedPeriod(-60_000, 4000)],
    });
    expect(layOutTimeline(listInternetSpans(summary), DAY_RANGE, 200)).toEqual([
      { status: 'online', x: 0, width: 100 },
    ]);
  });
});

describe('listWifiSpans', () => {
  it.each([
    ['wifi', 'offline'],
    ['beyondRouter', 'online'],
    ['unknown', 'unmonitored'],
  ] as const)('shows an outage with the cause %s as %s', (cause, expectedStatus) => {
    const summary = buildMonitorSummary(0, DAY_MS, {
      outages: [buildDegradedPeriod(0, 4000, cause)],
    });
    expect(listWifiSpans(summary).at(-1)?.status).toBe(expectedStatus);
  });
});

describe('createTimelineTicks', () => {
  const formatters = createTimeFormatters({
    ...DEFAULT_LOCALE,
    languageTag: 'en-GB',
    uses24HourClock: true,
  });
  const range = { startMs: Date.parse('2027-01-08T18:07'), endMs: Date.parse('2027-01-08T21:37') };

  it.each([
    [4, ['19:00', '20:00', '21:00']],
    [3, ['18:07', '21:37']],
  ])('with maxTickCount=%i returns %j', (maxTickCount, expectedLabels) => {
    const ticks = createTimelineTicks(range, maxTickCount, formatters);
    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });
});
