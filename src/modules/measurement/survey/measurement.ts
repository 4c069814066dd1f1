import { runOnAbort } from '@/lib/utils/abort';
import { startInterval } from '@/lib/utils/interval';
import type { LocationDependencies } from '@/modules/location/location-provider';
import { trackPosition } from '@/modules/location/position-tracker';
import { hasCoordinates } from '@/modules/model/position';
import type { RouterTimerDependencies } from '@/modules/network/router/router-timer';

import { type DriveTransferDependencies, startDriveTransfers } from './drive/drive-transfers';
import type { RecordingContext, RunContext } from './run-context';
import { createRunProber, type RunProberDependencies } from './run-prober';
import { startSampling } from './sampler';
import { MAX_SURVEY_DURATION_MS } from './survey-timing';

const TIME_UPDATE_INTERVAL_MS = 1000;

export type MeasurementDependencies = LocationDependencies &
  RunProberDependencies &
  RouterTimerDependencies &
  DriveTransferDependencies;

/** Measures from a start or resume until `context.signal` aborts. Warm-up time is not counted. */
export async function startMeasurement(
  dependencies: MeasurementDependencies,
  context: RunContext,
): Promise<void> {
  const { clock } = dependencies;
  const { survey, runStore, signal } = context;
  const getPosition = trackPosition(dependencies, signal);
  const prober = createRunProber(dependencies, context);
  await prober.warmUp();
  if (signal.aborted) return;

  const originTimeMs = clock.getMonotonicTimeMs() - runStore.getState().elapsedMs;

  function getElapsedMs(): number {
    return Math.round(clock.getMonotonicTimeMs() - originTimeMs);
  }

  const recordingContext: RecordingContext = {
    ...context,
    getTimeAndPosition: () => ({
      timestamp: clock.getWallTimeMs(),
      elapsedMs: getElapsedMs(),
      ...getPosition(),
    }),
  };

  runStore.setState({ status: 'recording' });
  runOnAbort(signal, () => runStore.setState({ elapsedMs: getElapsedMs() }));
  startInterval(clock, TIME_UPDATE_INTERVAL_MS, signal, () => {
    const elapsedMs = getElapsedMs();
    runStore.setState({ elapsedMs, isWaitingForGps: !hasCoordinates(getPosition()) });
    if (elapsedMs >= MAX_SURVEY_DURATION_MS) context.onTimeLimit();
  });
  startSampling(dependencies, recordingContext, prober);
  if (survey.type === 'drive') startDriveTransfers(dependencies, recordingContext);
}
