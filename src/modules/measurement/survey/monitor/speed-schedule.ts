import { runOnAbort } from '@/lib/utils/abort';
import { waitForDelay } from '@/lib/utils/timeouts';
import { measureSpeedSample } from '@/modules/measurement/speed-test/speed-sample';
import { mayUseCellularData } from '@/modules/model/network';
import type { SpeedSample } from '@/modules/model/survey-events';

import {
  OFFLINE_RESULT,
  recordSpeedSample,
  type SlotResult,
  type SpeedSlotDependencies,
} from '../drive/speed-slots';
import { SAMPLE_INTERVAL_MS } from '../survey-timing';
import { hasReachedCellularLimit, type MonitorContext, type SpeedSampling } from './monitor-run';

/** Lets the probes show whether there is a connection after a start or resume. */
const MIN_START_DELAY_MS = 9000;

/** The link's queue is still full when a transfer ends, and would delay the next probe. */
const QUEUE_DRAIN_MS = SAMPLE_INTERVAL_MS;

/**
 * Records one speed sample in each `intervalMs` of recording time, until `context.signal` aborts. A
 * sample that is due during an outage, or off the monitored Wi-Fi, fails without moving data.
 */
export async function runSpeedSchedule(
  dependencies: SpeedSlotDependencies,
  context: MonitorContext,
  { intervalMs, server }: SpeedSampling,
): Promise<void> {
  const { clock, networkMonitor } = dependencies;
  const { survey, signal, getRun, updateRun } = context;

  function hasLeftWifi(): boolean {
    if (context.isOnOtherWifi()) return true;
    return survey.networkType === 'wifi' && networkMonitor.getState().type !== 'wifi';
  }

  function isDataLimitReached(): boolean {
    return mayUseCellularData(networkMonitor.getState().type) && hasReachedCellularLimit(getRun());
  }

  function setTransferActive(isTransferActive: boolean): void {
    if (!signal.aborted) updateRun({ isTransferActive });
  }

  async function transferData(): Promise<SlotResult> {
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    let countedBytes = 0;

    function abortIfForbidden(): void {
      if (hasLeftWifi() || isDataLimitReached()) abortTransfer();
    }

    function countBytesUpTo(totalBytes: number): void {
      context.countBytes(totalBytes - countedBytes);
      countedBytes = totalBytes;
    }

    signal.addEventListener('abort', abortTransfer);
    runOnAbort(controller.signal, () => signal.removeEventListener('abort', abortTransfer));
    runOnAbort(controller.signal, networkMonitor.subscribe(abortIfForbidden));
    const { downMbps, upMbps, bytesUsed, ...outcome } = await measureSpeedSample(dependencies, {
      server,
      signal: controller.signal,
      onProgress: (progress) => {
        setTransferActive(!progress.isServerBusy);
        countBytesUpTo(progress.bytesUsed);
        abortIfForbidden();
      },
    });
    abortTransfer();
    countBytesUpTo(bytesUsed);
    await waitForDelay(clock, QUEUE_DRAIN_MS, signal);
    setTransferActive(false);
    return { speedDownMbps: downMbps, speedUpMbps: upMbps, ...outcome };
  }

  /** Resolves to null when the data limit interrupted the sample. */
  async function measureSpeeds(): Promise<SlotResult | null> {
    if (hasLeftWifi() || getRun().summary.periods.isOutageOpen) return OFFLINE_RESULT;
    const result = await transferData();
    if (result.failureReason !== 'userCancelled') return result;
    return isDataLimitReached() ? null : { ...result, failureReason: 'noConnection' };
  }

  let lastElapsedMs = getRun().summary.lastSpeedSample?.elapsedMs ?? -1;
  for (;;) {
    const dueElapsedMs = (Math.floor(lastElapsedMs / intervalMs) + 1) * intervalMs;
    const remainingMs = Math.max(0, dueElapsedMs - context.getTimeAndPosition().elapsedMs);
    await waitForDelay(clock, remainingMs + MIN_START_DELAY_MS, signal);
    if (signal.aborted) return;

    const timeAndPosition = context.getTimeAndPosition();
    const networkType = networkMonitor.getState().type;
    lastElapsedMs = timeAndPosition.elapsedMs;
    const firstEventIndex = getRun().eventCount;
    const result = isDataLimitReached() ? null : await measureSpeeds();
    if (result !== null && !signal.aborted) {
      const sample: SpeedSample = {
        kind: 'speedSample',
        ...timeAndPosition,
        ...result,
        networkType,
      };
      recordSpeedSample(clock, context, sample, firstEventIndex);
    }
  }
}
