import {
  listDirections,
  type SpeedResult,
  type TransferDirection,
} from '@/modules/model/speed-result';
import { DATAGRAM_BYTES } from '@/modules/network/iperf3/udp-datagram';

/** A server restarts its listener after each test, and can refuse an immediate second one. */
const COMMAND_SEPARATOR = ' && sleep 1 && ';

/** A synced test's host was not checked on this phone, and the command is pasted into a shell. */
const SHELL_SAFE_HOST_PATTERN = /^[\w:][\w.:%-]*$/;

function formatBitrate(mbps: number): string {
  const bitsPerSecond = Math.ceil(Number((mbps * 1_000_000).toFixed(3)));
  if (bitsPerSecond % 10_000 === 0) return `${bitsPerSecond / 1_000_000}M`;
  if (bitsPerSecond % 1000 === 0) return `${bitsPerSecond / 1000}K`;
  return String(bitsPerSecond);
}

/** iperf3 takes whole seconds, so an odd total gives the download one more than the upload. */
function getDurationS({ direction, durationS }: SpeedResult, transfer: TransferDirection): number {
  if (direction !== 'both') return durationS;
  return transfer === 'download' ? Math.ceil(durationS / 2) : Math.floor(durationS / 2);
}

function formatDirectionCommand(result: SpeedResult, direction: TransferDirection): string | null {
  const { serverHost, serverPort, streamCount } = result;
  const parts = [`iperf3 -c ${serverHost} -p ${serverPort}`];
  if (result.mode === 'udp') {
    const targetMbps = result[direction]?.udpTargetMbps ?? result.udpTargetMbps;
    if (targetMbps === null) return null;
    parts.push(`-u -b ${formatBitrate(targetMbps / streamCount)} -l ${DATAGRAM_BYTES}`);
  }
  parts.push(`-P ${streamCount} -t ${getDurationS(result, direction)}`);
  if (direction === 'download') parts.push('-R');
  return parts.join(' ');
}

/**
 * Returns the shell command that repeats a test with the iperf3 CLI. UDP uses the rate that each
 * direction ran at, so the result is null when Auto ended before it had found one.
 */
export function formatEquivalentCommand(result: SpeedResult): string | null {
  if (!SHELL_SAFE_HOST_PATTERN.test(result.serverHost)) return null;
  const commands = listDirections(result).map((direction) =>
    formatDirectionCommand(result, direction),
  );
  return commands.includes(null) ? null : commands.join(COMMAND_SEPARATOR);
}
