import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import type { Bottleneck } from '@/modules/analysis/assessment/bottleneck';
import type { RoomConclusion } from '@/modules/analysis/assessment/room-conclusion';
import type { SurveyFinding } from '@/modules/analysis/assessment/survey-assessment';
import type { Formatters } from '@/modules/format/formatters';

import { describeConnection } from './conclusion-presentation';
import { describeValue, formatMeasurement } from './metric-presentation';
import { describeSurveyConclusion } from './survey-conclusion';

/** The findings that an activity's verdict can express. The others are named before any verdict. */
const VERDICT_FINDINGS: readonly SurveyFinding[] = [
  'lowDownload',
  'lowUpload',
  'delay',
  'noProblem',
];

const BOTTLENECK_CLAUSES: Record<Bottleneck['location'], string> = {
  wifi: 'so Wi-Fi is the limit',
  connection: 'so the connection is the limit, not Wi-Fi',
  both: 'so Wi-Fi and the connection both fall short',
  unknown: 'which doesn’t show the cause',
};

function describeFinding(
  formatters: Formatters,
  { test, assessment, connection }: RoomConclusion,
): ConclusionPresentation {
  const { finding, grade } = assessment;
  const presentation = describeSurveyConclusion(formatters, test);
  if (finding === 'failedSpeedSamples') {
    return {
      ...presentation,
      title: 'The connection dropped when busy',
      evidence: 'The phone lost its connection while speed was being measured.',
    };
  }
  if (finding === 'speedUnmeasured') {
    return {
      ...presentation,
      title: 'Quick to respond, speed unknown',
      evidence: 'The connection never dropped, but its full speed wasn’t measured.',
    };
  }
  if (finding === 'noProblem' && connection === null)
    return { ...presentation, title: 'Quick to respond here' };
  // Verdicts come from medians, which hide a slow period that lowered the survey's grade.
  if (connection?.grade !== grade || !VERDICT_FINDINGS.includes(finding)) return presentation;

  const verdicts = describeConnection(formatters, connection);
  return test.roomSummary.isLocalServer && grade === 'good'
    ? { ...verdicts, title: 'Your local network is good here' }
    : verdicts;
}

/** Returns null when nothing shows whether Wi-Fi or the connection is the limit. */
function describeRoomCause(
  formatters: Formatters,
  { test, assessment, bottleneck }: RoomConclusion,
): string | null {
  if (test.isReferenceMeasurement && assessment.problems.length > 0) {
    return 'That’s beside the router, so Wi-Fi coverage isn’t the cause.';
  }
  if (!bottleneck?.reference || bottleneck.reference.value === null) return null;
  const { original, reference, location } = bottleneck;
  const referenceText = formatMeasurement(formatters, reference.metric, reference);
  return `${describeValue(formatters, original)}, against ${referenceText} beside the router, ${BOTTLENECK_CLAUSES[location]}.`;
}

export function describeRoomConclusion(
  formatters: Formatters,
  conclusion: RoomConclusion,
): ConclusionPresentation {
  const presentation = describeFinding(formatters, conclusion);
  const cause = describeRoomCause(formatters, conclusion);
  if (cause === null) return presentation;
  const hasFigures = conclusion.bottleneck !== null;
  return { ...presentation, evidence: hasFigures ? cause : `${presentation.evidence} ${cause}` };
}
