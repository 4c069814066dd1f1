import { calculateGrade, type ProbeLatenciesMs } from '@/modules/grading/grade';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import { GRADE_THRESHOLDS } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';

import { buildSample } from './record-builders';
import { convertToCoordinates } from './street-grid';

/** By default the phone stands still. With a speed, it travels north unless given another path. */
type Movement = { speedMps?: number; getPosition?: (distanceM: number) => Coordinates };

function getNorthboundPosition(distanceM: number): Coordinates {
  return convertToCoordinates({ eastM: 0, northM: distanceM });
}

/** One graded sample for each of `latenciesMs`, where null is a probe that timed out. */
export function buildProbeSeries(
  latenciesMs: ProbeLatenciesMs,
  { speedMps = 0, getPosition = getNorthboundPosition }: Movement = {},
): Sample[] {
  return latenciesMs.map((latencyMs, index) => {
    const elapsedMs = index * SAMPLE_INTERVAL_MS;
    const windowStartIndex = Math.max(0, index + 1 - GRADE_THRESHOLDS.windowProbeCount);
    return buildSample({
      ...getPosition((speedMps * elapsedMs) / 1000),
      elapsedMs,
      latencyMs,
      lost: latencyMs === null,
      probeFailure: latencyMs === null ? 'timeout' : null,
      grade: calculateGrade(latenciesMs.slice(windowStartIndex, index + 1)),
    });
  });
}
