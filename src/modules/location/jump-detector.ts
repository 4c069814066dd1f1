import type { Coordinates } from '@/modules/model/position';
import type { SurveyType } from '@/modules/model/test-record';

import { calculateDistanceM } from './distance';
import { MAX_FIX_AGE_MS } from './location-provider';

/** 360 km/h covers a high-speed train. */
const MAX_VEHICLE_SPEED_MPS = 100;
const MAX_PEDESTRIAN_SPEED_MPS = 12;

/** After this many consecutive outliers, the reference fix is the likelier error. */
const RELOCATION_OUTLIER_COUNT = 5;

export type TimedFix = { coordinates: Coordinates; accuracyM: number; elapsedMs: number };

/** `relocated` ends a series of outliers by accepting their position. */
type Plausibility = 'plausible' | 'outlier' | 'relocated';

type JumpDetector = { classifyFix: (fix: TimedFix) => Plausibility };

/** Returns the lowest speed that explains both fixes within their accuracy radii. */
function calculateMinSpeedMps(from: TimedFix, to: TimedFix): number {
  const distanceM = calculateDistanceM(from.coordinates, to.coordinates);
  const minDistanceM = distanceM - from.accuracyM - to.accuracyM;
  return minDistanceM > 0 ? minDistanceM / ((to.elapsedMs - from.elapsedMs) / 1000) : 0;
}

/** Samples repeat a fix until it expires, so a repeated fix keeps its earlier time. */
function backdateRepeatedFix(previousFix: TimedFix, fix: TimedFix): TimedFix {
  const isRepeated =
    fix.coordinates.lat === previousFix.coordinates.lat &&
    fix.coordinates.lon === previousFix.coordinates.lon;
  if (!isRepeated) return fix;
  return { ...fix, elapsedMs: Math.max(previousFix.elapsedMs, fix.elapsedMs - MAX_FIX_AGE_MS) };
}

function isNearerTo(fix: TimedFix, candidate: TimedFix, alternative: TimedFix): boolean {
  return (
    calculateDistanceM(fix.coordinates, candidate.coordinates) <
    calculateDistanceM(fix.coordinates, alternative.coordinates)
  );
}

export function createJumpDetector(surveyType: SurveyType): JumpDetector {
  const baseSpeedLimitMps =
    surveyType === 'drive' ? MAX_VEHICLE_SPEED_MPS : MAX_PEDESTRIAN_SPEED_MPS;
  let speedLimitMps = baseSpeedLimitMps;
  let referenceFix: TimedFix | null = null;
  let outliers: TimedFix[] = [];

  function acceptFix(fix: TimedFix, speedMps: number): void {
    referenceFix = fix;
    outliers = [];
    // The limit follows gradual acceleration, so a walk can continue on a tram.
    speedLimitMps = Math.min(baseSpeedLimitMps + 2 * speedMps, MAX_VEHICLE_SPEED_MPS);
  }

  return {
    classifyFix: (fix) => {
      const previousFix = referenceFix ?? fix;
      const lastOutlier = outliers[outliers.length - 1];
      const speedMps = calculateMinSpeedMps(previousFix, fix);
      const continuesJump = lastOutlier !== undefined && isNearerTo(fix, lastOutlier, previousFix);

      if (speedMps <= speedLimitMps && !continuesJump) {
        acceptFix(backdateRepeatedFix(previousFix, fix), speedMps);
        return 'plausible';
      }

      outliers = continuesJump ? [...outliers, fix] : [fix];
      if (!continuesJump || outliers.length < RELOCATION_OUTLIER_COUNT) return 'outlier';
      acceptFix(fix, calculateMinSpeedMps(lastOutlier, fix));
      return 'relocated';
    },
  };
}
