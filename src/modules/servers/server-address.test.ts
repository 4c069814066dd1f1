import fc from 'fast-check';

import { formatPortRange, formatServerAddress, parseServerAddress } from './server-address';

describe('parseServerAddress', () => {
  it.each([
    ['iperf.example', 'iperf.example'],
    ['  IPERF.Example \n', 'iperf.example'],
    ['iperf.example.', 'iperf.example'],
    ['\u200biperf.example\u00a0', 'iperf.example'],
    ['“iperf.example”', 'iperf.example'],
    ['https://iperf.example/', 'iperf.example'],
    ['iperf.example/', 'iperf.example'],
    ['my-computer_2', 'my-computer_2'],
    ['192.168.1.10', '192.168.1.10'],
    ['192.168.001.010', '192.168.1.10'],
    ['１９２．１６８．１．１０', '192.168.1.10'],
    ['2001:DB8::1', '2001:db8::1'],
    ['2001:db8::1:5202', '2001:db8::1:5202'],
    ['[2001:db8::1]', '2001:db8::1'],
    ['fe80::1%en0', 'fe80::1%en0'],
    ['iperf3 -Rc iperf.example', 'iperf.example'],
    ['iperf3 -c iperf.example -P 4', 'iperf.example'],
  ])('reads %j as a host without a port', (text, host) => {
    expect(parseServerAddress(text)).toEqual({ isValid: true, value: { host, portRange: null } });
  });

  it.each([
    ['host:5202', 'host', 5202, 5202],
    ['host : 5202', 'host', 5202, 5202],
    ['host:5201–5210', 'host', 5201, 5210],
    ['host:1', 'host', 1, 1],
    ['host:65535', 'host', 65535, 65535],
    ['HTTPS://host:5202/path?query#fragment', 'host', 5202, 5202],
    ['[2001:db8::1]:5202', '2001:db8::1', 5202, 5202],
    ['iperf3 -c host -p 5201-5210', 'host', 5201, 5210],
    ['iperf3 -c host -Rp 5202', 'host', 5202, 5202],
    ['iperf3 -R4c host -up5202', 'host', 5202, 5202],
    ['IPERF3 -C HOST -P 5202', 'host', 5202, 5202],
    ['$ iperf3 -P 8 -p5202 -R -c host', 'host', 5202, 5202],
    ['iperf3.exe --client=host --port 5202', 'host', 5202, 5202],
    ['iperf3 —client host —port 5202', 'host', 5202, 5202],
    ['iperf3 --connect-timeout 500 -c host --parallel 4 -p 5202', 'host', 5202, 5202],
  ])('reads the host and ports of %j', (text, host, first, last) => {
    expect(parseServerAddress(text)).toEqual({
      isValid: true,
      value: { host, portRange: { first, last } },
    });
  });

  it.each([
    ['', 'emptyHost'],
    ['  ', 'emptyHost'],
    ['https://', 'emptyHost'],
    [':5201', 'emptyHost'],
    ['a b', 'hostContainsSpace'],
    ['a..b', 'invalidHostName'],
    ['user@host', 'invalidHostName'],
    ['192.168.1', 'invalidIpAddress'],
    ['192.168.1.256', 'invalidIpAddress'],
    ['2001:db8:::1', 'invalidIpAddress'],
    ['fe80::1', 'missingZone'],
    ['[FE80::1]:5201', 'missingZone'],
    ['-computer', 'invalidHostName'],
    ['host:0', 'invalidPort'],
    ['host:65536', 'invalidPort'],
    ['host:http', 'invalidPort'],
    ['host:5210-5201', 'descendingPortRange'],
    ['host:5200-5300', 'tooManyPorts'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseServerAddress(text)).toEqual({ isValid: false, error });
  });

  it('rejects a pasted document as too long', () => {
    expect(parseServerAddress('word '.repeat(100_000))).toEqual({
      isValid: false,
      error: 'hostTooLong',
    });
  });
});

describe('parseServerAddress properties', () => {
  const runOptions = { seed: 5201, numRuns: 300 };
  const addressArbitrary = fc.record({
    host: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()),
    portRange: fc
      .tuple(fc.integer({ min: 1, max: 65_436 }), fc.nat(99))
      .map(([first, offset]) => ({ first, last: first + offset })),
  });

  it('reads the same address from every notation', () => {
    const property = fc.property(addressArbitrary, (address) => {
      const text = formatServerAddress(address);
      const notations = [
        text,
        `  ${text.toUpperCase()}\n`,
        `https://${text}/`,
        `iperf3 -c ${address.host} -p ${formatPortRange(address.portRange)} -R`,
      ];
      for (const notation of notations) {
        expect(parseServerAddress(notation)).toEqual({ isValid: true, value: address });
      }
    });
    fc.assert(property, runOptions);
  });

  it('accepts from arbitrary text only a host that parses to itself', () => {
    const fragmentArbitrary = fc.constantFrom(
      ...'aZ09.:[]/-_ %@é',
      'http://',
      ' -c ',
      ' -p ',
      '::',
    );
    const property = fc.property(fc.string({ unit: fragmentArbitrary }), (text) => {
      const result = parseServerAddress(text);
      fc.pre(result.isValid);
      const { host } = result.value;
      expect(parseServerAddress(host)).toEqual({ isValid: true, value: { host, portRange: null } });
    });
    fc.assert(property, runOptions);
  });
});
