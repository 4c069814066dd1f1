import type { ServerProbe } from '@/modules/network/iperf3/server-probe';
import { buildSpeedResult, buildTest, START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { buildServer } from '@dev/stand-ins/fake-server-directory';

import { findBestCandidate, listAlternativeServers } from './server-selection';

const UNREACHABLE: ServerProbe = { status: 'unreachable', latencyMs: null };

function findBestName(probesByName: Record<string, ServerProbe | null>) {
  const candidates = Object.entries(probesByName).map(([name, probe]) => ({
    server: buildServer(name),
    probe,
    isProbing: false,
  }));
  return findBestCandidate(candidates)?.name ?? null;
}

describe('findBestCandidate', () => {
  it('takes the lowest latency', () => {
    expect(
      findBestName({
        A: { status: 'available', latencyMs: 30 },
        B: { status: 'available', latencyMs: 12 },
      }),
    ).toBe('B');
  });

  it('skips a busy server', () => {
    expect(
      findBestName({
        A: { status: 'busy', latencyMs: 5 },
        B: { status: 'available', latencyMs: 12 },
      }),
    ).toBe('B');
  });

  it('takes the first unprobed server while none is available', () => {
    expect(findBestName({ A: UNREACHABLE, B: null, C: null })).toBe('B');
  });

  it('returns null when every server is unreachable', () => {
    expect(findBestName({ A: UNREACHABLE })).toBeNull();
  });
});

describe('listAlternativeServers', () => {
  const servers = [buildServer('A'), buildServer('B', { supportsUdp: false }), buildServer('C')];
  const failedTest = buildTest({ status: 'failed', serverId: 'A' });

  function listNames(test = failedTest, storedTests = [test]) {
    return listAlternativeServers(servers, test, storedTests).map(({ name }) => name);
  }

  it('leaves out the server that failed', () => {
    expect(listNames()).toEqual(['B', 'C']);
  });

  it('leaves out a server that failed a minute earlier', () => {
    const earlierTest = { ...failedTest, serverId: 'B', startedAt: START_TIMESTAMP - 60_000 };
    expect(listNames(failedTest, [earlierTest])).toEqual(['C']);
  });

  it('offers a server that failed an hour earlier', () => {
    const earlierTest = { ...failedTest, serverId: 'B', startedAt: START_TIMESTAMP - 3_600_000 };
    expect(listNames(failedTest, [earlierTest])).toEqual(['B', 'C']);
  });

  it('offers only servers with UDP after a UDP test', () => {
    expect(listNames({ ...failedTest, speedResult: buildSpeedResult({ mode: 'udp' }) })).toEqual([
      'C',
    ]);
  });
});
