import fc from 'fast-check';

import { createControlReader } from './control-reader';
import { frameJson } from './protocol';

const PROPERTY_OPTIONS = { seed: 5201, numRuns: 200 };

const RESULTS = {
  streams: [{ bytes: 1000, jitter: 0, errors: 0, packets: 0, end_time: 2 }],
  server_output_text: 'São João 客厅',
};
const SESSION_BYTES = [9, 10, 1, 2, 13, ...frameJson(RESULTS), 14];

function readChunks(...chunks: number[][]) {
  const readMessages = createControlReader();
  return chunks.flatMap((chunk) => readMessages(Uint8Array.from(chunk)));
}

function splitAt(bytes: number[], offsets: number[]) {
  const bounds = [0, ...offsets.sort((a, b) => a - b)];
  return bounds.map((start, index) => bytes.slice(start, bounds[index + 1]));
}

describe('the control reader', () => {
  it('reads the states and results of a test', () => {
    expect(readChunks(SESSION_BYTES)).toMatchObject([
      ...[9, 10, 1, 2, 13].map((state) => ({ kind: 'state', state })),
      { kind: 'results', results: { byteCount: 1000, durationMs: 2000 } },
      { kind: 'state', state: 14 },
    ]);
  });

  it.each([
    ['ACCESS_DENIED', 'busy', [0xff]],
    ['SERVER_ERROR', 'serverError', [9, 0xfe]],
    ['SERVER_ERROR instead of the results', 'serverError', [9, 10, 1, 2, 13, 0xfe]],
    ['SERVER_TERMINATE', 'connectionLost', [9, 10, 1, 2, 11]],
    ['a state out of order', 'protocolError', [9, 2]],
    ['empty results', 'protocolError', [9, 10, 1, 2, 13, 0, 0, 0, 0]],
    ['a results length of 1,000,001', 'protocolError', [9, 10, 1, 2, 13, 0, 0x0f, 0x42, 0x41]],
    ['results that are not JSON', 'protocolError', [9, 10, 1, 2, 13, 0, 0, 0, 1, 0x7b]],
  ])('reads %s as %s', (_description, reason, bytes) => {
    expect(readChunks(bytes).at(-1)).toEqual({ kind: 'failure', reason });
  });

  it('ignores the stale error that a 3.22 server sends after the test', () => {
    const messages = readChunks(SESSION_BYTES, [0xfe, 0, 0, 0, 27, 0, 0, 0, 0]);
    expect(messages.at(-1)).toEqual({ kind: 'state', state: 14 });
  });
});

describe('the control reader, for any valid prefix followed by any bytes', () => {
  const inputs = fc
    .tuple(fc.nat(SESSION_BYTES.length), fc.uint8Array({ maxLength: 200, size: 'max' }))
    .map(([prefixLength, suffix]) => [...SESSION_BYTES.slice(0, prefixLength), ...suffix]);

  it('returns the same messages however the input is split', () => {
    const sessions = fc.oneof(inputs, fc.constant(SESSION_BYTES));
    fc.assert(
      fc.property(sessions, fc.array(fc.nat(SESSION_BYTES.length)), (bytes, offsets) => {
        expect(readChunks(...splitAt(bytes, offsets))).toEqual(readChunks(bytes));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns nothing after a failure', () => {
    fc.assert(
      fc.property(inputs, (bytes) => {
        const kinds = readChunks(bytes, SESSION_BYTES).map(({ kind }) => kind);
        expect(kinds.slice(0, -1)).not.toContain('failure');
      }),
      PROPERTY_OPTIONS,
    );
  });
});
