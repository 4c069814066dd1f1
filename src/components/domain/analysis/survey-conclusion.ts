import type { ConclusionText, ConclusionPresentation } from '@/components/ui/conclusion-banner';
import {
  assessSurvey,
  type MeasurementGap,
  type SurveyAssessment,
  type SurveyProblem,
} from '@/modules/analysis/assessment/survey-assessment';
import { getConnectionTotals } from '@/modules/analysis/outages/connection-totals';
import { getTimeShares } from '@/modules/analysis/outages/time-shares';
import type { Formatters } from '@/modules/format/formatters';
import { formatTimeShares } from '@/modules/format/time-share-texts';
import { isRouteSurvey, type SurveyTest } from '@/modules/model/test-record';

import { getGradeStyle } from '../grade-presentation';
import { describeMonitorFinding } from './monitor-presentation';

const SECONDARY_SENTENCES: Record<SurveyProblem | MeasurementGap, string> = {
  outage: 'The connection also dropped.',
  loss: 'Many other checks got no reply either.',
  failedSpeedSamples: 'Many speed samples failed too.',
  stalls: 'The video also spent long waiting for data.',
  lowDownload: 'It was also too slow for video.',
  lowUpload: 'Uploads were also too slow for video calls.',
  delay: 'It was often slow to respond too.',
  tooShort: 'The survey was very short.',
  probesUnmeasured: 'Much of the survey wasn’t measured.',
  dataLimit: 'The data limit stopped the transfers part-way.',
  speedUnmeasured: 'Speed wasn’t measured all the way.',
  streamUnmeasured: 'The video never started.',
  streamInterrupted: 'Wayping’s video service was unavailable for part of the drive.',
};

function formatOccurrences({ formatInteger }: Formatters, count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : `${formatInteger(count)} times`;
}

function describeLoss(formatters: Formatters, { surveySummary }: SurveyTest): ConclusionText {
  const loss = formatters.formatPercent(getConnectionTotals(surveySummary).lossRatio);
  return {
    title: 'The connection is patchy',
    evidence: `${loss} of ${formatters.formatInteger(surveySummary.probeCount)} checks got no reply, which makes calls and games stutter.`,
  };
}

function describeOutages(formatters: Formatters, test: SurveyTest): ConclusionText {
  const { outageCount, outageDurationMs } = getConnectionTotals(test.surveySummary);
  if (outageCount === null) return describeLoss(formatters, test);

  const frequency = `The connection dropped ${formatOccurrences(formatters, outageCount)} in ${formatters.formatDuration(test.surveySummary.activeDurationMs)}`;
  const wasWifiLost = test.type === 'room' && test.roomSummary.wasWifiLost;
  return {
    title: `No connection for ${formatters.formatDuration(outageDurationMs)}`,
    evidence: wasWifiLost ? `${frequency}, and the phone lost Wi-Fi here.` : `${frequency}.`,
  };
}

function describeFinding(
  formatters: Formatters,
  test: SurveyTest,
  { finding, problems }: SurveyAssessment,
): ConclusionText {
  const { formatInteger, formatLatency, formatPercent, formatSpeed } = formatters;
  const summary = test.surveySummary;
  const isPoor = problems[0]?.grade === 'poor';
  const shares = formatTimeShares(formatters, getTimeShares(summary));
  const latency = formatLatency(summary.medianLatencyMs).text;
  const download = formatSpeed(summary.medianDownMbps, summary.isDownLowerBound).text;
  const upload = formatSpeed(summary.medianUpMbps, summary.isUpLowerBound).text;
  const describeSamples = (count: number | null): string =>
    `${formatInteger(count ?? 0)} of ${formatInteger(summary.speedSampleCount ?? 0)} speed samples`;

  switch (finding) {
    case 'outage':
      return describeOutages(formatters, test);
    case 'loss':
      return describeLoss(formatters, test);
    case 'failedSpeedSamples':
      return {
        title: isPoor ? 'Transfers often didn’t get through' : 'Some transfers didn’t get through',
        evidence: `${describeSamples(summary.failedSpeedSampleCount)} failed for lack of connection.`,
      };
    case 'stalls':
      return {
        title: isPoor ? 'Too unsteady for video' : 'Video stops now and then',
        evidence: `The video stopped ${formatOccurrences(formatters, summary.stallCount ?? 0)} to wait for data.`,
      };
    case 'lowDownload':
      return {
        title: isPoor ? 'Too slow for video' : 'Too slow for 4K video',
        evidence: `Downloads typically ran at ${download}.`,
      };
    case 'lowUpload':
      return {
        title: isPoor ? 'Too slow for video calls' : 'Just enough for video calls',
        evidence: `Uploads typically ran at ${upload}.`,
      };
    case 'delay':
      return isPoor
        ? {
            title: 'Often slow to respond',
            evidence: `The connection was poor ${shares.poor} of the time, so calls and games will lag.`,
          }
        : {
            title: 'Not always quick to respond',
            evidence: `The connection was good ${shares.good} of the time, and typically answered in ${latency}.`,
          };
    case 'dataLimit':
      return {
        title: 'Only measured until the data limit',
        evidence: `Nothing went wrong until then, but ${summary.stallCount === null ? 'speed' : 'video'} wasn’t tested on the rest of the drive.`,
      };
    case 'speedUnmeasured':
      return {
        title: 'Too few speed samples to tell',
        evidence: summary.speedSampleCount
          ? `The server refused or didn’t finish ${describeSamples(summary.refusedSpeedSampleCount)}, so try another server.`
          : 'No speed sample could be counted.',
      };
    case 'streamUnmeasured':
      return {
        title: 'Streaming wasn’t measured',
        evidence: 'The connection answered, but Wayping’s test video didn’t play.',
      };
    case 'streamInterrupted':
      return {
        title: 'Streaming was only partly measured',
        evidence:
          'Wayping’s video service was unavailable for part of the drive, which says nothing about your connection.',
      };
    case 'probesUnmeasured':
      return {
        title: 'Too little was measured to tell',
        evidence: `Wayping’s test service was unavailable for ${formatPercent(getConnectionTotals(summary).unmeasuredRatio)} of this survey, which says nothing about your connection.`,
      };
    case 'tooShort':
      return { title: 'Too short to grade', evidence: 'A survey needs at least 10 seconds.' };
    case 'noProblem':
      return {
        title: isRouteSurvey(test) ? 'A good connection on this route' : 'A good connection here',
        evidence: `It never dropped, was good ${shares.good} of the time, and typically answered in ${latency}.`,
      };
  }
}

/** Names the worst problem, then a later one that decides the grade, then what was not measured. */
export function describeSurveyConclusion(
  formatters: Formatters,
  test: SurveyTest,
): ConclusionPresentation {
  const assessment = assessSurvey(test);
  const { finding, grade, problems, gap } = assessment;
  const monitorText =
    test.type === 'monitor' ? describeMonitorFinding(formatters, test, finding) : null;
  const { title, evidence } = monitorText ?? describeFinding(formatters, test, assessment);
  const decidingProblem = problems.find((problem) => problem.grade === grade)?.problem ?? null;
  const secondarySentences = [decidingProblem, gap].flatMap((code) =>
    code === null || code === finding ? [] : SECONDARY_SENTENCES[code],
  );
  const iconGrade = finding === 'outage' ? 'none' : grade;
  return {
    icon: getGradeStyle(iconGrade).icon,
    tone: grade ?? 'none',
    title,
    evidence: [evidence, ...secondarySentences].join(' '),
  };
}
