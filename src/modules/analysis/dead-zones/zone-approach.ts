// Detects that a phone is heading into a dead zone. It follows the roads that earlier trips took
// through the zone, so a bend before the zone counts, and a parallel or crossing road does not.
import RBush from 'rbush';

import { calculateDistanceM } from '@/modules/location/distance';
import {
  createSearchBox,
  getOffset,
  projectOntoPath,
  type SearchBox,
} from '@/modules/location/path-geometry';
import { canExtendSequence } from '@/modules/location/reachability';
import { VEHICLE_TOLERANCE_M } from '@/modules/location/route-matching';
import type { TimedFix } from '@/modules/location/timed-fix';
import { type Coordinates, hasCoordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import type { Trip } from '@/modules/trips/trip-record';

import type { DeadZone } from './dead-zones';

/** Samples are 2 s apart, so a zone is reported 19 to 21 s ahead. */
const LEAD_TIME_S = 21;

/** The lead time at 180 km/h. */
const APPROACH_LENGTH_M = 1050;

/** The latest passes of each zone that are indexed, which bounds the cost of a sample. */
const MAX_PASS_COUNT = 20;

/** Below this speed, the heading is GPS noise. */
const MIN_SPEED_MPS = 3;
const MIN_HEADING_COSINE = Math.cos(Math.PI / 4);

/** A pass ends after this many samples in motion that do not approach its zone. */
const PASS_END_SAMPLE_COUNT = 15;

type Edge = { from: Coordinates; to: Coordinates };

/** `remainingM` is the distance along the road from `from` to the start of `zone`. */
type ApproachEdge = Edge & SearchBox & { zone: DeadZone; remainingM: number };

/** `points` lead away from the middle of `zone`, and the edges lead back to it. */
function listInboundEdges(zone: DeadZone, points: readonly Coordinates[]): ApproachEdge[] {
  const edges: ApproachEdge[] = [];
  let to: Coordinates = zone;
  let remainingM = -zone.lengthM / 2;
  for (const from of points) {
    // A pass's timestamp is too coarse to tell on which side of the middle these points lie.
    if (calculateDistanceM(from, zone) <= VEHICLE_TOLERANCE_M) continue;
    remainingM += calculateDistanceM(from, to);
    edges.push({ ...createSearchBox(from, to, VEHICLE_TOLERANCE_M), from, to, zone, remainingM });
    if (remainingM >= APPROACH_LENGTH_M) break;
    to = from;
  }
  return edges;
}

/** The road by which `trip` left the zone also leads into it. */
function listApproachEdges(zone: DeadZone, trip: Trip, passTimestamp: number): ApproachEdge[] {
  const path = trip.paths.findLast(([start]) => start && start.timestamp <= passTimestamp) ?? [];
  return [
    path.filter(({ timestamp }) => timestamp < passTimestamp).reverse(),
    path.filter(({ timestamp }) => timestamp > passTimestamp),
  ].flatMap((points) => listInboundEdges(zone, points));
}

function indexApproaches(zones: readonly DeadZone[], trips: readonly Trip[]): RBush<ApproachEdge> {
  const tripsById = new Map(trips.map((trip) => [trip.test.id, trip]));
  const edges = zones.flatMap((zone) =>
    zone.passes.slice(0, MAX_PASS_COUNT).flatMap(({ test, timestamp }) => {
      const trip = tripsById.get(test.id);
      return trip ? listApproachEdges(zone, trip, timestamp) : [];
    }),
  );
  return new RBush<ApproachEdge>().load(edges);
}

function hasSameHeading(firstEdge: Edge, secondEdge: Edge): boolean {
  const first = getOffset(firstEdge.from, firstEdge.to);
  const second = getOffset(secondEdge.from, secondEdge.to);
  const angle = Math.atan2(first.y, first.x) - Math.atan2(second.y, second.x);
  return Math.cos(angle) >= MIN_HEADING_COSINE;
}

/** Returns the distance to the zone of `edge`, or Infinity unless `movement` follows it there. */
function calculateRemainingM(edge: ApproachEdge, movement: Edge): number {
  const nearest = projectOntoPath(movement.to, [edge.from, edge.to]).coordinates;
  const progressM = calculateDistanceM(edge.from, nearest);
  const remainingM = edge.remainingM - progressM;
  const isOnEdge = progressM > 0 && calculateDistanceM(movement.to, nearest) <= VEHICLE_TOLERANCE_M;
  return isOnEdge && remainingM > 0 && hasSameHeading(edge, movement) ? remainingM : Infinity;
}

/** Returns a function that takes each sample, and returns the movement since the previous fix. */
function createMovementTracker(): (sample: Sample) => (Edge & { speedMps: number }) | null {
  let lastFixes: TimedFix[] = [];
  let sampleCount = 0;

  return (sample) => {
    const sampleIndex = sampleCount++;
    const accuracyM = sample.accuracyM ?? 0;
    if (!hasCoordinates(sample) || accuracyM > VEHICLE_TOLERANCE_M) return null;

    const fix = { coordinates: sample, accuracyM, elapsedMs: sample.elapsedMs, sampleIndex };
    const lastFix = lastFixes.at(-1);
    const distanceM = lastFix ? calculateDistanceM(lastFix.coordinates, sample) : Infinity;
    if (distanceM <= accuracyM) return null;
    const isPlausible = canExtendSequence(lastFixes, fix);
    // After a jump, either fix can be the wrong one.
    lastFixes = isPlausible ? [...lastFixes.slice(-1), fix] : [];
    if (lastFix === undefined || !isPlausible) return null;

    const speedMps = (1000 * distanceM) / (fix.elapsedMs - lastFix.elapsedMs);
    return speedMps < MIN_SPEED_MPS ? null : { from: lastFix.coordinates, to: sample, speedMps };
  };
}

/** Takes each sample at a constant cost. Returns a zone once a pass, about 20 s before its start. */
export type ApproachDetector = (sample: Sample) => DeadZone | null;

/** `trips` are those in which `zones` were found. */
export function createApproachDetector(
  zones: readonly DeadZone[],
  trips: readonly Trip[],
): ApproachDetector {
  const tree = indexApproaches(zones, trips);
  const trackMovement = createMovementTracker();
  /** The value of `movementCount` until which each reported zone is not reported again. */
  const passEndCounts = new Map<DeadZone, number>();
  let movementCount = 0;

  return (sample) => {
    const movement = trackMovement(sample);
    if (movement === null) return null;
    movementCount += 1;
    const passEndCount = movementCount + PASS_END_SAMPLE_COUNT;

    let nearestZone: DeadZone | null = null;
    let minRemainingM = movement.speedMps * LEAD_TIME_S;
    for (const edge of tree.search(createSearchBox(movement.to, movement.to, 0))) {
      const remainingM = calculateRemainingM(edge, movement);
      if (remainingM === Infinity) continue;
      if (movementCount <= (passEndCounts.get(edge.zone) ?? 0)) {
        passEndCounts.set(edge.zone, passEndCount);
      } else if (remainingM <= minRemainingM) {
        nearestZone = edge.zone;
        minRemainingM = remainingM;
      }
    }
    if (nearestZone !== null) passEndCounts.set(nearestZone, passEndCount);
    return nearestZone;
  };
}
