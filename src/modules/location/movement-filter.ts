import { MAX_FIX_AGE_MS } from '@/modules/device/location-provider';
import { type Coordinates, hasCoordinates, type Position } from '@/modules/model/position';

import { calculateDistanceM } from './distance';
import { createOdometer, type Odometer, type OdometerReading } from './odometer';
import { canExtendSequence, hasStaleFirstFix, isReachable } from './reachability';
import { hasPreciseAccuracy, type TimedFix } from './timed-fix';

/** Receivers understate their noise below this radius. It also replaces a missing radius. */
const MIN_ACCURACY_M = 4;

/** A fix with a larger radius comes from cell towers, or from an approximate permission. */
const MAX_SATELLITE_ACCURACY_M = 100;

/** The minimum duration for a sequence of fixes to be accepted instead of dropped as outliers. */
const CONFIRMATION_DURATION_MS = 30_000;

/** After this long without a better fix, the route follows tower fixes or an impossible jump. */
const FALLBACK_TIMEOUT_MS = 300_000;

/** A fix on the route. `isStart` marks one that does not connect to the previous fix. */
export type RouteFix = OdometerReading & { fix: TimedFix; isStart: boolean };

type MovementFilter = {
  /** Takes every sample of a survey in order, gradable or not, at a constant cost. */
  addSample: (sample: Position & { elapsedMs: number }) => void;
  /** Call at each pause event, so that paused distance is not counted. */
  breakRoute: () => void;
  /** Ordered oldest first. Fixes are appended, and only those of an unconfirmed start are removed. */
  routeFixes: readonly RouteFix[];
  /** Null while the fixes are too imprecise to show whether the phone has moved. */
  getDistanceM: () => number | null;
  /** Adds the last, incomplete step, which would make a live figure fluctuate. */
  getFinalDistanceM: () => number | null;
};

export function hasSameCoordinates(position: Position, { lat, lon }: Coordinates): boolean {
  return position.lat === lat && position.lon === lon;
}

function isTowerFix({ accuracyM }: TimedFix): boolean {
  return accuracyM > MAX_SATELLITE_ACCURACY_M;
}

/** After a gap most positions are reachable, and a network fix can overstate its accuracy. */
function isImpreciseAfterGap(routeEnd: TimedFix, fix: TimedFix): boolean {
  const isAfterGap = fix.elapsedMs - routeEnd.elapsedMs > MAX_FIX_AGE_MS;
  return isAfterGap && hasPreciseAccuracy(routeEnd) && !hasPreciseAccuracy(fix);
}

function getDurationMs(sequence: readonly TimedFix[]): number {
  return (sequence.at(-1)?.elapsedMs ?? 0) - (sequence[0]?.elapsedMs ?? 0);
}

/** Repeated deliveries of one cached fix do not count as confirmation. */
function isConfirmed(sequence: readonly TimedFix[]): boolean {
  const [firstFix] = sequence;
  return (
    firstFix !== undefined &&
    getDurationMs(sequence) >= CONFIRMATION_DURATION_MS &&
    getDistanceFromEndM(sequence, firstFix) > 0
  );
}

function getDistanceFromEndM(sequence: readonly TimedFix[], { coordinates }: TimedFix): number {
  const lastFix = sequence.at(-1);
  return lastFix === undefined ? Infinity : calculateDistanceM(lastFix.coordinates, coordinates);
}

/**
 * Selects the fixes that form a survey's route. A fix that the phone cannot have reached begins a
 * candidate sequence. The candidate is dropped if the fixes return to the route, and joins the route
 * if it lasts. While the route's own start is unconfirmed, the longer of the two is the route.
 */
