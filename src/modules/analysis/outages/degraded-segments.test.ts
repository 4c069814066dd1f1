import fc from 'fast-check';

import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';
import { buildProbeSeries } from '@dev/sample-data/probe-series';

import { createDegradedSegmentDetector, findDegradedSegments } from './degraded-segments';

const DRIVE = { type: 'drive', networkType: 'wifi' } as const;
const ROOM = { type: 'room', networkType: 'wifi' } as const;
const SPEED_100_KMH_MPS = 100 / 3.6;
const PAUSE: TestEvent = { kind: 'pause', reason: 'user', timestamp: 0, elapsedMs: 0 };

const PROBES_BY_SYMBOL: Record<string, Partial<Sample>> = {
  '.': { latencyMs: 30 },
  S: { latencyMs: 200 },
  X: { latencyMs: null, lost: true, probeFailure: 'timeout' },
  O: { latencyMs: null, lost: true, probeFailure: 'offline', networkType: 'none' },
  C: { latencyMs: 30, networkType: 'cellular' },
  E: { latencyMs: null, probeFailure: 'serviceError' },
  // Lower case is a probe under the app's own load.
  s: { latencyMs: 900, isTransferActive: true },
  x: { latencyMs: null, lost: true, probeFailure: 'timeout', isTransferActive: true },
};

/** A drive at 100 km/h with one sample for each symbol of `pattern`. */
function buildDrive(pattern: string) {
  const samples = buildProbeSeries(Array(pattern.length).fill(30), { speedMps: SPEED_100_KMH_MPS });
  return samples.map((sample, index) => ({ ...sample, ...PROBES_BY_SYMBOL[pattern[index]!] }));
}

function findSegments(pattern: string) {
  return findDegradedSegments(DRIVE, buildDrive(pattern));
}

describe('outages', () => {
  it('starts an outage at its first lost probe, not 56 m later', () => {
    const samples = buildDrive('.....XXXXX.....');
    const [segment] = findDegradedSegments(DRIVE, samples);
    expect(segment?.startElapsedMs).toBe(10_000);
    expect(segment?.path[0]).toEqual({ lat: samples[5]?.lat, lon: samples[5]?.lon });
  });

  it('ends an outage at the first reply, not 167 m later', () => {
    const [segment] = findSegments('.....XXXXX.....');
    expect(segment?.durationMs).toBe(10_000);
    expect(segment?.lengthM).toBeCloseTo(278, 0);
  });

  it('gives an outage no latency', () => {
    expect(findSegments('..XX..')).toMatchObject([{ kind: 'outage', worstLatencyMs: null }]);
  });

  it('ignores a single lost probe', () => {
    expect(findSegments('....X....')).toEqual([]);
  });

  it('counts a single offline sample', () => {
    expect(findSegments('..O..')).toMatchObject([{ kind: 'outage', durationMs: 2000 }]);
  });

  it('counts leaving Wi-Fi in a room', () => {
    expect(findDegradedSegments(ROOM, buildDrive('..CCC..'))).toMatchObject([
      { kind: 'outage', durationMs: 6000, lostProbeCount: 3 },
    ]);
  });

  it('counts a single sample off Wi-Fi in a room', () => {
    expect(findDegradedSegments(ROOM, buildDrive('..C..'))).toMatchObject([{ kind: 'outage' }]);
  });

  it('ignores leaving Wi-Fi on a drive', () => {
    expect(findSegments('..CCC..')).toEqual([]);
  });

  it('separates two outages at a reply', () => {
    expect(findSegments('XXX.XX')).toMatchObject([{ durationMs: 6000 }, { durationMs: 4000 }]);
  });

  it('separates an outage from the slow segments around it', () => {
    expect(findSegments('.SSSXXXXSSS.')).toMatchObject([
      { kind: 'slow', startElapsedMs: 2000, durationMs: 6000 },
      { kind: 'outage', startElapsedMs: 8000, durationMs: 8000 },
      { kind: 'slow', startElapsedMs: 16_000, durationMs: 6000 },
    ]);
  });

  it('adds no segment for a slow reply at each end of an outage', () => {
    expect(findSegments('..SXXXS..')).toMatchObject([{ kind: 'outage', durationMs: 6000 }]);
  });
});

