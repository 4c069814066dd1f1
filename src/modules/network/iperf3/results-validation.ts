import { sum } from 'simple-statistics';

import type { TestParameters } from './protocol';
import type { ServerResults } from './server-results';

/** The server's log rounds byte counts to three digits. */
const LOG_ROUNDING_RATIO = 1.01;

/** A busy server starts its clock late by up to this. */
const MAX_TIMER_DELAY_MS = 1000;
const MIN_DURATION_RATIO = 0.1;

/** A server paces a download in bursts, so it can be ahead of its target. */
const MAX_PACING_RATIO = 2;
const MAX_PACING_BURST_BYTES = 1_000_000;

/** What the client itself observed of a test. */
type ClientObservations = {
  parameters: TestParameters;
  sentByteCount: number;
  /** From the start of the transfer until TEST_END was sent. */
  transferMs: number;
  /** From the control connect until the results arrived. */
  sessionMs: number;
};

type Bound = { name: string; value: number; min?: number; max: number };

function listUploadBounds(
  { byteCount, durationMs, udpStreams, intervals }: ServerResults,
  { parameters, sentByteCount, transferMs, sessionMs }: ClientObservations,
): Bound[] {
  const minMs = Math.max(transferMs - MAX_TIMER_DELAY_MS, transferMs * MIN_DURATION_RATIO);
  const maxMs = sessionMs + MAX_TIMER_DELAY_MS;
  const datagramCount = sum(udpStreams.map((stream) => stream.highestSequenceNumber));
  return [
    { name: 'byteCount', value: byteCount, max: sentByteCount },
    { name: 'datagramCount', value: datagramCount, max: sentByteCount / parameters.len },
    ...(durationMs === null
      ? []
      : [{ name: 'durationMs', value: durationMs, min: minMs, max: maxMs }]),
    ...intervals.flatMap((interval) => [
      { name: 'interval.endMs', value: interval.endMs, max: maxMs },
      {
        name: 'interval.byteCount',
        value: interval.byteCount,
        max: sentByteCount * LOG_ROUNDING_RATIO,
      },
    ]),
  ];
}

/** Lists only what a figure depends on. A TCP download, or an empty upload, uses no result. */
function listBounds(results: ServerResults, observations: ClientObservations): Bound[] {
  const { parameters, sentByteCount, sessionMs } = observations;
  if (sentByteCount > 0) return listUploadBounds(results, observations);
  if (parameters.bandwidth === undefined) return [];

  const targetByteCount = (parameters.bandwidth * parameters.parallel * sessionMs) / 8000;
  const max = targetByteCount * MAX_PACING_RATIO + MAX_PACING_BURST_BYTES;
  return [{ name: 'byteCount', value: results.byteCount, max }];
}

/** Describes the first value of `results` that contradicts `observations`, or returns null. */
export function findImpossibleValue(
  results: ServerResults,
  observations: ClientObservations,
): string | null {
  for (const { name, value, min = 0, max } of listBounds(results, observations)) {
    if (value < min || value > max) return `${name}=${value} is outside [${min}, ${max}]`;
  }
  return null;
}
