import type { NetworkType } from '@/modules/model/network';
import {
  type SpeedTestOptions,
  type ThroughputPoint,
  type TransferDirection,
  listDirections,
} from '@/modules/model/speed-result';

import { extendDurationMs } from './tcp-rate';

export type SpeedTestPhase = 'latency' | TransferDirection | 'router';

export type SpeedTestProgress = {
  /** The phases of this test, in order. */
  phases: SpeedTestPhase[];
  phase: SpeedTestPhase;
  /** The completed share of `phase`, from 0 to 1. */
  phaseRatio: number;
  /** During an upload this counts sent bytes. Only the result counts what the server received. */
  liveMbps: number | null;
  /** The current direction's live speeds. */
  points: ThroughputPoint[];
  /** The `elapsedMs` at which `points` will end. */
  transferDurationMs: number;
  latencyMs: number | null;
  loadedLatencyMs: number | null;
  bytesUsed: number;
};

export function getDirectionDurationMs(options: SpeedTestOptions): number {
  return (options.durationS * 1000) / listDirections(options).length;
}

/** How long each direction transfers data at `rttMs`, which can be longer than `options` ask. */
export function getTransferDurationMs(options: SpeedTestOptions, rttMs: number): number {
  const requestedMs = getDirectionDurationMs(options);
  return options.mode === 'tcp' ? extendDurationMs(requestedMs, rttMs) : requestedMs;
}

export function createInitialProgress(
  options: SpeedTestOptions,
  networkType: NetworkType,
): SpeedTestProgress {
  const phases: SpeedTestPhase[] = ['latency', ...listDirections(options)];
  if (networkType === 'wifi') phases.push('router');
  return {
    phases,
    phase: 'latency',
    phaseRatio: 0,
    liveMbps: null,
    points: [],
    transferDurationMs: getDirectionDurationMs(options),
    latencyMs: null,
    loadedLatencyMs: null,
    bytesUsed: 0,
  };
}