describe('slow segments', () => {
  it('spans the first to the last slow reply', () => {
    expect(findSegments('.....SSSS.....')).toMatchObject([
      { kind: 'slow', startElapsedMs: 10_000, durationMs: 8000 },
    ]);
  });

  it('reports the worst latency', () => {
    const samples = buildProbeSeries([30, 160, 231, 170, 30]);
    expect(findDegradedSegments(DRIVE, samples)).toMatchObject([{ worstLatencyMs: 231 }]);
  });

  it('does not count 150 ms as slow', () => {
    expect(findDegradedSegments(DRIVE, buildProbeSeries([150, 150, 150, 150]))).toEqual([]);
  });

  it('ignores two slow replies among five', () => {
    expect(findSegments('SS...S...S...S')).toEqual([]);
  });

  it('counts two separate losses among five probes', () => {
    expect(findSegments('..X..X..')).toMatchObject([
      { kind: 'slow', probeCount: 4, lostProbeCount: 2 },
    ]);
  });

  it('continues across three quick replies', () => {
    expect(findSegments('SSS...SSS')).toHaveLength(1);
  });

  it('ends after four quick replies', () => {
    expect(findSegments('SSS....SSS')).toHaveLength(2);
  });
});

describe('probes that do not describe the network', () => {
  it('makes no segment of service errors', () => {
    expect(findSegments('..EEEEE..')).toEqual([]);
  });

  it('makes no segment of probes under the load of a speed test', () => {
    expect(findSegments('..sxxxs..')).toEqual([]);
  });

  it('continues a slow segment across a speed test, without its latencies', () => {
    expect(findSegments('SSSsssSSS')).toMatchObject([{ probeCount: 6, worstLatencyMs: 200 }]);
  });

  it('ends an outage at a response from the service', () => {
    expect(findSegments('XXEXX')).toMatchObject([{ durationMs: 4000 }, { durationMs: 4000 }]);
  });

  it('does not join two losses across a long service error', () => {
    expect(findSegments('.XEEEEEEEEX.')).toEqual([]);
  });
});

describe('pauses', () => {
  it('does not join two losses across a pause', () => {
    const samples = buildDrive('.XX.');
    const events = [...samples.slice(0, 2), PAUSE, ...samples.slice(2)];
    expect(findDegradedSegments(DRIVE, events)).toEqual([]);
  });

  it('ends the path where the pause began', () => {
    const samples = buildDrive('XXX..');
    const events = [...samples.slice(0, 3), PAUSE, ...samples.slice(3)];
    const [segment] = findDegradedSegments(DRIVE, events);
    expect(segment?.path).toHaveLength(3);
    expect(segment?.lengthM).toBeCloseTo(111, 0);
  });
});

describe('positions', () => {
  it('has no length without positions', () => {
    const samples = buildDrive('.XXX.').map((sample) => ({ ...sample, ...UNKNOWN_POSITION }));
    expect(findDegradedSegments(DRIVE, samples)).toMatchObject([{ lengthM: null, path: [] }]);
  });

  it('adds no length for an impossible jump', () => {
    const samples = buildDrive('.XXXXX.');
    samples[3] = { ...samples[3]!, lat: 53 };
    expect(findDegradedSegments(DRIVE, samples)[0]?.lengthM).toBeCloseTo(278, 0);
  });
});

describe('createDegradedSegmentDetector', () => {
  it('counts a segment from the probe that confirms it', () => {
    const detector = createDegradedSegmentDetector(DRIVE);
    const counts = buildDrive('.XXX.SSS').map((sample) => {
      detector.addEvent(sample);
      return detector.ranges.length;
    });
    expect(counts).toEqual([0, 0, 1, 1, 1, 1, 1, 2]);
  });

  it('totals the outages and no slow segment', () => {
    const detector = createDegradedSegmentDetector(DRIVE);
    buildDrive('.XXX.SSS.O').forEach(detector.addEvent);
    expect(detector.getOutageTotals()).toEqual({ outageCount: 2, outageDurationMs: 8000 });
  });

  it('never returns overlapping segments', () => {
    const symbols = fc.array(fc.constantFrom(...Object.keys(PROBES_BY_SYMBOL)), { minLength: 40 });
    fc.assert(
      fc.property(symbols, (pattern) => {
        let previousEndMs = 0;
        for (const { startElapsedMs, durationMs } of findSegments(pattern.join(''))) {
          expect(startElapsedMs).toBeGreaterThanOrEqual(previousEndMs);
          previousEndMs = startElapsedMs + durationMs;
        }
      }),
      { seed: 1 },
    );
  });
});
