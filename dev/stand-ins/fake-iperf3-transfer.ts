import { getDecodedByteCount } from '@/lib/utils/base64';
import { calculateByteCount } from '@/modules/measurement/speed-test/throughput';
import type { TestParameters } from '@/modules/network/iperf3/protocol';
import {
  DATAGRAM_BYTES,
  decodeDatagramHeader,
  encodeDatagram,
} from '@/modules/network/iperf3/udp-datagram';
import {
  createUdpStreamReceiver,
  type UdpStreamReceiver,
} from '@/modules/network/iperf3/udp-statistics';

import type { FakeClient } from './fake-sockets';

export const STEP_MS = 25;

/** The link's payload rates. Datagrams above them are dropped. */
export type FakeLinkRates = {
  downMbps: number;
  upMbps: number;
  /** The rate at which the app's TCP writes complete. Null means `upMbps`. */
  writeMbps: number | null;
};

type FakeStream = { client: FakeClient; byteCount: number; receiver: UdpStreamReceiver };

/** The data of one test on a fake iperf3 server. */
export type FakeTransfer = {
  streams: FakeStream[];
  addStream: (client: FakeClient) => void;
  receiveWrite: (base64: string, acceptWrite: () => void) => void;
  receiveDatagram: (base64: string, stream: FakeStream, arrivalTimeMs: number) => void;
  /** Moves the data of the step that ends `elapsedMs` into the test. */
  advanceTransfer: (elapsedMs: number) => void;
};

export function createFakeTransfer(parameters: TestParameters, rates: FakeLinkRates): FakeTransfer {
  const streams: FakeStream[] = [];
  const pendingWrites: { byteCount: number; acceptWrite: () => void }[] = [];
  /** The link's unused capacity. */
  let creditBytes = 0;
  let inFlightByteCount = 0;
  let tcpChunk = '';
  let tcpSentMs = 0;

  /** Stays a step ahead, so that all data up to the time of a sample arrives before that sample. */
  function sendTcp(elapsedMs: number): void {
    const groupCount = Math.round(calculateByteCount(rates.downMbps, STEP_MS) / 3);
    if (tcpChunk.length !== groupCount * 4) tcpChunk = 'AAAA'.repeat(groupCount);
    for (; tcpSentMs <= elapsedMs; tcpSentMs += STEP_MS) {
      if (groupCount > 0) streams[0]?.client.send(tcpChunk);
    }
  }

  function receiveTcp(): void {
    creditBytes += calculateByteCount(rates.writeMbps ?? rates.upMbps, STEP_MS);
    while (pendingWrites[0] !== undefined && creditBytes > 0) {
      creditBytes -= pendingWrites[0].byteCount;
      pendingWrites.shift()?.acceptWrite();
    }
    const byteCount = Math.min(inFlightByteCount, calculateByteCount(rates.upMbps, STEP_MS));
    inFlightByteCount -= byteCount;
    for (const stream of streams) stream.byteCount += byteCount / streams.length;
  }

  function sendUdp(elapsedMs: number): void {
    const streamMbps = (parameters.bandwidth ?? 0) / 1_000_000;
    const deliveryRatio = Math.min(1, rates.downMbps / (streamMbps * streams.length));
    for (const stream of streams) {
      while (stream.byteCount < calculateByteCount(streamMbps, elapsedMs)) {
        stream.byteCount += DATAGRAM_BYTES;
        creditBytes += DATAGRAM_BYTES * deliveryRatio;
        if (creditBytes < DATAGRAM_BYTES) continue;
        creditBytes -= DATAGRAM_BYTES;
        const sequenceNumber = stream.byteCount / DATAGRAM_BYTES;
        stream.client.send(encodeDatagram({ sequenceNumber, sendTimeMs: elapsedMs }));
      }
    }
  }

  return {
    streams,
    addStream: (client) =>
      streams.push({ client, byteCount: 0, receiver: createUdpStreamReceiver() }),

    receiveWrite: (base64, acceptWrite) => {
      const byteCount = getDecodedByteCount(base64);
      inFlightByteCount += byteCount;
      pendingWrites.push({ byteCount, acceptWrite });
    },

    receiveDatagram: (base64, stream, arrivalTimeMs) => {
      const header = decodeDatagramHeader(base64);
      // The capacity of the current step is not in `creditBytes` yet.
      if (header === null || creditBytes + calculateByteCount(rates.upMbps, STEP_MS) <= 0) return;
      creditBytes -= DATAGRAM_BYTES;
      stream.byteCount += getDecodedByteCount(base64);
      stream.receiver.recordDatagram(header, arrivalTimeMs);
    },

    advanceTransfer: (elapsedMs) => {
      if ('tcp' in parameters && parameters.reverse) sendTcp(elapsedMs);
      else if ('tcp' in parameters) receiveTcp();
      else if (parameters.reverse) sendUdp(elapsedMs);
      else creditBytes += calculateByteCount(rates.upMbps, STEP_MS);
    },
  };
}
