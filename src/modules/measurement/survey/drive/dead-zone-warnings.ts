import type { Clock } from '@/lib/utils/clock';
import { type DeadZone, findDeadZones } from '@/modules/analysis/dead-zones/dead-zones';
import {
  type ApproachDetector,
  createApproachDetector,
} from '@/modules/analysis/dead-zones/zone-approach';
import type { Speech } from '@/modules/device/device-actions';
import type { NetworkMonitor } from '@/modules/device/device-state';
import { getCurrentCarrier, getTestCarrier, isSameCarrier } from '@/modules/model/carrier';
import { mayUseCellularData } from '@/modules/model/network';
import type { Sample } from '@/modules/model/survey-events';
import type { RouteSurvey } from '@/modules/model/test-record';
import type { SettingsStore } from '@/modules/settings/settings-store';
import type { Trip } from '@/modules/trips/trip-record';
import type { TripStore } from '@/modules/trips/trip-store';

import type { RunAlerts } from '../survey-definitions';
import type { DriveRun } from './drive-run';

/** A probe that ends within this time leaves 1.5 s in which none is in flight. */
const MAX_IDLE_START_MS = 500;
const LOAD_STEP_DURATION_MS = 200;

/** After this many steps, the zones come from the trips loaded so far, which are the newest. */
const MAX_LOAD_STEP_COUNT = 30;

// Building a trip's record and finding zones cannot be interrupted, so their input is bounded.
const MAX_UNCACHED_PROBE_COUNT = 3600;
const MAX_TRIP_COUNT = 50;

export type DeadZoneWarningDependencies = {
  clock: Clock;
  networkMonitor: NetworkMonitor;
  settingsStore: SettingsStore;
  speech: Speech;
  tripStore: TripStore;
};

export function formatZoneWarning(durationMs: number): string {
  const durationS = durationMs / 1000;
  const stepS = durationS < 20 ? 5 : 10;
  const duration =
    durationS < 95
      ? `${Math.max(Math.round(durationS / stepS), 1) * stepS} seconds`
      : `${Math.round(durationS / 60)} minutes`;
  return `Dead zone ahead, about ${duration}.`;
}

function isHitByMostTrips({ outageTripCount, tripCount }: DeadZone): boolean {
  return outageTripCount > tripCount / 2;
}

/** Returns a function that does one step of the load per call, and returns null until the last. */
function createDetectorLoader(
  { clock, tripStore }: DeadZoneWarningDependencies,
  carrier: string | null,
): () => ApproachDetector | null {
  const hasCarrier = (test: RouteSurvey): boolean => isSameCarrier(getTestCarrier(test), carrier);
  let trips: Trip[] | null = null;
  let isLoading = false;
  let stepCount = 0;

  function shouldLoad(test: RouteSurvey, isCached: boolean): boolean {
    return (
      hasCarrier(test) && (isCached || test.surveySummary.probeCount <= MAX_UNCACHED_PROBE_COUNT)
    );
  }

  async function loadMoreTrips(): Promise<void> {
    isLoading = true;
    stepCount += 1;
    const controller = new AbortController();
    const cancelTimeout = clock.startTimeout(() => controller.abort(), LOAD_STEP_DURATION_MS);
    const loadedTrips = await tripStore.getState().loadTrips(controller.signal, shouldLoad);
    cancelTimeout();
    isLoading = false;
    if (controller.signal.aborted && stepCount < MAX_LOAD_STEP_COUNT) return;
    trips = loadedTrips.filter(({ test }) => hasCarrier(test)).slice(0, MAX_TRIP_COUNT);
  }

  return () => {
    if (trips !== null)
      return createApproachDetector(findDeadZones(trips).zones.filter(isHitByMostTrips), trips);
    if (!isLoading) void loadMoreTrips();
    return null;
  };
}

/**
 * Extends `alerts` with a warning before each zone that most trips on the drive's carrier hit.
 * Zones load only between probes and transfers, because a busy thread would distort their timing.
 */
export function addDeadZoneWarnings(
  dependencies: DeadZoneWarningDependencies,
  alerts: RunAlerts<DriveRun>,
): RunAlerts<DriveRun> {
  const { clock, networkMonitor, settingsStore, speech } = dependencies;
  const { chosenCarrier } = settingsStore.getState().settings;
  let runLoadStep: (() => ApproachDetector | null) | null = null;
  let detectApproach: ApproachDetector | null = null;
  let isTransferActive = false;

  function continueLoad(sample: Sample): void {
    const network = networkMonitor.getState();
    const isIdle =
      !isTransferActive && clock.getWallTimeMs() - sample.timestamp <= MAX_IDLE_START_MS;
    // A drive often starts on Wi-Fi, where the phone names no carrier.
    if (!isIdle || (chosenCarrier === null && !mayUseCellularData(network.type))) return;
    runLoadStep ??= createDetectorLoader(dependencies, getCurrentCarrier(network, chosenCarrier));
    detectApproach = runLoadStep();
  }

  return {
    ...alerts,

    addSample: (sample) => {
      alerts.addSample(sample);
      if (detectApproach === null) continueLoad(sample);
      const zone = detectApproach?.(sample);
      if (zone) speech.speakText(formatZoneWarning(zone.typicalDurationMs));
    },

    announceState: (run) => {
      alerts.announceState(run);
      isTransferActive = run.isTransferActive;
    },
  };
}
