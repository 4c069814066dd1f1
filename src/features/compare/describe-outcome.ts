import { METRIC_PRESENTATIONS } from '@/components/domain/analysis/metric-presentation';
import { SIGNIFICANT_CHANGES, type MetricChange } from '@/modules/analysis/comparison/change';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { ProbeComparison } from '@/modules/analysis/comparison/probe-comparison';
import type { RoomComparison } from '@/modules/analysis/comparison/room-comparison';
import type { RouteComparison } from '@/modules/analysis/comparison/route-comparison';
import type { SpeedComparison } from '@/modules/analysis/comparison/speed-comparison';
import type { Formatters } from '@/modules/format/formatters';
import { getTestTitle } from '@/modules/format/test-title';

import { hasDifferentSpots } from './run-labels';
import { capitalizeText, CHANGE_ADJECTIVES, joinPhrases } from './sentences';

/** From this difference in loss ratio, the user needs to know why it is not called a change. */
const NOTABLE_LOSS_DIFFERENCE = 0.1;

const LOSS_PHRASES = { better: 'fewer replies went missing', worse: 'more replies went missing' };
const SPIKE_PHRASES = {
  better: 'fewer replies were very slow',
  worse: 'more replies were very slow',
};

const FIXED_TITLES = {
  same: 'No clear change',
  mixed: 'Partly better, partly worse',
  inconclusive: 'Not enough data',
  tooShort: 'Too short to tell',
  noOverlap: 'These routes don’t overlap',
};

/** `subject` names the metric in the middle of a sentence. */
type SubjectChange = { subject: string; change: MetricChange | null };

export function getOutcomeTitle(comparison: Comparison): string {
  const { kind, outcome, before, after } = comparison;
  if (outcome === 'same' && hasDifferentSpots(comparison)) return 'No clear difference';
  if (outcome !== 'better' && outcome !== 'worse') return FIXED_TITLES[outcome];
  if (hasDifferentSpots(comparison))
    return `${getTestTitle(after)} is ${CHANGE_ADJECTIVES[outcome]} than ${getTestTitle(before)}`;

  const subjects = { speed: 'The connection', route: 'The route', room: getTestTitle(after) };
  return `${subjects[kind]} got ${CHANGE_ADJECTIVES[outcome]}`;
}

function listSubjects(subjectChanges: readonly SubjectChange[], change: MetricChange): string[] {
  return subjectChanges.filter((entry) => entry.change === change).map(({ subject }) => subject);
}

function describeInconclusiveChanges(subjectChanges: readonly SubjectChange[]): string | null {
  const subjects = listSubjects(subjectChanges, 'inconclusive');
  if (subjects.length === 0) return null;
  return `There are too few comparable readings to tell whether ${joinPhrases(subjects)} really changed.`;
}

function describeSpeedOutcome({ outcome, metrics }: SpeedComparison): string {
  if (outcome === 'same')
    return 'In the figures that can be compared, any difference is too small to notice, or within the tests’ own variation.';

  const subjectChanges = metrics.map(({ metric, change }) => ({
    subject: METRIC_PRESENTATIONS[metric].subject.toLowerCase(),
    change,
  }));
  const sentences = SIGNIFICANT_CHANGES.flatMap((change) => {
    const subjects = listSubjects(subjectChanges, change);
    return subjects.length === 0
      ? []
      : capitalizeText(`${joinPhrases(subjects)} got clearly ${CHANGE_ADJECTIVES[change]}.`);
  });
  return sentences.concat(describeInconclusiveChanges(subjectChanges) ?? []).join(' ');
}

function describeLatencyChange(
  { formatLatency }: Formatters,
  { before, after, latencyChange }: ProbeComparison,
): string | null {
  if (latencyChange !== 'better' && latencyChange !== 'worse') return null;
  if (before.medianLatencyMs === null || after.medianLatencyMs === null) return null;
  const difference = formatLatency(Math.abs(after.medianLatencyMs - before.medianLatencyMs));
  return `typical latency is ${difference.text} ${latencyChange === 'better' ? 'lower' : 'higher'}`;
}

function describeRoomOutcome(formatters: Formatters, comparison: RoomComparison): string {
  const { outcome, probes, outageChange, spikeChange } = comparison;
  if (outcome === 'tooShort')
    return 'Each survey needs at least 30 seconds to show how much it varies.';

  const { before, after, latencyChange, lossChange } = probes;
  if (outcome === 'same') {
    const lossDifference = Math.abs((after.lossRatio ?? 0) - (before.lossRatio ?? 0));
    return lossDifference >= NOTABLE_LOSS_DIFFERENCE
      ? 'One survey missed more replies, but that could be chance. Longer surveys would tell.'
      : 'Any difference is too small to notice, or within the surveys’ own variation.';
  }

  const burstPhrases = SIGNIFICANT_CHANGES.map((change) => {
    if (lossChange === change || outageChange === change) return LOSS_PHRASES[change];
    return spikeChange === change && latencyChange !== change ? SPIKE_PHRASES[change] : null;
  });
  const phrases = [describeLatencyChange(formatters, probes), ...burstPhrases].filter(
    (phrase) => phrase !== null,
  );
  return `${capitalizeText(joinPhrases(phrases))}. That’s beyond the surveys’ own variation.`;
}

function describeRouteOutcome(formatters: Formatters, comparison: RouteComparison): string {
  const { outcome, cells, cellCounts, probes, driveChanges } = comparison;
  if (outcome === 'noOverlap')
    return 'They share too little ground with a known position. Follow the same route to see what changed.';

  const driveSubjectChanges = [
    { subject: 'download speed', change: driveChanges.download },
    { subject: 'upload speed', change: driveChanges.upload },
    { subject: 'video playback', change: driveChanges.stalls },
  ];
  const sharePhrases = SIGNIFICANT_CHANGES.filter((change) => cellCounts[change] > 0).map(
    (change) =>
      `${formatters.formatPercent(cellCounts[change] / cells.length)} of the way is ${CHANGE_ADJECTIVES[change]}`,
  );
  const drivePhrases = SIGNIFICANT_CHANGES.flatMap((change) =>
    listSubjects(driveSubjectChanges, change).map(
      (subject) => `${subject} is ${CHANGE_ADJECTIVES[change]}`,
    ),
  );
  const phrases = sharePhrases.concat(
    describeLatencyChange(formatters, probes) ?? [],
    drivePhrases,
  );
  const changeSentence =
    phrases.length === 0 ? null : `Where the routes overlap, ${joinPhrases(phrases)}.`;
  if (outcome === 'same') {
    return changeSentence === null
      ? 'Where the routes overlap, any difference is too small to notice, or within their own variation.'
      : `${changeSentence} That could be chance.`;
  }

  const subjectChanges = [
    { subject: 'latency', change: probes.latencyChange },
    ...driveSubjectChanges,
  ];
  return [changeSentence, describeInconclusiveChanges(subjectChanges)].filter(Boolean).join(' ');
}

export function describeOutcome(formatters: Formatters, comparison: Comparison): string {
  switch (comparison.kind) {
    case 'speed':
      return describeSpeedOutcome(comparison);
    case 'room':
      return describeRoomOutcome(formatters, comparison);
    case 'route':
      return describeRouteOutcome(formatters, comparison);
  }
}
