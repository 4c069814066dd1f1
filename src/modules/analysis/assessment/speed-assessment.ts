import { gradeLatency } from '@/modules/grading/grade';
import {
  TRANSFER_DIRECTIONS,
  type SpeedResult,
  type TransferDirection,
} from '@/modules/model/speed-result';

import { concludeConnection, type ConnectionConclusion } from './connection-conclusion';
import { diagnoseDelay, type Diagnosis } from './diagnosis';
import { getResultMeasurements } from './result-measurements';
import { getServerScope, type ServerScope } from './server-scope';

export type LatencyPhase = 'idle' | TransferDirection;

export type SpeedAssessment = ConnectionConclusion & {
  /** With a local server, the verdicts describe the local network only. */
  serverScope: ServerScope;
  /** The phase that added the most delay; null when none added enough to leave the good grade. */
  delayedPhase: LatencyPhase | null;
  /** Where the delay of `delayedPhase` arose. */
  diagnosis: Diagnosis | null;
};

/** `addedDelayMs` is the idle latency itself, or what a transfer added to it. */
type PhaseDelay = {
  phase: LatencyPhase;
  addedDelayMs: number;
  latencyMs: number;
  routerRttMs: number | null;
};

function listPhaseDelays(result: SpeedResult): PhaseDelay[] {
  const { latencyMs, routerRttMs } = result;
  if (latencyMs === null) return [];

  const delays: PhaseDelay[] = [{ phase: 'idle', addedDelayMs: latencyMs, latencyMs, routerRttMs }];
  for (const phase of TRANSFER_DIRECTIONS) {
    const details = result[phase];
    if (details === null || details.loadedLatencyMs === null) continue;
    delays.push({
      phase,
      addedDelayMs: details.loadedLatencyMs - latencyMs,
      latencyMs: details.loadedLatencyMs,
      routerRttMs: details.loadedRouterRttMs,
    });
  }
  return delays;
}

export function assessSpeedResult(result: SpeedResult): SpeedAssessment {
  const [largestDelay] = listPhaseDelays(result)
    .filter(({ addedDelayMs }) => gradeLatency(addedDelayMs) !== 'good')
    .sort((first, second) => second.addedDelayMs - first.addedDelayMs);

  return {
    ...concludeConnection(getResultMeasurements(result)),
    serverScope: getServerScope(result),
    delayedPhase: largestDelay?.phase ?? null,
    diagnosis: largestDelay
      ? diagnoseDelay(largestDelay.routerRttMs, largestDelay.latencyMs)
      : null,
  };
}
