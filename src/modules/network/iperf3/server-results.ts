import { max, sum } from 'simple-statistics';
import { z } from 'zod';

import { parseJson } from '@/modules/storage/json-codec';

import type { UdpStreamStatistics } from './udp-statistics';

const quantitySchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

const streamSchema = z
  .object({
    bytes: quantitySchema,
    jitter: quantitySchema,
    errors: quantitySchema,
    packets: quantitySchema,
    // A server without this count sends -1, which version 3.12 encodes as 2^64.
    retransmits: quantitySchema.nullable().catch(null),
    end_time: quantitySchema.optional(),
  })
  .refine(({ errors, packets }) => errors <= packets);

const intervalSchema = z.object({
  sum: z.object({ end: quantitySchema, bytes: quantitySchema }),
});

const resultsSchema = z.object({
  streams: z.array(streamSchema).min(1),
  sender_has_retransmits: z.number().catch(0),
  // The intervals are optional, so output in an unknown format does not fail the test.
  server_output_text: z.string().catch(''),
  server_output_json: z
    .object({ intervals: z.array(intervalSchema) })
    .nullable()
    .catch(null),
});

/** Matches `[SUM]   1.00-2.00   sec  1.19 MBytes`, and the same line of a single stream. */
const INTERVAL_LINE_PATTERN =
  /^\[(?:SUM| *\d+)\] +[\d.]+-(\d+\.\d+) +sec +(\d+(?:\.\d+)?) ([KMG]?)Bytes/;
const TOTAL_LINE_PATTERN = /sender|receiver/;
const BINARY_PREFIXES = ['', 'K', 'M', 'G'];

/** About one second of the server's log. */
export type ServerInterval = { endMs: number; byteCount: number };

export type ServerResults = {
  /** What the server received, or sent in a download. */
  byteCount: number;
  /** The time in which it counted them. Null from servers before 3.2. */
  durationMs: number | null;
  /** Null unless the server sent over TCP, on a system that counts retransmitted segments. */
  retransmitCount: number | null;
  udpStreams: UdpStreamStatistics[];
  /** Empty unless the test asked for `get_server_output`. */
  intervals: ServerInterval[];
};

function parseIntervalLines(text: string, streamCount: number): ServerInterval[] {
  const intervals: ServerInterval[] = [];
  for (const line of text.split('\n')) {
    const match = INTERVAL_LINE_PATTERN.exec(line);
    const coversAllStreams = streamCount === 1 || line.startsWith('[SUM]');
    if (match === null || !coversAllStreams || TOTAL_LINE_PATTERN.test(line)) continue;
    const [, endS, amount, prefix = ''] = match;
    intervals.push({
      endMs: Number(endS) * 1000,
      byteCount: Number(amount) * 1024 ** BINARY_PREFIXES.indexOf(prefix),
    });
  }
  return intervals;
}

/** Returns null unless `text` is the results message of an iperf3 server. */
export function parseServerResults(text: string): ServerResults | null {
  const results = parseJson(text, resultsSchema);
  if (results === null) return null;

  const { streams, server_output_json: jsonOutput, server_output_text: textOutput } = results;
  const endTimesS = streams.flatMap((stream) => stream.end_time ?? []);
  const retransmitCounts = streams.flatMap((stream) => stream.retransmits ?? []);
  const hasRetransmitCount =
    results.sender_has_retransmits === 1 && retransmitCounts.length === streams.length;
  return {
    byteCount: sum(streams.map((stream) => stream.bytes)),
    durationMs: endTimesS.length > 0 ? max(endTimesS) * 1000 : null,
    retransmitCount: hasRetransmitCount ? sum(retransmitCounts) : null,
    udpStreams: streams.map((stream) => ({
      highestSequenceNumber: stream.packets,
      lostCount: stream.errors,
      jitterMs: stream.jitter * 1000,
    })),
    intervals:
      jsonOutput?.intervals.map(({ sum: total }) => ({
        endMs: total.end * 1000,
        byteCount: total.bytes,
      })) ?? parseIntervalLines(textOutput, streams.length),
  };
}
