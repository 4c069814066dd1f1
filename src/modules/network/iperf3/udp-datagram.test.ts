import { decodeDatagramHeader, encodeDatagram } from './udp-datagram';

const HEADER = { sequenceNumber: 258, sendTimeMs: 1_700_000_000_250.5 };
const HEADER_HEX = '6553f100' + '0003d284' + '00000102';

describe('UDP datagrams', () => {
  it('start with seconds, microseconds and the sequence number, padded to 1200 bytes', () => {
    const hex = Buffer.from(encodeDatagram(HEADER), 'base64').toString('hex');
    expect(hex).toBe(HEADER_HEX.padEnd(2400, '0'));
  });

  it('decode to their send time and sequence number', () => {
    const base64 = Buffer.from(HEADER_HEX.padEnd(2400, 'f'), 'hex').toString('base64');
    expect(decodeDatagramHeader(base64)).toEqual(HEADER);
  });

  it('do not include a repeated handshake reply', () => {
    expect(decodeDatagramHeader(btoa('6789'))).toBeNull();
  });
});
