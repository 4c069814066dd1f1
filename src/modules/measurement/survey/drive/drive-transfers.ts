import { runOnAbort } from '@/lib/utils/abort';

import { type DriveContext, getSpeedServer, hasReachedCellularLimit } from './drive-run';
import { type SpeedSlotDependencies, startSpeedSlots } from './speed-slots';
import { type StreamingDependencies, streamUntilAborted } from './streaming';

export type DriveTransferDependencies = SpeedSlotDependencies & StreamingDependencies;

/** Runs a drive's speed slots or stream whenever its cellular limit allows them. */
export function startDriveTransfers(
  dependencies: DriveTransferDependencies,
  context: DriveContext,
): void {
  const { networkMonitor } = dependencies;
  const { getRun, updateRun, subscribeToRun, signal } = context;
  const { request } = getRun();
  let transferController = new AbortController();
  let wasLimitReached: boolean | null = null;

  function allowTransfers(): void {
    transferController = new AbortController();
    if (request.driveMode === 'stream') {
      void streamUntilAborted(dependencies, { ...context, signal: transferController.signal });
    }
  }

  function applyLimit(): void {
    // The limit also holds offline, or every dead zone would restart the transfers.
    const isOnWifi = networkMonitor.getState().type === 'wifi';
    const isDataLimitReached = !isOnWifi && hasReachedCellularLimit(getRun());
    if (signal.aborted || isDataLimitReached === wasLimitReached) return;

    wasLimitReached = isDataLimitReached;
    updateRun({ isDataLimitReached });
    if (isDataLimitReached) transferController.abort();
    else allowTransfers();
  }

  runOnAbort(signal, subscribeToRun(applyLimit));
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
