import { findMinBy } from '@/lib/utils/extremes';
import { MAX_REFERENCE_INTERVAL_MS } from '@/modules/measurement/speed-test/reference-test';
import { GRADE_THRESHOLDS } from '@/modules/model/grade';
import { TRANSFER_DIRECTIONS } from '@/modules/model/speed-result';
import { getMedianSpeed } from '@/modules/model/survey-summary';
import type { RoomSurvey, Test } from '@/modules/model/test-record';

import { type Bottleneck, locateBottleneck } from './bottleneck';
import { concludeConnection, type ConnectionConclusion } from './connection-conclusion';
import type { ConnectionMeasurements } from './connection-measurements';
import { getTypicalLatencyMs } from './spots';
import { assessSurvey, findProbeGap, type SurveyAssessment } from './survey-assessment';
import { getConnectionTotals } from '../outages/connection-totals';

export type RoomConclusion = {
  test: RoomSurvey;
  assessment: SurveyAssessment;
  /** The speed test's verdicts. Null without a speed sample. */
  connection: ConnectionConclusion | null;
  /** Null without a problem, or without a comparable survey beside the router. */
  bottleneck: Bottleneck | null;
};

function getRoomMeasurements(test: RoomSurvey): ConnectionMeasurements {
  const summary = test.surveySummary;
  const hasEnoughProbes = findProbeGap(summary) === null;
  const hasLoss = summary.lostProbeCount >= GRADE_THRESHOLDS.poorMinLostCount;
  const lossRatio = hasLoss ? getConnectionTotals(summary).lossRatio : 0;
  return {
    downMbps: summary.medianDownMbps,
    upMbps: summary.medianUpMbps,
    latencyMs: hasEnoughProbes ? getTypicalLatencyMs(test) : null,
    lossRatio: hasEnoughProbes ? lossRatio : null,
    lowerBoundMetrics: TRANSFER_DIRECTIONS.filter(
      (direction) => getMedianSpeed(summary, direction).isLowerBound,
    ),
  };
}

/** Returns the survey beside the router that is nearest in time, on Wi-Fi and with the same server. */
function findReferenceSurvey(test: RoomSurvey, siteTests: readonly Test[]): RoomSurvey | null {
  if (test.networkType !== 'wifi' || test.isReferenceMeasurement) return null;
  const getIntervalMs = ({ startedAt }: Test): number => Math.abs(startedAt - test.startedAt);
  const candidates = siteTests
    .filter((other) => other.type === 'room')
    .filter(
      (other) =>
        other.isReferenceMeasurement &&
        other.serverId === test.serverId &&
        other.surveySummary.medianDownMbps !== null &&
        getIntervalMs(other) <= MAX_REFERENCE_INTERVAL_MS,
    );
  return findMinBy(candidates, getIntervalMs);
}

/** `siteTests` are the tests of the room's own site or network. */
export function concludeRoom(test: RoomSurvey, siteTests: readonly Test[]): RoomConclusion {
  const assessment = assessSurvey(test);
  if (test.surveySummary.medianDownMbps === null) {
    return { test, assessment, connection: null, bottleneck: null };
  }

  const connection = concludeConnection(getRoomMeasurements(test));
  const reference = assessment.problems.length > 0 && findReferenceSurvey(test, siteTests);
  const bottleneck =
    connection.problem && reference
      ? locateBottleneck(connection.problem.requirement, getRoomMeasurements(reference))
      : null;
  return { test, assessment, connection, bottleneck };
}
