import type { Clock } from '@/lib/utils/clock';
import { startInterval } from '@/lib/utils/interval';
import type { Logger } from '@/modules/device/logger';
import type { Battery, BatteryState } from '@/modules/device/power';

export const LOW_BATTERY_PERCENT = 10;

/** Android reports a level only when it crosses the system's own threshold, so the app polls. */
const POLL_INTERVAL_MS = 30_000;

export type BatteryGuardDependencies = { battery: Battery; clock: Clock; logger: Logger };

export function isBatteryLow({ levelPercent, isPluggedIn }: BatteryState): boolean {
  return !isPluggedIn && levelPercent !== null && levelPercent <= LOW_BATTERY_PERCENT;
}

/** Calls `onLowBattery` at each poll that finds the battery low, until `signal` aborts. */
export function watchForLowBattery(
  { battery, clock, logger }: BatteryGuardDependencies,
  signal: AbortSignal,
  onLowBattery: () => void,
): void {
  async function checkBattery(): Promise<void> {
    if (isBatteryLow(await battery.readState()) && !signal.aborted) onLowBattery();
  }

  startInterval(clock, POLL_INTERVAL_MS, signal, () => {
    checkBattery().catch((error: unknown) => logger.logError('Reading the battery failed', error));
  });
}
