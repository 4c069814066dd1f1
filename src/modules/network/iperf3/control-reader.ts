import type { FailureReason } from '@/modules/model/speed-result';

import { LENGTH_PREFIX_BYTES, STATES } from './protocol';
import { parseServerResults, type ServerResults } from './server-results';

/** The results of a 60 s test on 8 streams, with the server's intervals, take about 110 kB. */
const MAX_RESULTS_BYTES = 1_000_000;

const STATE_SEQUENCE = [
  STATES.PARAM_EXCHANGE,
  STATES.CREATE_STREAMS,
  STATES.TEST_START,
  STATES.TEST_RUNNING,
  STATES.EXCHANGE_RESULTS,
  STATES.DISPLAY_RESULTS,
];

const FAILURES_BY_STATE: Partial<Record<number, FailureReason>> = {
  [STATES.ACCESS_DENIED]: 'busy',
  [STATES.SERVER_ERROR]: 'serverError',
  [STATES.SERVER_TERMINATE]: 'connectionLost',
};

export type ControlMessage =
  | { kind: 'state'; state: number }
  | { kind: 'results'; results: ServerResults }
  | { kind: 'failure'; reason: FailureReason };

type ByteReader = (byte: number) => ControlMessage | null;

/**
 * Returns a function that takes the server's bytes, split anywhere, and returns the messages that
 * they complete. It ignores all input after a failure or after the last state.
 */
export function createControlReader(): (bytes: Uint8Array) => ControlMessage[] {
  let stateIndex = 0;
  let readByte: ByteReader | null = readState;

  function failWith(reason: FailureReason): ControlMessage {
    readByte = null;
    return { kind: 'failure', reason };
  }

  function readState(state: number): ControlMessage {
    if (state !== STATE_SEQUENCE[stateIndex]) {
      return failWith(FAILURES_BY_STATE[state] ?? 'protocolError');
    }
    stateIndex += 1;
    if (state === STATES.EXCHANGE_RESULTS) readByte = readFirstLengthByte;
    if (state === STATES.DISPLAY_RESULTS) readByte = null;
    return { kind: 'state', state };
  }

  // A failure state can take the position of the results.
  function readFirstLengthByte(byte: number): ControlMessage | null {
    if (byte !== 0) return failWith(FAILURES_BY_STATE[byte] ?? 'protocolError');
    readByte = createFieldReader(LENGTH_PREFIX_BYTES, readLength);
    return readByte(byte);
  }

  function readLength(field: Uint8Array): ControlMessage | null {
    const byteCount = new DataView(field.buffer).getUint32(0);
    if (byteCount === 0 || byteCount > MAX_RESULTS_BYTES) return failWith('protocolError');
    readByte = createFieldReader(byteCount, readResults);
    return null;
  }

  function readResults(field: Uint8Array): ControlMessage {
    const results = parseServerResults(new TextDecoder().decode(field));
    if (results === null) return failWith('protocolError');
    readByte = readState;
    return { kind: 'results', results };
  }

  return (bytes) => {
    const messages: ControlMessage[] = [];
    for (const byte of bytes) {
      if (readByte === null) break;
      const message = readByte(byte);
      if (message !== null) messages.push(message);
    }
    return messages;
  };
}

function createFieldReader(
  byteCount: number,
  readField: (field: Uint8Array) => ControlMessage | null,
): ByteReader {
  const field = new Uint8Array(byteCount);
  let offset = 0;
  return (byte) => {
    field[offset] = byte;
    offset += 1;
    return offset === byteCount ? readField(field) : null;
  };
}
