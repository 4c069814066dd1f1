import { buildSpeedResult } from '@dev/sample-data/record-builders';

import { getServerScope } from './server-scope';

describe('getServerScope', () => {
  it.each([
    '192.168.1.20',
    '10.0.0.5',
    '172.31.0.5',
    '169.254.3.4',
    '127.0.0.1',
    '::1',
    'fe80::1%en0',
    'fd12:3456::1',
    '::ffff:192.168.1.20',
    'nas.local',
    'nas.home.arpa',
    'nas',
    'localhost',
  ])('is local for the custom server %s', (serverHost) => {
    expect(getServerScope(buildSpeedResult({ serverHost, isBuiltInServer: false }))).toBe('local');
  });

  it.each(['203.0.113.5', '172.32.0.5', '2001:db8::1', 'iperf.example', 'nas.local.example'])(
    'is internet for the custom server %s',
    (serverHost) => {
      expect(getServerScope(buildSpeedResult({ serverHost, isBuiltInServer: false }))).toBe(
        'internet',
      );
    },
  );

  it('is internet for a built-in server at any address', () => {
    expect(getServerScope(buildSpeedResult({ serverHost: '127.0.0.1' }))).toBe('internet');
  });
});
