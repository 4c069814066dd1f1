import type { Clock } from '@/lib/utils/clock';
import { startInterval } from '@/lib/utils/interval';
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

/** These reasons need no probes: the iperf3 server replied, or the phone was offline. */
const CERTAIN_REASONS: readonly FailureReason[] = ['busy', 'serverError', 'noConnection'];

/** A connect can fail at once, while two probes take 4 s to time out. */
const PROBE_RESULT_DELAY_MS = 5000;

/**
 * A socket error does not say whether the server or the network failed. The probes go to another
 * host, so two consecutive lost probes around the failure make it `noConnection`. Such a
 * sample is recorded after those probes, or at an earlier pause or stop.
 * `firstEventIndex` is the run's `eventCount` when the sample started.
 */
export function recordSpeedSample(
  clock: Clock,
  { getRun, recordEvent, signal }: RunContext,
  sample: SpeedSample,
  firstEventIndex: number,
): void {
  const { failureReason } = sample;
  if (failureReason === null || CERTAIN_REASONS.includes(failureReason)) return recordEvent(sample);

  const cancelTimeout = clock.startTimeout(recordFailure, PROBE_RESULT_DELAY_MS);
  signal.addEventListener('abort', recordFailure);

  function recordFailure(): void {
    cancelTimeout();
    signal.removeEventListener('abort', recordFailure);
    const probes = filterEvents(getRun().events.slice(Math.max(0, firstEventIndex - 1)), 'sample');
    const hasOutage = probes.some(({ lost }, index) => lost && probes[index + 1]?.lost);
    recordEvent({ ...sample, failureReason: hasOutage ? 'noConnection' : failureReason });
  }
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
    return { speedDownMbps: downMbps, speedUpMbps: upMbps, ...outcome };
  }

  async function runSlot(signal: AbortSignal): Promise<void> {
    const timeAndPosition = context.getTimeAndPosition();
    const networkType = networkMonitor.getState().type;
    const firstEventIndex = getRun().eventCount;
    isSlotRunning = true;
    const result = networkType === 'none' ? OFFLINE_RESULT : await measureSpeeds(signal);
    isSlotRunning = false;
    if (signal.aborted) return;
    const sample: SpeedSample = { kind: 'speedSample', ...timeAndPosition, ...result, networkType };
    recordSpeedSample(clock, context, sample, firstEventIndex);
  }

  startInterval(clock, SPEED_SLOT_INTERVAL_MS, context.signal, () => {
    const signal = getTransferSignal();
    if (!isSlotRunning && !signal.aborted) void runSlot(signal);
  });
}
