import { buildDegradedPeriod, buildMonitorSummary } from '@dev/sample-data/monitor-builders';

import { layOutTimeline, listInternetSpans, listWifiSpans } from './status-timeline-geometry';

const DAY_MS = 86_400_000;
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
