import { buildSpeedResult, buildTest, START_TIMESTAMP } from '@dev/sample-data/record-builders';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';
import { TEST_SERVER } from '@tests/support/speed-test-harness';

import { planReferenceTest } from './reference-test';

const ORIGINAL_TEST = buildTest({
  serverId: TEST_SERVER.id,
  speedResult: buildSpeedResult({ serverHost: TEST_SERVER.host, streamCount: 2 }),
});
const CONTEXT = {
  servers: [TEST_SERVER],
  network: NETWORK_STATES.wifi,
  nowMs: START_TIMESTAMP + 60_000,
  isAnotherTestActive: false,
};

describe('planReferenceTest', () => {
  it('uses the server and options of the original test', () => {
    expect(planReferenceTest(ORIGINAL_TEST, CONTEXT)).toMatchObject({
      server: TEST_SERVER,
      options: { streamCount: 2 },
    });
  });

  it.each([
    ['expired', { nowMs: START_TIMESTAMP + 61 * 60_000 }],
    ['serverMissing', { servers: [{ ...TEST_SERVER, host: 'edited.test' }] }],
    ['notOnWifi', { network: NETWORK_STATES.cellular }],
    ['differentWifi', { network: { ...NETWORK_STATES.wifi, carrierOrSsid: 'Guest' } }],
    ['anotherTestActive', { isAnotherTestActive: true }],
  ])('returns the blocker %s', (blocker, overrides) => {
    expect(planReferenceTest(ORIGINAL_TEST, { ...CONTEXT, ...overrides })).toEqual({ blocker });
  });

  it('accepts Wi-Fi with an unknown SSID', () => {
    const network = { ...NETWORK_STATES.wifi, carrierOrSsid: null };
    expect(planReferenceTest(ORIGINAL_TEST, { ...CONTEXT, network }).blocker).toBeNull();
  });
});
