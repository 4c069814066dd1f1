import type { Clock } from '@/lib/utils/clock';
import { startInterval } from '@/lib/utils/interval';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { NetworkMonitor } from '@/modules/device/device-state';
import { runShortSpeedTest } from '@/modules/measurement/speed-test/short-speed-test';
import type { Server } from '@/modules/model/server';
import type { FailureReason } from '@/modules/model/speed-result';
import type { SpeedSample } from '@/modules/model/survey-events';
import { filterEvents } from '@/modules/model/test-event';
import type { Sockets } from '@/modules/network/sockets/sockets';

import type { RunContext } from '../run-context';
import type { DriveContext } from './drive-run';
import { SPEED_SLOT_INTERVAL_MS } from '../survey-timing';

export type SpeedSlotDependencies = {
  sockets: Sockets;
  networkMonitor: NetworkMonitor;
  clock: Clock;
};

type SpeedSlotOptions = {
  server: Server;
  /** The returned signal is aborted whenever the run must not move data. */
  getTransferSignal: () => AbortSignal;
};

export type SlotResult = Pick<
  SpeedSample,
  'speedDownMbps' | 'speedUpMbps' | 'isDownLowerBound' | 'isUpLowerBound' | 'failureReason'
>;

export const OFFLINE_RESULT: SlotResult = {
  speedDownMbps: null,
  speedUpMbps: null,
  isDownLowerBound: false,
  isUpLowerBound: false,
  failureReason: 'noConnection',
};

/** These reasons come from a reply of the iperf3 server, so the network was working. */
const SERVER_REPLY_REASONS: readonly FailureReason[] = ['busy', 'serverError'];

/** A connect can fail at once, while two probes take 4 s to time out. */
const PROBE_RESULT_DELAY_MS = 5000;

type SpeedFailure = {
  reason: FailureReason;
  /** The run's `eventCount` when the speed sample started. */
  firstEventIndex: number;
};

/**
 * A socket error does not say whether the server or the network failed. The probes go to another
 * host, so two consecutive lost probes around the failure make it `noConnection`.
 */
export async function attributeSpeedFailure(
  clock: Clock,
  { getRun, signal }: RunContext,
  { reason, firstEventIndex }: SpeedFailure,
): Promise<FailureReason> {
  if (SERVER_REPLY_REASONS.includes(reason)) return reason;

  await waitForDelay(clock, PROBE_RESULT_DELAY_MS, signal);
  const samples = filterEvents(getRun().events.slice(firstEventIndex), 'sample');
  const hasOutage = samples.some(({ lost }, index) => lost && samples[index + 1]?.lost);
  return hasOutage ? 'noConnection' : reason;
}

/**
 * Records a speed sample now and every 30 s. A slot is skipped while the previous one still runs or
 * transfers are stopped, and an aborted slot records nothing.
 */
export function startSpeedSlots(
  dependencies: SpeedSlotDependencies,
  context: DriveContext,
  { server, getTransferSignal }: SpeedSlotOptions,
): void {
  const { clock, networkMonitor } = dependencies;
  const { getRun, updateRun } = context;
  let firstPort = server.portRange.first;
  let isSlotRunning = false;

  async function measureSpeeds(signal: AbortSignal): Promise<SlotResult> {
    const firstEventIndex = getRun().eventCount;
    const { downMbps, upMbps, nextPort, ...outcome } = await runShortSpeedTest(dependencies, {
      server,
      firstPort,
      signal,
      onBytesUsed: context.countBytes,
      onTransferActiveChange: (isTransferActive) => {
        if (!context.signal.aborted) updateRun({ isTransferActive });
      },
    });
    firstPort = nextPort;

    const reason = outcome.failureReason;
    const failureReason =
      reason && (await attributeSpeedFailure(clock, context, { reason, firstEventIndex }));
    return { speedDownMbps: downMbps, speedUpMbps: upMbps, ...outcome, failureReason };
  }

  async function runSlot(signal: AbortSignal): Promise<void> {
    const timeAndPosition = context.getTimeAndPosition();
    const networkType = networkMonitor.getState().type;
    isSlotRunning = true;
    const result = networkType === 'none' ? OFFLINE_RESULT : await measureSpeeds(signal);
    isSlotRunning = false;
    if (signal.aborted) return;
    context.recordEvent({ kind: 'speedSample', ...timeAndPosition, ...result, networkType });
  }

  startInterval(clock, SPEED_SLOT_INTERVAL_MS, context.signal, () => {
    const signal = getTransferSignal();
    if (!isSlotRunning && !signal.aborted) void runSlot(signal);
  });
}
