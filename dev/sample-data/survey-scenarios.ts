import type { NetworkType } from '@/modules/model/network';
import type { DriveMode } from '@/modules/model/survey-summary';
import type { SurveyType } from '@/modules/model/test-record';

/** The conditions between two fractions of a survey's duration. */
export type SurveyZone = {
  range: [startRatio: number, endRatio: number];
  /** The latency in the middle of the zone. */
  peakLatencyMs?: number;
  lossRatio?: number;
  networkType?: NetworkType;
  accuracyM?: number;
  hasNoFixes?: boolean;
};

export type SurveyScenario = {
  type: Exclude<SurveyType, 'floorPlan' | 'monitor'>;
  name: string | null;
  driveMode?: DriveMode;
  networkType: NetworkType;
  /** Replaces the name of the network's stand-in. */
  carrier?: string;
  durationS: number;
  baseLatencyMs: number;
  /** Surveys of one type with the same seed follow the same streets. Null has no positions. */
  routeSeed: number | null;
  zones: SurveyZone[];
  /** The fraction of the duration after which the survey was paused. */
  pauseRatio?: number;
};

const WALK = { type: 'coverage', networkType: 'cellular', baseLatencyMs: 36 } as const;
const DRIVE = { type: 'drive', networkType: 'cellular', baseLatencyMs: 38 } as const;
const CANAL_WALK = { ...WALK, name: 'Canal walk', durationS: 1564, routeSeed: 3 };
const COMMUTE = { ...DRIVE, name: 'Drive to work', routeSeed: 5 };

function createRoom(name: string, baseLatencyMs: number, zones: SurveyZone[] = []): SurveyScenario {
  return {
    type: 'room',
    name,
    networkType: 'wifi',
    durationS: 96,
    routeSeed: 1,
    baseLatencyMs,
    zones,
  };
}

export const SURVEY_SCENARIOS = {
  'canal-walk': {
    ...CANAL_WALK,
    pauseRatio: 0.72,
    zones: [
      { range: [0.14, 0.36], peakLatencyMs: 108 },
      { range: [0.44, 0.455], accuracyM: 65 },
      { range: [0.5, 0.69], peakLatencyMs: 230, lossRatio: 0.02 },
    ],
  },
  'canal-walk-earlier': {
    ...CANAL_WALK,
    zones: [
      { range: [0.06, 0.42], peakLatencyMs: 280, lossRatio: 0.02 },
      { range: [0.48, 0.7], peakLatencyMs: 240 },
      { range: [0.84, 0.88], networkType: 'none' },
    ],
  },
  'park-walk': { ...WALK, name: null, durationS: 420, routeSeed: 8, zones: [] },
  'no-positions': {
    ...WALK,
    name: 'Underground car park at the central station, levels −1 to −3',
    durationS: 240,
    routeSeed: null,
    zones: [
      { range: [0.2, 0.55], peakLatencyMs: 420 },
      { range: [0.55, 0.75], networkType: 'none' },
    ],
  },
  'drive-quality': {
    ...COMMUTE,
    driveMode: 'quality',
    durationS: 1680,
    zones: [
      { range: [0.2, 0.3], peakLatencyMs: 120 },
      { range: [0.56, 0.58], networkType: 'none' },
      { range: [0.74, 0.82], peakLatencyMs: 380, lossRatio: 0.1 },
    ],
  },
  'drive-stream': {
    ...COMMUTE,
    driveMode: 'stream',
    durationS: 1650,
    zones: [
      { range: [0.2, 0.3], peakLatencyMs: 260 },
      { range: [0.3, 0.305], lossRatio: 1 },
      { range: [0.57, 0.59], networkType: 'none' },
      { range: [0.9, 0.904], lossRatio: 1 },
    ],
  },
  'drive-speed': {
    ...DRIVE,
    name: 'Ring road',
    driveMode: 'speed30',
    durationS: 420,
    routeSeed: 11,
    zones: [
      { range: [0.3, 0.55], peakLatencyMs: 300 },
      { range: [0.7, 0.76], lossRatio: 1 },
    ],
  },
  kitchen: createRoom('Kitchen', 36, [{ range: [0.5, 0.75], peakLatencyMs: 210 }]),
  'kitchen-earlier': createRoom('Kitchen', 105, [
    { range: [0.3, 0.8], peakLatencyMs: 420, lossRatio: 0.12 },
  ]),
  'living-room': createRoom('Living room', 22),
  'living-room-earlier': createRoom('Living room', 22),
  'garden-shed': createRoom('Garden shed', 128, [{ range: [0.6, 1], networkType: 'cellular' }]),
  'too-short': { ...createRoom('Hallway', 30), durationS: 6 },
} satisfies Record<string, SurveyScenario>;

/** A drive with a slow stretch and a short outage in every 48 minutes. */
export function createLongDriveScenario(durationS: number): SurveyScenario {
  const periodCount = Math.ceil(durationS / (48 * 60));
  const zones = Array.from({ length: periodCount }, (_, index): SurveyZone[] => [
    { range: [(index + 0.2) / periodCount, (index + 0.35) / periodCount], peakLatencyMs: 260 },
    { range: [(index + 0.7) / periodCount, (index + 0.71) / periodCount], networkType: 'none' },
  ]).flat();
  return { ...DRIVE, name: 'Long drive', driveMode: 'quality', durationS, routeSeed: 2, zones };
}
