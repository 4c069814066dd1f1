import { sum } from 'simple-statistics';

import {
  DURATION_RANGE_S,
  type SpeedTestOptions,
  STREAM_COUNT_RANGE,
} from '@/modules/model/speed-result';
import { DATAGRAM_BYTES } from '@/modules/network/iperf3/udp-datagram';

import { type Iperf3Command, parseIperf3Commands } from './iperf3-command';
import { normalizePastedText } from './pasted-text';

export const UDP_TARGET_RANGE_MBPS = { min: 0.05, max: 1000 } as const;

const IPERF3_DEFAULTS = { streamCount: 1, durationS: 10, udpStreamMbps: 1 };
const BITRATE_PATTERN = /^(\d*\.?\d+)([kmgt]?)(?:b|bps|bits?(?:\/s(?:ec)?)?)?$/;
const DECIMAL_PREFIXES = ['', 'k', 'm', 'g', 't'];

/** A flag that the options do not reproduce. `flag` includes the value where that is the cause. */
export type UnappliedFlag = {
  flag: string;
  reason:
    | 'unsupported'
    | 'invalidValue'
    | 'streamCountLimit'
    | 'durationLimit'
    | 'udpTargetLimit'
    | 'unlimitedUdp'
    | 'differentBitrates'
    | 'tcpBitrate';
};

export type CommandOptions = {
  /** Null when the command has none of -u, -b, -t, -P and -R. */
  options: SpeedTestOptions | null;
  unappliedFlags: UnappliedFlag[];
};

/** One option's value, and the flags that it does not reproduce. */
type Conversion<Value> = { value: Value; unappliedFlags: UnappliedFlag[] };

function parseCount(name: string, text: string | null, defaultCount: number): Conversion<number> {
  if (text === null) return { value: defaultCount, unappliedFlags: [] };
  return /^\d+s?$/.test(text)
    ? { value: parseInt(text, 10), unappliedFlags: [] }
    : {
        value: defaultCount,
        unappliedFlags: [{ flag: `-${name} ${text}`, reason: 'invalidValue' }],
      };
}

function parseBitrateMbps(text: string): number | null {
  const [, amount, prefix = ''] = BITRATE_PATTERN.exec(text.toLowerCase()) ?? [];
  if (amount === undefined) return null;
  return (Number(amount) * 1000 ** DECIMAL_PREFIXES.indexOf(prefix)) / 1_000_000;
}

function limitToRange(
  { value, unappliedFlags }: Conversion<number>,
  { min, max }: { min: number; max: number },
  limitedFlag: UnappliedFlag,
): Conversion<number> {
  const limitedValue = Math.max(min, Math.min(max, value));
  return {
    value: limitedValue,
    unappliedFlags: limitedValue === value ? unappliedFlags : [...unappliedFlags, limitedFlag],
  };
}

/** `-t` is per direction, and 0 means no end. */
function convertDuration(commands: Iperf3Command[]): Conversion<number> {
  const durations = commands.map(({ time }) => parseCount('t', time, IPERF3_DEFAULTS.durationS));
  const total = {
    value: durations.some(({ value }) => value === 0)
      ? Infinity
      : sum(durations.map(({ value }) => value)),
    unappliedFlags: durations.flatMap(({ unappliedFlags }) => unappliedFlags),
  };
  const flag = durations.map(({ value }) => `-t ${value}`).join(' and ');
  return limitToRange(total, DURATION_RANGE_S, { flag, reason: 'durationLimit' });
}

/** `-b` is per stream, and 0 means unlimited. */
function convertBitrate(
  { bitrate, isUdp }: Iperf3Command,
  oppositeCommand: Iperf3Command | undefined,
  streamCount: number,
): Conversion<number | null> {
  const flag = `-b ${bitrate ?? '1M'}`;
  const defaultMbps = isUdp ? IPERF3_DEFAULTS.udpStreamMbps : 0;
  const streamMbps = bitrate === null ? defaultMbps : parseBitrateMbps(bitrate);

  function rejectFlag(reason: UnappliedFlag['reason']): Conversion<null> {
    return { value: null, unappliedFlags: [{ flag, reason }] };
  }

  if (oppositeCommand && oppositeCommand.bitrate !== bitrate) {
    return { value: null, unappliedFlags: [{ flag: '-b', reason: 'differentBitrates' }] };
  }
  if (!isUdp)
    return streamMbps === 0 ? { value: null, unappliedFlags: [] } : rejectFlag('tcpBitrate');
  if (streamMbps === null) return rejectFlag('invalidValue');
  if (streamMbps === 0) return rejectFlag('unlimitedUdp');
  // A per-stream rate is rounded: three streams of 33333333 bit/s mean 100 Mbit/s.
  const total = { value: Number((streamMbps * streamCount).toPrecision(4)), unappliedFlags: [] };
  return limitToRange(total, UDP_TARGET_RANGE_MBPS, { flag, reason: 'udpTargetLimit' });
}

function isOppositeDirection(first: Iperf3Command, second: Iperf3Command): boolean {
  return (
    first.isReverse !== second.isReverse &&
    first.client === second.client &&
    first.isUdp === second.isUdp &&
    first.parallel === second.parallel
  );
}

function hasTestFlag({ isUdp, isReverse, bitrate, time, parallel }: Iperf3Command): boolean {
  return isUdp || isReverse || (bitrate ?? time ?? parallel) !== null;
}

function listUnsupportedFlags({ otherFlags, length, isUdp }: Iperf3Command): string[] {
  const hasOtherLength = length !== null && !(isUdp && Number(length) === DATAGRAM_BYTES);
  return hasOtherLength ? ['-l', ...otherFlags] : otherFlags;
}

/**
 * Returns the options that run the test of the first iperf3 command in `text`, with iperf3's
 * defaults for absent flags. A second command for the opposite direction makes it a test of both.
 */
export function parseCommandOptions(text: string): CommandOptions | null {
  const [command, ...laterCommands] = parseIperf3Commands(normalizePastedText(text));
  if (command === undefined) return null;

  const oppositeCommand = laterCommands.find((other) => isOppositeDirection(command, other));
  const commands = oppositeCommand ? [command, oppositeCommand] : [command];
  const requestedStreams = parseCount('P', command.parallel, IPERF3_DEFAULTS.streamCount);
  const streams = limitToRange(requestedStreams, STREAM_COUNT_RANGE, {
    flag: `-P ${requestedStreams.value}`,
    reason: 'streamCountLimit',
  });
  const duration = convertDuration(commands);
  const udpTarget = convertBitrate(command, oppositeCommand, Math.max(1, requestedStreams.value));
  const singleDirection = command.isReverse ? 'download' : 'upload';
  const options: SpeedTestOptions = {
    mode: command.isUdp ? 'udp' : 'tcp',
    direction: oppositeCommand ? 'both' : singleDirection,
    streamCount: streams.value,
    durationS: duration.value,
    udpTargetMbps: udpTarget.value,
  };
  const unsupportedFlags = [...new Set(commands.flatMap(listUnsupportedFlags))];

  return {
    options: commands.some(hasTestFlag) ? options : null,
    unappliedFlags: [
      ...[streams, duration, udpTarget].flatMap(({ unappliedFlags }) => unappliedFlags),
      ...unsupportedFlags.map((flag) => ({ flag, reason: 'unsupported' as const })),
    ],
  };
}
