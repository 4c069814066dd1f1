import { runOnAbort } from '@/lib/utils/abort';
import type { Clock } from '@/lib/utils/clock';
import { startInterval } from '@/lib/utils/interval';
import type { NetworkMonitor } from '@/modules/device/device-state';
import { runShortSpeedTest } from '@/modules/measurement/speed-test/short-speed-test';
import type { Server } from '@/modules/model/server';
import type { SpeedSample } from '@/modules/model/survey-events';
import type { Sockets } from '@/modules/network/sockets/sockets';

import type { RecordingContext } from '../run-context';
import { attributeSpeedFailure } from './speed-failure';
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

type SlotResult = Pick<
  SpeedSample,
  'speedDownMbps' | 'speedUpMbps' | 'isDownLowerBound' | 'isUpLowerBound' | 'failureReason'
>;

const OFFLINE_RESULT: SlotResult = {
  speedDownMbps: null,
  speedUpMbps: null,
  isDownLowerBound: false,
  isUpLowerBound: false,
  failureReason: 'noConnection',
};

/**
 * Records a speed sample now and every 30 s. A slot is skipped while the previous one still runs or
 * transfers are stopped, and an aborted slot records nothing.
 */
export function startSpeedSlots(
  dependencies: SpeedSlotDependencies,
  context: RecordingContext,
  { server, getTransferSignal }: SpeedSlotOptions,
): void {
  const { clock, networkMonitor } = dependencies;
  const { runStore } = context;
  let firstPort = server.portRange.first;
  let isSlotRunning = false;

  async function measureSpeeds(signal: AbortSignal): Promise<SlotResult> {
    const firstEventIndex = runStore.getState().eventCount;
    const { downMbps, upMbps, nextPort, ...outcome } = await runShortSpeedTest(dependencies, {
      server,
      firstPort,
      signal,
      onBytesUsed: context.countBytes,
      onTransferActiveChange: (isTransferActive) => {
        if (!context.signal.aborted) runStore.setState({ isTransferActive });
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

  runOnAbort(context.signal, () => runStore.setState({ isTransferActive: false }));
  startInterval(clock, SPEED_SLOT_INTERVAL_MS, context.signal, () => {
    const signal = getTransferSignal();
    if (!isSlotRunning && !signal.aborted) void runSlot(signal);
  });
}
