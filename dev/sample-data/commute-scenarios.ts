import type { SurveyScenario, SurveyZone } from './survey-scenarios';

const DURATION_S = 720;

const FIRST_CARRIER = { carrier: 'Example Mobile', baseLatencyMs: 48 };
const SECOND_CARRIER = { carrier: 'Sample Telecom', baseLatencyMs: 40 };

function createOutage(startS: number, durationS: number): SurveyZone {
  return { range: [startS / DURATION_S, (startS + durationS) / DURATION_S], networkType: 'none' };
}

function createCommute(
  network: typeof FIRST_CARRIER,
  outages: [startS: number, durationS: number][],
): SurveyScenario {
  return {
    ...network,
    type: 'drive',
    name: 'Commute',
    driveMode: 'speed30',
    networkType: 'cellular',
    durationS: DURATION_S,
    routeSeed: 5,
    zones: outages.map(([startS, durationS]) => createOutage(startS, durationS)),
  };
}

/** One road with dead zones at about 190 s and 430 s, and two one-off outages. */
// prettier-ignore
export const COMMUTE_SCENARIOS = {
  'commute-1': createCommute(FIRST_CARRIER, [[190, 10], [430, 34]]),
  'commute-2': createCommute(SECOND_CARRIER, [[440, 10]]),
  'commute-3': createCommute(FIRST_CARRIER, [[192, 8], [428, 38], [612, 12]]),
  'commute-4': createCommute(SECOND_CARRIER, []),
  'commute-5': createCommute(FIRST_CARRIER, [[432, 34]]),
  'commute-6': createCommute(SECOND_CARRIER, [[72, 6], [438, 12]]),
  'commute-7': createCommute(FIRST_CARRIER, [[190, 8], [430, 36]]),
  'commute-8': createCommute(SECOND_CARRIER, [[440, 8]]),
  'commute-9': createCommute(FIRST_CARRIER, [[188, 12], [430, 34]]),
  'commute-10': createCommute(FIRST_CARRIER, [[428, 36]]),
} satisfies Record<string, SurveyScenario>;

export const COMMUTE_IDS = Object.keys(COMMUTE_SCENARIOS) as (keyof typeof COMMUTE_SCENARIOS)[];
