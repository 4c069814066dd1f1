import { fromByteArray } from 'base64-js';

/** The control connection's one-byte messages, as unsigned values, with iperf3's names. */
export const STATES = {
  TEST_START: 1,
  TEST_RUNNING: 2,
  TEST_END: 4,
  PARAM_EXCHANGE: 9,
  CREATE_STREAMS: 10,
  SERVER_TERMINATE: 11,
  CLIENT_TERMINATE: 12,
  EXCHANGE_RESULTS: 13,
  DISPLAY_RESULTS: 14,
  IPERF_DONE: 16,
  SERVER_ERROR: 0xfe,
  ACCESS_DENIED: 0xff,
} as const;

/** A JSON message starts with its byte length as a big-endian uint32. */
export const LENGTH_PREFIX_BYTES = 4;

/** The timeout for an expected reply or data from the server. */
export const IDLE_TIMEOUT_MS = 10_000;

const COOKIE_ALPHABET = 'abcdefghijklmnopqrstuvwxyz234567';
const COOKIE_CHARACTER_COUNT = 36;

/** Servers test for the presence of a key, so `reverse: false` would start a download. */
export type TestParameters = ({ tcp: true } | { udp: true }) & {
  /** Whole seconds. The client ends the test, so this is only an upper bound. */
  time: number;
  parallel: number;
  reverse?: true;
  /** The size in bytes of the server's reads and writes. */
  len: number;
  /** Bit/s per stream. */
  bandwidth?: number;
  get_server_output?: 1;
};

/** The random identifier by which a server matches TCP streams to their control connection. */
export function createCookie(): number[] {
  const characterCodes = Array.from({ length: COOKIE_CHARACTER_COUNT }, () =>
    COOKIE_ALPHABET.charCodeAt(Math.floor(Math.random() * COOKIE_ALPHABET.length)),
  );
  return [...characterCodes, 0];
}

export function frameJson(value: unknown): number[] {
  const body = new TextEncoder().encode(JSON.stringify(value));
  const prefix = new Uint8Array(LENGTH_PREFIX_BYTES);
  new DataView(prefix.buffer).setUint32(0, body.length);
  return [...prefix, ...body];
}

export function encodeBytes(bytes: readonly number[]): string {
  return fromByteArray(Uint8Array.from(bytes));
}

/** The server requires every one of these fields, and uses them only for its own log. */
export function createClientResults(streamCount: number): object {
  return {
    cpu_util_total: 0,
    cpu_util_user: 0,
    cpu_util_system: 0,
    sender_has_retransmits: 0,
    streams: Array.from({ length: streamCount }, (_, index) => ({
      // iperf3 numbers its streams 1, 3, 4, 5 and so on.
      id: index === 0 ? 1 : index + 2,
      bytes: 0,
      retransmits: -1,
      jitter: 0,
      errors: 0,
      packets: 0,
    })),
  };
}
