import type { Test } from '@/modules/model/test-record';
import { buildSpeedResult, buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';

import { listDifferingConditions } from './test-conditions';

function listDifferencesFromDefault(overrides: Partial<Test>) {
  return listDifferingConditions(
    buildTest({ type: overrides.type ?? 'speed' }),
    buildTest(overrides),
  );
}

describe('listDifferingConditions', () => {
  it.each<[string, Partial<Test>]>([
    ['server', { speedResult: buildSpeedResult({ serverHost: 'other.example' }) }],
    [
      'probeRegion',
      { type: 'room', surveySummary: buildSurveySummary({ probeRegion: 'us-east1' }) },
    ],
    ['networkType', { networkType: 'cellular', carrierOrSsid: 'Example Mobile' }],
    ['networkName', { carrierOrSsid: 'Guest' }],
    ['settings', { speedResult: buildSpeedResult({ streamCount: 1 }) }],
    ['settings', { type: 'drive', driveMode: 'stream' }],
  ])('reports a difference in %s', (condition, overrides) => {
    expect(listDifferencesFromDefault(overrides)).toEqual([condition]);
  });

  it('ignores another port of the same server', () => {
    expect(
      listDifferencesFromDefault({ speedResult: buildSpeedResult({ serverPort: 5202 }) }),
    ).toEqual([]);
  });

  it('ignores the UDP target of TCP tests', () => {
    expect(
      listDifferencesFromDefault({ speedResult: buildSpeedResult({ udpTargetMbps: 50 }) }),
    ).toEqual([]);
  });

  it('ignores another carrier', () => {
    const [first, second] = ['Alpha', 'Beta'].map((carrierOrSsid) =>
      buildTest({ networkType: 'cellular', carrierOrSsid }),
    );
    expect(listDifferingConditions(first, second)).toEqual([]);
  });

  it('ignores a network name that is unknown', () => {
    expect(listDifferencesFromDefault({ carrierOrSsid: null })).toEqual([]);
  });
});
