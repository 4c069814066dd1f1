import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample, SurveyEvent } from '@/modules/model/survey-events';

import { buildSample } from './record-builders';

const LOST_PROBE = { latencyMs: null, lost: true, probeFailure: 'timeout', grade: 'poor' } as const;

const SAMPLE_OVERRIDES = {
  internetDown: LOST_PROBE,
  routerDown: { ...LOST_PROBE, routerRttMs: null },
  slow: { latencyMs: 320, grade: 'poor' },
} satisfies Record<string, Partial<Sample>>;

export type MonitorIncident = {
  kind: keyof typeof SAMPLE_OVERRIDES | 'pause';
  startS: number;
  durationS: number;
};

/** The events of a monitor on a sound Wi-Fi, apart from `incidents`. `durationS` includes pauses. */
export function generateMonitorEvents(
  startTimestamp: number,
  durationS: number,
  incidents: readonly MonitorIncident[],
): SurveyEvent[] {
  const events: SurveyEvent[] = [];
  let elapsedMs = 0;
  for (let timeS = 0; timeS < durationS; timeS += SAMPLE_INTERVAL_MS / 1000) {
    const time = { timestamp: startTimestamp + timeS * 1000, elapsedMs };
    const kind = incidents.find(
      (incident) => timeS >= incident.startS && timeS < incident.startS + incident.durationS,
    )?.kind;
    const isPaused = events.at(-1)?.kind === 'pause';
    if (kind === 'pause') {
      if (!isPaused) events.push({ kind: 'pause', reason: 'background', ...time });
      continue;
    }
    if (isPaused) events.push({ kind: 'resume', ...time });
    const readings = {
      latencyMs: 20 + (timeS % 7),
      routerRttMs: 3,
      ...(kind && SAMPLE_OVERRIDES[kind]),
    };
    events.push(buildSample({ ...time, ...UNKNOWN_POSITION, networkType: 'wifi', ...readings }));
    elapsedMs += SAMPLE_INTERVAL_MS;
  }
  return events;
}
