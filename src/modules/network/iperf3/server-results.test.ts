import { parseServerResults } from './server-results';

const STREAM = { id: 1, bytes: 500, retransmits: 2 ** 64, jitter: 0.002, errors: 1, packets: 10 };

function parseResults(results: object) {
  return parseServerResults(JSON.stringify({ streams: [STREAM], ...results }));
}

describe('parseServerResults', () => {
  it('adds up the bytes of all streams', () => {
    expect(parseResults({ streams: [STREAM, STREAM] })?.byteCount).toBe(1000);
  });

  it('converts UDP statistics to counts and milliseconds', () => {
    expect(parseResults({})?.udpStreams).toEqual([
      { highestSequenceNumber: 10, lostCount: 1, jitterMs: 2 },
    ]);
  });

  it('adds up the retransmits of all streams', () => {
    const streams = [3, 0, 4].map((retransmits) => ({ ...STREAM, retransmits }));
    expect(parseResults({ sender_has_retransmits: 1, streams })?.retransmitCount).toBe(7);
  });

  it.each([
    [0, 0],
    [-1, 0],
    [1, -1],
    [1, 2 ** 64],
    [1, undefined],
  ])(
    'has no retransmit count for sender_has_retransmits=%d, retransmits=%d',
    (flag, retransmits) => {
      const streams = [{ ...STREAM, retransmits }];
      expect(parseResults({ sender_has_retransmits: flag, streams })?.retransmitCount).toBeNull();
    },
  );

  it('has no duration for a 3.1 server, which sends no end_time', () => {
    expect(parseResults({})?.durationMs).toBeNull();
  });

  it.each([
    ['no streams', []],
    ['a negative byte count', [{ ...STREAM, bytes: -1 }]],
    ['more lost datagrams than sent ones', [{ ...STREAM, errors: 11 }]],
  ])('rejects results with %s', (_description, streams) => {
    expect(parseResults({ streams })).toBeNull();
  });

  it('reads the summed intervals of several streams from text', () => {
    const text = [
      '[  5]   0.00-1.00   sec   512 KBytes  4.19 Mbits/sec                  ',
      '[SUM]   0.00-1.00   sec  1.00 MBytes  8.39 Mbits/sec                  ',
      '[SUM]   1.00-2.00   sec  1.50 MBytes  12.6 Mbits/sec                  ',
      '[SUM]   0.00-2.00   sec  2.50 MBytes  10.5 Mbits/sec                  receiver',
    ].join('\n');
    expect(
      parseResults({ streams: [STREAM, STREAM], server_output_text: text })?.intervals,
    ).toEqual([
      { endMs: 1000, byteCount: 1_048_576 },
      { endMs: 2000, byteCount: 1_572_864 },
    ]);
  });

  it('reads the intervals of a single stream from text', () => {
    const text = '[  5]   1.00-2.00   sec  0.00 Bytes  0.00 bits/sec  0.011 ms  0/0 (0%)';
    expect(parseResults({ server_output_text: text })?.intervals).toEqual([
      { endMs: 2000, byteCount: 0 },
    ]);
  });

  it('reads the intervals of a server that logs JSON', () => {
    const output = { intervals: [{ sum: { end: 1, bytes: 700 } }] };
    expect(parseResults({ server_output_json: output })?.intervals).toEqual([
      { endMs: 1000, byteCount: 700 },
    ]);
  });

  it('ignores intervals in an unknown format', () => {
    expect(parseResults({ server_output_json: 7 })).toMatchObject({
      byteCount: 500,
      intervals: [],
    });
  });
});
