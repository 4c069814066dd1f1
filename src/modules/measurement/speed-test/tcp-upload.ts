import { fromByteArray } from 'base64-js';

import { getDecodedByteCount } from '@/lib/utils/base64';
import type { Clock } from '@/lib/utils/clock';
import { NO_SERVER_COUNTS } from '@/modules/model/speed-result';
import type { TestParameters } from '@/modules/network/iperf3/protocol';
import type { TcpSocket } from '@/modules/network/sockets/sockets';

import { estimateTcpRate } from './tcp-rate';
import { convertIntervalsToPoints, convertResultsToSamples } from './throughput';
import {
  NO_UDP_DETAILS,
  type TcpTransferRequest,
  type TransferDependencies,
  type TransferResult,
} from './transfer';
import { createTransferMonitor, type TransferMonitor } from './transfer-monitor';

/** Servers from 3.16 count only complete reads, so larger ones under-report a slow link. */
const SERVER_READ_BYTES = 4096;

/** Small blocks keep a slow link's live speed smooth; large ones let a fast link fill. */
const SMALL_BLOCK_BYTES = 12_288;
const SMALL_BLOCKS_PER_LARGE_BLOCK = 10;
const LARGE_BLOCK_THRESHOLD_BYTES = 24_000_000;

const PENDING_WRITES_PER_STREAM = 4;

/** The first writes fill the kernel's send buffers, at a speed unrelated to the link. */
const BUFFER_FILL_MS = 250;

/** Few events are pending in an upload, so timers stay on time even when writing is the limit. */
const DEVICE_LIMITED_WRITE_RATIO = 0.75;

/** Keeps `streams` full while the transfer runs. Returns a getter for the time spent writing. */
function startWriting(
  clock: Clock,
  monitor: TransferMonitor,
  streams: readonly TcpSocket[],
): () => number {
  // Random, so that no link can compress it. A multiple of 3 bytes has no base64 padding.
  const smallBlock = fromByteArray(
    new Uint8Array(SMALL_BLOCK_BYTES).map(() => Math.random() * 256),
  );
  const largeBlock = smallBlock.repeat(SMALL_BLOCKS_PER_LARGE_BLOCK);
  let writtenByteCount = 0;
  let writingMs = 0;

  function writeBlock(stream: TcpSocket): void {
    const block = writtenByteCount < LARGE_BLOCK_THRESHOLD_BYTES ? smallBlock : largeBlock;
    const startMs = clock.getMonotonicTimeMs();
    stream.write(block, () => {
      const byteCount = getDecodedByteCount(block);
      writtenByteCount += byteCount;
      monitor.addBytes(byteCount);
      if (monitor.isRunning()) writeBlock(stream);
    });
    writingMs += clock.getMonotonicTimeMs() - startMs;
  }

  for (let index = 0; index < PENDING_WRITES_PER_STREAM; index += 1) streams.forEach(writeBlock);
  return () => writingMs;
}

export function measureTcpUpload(
  { client, clock }: TransferDependencies,
  request: TcpTransferRequest,
): Promise<TransferResult> {
  const { streamCount, durationMs, onReceiverSamples } = request;
  const parameters: TestParameters = {
    tcp: true,
    time: Math.ceil(durationMs / 1000),
    parallel: streamCount,
    len: SERVER_READ_BYTES,
    get_server_output: 1,
  };

  return client.runSession(parameters, async (session) => {
    const rttMs = session.getRttMs();
    const monitor = createTransferMonitor(clock, session, request, BUFFER_FILL_MS);
    const streams = await session.openTcpStreams();
    const transferEnd = monitor.runTransfer();
    const getWritingMs = startWriting(clock, monitor, streams);
    await transferEnd;
    const sendingMs = monitor.getElapsedMs();
    const results = await session.exchangeResults();

    const samples = convertResultsToSamples(results, { sendingMs, rttMs });
    const transfer = { samples, durationMs, rttMs, streamCount };
    onReceiverSamples?.(transfer, monitor.endTransfer);
    const { mbps, limitedBy } = estimateTcpRate(transfer);
    const isDeviceLimited =
      monitor.isThreadSaturated() || getWritingMs() >= durationMs * DEVICE_LIMITED_WRITE_RATIO;
    return {
      ...NO_UDP_DETAILS,
      mbps,
      points: convertIntervalsToPoints(results.intervals),
      serverCounts: NO_SERVER_COUNTS,
      limitedBy: isDeviceLimited ? 'device' : limitedBy,
    };
  });
}
