import fc from 'fast-check';

import type { SpeedResult } from '@/modules/model/speed-result';
import { buildSpeedResult, buildTransferDetails } from '@dev/sample-data/record-builders';

import { parseCommandOptions } from './command-options';
import { formatEquivalentCommand } from './equivalent-command';
import { parseServerAddress } from './server-address';

function formatCommand(overrides: Partial<SpeedResult>) {
  const defaults = { serverHost: 'nas', serverPort: 5202, streamCount: 4, durationS: 10 };
  return formatEquivalentCommand(buildSpeedResult({ ...defaults, ...overrides }));
}

describe('formatEquivalentCommand', () => {
  it('divides the duration between two commands', () => {
    expect(formatCommand({})).toBe(
      'iperf3 -c nas -p 5202 -P 4 -t 5 -R && sleep 1 && iperf3 -c nas -p 5202 -P 4 -t 5',
    );
  });

  it('divides the UDP target between the streams', () => {
    expect(formatCommand({ mode: 'udp', direction: 'upload', udpTargetMbps: 50 })).toBe(
      'iperf3 -c nas -p 5202 -u -b 12.5M -l 1200 -P 4 -t 10',
    );
  });

  it('uses the rate that Auto found', () => {
    const upload = buildTransferDetails({ udpTargetMbps: 18.5 });
    expect(formatCommand({ mode: 'udp', direction: 'upload', upload })).toContain('-b 4625K');
  });

  it('returns null when Auto found no rate', () => {
    expect(formatCommand({ mode: 'udp', download: null, upload: null })).toBeNull();
  });

  it('returns null for a host with shell syntax', () => {
    expect(formatCommand({ serverHost: 'nas;ls' })).toBeNull();
  });

  it('parses back to its server', () => {
    expect(parseServerAddress(formatCommand({ serverHost: 'fe80::1%en0' })!)).toEqual({
      isValid: true,
      value: { host: 'fe80::1%en0', portRange: { first: 5202, last: 5202 } },
    });
  });

  it('parses back to its options', () => {
    const optionsArbitrary = fc
      .record({
        direction: fc.constantFrom('both', 'download', 'upload'),
        streamCount: fc.integer({ min: 1, max: 8 }),
        durationS: fc.integer({ min: 5, max: 60 }),
        udpTargetMbps: fc.option(fc.integer({ min: 1, max: 10_000 }).map((tenths) => tenths / 10)),
      })
      .map((options) => ({ ...options, mode: options.udpTargetMbps ? 'udp' : 'tcp' }) as const);
    const property = fc.property(optionsArbitrary, (options) => {
      expect(parseCommandOptions(formatCommand(options)!)).toEqual({ options, unappliedFlags: [] });
    });
    fc.assert(property, { seed: 5201, numRuns: 500 });
  });
});
