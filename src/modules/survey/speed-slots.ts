import { runOnAbort } from '@/lib/utils/abort';
import type { Clock } from '@/lib/utils/clock';
import { startInterval } from '@/lib/utils/interval';
import type { NetworkMonitor } from '@/modules/device/device-state';
import type { Server } from '@/modules/model/server';
import type { SpeedSample } from '@/modules/model/survey-events';
import type { Sockets } from '@/modules/sockets/sockets';
import { runShortSpeedTest } from '@/modules/speed-test/short-speed-test';

import type { RecordingContext } from './run-context';
import { SPEED_SLOT_INTERVAL_MS } from './survey-timing';

export type SpeedSlotDependencies = {
  sockets: Sockets;
  networkMonitor: NetworkMonitor;
  clock: Clock;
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
  failureReason: 'unreachable',
};

/**
 * Records a speed sample now and every 30 s. A slot is skipped while the previous one still runs,
 * and an aborted slot records nothing.
 */
export function startSpeedSlots(
  dependencies: SpeedSlotDependencies,
  context: RecordingContext,
  server: Server,
): void {
  const { runStore, signal } = context;
  let firstPort = server.portRange.first;
  let isSlotRunning = false;

  async function measureSpeeds(): Promise<SlotResult> {
    const { downMbps, upMbps, nextPort, ...outcome } = await runShortSpeedTest(dependencies, {
      server,
      firstPort,
      signal,
      onBytesUsed: context.countBytes,
      onTransferActiveChange: (isTransferActive) => {
        if (!signal.aborted) runStore.setState({ isTransferActive });
      },
    });
    firstPort = nextPort;
    return { speedDownMbps: downMbps, speedUpMbps: upMbps, ...outcome };
  }

  async function runSlot(): Promise<void> {
    const timeAndPosition = context.getTimeAndPosition();
    const networkType = dependencies.networkMonitor.getState().type;
    isSlotRunning = true;
    const result = networkType === 'none' ? OFFLINE_RESULT : await measureSpeeds();
    isSlotRunning = false;
    if (signal.aborted) return;
    context.recordEvent({ kind: 'speedSample', ...timeAndPosition, ...result, networkType });
  }

  runOnAbort(signal, () => runStore.setState({ isTransferActive: false }));
  startInterval(dependencies.clock, SPEED_SLOT_INTERVAL_MS, signal, () => {
    if (!isSlotRunning) void runSlot();
  });
}
