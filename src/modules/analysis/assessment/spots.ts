import { createComparisonKey } from '@/lib/utils/text';
import { hasResult } from '@/modules/analysis/comparison/comparable-tests';
import { LOST_PROBE_LATENCY_MS } from '@/modules/grading/typical-latency';
import type { NetworkType } from '@/modules/model/network';
import type { RoomSurvey, Test } from '@/modules/model/test-record';

/** Spots whose loss ratios lie in the same interval of this width have an equal connection. */
const LOSS_LEVEL_WIDTH = 0.05;
const NETWORK_TYPE_ORDER: NetworkType[] = ['wifi', 'cellular', 'other', 'none'];

/** A spot's latest survey that was long enough to grade. */
export type RankedSpot = {
  test: RoomSurvey;
  /** Starts at 1 for each network type. Null for a spot without a speed among spots with one. */
  rank: number | null;
};

function getSpotKey({ roomSummary }: RoomSurvey): string {
  return createComparisonKey(roomSummary.spotName);
}

/** Spot names match regardless of case, accents and spacing. */
export function isSameSpot(first: Test, second: Test): boolean {
  return (
    first.type === 'room' && second.type === 'room' && getSpotKey(first) === getSpotKey(second)
  );
}

/** Returns the latest survey of the same spot and network type before `test`, given `tests` newest first. */
export function findPreviousSurvey(test: Test, tests: readonly Test[]): Test | null {
  const previousSurvey = tests.find(
    (other) =>
      other.startedAt < test.startedAt &&
      other.networkType === test.networkType &&
      hasResult(other) &&
      isSameSpot(other, test),
  );
  return previousSurvey ?? null;
}

function isGradedRoom(test: Test): test is RoomSurvey {
  return test.type === 'room' && hasResult(test) && test.roomSummary.worstGrade !== null;
}

/** Lost probes include outages. One lost probe does not count, and an outage always does. */
function calculateLossLevel({ surveySummary, roomSummary }: RoomSurvey): number {
  const lossRatio = (surveySummary.lostProbeCount - 1) / surveySummary.probeCount;
  const hasOutage =
    Boolean(surveySummary.outageCount) ||
    roomSummary.wasWifiLost ||
    roomSummary.speedFailureReason === 'noConnection';
  return Math.max(Math.floor(lossRatio / LOSS_LEVEL_WIDTH), hasOutage ? 1 : 0);
}

/** A room that was stored without `typicalLatencyMs` has only the median of its replies. */
export function getTypicalLatencyMs({ roomSummary, surveySummary }: RoomSurvey): number {
  return roomSummary.typicalLatencyMs ?? surveySummary.medianLatencyMs ?? LOST_PROBE_LATENCY_MS;
}

/** Connection, then speed, then delay. */
function compareRooms(first: RoomSurvey, second: RoomSurvey): number {
  return (
    calculateLossLevel(first) - calculateLossLevel(second) ||
    (second.surveySummary.medianDownMbps ?? 0) - (first.surveySummary.medianDownMbps ?? 0) ||
    getTypicalLatencyMs(first) - getTypicalLatencyMs(second)
  );
}

function hasSpeed({ surveySummary }: RoomSurvey): boolean {
  return surveySummary.medianDownMbps !== null;
}

function rankRooms(rooms: readonly RoomSurvey[]): RankedSpot[] {
  const sortedRooms = [...rooms].sort(compareRooms);
  const rankedRooms = rooms.some(hasSpeed) ? sortedRooms.filter(hasSpeed) : sortedRooms;
  const unrankedRooms = sortedRooms.filter((room) => !rankedRooms.includes(room));
  return [
    ...rankedRooms.map((test, index) => ({ test, rank: index + 1 })),
    ...unrankedRooms.map((test) => ({ test, rank: null })),
  ];
}

/** Returns the spots of each network type, Wi-Fi first and best first, given `tests` newest first. */
export function rankSpots(tests: readonly Test[]): RankedSpot[] {
  const rooms = tests.filter(isGradedRoom);
  return NETWORK_TYPE_ORDER.flatMap((networkType) => {
    const roomsByKey = new Map<string, RoomSurvey>();
    for (const room of rooms.filter((test) => test.networkType === networkType)) {
      const key = getSpotKey(room);
      if (!roomsByKey.has(key)) roomsByKey.set(key, room);
    }
    return rankRooms([...roomsByKey.values()]);
  });
}
