import { completeSteps, forEachInSteps, mapInSteps, type Steps } from '@/lib/utils/steps';
import { listOutagesInSteps, type Outage } from '@/modules/analysis/outages/outages';
import { locateEvent } from '@/modules/location/located-events';
import { simplifyPath } from '@/modules/location/path-geometry';
import { getMatchToleranceM } from '@/modules/location/route-matching';
import { buildTrackInSteps, type TrackPoint } from '@/modules/location/track';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import { mayUseCellularData, type NetworkType } from '@/modules/model/network';
import { type Coordinates, hasCoordinates } from '@/modules/model/position';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';
import type { RouteSurvey } from '@/modules/model/test-record';

import {
  TRIP_RECORD_VERSION,
  type TripOutage,
  type TripPoint,
  type TripRecord,
  type TripSection,
} from './trip-record';

const SIMPLIFICATION_TOLERANCE_M = 5;

/** One hour of points. */
const SIMPLIFICATION_STEP_SIZE = 1800;

/** Six decimals of a degree are about 0.1 m. */
const COORDINATE_SCALE = 1e6;

/** `stepM` is the distance from the previous point of the same run. */
type MeasuredPoint = Coordinates & { sample: Sample; stepM: number; isInOutage: boolean };

type NetworkFilter = (event: { networkType: NetworkType }) => boolean;

function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lon: Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

/** Time without a network is cellular, except in a survey that used only Wi-Fi. */
function createCellularFilter(samples: readonly Sample[]): NetworkFilter {
  const networkTypes = samples.map(({ networkType }) => networkType);
  const isWifiOnly = networkTypes.includes('wifi') && !networkTypes.some(mayUseCellularData);
  return ({ networkType }) => !isWifiOnly && networkType !== 'wifi';
}

/** Splits `track` into the runs of consecutive points that have a position and a cellular result. */
function* listMeasuredRuns(
  track: readonly TrackPoint[],
  outages: readonly Outage[],
  isCellular: NetworkFilter,
): Steps<MeasuredPoint[][]> {
  const outageTimesMs = new Set(
    outages.flatMap(({ samples }) => samples.map(({ elapsedMs }) => elapsedMs)),
  );
  const outageEndTimesMs = new Set(outages.map(({ samples }) => samples.at(-1)?.elapsedMs));
  const runs: MeasuredPoint[][] = [];
  let previousDistanceM: number | null = null;
  let isOutageOpen = false;

  yield* forEachInSteps(track, ({ sample, position }) => {
    // An outage continues across the samples of a speed test, which are not among its own.
    const isInOutage: boolean = isOutageOpen || outageTimesMs.has(sample.elapsedMs);
    isOutageOpen = isInOutage && !outageEndTimesMs.has(sample.elapsedMs);
    const hasResult = isGradableSample(sample) || sample.latencyMs !== null;
    if (position === null || !(isInOutage || (hasResult && isCellular(sample)))) {
      previousDistanceM = null;
      return;
    }
    if (previousDistanceM === null || position.isStart) runs.push([]);
    const stepM = position.distanceM - (previousDistanceM ?? position.distanceM);
    const { lat, lon } = position.coordinates;
    runs.at(-1)?.push({ lat, lon, sample, stepM, isInOutage });
    previousDistanceM = position.distanceM;
  });
  return runs;
}

function* listSections(run: readonly MeasuredPoint[], toleranceM: number): Steps<TripSection[]> {
  const sections: TripSection[] = [];
  yield* forEachInSteps(run, (point) => {
    const { sample, stepM, isInOutage } = point;
    const isOffline = sample.networkType === 'none';
    let section = sections.at(-1);
    if (
      section?.isInOutage !== isInOutage ||
      section.isOffline !== isOffline ||
      section.distanceM + stepM > 2 * toleranceM
    ) {
      const totals = { distanceM: 0, durationMs: 0, latenciesMs: [] };
      section = { ...roundCoordinates(point), isInOutage, isOffline, ...totals };
      sections.push(section);
    }
    section.distanceM = Math.round((section.distanceM + stepM) * 10) / 10;
    section.durationMs += SAMPLE_INTERVAL_MS;
    if (section.distanceM <= toleranceM) Object.assign(section, roundCoordinates(point));
    if (isGradableSample(sample)) {
      section.latenciesMs.push(sample.latencyMs === null ? null : Math.round(sample.latencyMs));
    }
  });
  return sections;
}

function* createPath(run: readonly MeasuredPoint[]): Steps<TripPoint[]> {
  const points = run.slice(0, 1);
  for (let startIndex = 0; startIndex < run.length - 1; startIndex += SIMPLIFICATION_STEP_SIZE) {
    const part = run.slice(startIndex, startIndex + SIMPLIFICATION_STEP_SIZE + 1);
    points.push(...simplifyPath(part, SIMPLIFICATION_TOLERANCE_M).slice(1));
    yield;
  }
  return points.map((point) => ({ ...roundCoordinates(point), timestamp: point.sample.timestamp }));
}

function createTripOutage(outage: Outage): TripOutage {
  const { startTimestamp, startElapsedMs, durationMs, isPositionEstimated } = outage;
  const path = simplifyPath(outage.path, SIMPLIFICATION_TOLERANCE_M).map(roundCoordinates);
  return { startTimestamp, startElapsedMs, durationMs, path, isPositionEstimated };
}

export function* buildTripRecordInSteps(
  test: RouteSurvey,
  events: readonly TestEvent[],
): Steps<TripRecord> {
  const track = yield* buildTrackInSteps(events);
  const isCellular = createCellularFilter(filterEvents(events, 'sample'));
  // Leaving a Wi-Fi network loses probes on it, and then one or two without a network.
  const outages = (yield* listOutagesInSteps(test, events, track)).filter(
    ({ samples }) => samples.filter(isCellular).length >= samples.length / 2,
  );
  const runs = yield* listMeasuredRuns(track, outages, isCellular);
  const paths: TripPoint[][] = [];
  const sectionsOfRuns: TripSection[][] = [];
  for (const run of runs) {
    paths.push(yield* createPath(run));
    sectionsOfRuns.push(yield* listSections(run, getMatchToleranceM(test)));
  }

  return {
    version: TRIP_RECORD_VERSION,
    paths,
    sections: sectionsOfRuns.flat(),
    outages: yield* mapInSteps(outages, createTripOutage),
    speedSamples: filterEvents(events, 'speedSample')
      .filter(isCellular)
      .flatMap((speedSample) => {
        const position = locateEvent(track, speedSample);
        return hasCoordinates(position) ? { ...speedSample, ...roundCoordinates(position) } : [];
      }),
  };
}

export function buildTripRecord(test: RouteSurvey, events: readonly TestEvent[]): TripRecord {
  return completeSteps(buildTripRecordInSteps(test, events));
}
