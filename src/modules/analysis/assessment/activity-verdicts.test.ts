import type { SpeedResult } from '@/modules/model/speed-result';
import { buildSpeedResult, buildTransferDetails } from '@dev/sample-data/record-builders';

import type { Activity } from './activity-thresholds';
import { gradeActivity } from './activity-verdicts';
import { getResultMeasurements } from './result-measurements';

const LIMITED_BY_DEVICE = buildTransferDetails({ limitedBy: 'device' });
const DOWNLOAD_ONLY = { direction: 'download', upMbps: null, upload: null } as const;

function getVerdict(activity: Activity, overrides: Partial<SpeedResult>) {
  const { grade, decidingRequirement } = gradeActivity(
    activity,
    getResultMeasurements(buildSpeedResult(overrides)),
  );
  return { grade, metric: decidingRequirement.metric };
}

describe('gradeActivity', () => {
  it('grades an 8 ms link of 0.5 Mbit/s poor for streaming', () => {
    expect(getVerdict('streaming', { latencyMs: 8, downMbps: 0.5 })).toEqual({
      grade: 'poor',
      metric: 'download',
    });
  });

  it.each([
    [4.9, 'poor'],
    [5, 'fair'],
    [14.9, 'fair'],
    [15, 'good'],
  ])('grades %d Mbit/s %s for streaming', (downMbps, grade) => {
    expect(getVerdict('streaming', { downMbps }).grade).toBe(grade);
  });

  it('carries a call at 1.5 Mbit/s each way and 299 ms', () => {
    expect(getVerdict('videoCalls', { downMbps: 1.5, upMbps: 1.5, latencyMs: 299 }).grade).toBe(
      'fair',
    );
  });

  it.each([
    ['download', { downMbps: 1.4 }],
    ['upload', { upMbps: 1.4 }],
    ['latency', { latencyMs: 300 }],
    ['jitter', { jitterMs: 50 }],
    ['loadedLatency', { download: buildTransferDetails({ loadedLatencyMs: 600 }) }],
  ])('grades a call poor by its %s alone', (metric, overrides) => {
    expect(getVerdict('videoCalls', overrides)).toEqual({ grade: 'poor', metric });
  });

  it('uses the higher loaded latency of the two directions', () => {
    const upload = buildTransferDetails({ loadedLatencyMs: 118 });
    expect(getVerdict('gaming', { upload })).toEqual({ grade: 'fair', metric: 'loadedLatency' });
  });

  it('names the requirement that is furthest from good when two share a grade', () => {
    expect(getVerdict('videoCalls', { downMbps: 1, latencyMs: 900 }).metric).toBe('latency');
  });

  it('names the requirement that is closest to its limit when all are good', () => {
    expect(getVerdict('gaming', { jitterMs: 14 })).toEqual({ grade: 'good', metric: 'jitter' });
  });
});

describe('a value that was not measured', () => {
  it('gives no verdict for an activity that needs it', () => {
    expect(getVerdict('videoCalls', DOWNLOAD_ONLY)).toEqual({ grade: null, metric: 'upload' });
  });

  it('does not affect an activity that does not need it', () => {
    expect(getVerdict('streaming', DOWNLOAD_ONLY).grade).toBe('good');
  });

  it('gives no verdict beside a fair requirement', () => {
    expect(getVerdict('videoCalls', { ...DOWNLOAD_ONLY, downMbps: 2 }).grade).toBeNull();
  });

  it('does not hide a poor requirement', () => {
    expect(getVerdict('videoCalls', { ...DOWNLOAD_ONLY, downMbps: 1 })).toEqual({
      grade: 'poor',
      metric: 'download',
    });
  });
});

describe('a speed that is a lower bound', () => {
  it('is good when it reaches the limit for good', () => {
    expect(getVerdict('streaming', { downMbps: 15, download: LIMITED_BY_DEVICE }).grade).toBe(
      'good',
    );
  });

  it.each([1, 10])('gives no verdict at %d Mbit/s', (downMbps) => {
    expect(getVerdict('streaming', { downMbps, download: LIMITED_BY_DEVICE })).toEqual({
      grade: null,
      metric: 'download',
    });
  });

  it('leaves the verdict to a requirement that is at least as weak', () => {
    const overrides = { downMbps: 1.5, download: LIMITED_BY_DEVICE, latencyMs: 160 };
    expect(getVerdict('videoCalls', overrides)).toEqual({ grade: 'fair', metric: 'latency' });
  });
});
