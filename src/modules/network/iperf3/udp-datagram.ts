import { fromByteArray, toByteArray } from 'base64-js';

/** Fits the smallest IPv6 packet size, so no link fragments it. */
export const DATAGRAM_BYTES = 1200;

/** Send time in seconds and microseconds, then the sequence number: three big-endian uint32. */
const HEADER_BYTES = 12;

/** The header is a whole number of base64 groups, so it is encoded apart from the padding. */
const HEADER_CHARACTER_COUNT = (HEADER_BYTES / 3) * 4;
const ENCODED_PADDING = 'AAAA'.repeat((DATAGRAM_BYTES - HEADER_BYTES) / 3);

// Reused for every datagram, because allocation dominates the cost on Hermes.
const headerBytes = new Uint8Array(HEADER_BYTES);
const headerView = new DataView(headerBytes.buffer);

/** `sequenceNumber` counts from 1 in each stream, and `sendTimeMs` is on the sender's clock. */
export type DatagramHeader = { sequenceNumber: number; sendTimeMs: number };

export function encodeDatagram({ sequenceNumber, sendTimeMs }: DatagramHeader): string {
  headerView.setUint32(0, Math.floor(sendTimeMs / 1000));
  headerView.setUint32(4, Math.floor((sendTimeMs % 1000) * 1000));
  headerView.setUint32(8, sequenceNumber);
  return fromByteArray(headerBytes) + ENCODED_PADDING;
}

/** Returns null for a datagram that is too short to be test data. */
export function decodeDatagramHeader(base64: string): DatagramHeader | null {
  if (base64.length <= HEADER_CHARACTER_COUNT) return null;
  headerBytes.set(toByteArray(base64.slice(0, HEADER_CHARACTER_COUNT)));
  return {
    sendTimeMs: headerView.getUint32(0) * 1000 + headerView.getUint32(4) / 1000,
    sequenceNumber: headerView.getUint32(8),
  };
}
