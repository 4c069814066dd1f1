import type { SpeedMetric } from '@/modules/analysis/assessment/speed-metrics';
import type { SpeedResult, ThroughputSeries } from '@/modules/model/speed-result';
import {
  buildSpeedResult,
  buildTest,
  buildTransferDetails,
} from '@dev/sample-data/record-builders';

import { compareRuns } from './comparison';

const LIMITED_BY_DEVICE = buildTransferDetails({ limitedBy: 'device' });

/** The download swings by `swingRatio` around its speed. */
function buildRun(overrides: Partial<SpeedResult>, swingRatio = 0.02, pointCount = 20) {
  const speedResult = buildSpeedResult(overrides);
  const points = Array.from({ length: pointCount }, (_, index) => ({
    elapsedMs: index * 250,
    mbps: speedResult.downMbps! * (1 + swingRatio * Math.sin(index / 2)),
  }));
  const series: ThroughputSeries = { kind: 'throughput', direction: 'download', points };
  return { test: buildTest({ speedResult }), events: [series] };
}

function getChange(metric: SpeedMetric, before: Partial<SpeedResult>, after: Partial<SpeedResult>) {
  const { metrics } = compareRuns(buildRun(before), buildRun(after));
  return metrics.find((entry) => entry.metric === metric)?.change;
}

describe('speeds', () => {
  it('reports a steady rise as better', () => {
    expect(getChange('download', { downMbps: 100 }, { downMbps: 125 })).toBe('better');
  });

  it('reports no change for a rise within the swings of the transfers', () => {
    const { outcome } = compareRuns(
      buildRun({ downMbps: 100 }, 0.6),
      buildRun({ downMbps: 125 }, 0.6),
    );
    expect(outcome).toBe('same');
  });

  it('reports a large rise as better however widely the transfers swing', () => {
    const { outcome } = compareRuns(
      buildRun({ downMbps: 10 }, 0.9, 10),
      buildRun({ downMbps: 50 }, 0.9, 10),
    );
    expect(outcome).toBe('better');
  });

  it('reports no change for a steady difference of under 10%', () => {
    expect(getChange('download', { downMbps: 100 }, { downMbps: 92 })).toBe('same');
  });

  it('does not compare a speed that one test did not measure', () => {
    expect(getChange('upload', {}, { upMbps: null, upload: null })).toBe('inconclusive');
  });

  it('does not compare a lower bound with a higher speed', () => {
    expect(
      getChange('download', { downMbps: 500 }, { downMbps: 100, download: LIMITED_BY_DEVICE }),
    ).toBe('inconclusive');
  });

  it('compares a lower bound with a lower speed', () => {
    expect(
      getChange('download', { downMbps: 500, download: LIMITED_BY_DEVICE }, { downMbps: 100 }),
    ).toBe('worse');
  });
});

describe.each([0, 2])('speeds with a series of %d points', (pointCount) => {
  function getOutcome(beforeMbps: number, afterMbps: number) {
    return compareRuns(
      buildRun({ downMbps: beforeMbps }, 0.02, pointCount),
      buildRun({ downMbps: afterMbps }, 0.02, pointCount),
    ).outcome;
  }

  it('reports a rise from 2 to 50 Mbit/s as better', () => {
    expect(getOutcome(2, 50)).toBe('better');
  });

  it('reports a halved speed as worse', () => {
    expect(getOutcome(100, 50)).toBe('worse');
  });

  it('reports no clear change for a rise of 40%', () => {
    expect(getOutcome(100, 140)).toBe('same');
  });

  it('reports no change for a difference of under 10%', () => {
    expect(getOutcome(100, 105)).toBe('same');
  });
});

describe('delays', () => {
  it('reports a latency rise beyond the jitter as worse', () => {
    expect(getChange('latency', { latencyMs: 20 }, { latencyMs: 40, jitterMs: 2 })).toBe('worse');
  });

  it('reports no change for a latency rise within the jitter', () => {
    expect(getChange('latency', { latencyMs: 20 }, { latencyMs: 40, jitterMs: 12 })).toBe('same');
  });

  it.each([
    [210, 'same'],
    [190, 'better'],
  ])('reports a loaded latency that fell from 400 to %d ms as %s', (loadedLatencyMs, change) => {
    const before = { upload: buildTransferDetails({ loadedLatencyMs: 400 }) };
    expect(
      getChange('loadedLatency', before, { upload: buildTransferDetails({ loadedLatencyMs }) }),
    ).toBe(change);
  });
});

describe('outcome', () => {
  it('is inconclusive for a download against an upload', () => {
    const downloadRun = buildRun({ upMbps: null, upload: null });
    const uploadRun = buildRun({ downMbps: null, download: null });
    expect(compareRuns(downloadRun, uploadRun).outcome).toBe('inconclusive');
  });

  it('is inconclusive for at least 100 against 500 Mbit/s', () => {
    const limitedRun = buildRun({ downMbps: 100, download: LIMITED_BY_DEVICE });
    expect(compareRuns(limitedRun, buildRun({ downMbps: 500 })).outcome).toBe('inconclusive');
  });

  it('is worse for a higher speed with a UDP loss that rose from 0 to 8.5%', () => {
    const buildUdpRun = (downMbps: number, udpLossRatio: number) =>
      buildRun({ mode: 'udp', downMbps, download: buildTransferDetails({ udpLossRatio }) });
    expect(compareRuns(buildUdpRun(50, 0), buildUdpRun(100, 0.085)).outcome).toBe('worse');
  });

  it('is mixed for a higher speed with a higher latency', () => {
    expect(compareRuns(buildRun({}), buildRun({ downMbps: 300, latencyMs: 80 })).outcome).toBe(
      'mixed',
    );
  });
});
