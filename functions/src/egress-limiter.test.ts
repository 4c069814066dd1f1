import { createClientKey, parseDailyByteLimit } from './egress-limiter';

describe('parseDailyByteLimit', () => {
  it.each([
    [undefined, 83_333_333_333],
    ['', 83_333_333_333],
    ['2.5', 20_833_333_333],
    ['0', 0],
  ])('converts %p dollars to %d bytes', (text, expectedByteCount) => {
    expect(parseDailyByteLimit(text)).toBe(expectedByteCount);
  });

  it.each(['$10', '-1', 'Infinity'])('rejects %s', (text) => {
    expect(() => parseDailyByteLimit(text)).toThrow(`VIDEO_DAILY_BUDGET_USD=${text}`);
  });
});

describe('createClientKey', () => {
  it.each([
    ['an entry that the client sent', '198.51.100.9, 192.0.2.1', '192.0.2.1'],
    ['the host part of an IPv6 address', '2001:db8:0:1::1', '2001:db8:0:1:aa::2'],
    ['the IPv4-mapped notation', '::ffff:192.0.2.1', '192.0.2.1'],
  ])('ignores %s', (_name, firstHeader, secondHeader) => {
    expect(createClientKey(firstHeader)).toBe(createClientKey(secondHeader));
  });

  it.each([
    ['192.0.2.1', '192.0.2.2'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('distinguishes %s from %s', (firstHeader, secondHeader) => {
    expect(createClientKey(firstHeader)).not.toBe(createClientKey(secondHeader));
  });
});
