import { HOUR_MS, MINUTE_MS } from '@/lib/utils/durations';
import { estimateSpeedSampleBytes } from '@/modules/measurement/speed-test/speed-sample-estimate';
import type { Server } from '@/modules/model/server';

import { estimateBytesPerHour, type LinkSpeeds } from '../drive/data-estimate';

export const MONITOR_DURATIONS_MS = [1, 4, 8, 24].map((hourCount) => hourCount * HOUR_MS);
export const DEFAULT_MONITOR_DURATION_MS = 4 * HOUR_MS;

const SPEED_INTERVALS_MS = [60, 30, 10].map((minuteCount) => minuteCount * MINUTE_MS);

/** A public server serves one test at a time, and others need it too. */
const MIN_PUBLIC_SERVER_INTERVAL_MS = 30 * MINUTE_MS;

/** Raises `intervalMs` to the shortest interval that `server` allows. */
export function clampSpeedIntervalMs(server: Server, intervalMs: number): number {
  return server.builtIn ? Math.max(intervalMs, MIN_PUBLIC_SERVER_INTERVAL_MS) : intervalMs;
}

export function listSpeedIntervalsMs(server: Server): number[] {
  return SPEED_INTERVALS_MS.filter(
    (intervalMs) => clampSpeedIntervalMs(server, intervalMs) === intervalMs,
  );
}

/** `speedIntervalMs` is null without speed samples. */
export function estimateMonitorBytesPerHour(
  speedIntervalMs: number | null,
  speeds: LinkSpeeds,
): number {
  const sampleCount = speedIntervalMs === null ? 0 : HOUR_MS / speedIntervalMs;
  return estimateBytesPerHour('quality') + sampleCount * estimateSpeedSampleBytes(speeds);
}