export function createMovementFilter(): MovementFilter {
  const routeFixes: RouteFix[] = [];
  /** The fixes of the route since its last start. */
  let sequence: TimedFix[] = [];
  let candidate: TimedFix[] = [];
  let odometer: Odometer | null = null;
  let startDistanceM = 0;
  let hasPreciseFix = false;
  let lastFix: TimedFix | null = null;
  let lastSatelliteFixMs = -Infinity;
  let sampleCount = 0;

  function appendFix(fix: TimedFix): void {
    odometer ??= createOdometer(fix);
    const { vertex, distanceM } = odometer.addFix(fix);
    const isStart = sequence.length === 0;
    routeFixes.push({ fix, vertex, distanceM: startDistanceM + distanceM, isStart });
    sequence.push(fix);
    hasPreciseFix ||= hasPreciseAccuracy(fix);
    if (sequence.length === 3 && hasStaleFirstFix(sequence)) replaceSequence(sequence.slice(1));
  }

  function startSequence(fixes: readonly TimedFix[]): void {
    sequence = [];
    odometer = null;
    fixes.forEach(appendFix);
  }

  function replaceSequence(fixes: readonly TimedFix[]): void {
    routeFixes.length -= sequence.length;
    startSequence(fixes);
  }

  function getDistanceM(): number | null {
    const distanceM = Math.max(routeFixes.at(-1)?.distanceM ?? 0, startDistanceM);
    return hasPreciseFix || distanceM > 0 ? distanceM : null;
  }

  function getFinalDistanceM(): number | null {
    const distanceM = getDistanceM();
    return distanceM === null ? null : distanceM + (odometer?.getRemainderM() ?? 0);
  }

  function breakRoute(): void {
    startDistanceM = getFinalDistanceM() ?? 0;
    candidate = [];
    startSequence([]);
  }

  function addCandidateFix(fix: TimedFix, routeEnd: TimedFix): void {
    if (!canExtendSequence(candidate, fix)) candidate = [];
    candidate.push(fix);
    if (candidate.length === 3 && hasStaleFirstFix(candidate)) candidate.shift();
    const fixes = candidate;

    if (!isConfirmed(sequence)) {
      if (fixes.length <= sequence.length) return;
      candidate = sequence;
      replaceSequence(fixes);
    } else if (isConfirmed(fixes) && isReachable(routeEnd, fix)) {
      candidate = [];
      fixes.forEach(appendFix);
    } else if (getDurationMs(fixes) >= FALLBACK_TIMEOUT_MS) {
      breakRoute();
      fixes.forEach(appendFix);
    }
  }

  function addFix(fix: TimedFix): void {
    const routeEnd = sequence.at(-1);
    const continuesCandidate =
      candidate.length > 0 &&
      getDistanceFromEndM(candidate, fix) < getDistanceFromEndM(sequence, fix) &&
      canExtendSequence(candidate, fix);

    if (
      routeEnd !== undefined &&
      (continuesCandidate ||
        isImpreciseAfterGap(routeEnd, fix) ||
        !canExtendSequence(sequence, fix))
    ) {
      addCandidateFix(fix, routeEnd);
    } else {
      appendFix(fix);
      if (candidate.length > 0 && isConfirmed(sequence)) candidate = [];
    }
  }

  /** Tower fixes stand in until the first satellite fix, and remain only if they showed movement. */
  function addSatelliteFix(fix: TimedFix): void {
    const hasOnlyTowerFixes = lastSatelliteFixMs < (sequence[0]?.elapsedMs ?? -Infinity);
    if (hasOnlyTowerFixes && (getDistanceM() ?? 0) <= startDistanceM) replaceSequence([]);
    lastSatelliteFixMs = fix.elapsedMs;
    addFix(fix);
  }

  return {
    addSample: (sample) => {
      const sampleIndex = sampleCount++;
      if (!hasCoordinates(sample)) return;

      const { lat, lon, elapsedMs } = sample;
      // Samples repeat a fix until it expires.
      const isRepeated =
        lastFix !== null &&
        hasSameCoordinates(sample, lastFix.coordinates) &&
        elapsedMs - lastFix.elapsedMs <= MAX_FIX_AGE_MS;
      if (isRepeated && sequence.length > 0) return;

      const accuracyM = Math.max(sample.accuracyM ?? 0, MIN_ACCURACY_M);
      lastFix = { coordinates: { lat, lon }, accuracyM, elapsedMs, sampleIndex };
      if (!isTowerFix(lastFix)) addSatelliteFix(lastFix);
      else if (elapsedMs - lastSatelliteFixMs > FALLBACK_TIMEOUT_MS) addFix(lastFix);
    },
    breakRoute,
    routeFixes,
    getDistanceM,
    getFinalDistanceM,
  };
}
