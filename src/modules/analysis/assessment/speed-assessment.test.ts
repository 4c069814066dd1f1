import { buildSpeedResult, buildTransferDetails } from '@dev/sample-data/record-builders';

import { assessSpeedResult } from './speed-assessment';

describe('assessSpeedResult', () => {
  it('finds no delay on a healthy connection', () => {
    expect(assessSpeedResult(buildSpeedResult())).toMatchObject({
      delayedPhase: null,
      diagnosis: null,
    });
  });

  it('diagnoses idle latency from the idle router round trip', () => {
    expect(assessSpeedResult(buildSpeedResult({ latencyMs: 110, routerRttMs: 90 }))).toMatchObject({
      delayedPhase: 'idle',
      diagnosis: { cause: 'wifi' },
    });
  });

  it('diagnoses loaded latency from the router round trip under the same load', () => {
    const upload = buildTransferDetails({ loadedLatencyMs: 118, loadedRouterRttMs: 100 });
    expect(assessSpeedResult(buildSpeedResult({ upload }))).toMatchObject({
      delayedPhase: 'upload',
      diagnosis: { cause: 'wifi' },
    });
  });

  it('does not blame a transfer for the latency of a distant server', () => {
    const download = buildTransferDetails({ loadedLatencyMs: 200 });
    expect(assessSpeedResult(buildSpeedResult({ latencyMs: 180, download })).delayedPhase).toBe(
      'idle',
    );
  });

  it('selects the phase that added the most delay', () => {
    const download = buildTransferDetails({ loadedLatencyMs: 900 });
    expect(assessSpeedResult(buildSpeedResult({ latencyMs: 70, download })).delayedPhase).toBe(
      'download',
    );
  });

  it('reports a delay without a diagnosis when there is no router', () => {
    expect(
      assessSpeedResult(buildSpeedResult({ latencyMs: 180, routerRttMs: null })),
    ).toMatchObject({ delayedPhase: 'idle', diagnosis: null });
  });
});
