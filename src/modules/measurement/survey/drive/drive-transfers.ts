import { runOnAbort } from '@/lib/utils/abort';

import { getSpeedServer, hasUsedCellularLimit } from './drive-options';
import type { RecordingContext } from '../run-context';
import { type SpeedSlotDependencies, startSpeedSlots } from './speed-slots';
import { type StreamingDependencies, streamUntilAborted } from './streaming';

export type DriveTransferDependencies = SpeedSlotDependencies & StreamingDependencies;

/** Runs a drive's speed slots or stream whenever its cellular limit allows them. */
export function startDriveTransfers(
  dependencies: DriveTransferDependencies,
  context: RecordingContext,
): void {
  const { networkMonitor } = dependencies;
  const { runStore, signal } = context;
  const { request } = runStore.getState();
  let transferController = new AbortController();
  let wasLimitReached: boolean | null = null;

  function allowTransfers(): void {
    transferController = new AbortController();
    if (request.type === 'drive' && request.driveMode === 'stream') {
      void streamUntilAborted(dependencies, { ...context, signal: transferController.signal });
    }
  }

  function applyLimit(): void {
    // The limit also holds offline, or every dead zone would restart the transfers.
    const isOnWifi = networkMonitor.getState().type === 'wifi';
    const isDataLimitReached = !isOnWifi && hasUsedCellularLimit(runStore.getState());
    if (signal.aborted || isDataLimitReached === wasLimitReached) return;

    wasLimitReached = isDataLimitReached;
    runStore.setState({ isDataLimitReached });
    if (isDataLimitReached) transferController.abort();
    else allowTransfers();
  }

  runOnAbort(signal, runStore.subscribe(applyLimit));
  runOnAbort(signal, networkMonitor.subscribe(applyLimit));
  runOnAbort(signal, () => transferController.abort());
  applyLimit();

  const server = getSpeedServer(request);
  if (server !== null) {
    startSpeedSlots(dependencies, context, {
      server,
      getTransferSignal: () => transferController.signal,
    });
  }
}
