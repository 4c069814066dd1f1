import { runOnAbort } from '@/lib/utils/abort';
import { startInterval } from '@/lib/utils/interval';
import { trackPosition } from '@/modules/location/position-tracker';
import { hasCoordinates, UNKNOWN_POSITION } from '@/modules/model/position';

import type { RunContext, RunDependencies } from './run-context';
import { createRunProber } from './run-prober';
import { SURVEY_DEFINITIONS, type SurveyRun } from './survey-definitions';

const TIME_UPDATE_INTERVAL_MS = 1000;

/** Measures from a start or resume until `context.signal` aborts. Warm-up time is not counted. */
export async function startMeasurement(
  dependencies: RunDependencies,
  context: RunContext<SurveyRun>,
): Promise<void> {
  const { clock } = dependencies;
  const { getRun, updateRun, signal } = context;
  const definition = SURVEY_DEFINITIONS[getRun().type];
  const { needsLocation } = definition;
  const maxDurationMs = definition.getMaxDurationMs(getRun().request);
  const getPosition = needsLocation ? trackPosition(dependencies, signal) : () => UNKNOWN_POSITION;
  const prober = createRunProber(dependencies, context);
  if (!definition.shouldSkipProbeWarmUp) await prober.warmUp();
  if (signal.aborted) return;

  const originTimeMs = clock.getMonotonicTimeMs() - getRun().elapsedMs;

  function getElapsedMs(): number {
    return Math.round(clock.getMonotonicTimeMs() - originTimeMs);
  }

  updateRun({ status: 'recording' });
  runOnAbort(signal, () => updateRun({ elapsedMs: getElapsedMs() }));
  startInterval(clock, TIME_UPDATE_INTERVAL_MS, signal, () => {
    const elapsedMs = getElapsedMs();
    updateRun({ elapsedMs, isWaitingForGps: needsLocation && !hasCoordinates(getPosition()) });
    if (elapsedMs >= maxDurationMs)
      context.requestFinish(definition.timeLimitReason ?? 'timeLimit');
  });
  definition.startMeasuring(dependencies, {
    ...context,
    sendSampleProbe: prober.sendSampleProbe,
    getTimeAndPosition: () => ({
      timestamp: clock.getWallTimeMs(),
      elapsedMs: getElapsedMs(),
      ...getPosition(),
    }),
  });
}
