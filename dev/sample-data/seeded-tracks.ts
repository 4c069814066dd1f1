// Simulates trips with a known length, as different receivers would report them.
import { probit } from 'simple-statistics';

import { MAX_FIX_AGE_MS } from '@/modules/device/location-provider';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import { type Position, UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';

import { buildSample } from './record-builders';
import { createSeededRandom } from './seeded-random';
import { convertToCoordinates, type GridPoint } from './street-grid';

const TRIP_DURATION_S = 1200;
const STOP_DURATION_S = 40;
const ACCELERATION_MPS2 = 1.2;

/** After a straight leg of about `legM`, the traveller turns by up to 90° with `turnRadiusM`. */
const TRAVELLERS = {
  still: { speedMps: 0, legM: 1, turnRadiusM: 1, stopIntervalS: 600 },
  walk: { speedMps: 1.4, legM: 200, turnRadiusM: 3, stopIntervalS: 500 },
  bicycle: { speedMps: 5.5, legM: 400, turnRadiusM: 10, stopIntervalS: 250 },
  tram: { speedMps: 13, legM: 600, turnRadiusM: 40, stopIntervalS: 110 },
  car: { speedMps: 22, legM: 900, turnRadiusM: 80, stopIntervalS: 280 },
  train: { speedMps: 70, legM: 5000, turnRadiusM: 3000, stopIntervalS: 700 },
};

/** `correlation` is that of errors 1 s apart, and `skipRate` the chance per second of a 10–25 s gap. */
const RECEIVERS = {
  precise: { minAccuracyM: 4, maxAccuracyM: 8, correlation: 0.97, skipRate: 0 },
  skipping: { minAccuracyM: 15, maxAccuracyM: 30, correlation: 0.97, skipRate: 0.02 },
  unsmoothed: { minAccuracyM: 15, maxAccuracyM: 30, correlation: 0, skipRate: 0.02 },
};

type TrackOptions = {
  traveller: keyof typeof TRAVELLERS;
  receiver: keyof typeof RECEIVERS;
  seed: number;
};

/** Returns the true position of each second. */
function simulateTrip(
  traveller: TrackOptions['traveller'],
  getRandom: () => number,
): { path: GridPoint[]; distanceM: number } {
  const { speedMps: cruiseSpeedMps, legM, turnRadiusM, stopIntervalS } = TRAVELLERS[traveller];
  let point = { eastM: 0, northM: 0 };
  const path = [point];
  let [speedMps, distanceM, nextTurnM, heading, targetHeading] = [cruiseSpeedMps, 0, legM, 0, 0];

  for (let timeS = 1; timeS <= TRIP_DURATION_S; timeS++) {
    const isStopping = timeS % stopIntervalS > stopIntervalS - STOP_DURATION_S;
    speedMps = moveTowards(speedMps, isStopping ? 0 : cruiseSpeedMps, ACCELERATION_MPS2);
    distanceM += speedMps;
    if (distanceM > nextTurnM) {
      nextTurnM += legM * (0.5 + getRandom());
      targetHeading += Math.PI * (getRandom() - 0.5);
    }
    heading = moveTowards(heading, targetHeading, speedMps / turnRadiusM);
    point = {
      eastM: point.eastM + speedMps * Math.sin(heading),
      northM: point.northM + speedMps * Math.cos(heading),
    };
    path.push(point);
  }
  return { path, distanceM };
}

function moveTowards(value: number, target: number, maxChange: number): number {
  return value + Math.max(-maxChange, Math.min(target - value, maxChange));
}

function createErrorSeries(
  receiver: TrackOptions['receiver'],
  getRandom: () => number,
): () => number {
  const { minAccuracyM, maxAccuracyM, correlation } = RECEIVERS[receiver];
  // A radius of 1.5 standard deviations holds 68% of two-dimensional errors.
  const deviationM = (minAccuracyM + maxAccuracyM) / 2 / 1.5;
  let zScore = probit(getRandom());
  return () => {
    zScore = correlation * zScore + Math.sqrt(1 - correlation ** 2) * probit(getRandom());
    return deviationM * zScore;
  };
}

/** Returns the samples of a 20-minute trip, and its true length. */
export function generateTrack({ traveller, receiver, seed }: TrackOptions): {
  samples: Sample[];
  distanceM: number;
} {
  const getRandom = createSeededRandom(seed);
  const { path, distanceM } = simulateTrip(traveller, getRandom);
  const { minAccuracyM, maxAccuracyM, skipRate } = RECEIVERS[receiver];
  const getEastErrorM = createErrorSeries(receiver, getRandom);
  const getNorthErrorM = createErrorSeries(receiver, getRandom);
  const samples: Sample[] = [];
  let position: Position = UNKNOWN_POSITION;
  let fixTimeMs = 0;
  let gapEndMs = 0;

  path.forEach(({ eastM, northM }, timeS) => {
    const elapsedMs = timeS * 1000;
    const point = { eastM: eastM + getEastErrorM(), northM: northM + getNorthErrorM() };
    if (elapsedMs >= gapEndMs) {
      const accuracyM = minAccuracyM + (maxAccuracyM - minAccuracyM) * getRandom();
      position = { ...convertToCoordinates(point), altM: null, accuracyM };
      fixTimeMs = elapsedMs;
      if (getRandom() < skipRate) gapEndMs = elapsedMs + 10_000 + 15_000 * getRandom();
    }
    if (elapsedMs - fixTimeMs > MAX_FIX_AGE_MS) position = UNKNOWN_POSITION;
    if (elapsedMs % SAMPLE_INTERVAL_MS === 0) samples.push(buildSample({ ...position, elapsedMs }));
  });
  return { samples, distanceM };
}
