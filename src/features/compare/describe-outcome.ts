import { METRIC_PRESENTATIONS } from '@/components/analysis/metric-presentation';
import type { Comparison } from '@/modules/analysis/comparison';
import type { ProbeComparison } from '@/modules/analysis/probe-comparison';
import type { RoomComparison } from '@/modules/analysis/room-comparison';
import type { RouteComparison } from '@/modules/analysis/route-comparison';
import type { SpeedComparison } from '@/modules/analysis/speed-comparison';
import type { Formatters } from '@/modules/format/formatters';
import { getTestTitle } from '@/modules/format/test-title';

import { comparesTwoSpots } from './run-labels';
import { capitalizeText, joinPhrases } from './sentences';

/** From this difference in loss ratio, the user needs to know why it is not called a change. */
const NOTABLE_LOSS_DIFFERENCE = 0.1;

const FIXED_TITLES = {
  same: 'No clear change',
  mixed: 'Partly better, partly worse',
  tooShort: 'Too short to tell',
  noOverlap: 'These routes don’t overlap',
};

export function getOutcomeTitle(comparison: Comparison): string {
  const { kind, outcome, before, after } = comparison;
  if (outcome === 'same' && comparesTwoSpots(comparison)) return 'No clear difference';
  if (outcome !== 'better' && outcome !== 'worse') return FIXED_TITLES[outcome];
  if (comparesTwoSpots(comparison))
    return `${getTestTitle(after)} is ${outcome} than ${getTestTitle(before)}`;

  const subjects = { speed: 'The connection', route: 'The route', room: getTestTitle(after) };
  return `${subjects[kind]} got ${outcome}`;
}

function describeSpeedOutcome({ outcome, metrics }: SpeedComparison): string {
  if (outcome === 'same')
    return 'The figures that can be compared differ no more than these tests vary by themselves.';

  const sentences = (['better', 'worse'] as const).flatMap((change) => {
    const subjects = metrics
      .filter((entry) => entry.change === change)
      .map(({ metric }) => METRIC_PRESENTATIONS[metric].subject.toLowerCase());
    return subjects.length === 0
      ? []
      : capitalizeText(`${joinPhrases(subjects)} got clearly ${change}.`);
  });
  return sentences.join(' ');
}

function describeLatencyChange(
  { formatLatency }: Formatters,
  { before, after, latencyChange }: ProbeComparison,
): string | null {
  if (latencyChange === 'same' || before.medianLatencyMs === null || after.medianLatencyMs === null)
    return null;
  const difference = formatLatency(Math.abs(after.medianLatencyMs - before.medianLatencyMs));
  return `typical latency is ${difference.text} ${latencyChange === 'better' ? 'lower' : 'higher'}`;
}

function describeRoomOutcome(formatters: Formatters, { outcome, probes }: RoomComparison): string {
  if (outcome === 'tooShort')
    return 'Each survey needs at least 30 seconds to show how much it varies.';

  const { before, after, lossChange } = probes;
  if (outcome === 'same') {
    const lossDifference = Math.abs((after.lossRatio ?? 0) - (before.lossRatio ?? 0));
    return lossDifference >= NOTABLE_LOSS_DIFFERENCE
      ? 'One survey missed more replies, but that could be chance. Longer surveys would tell.'
      : 'Any difference is too small to notice, or within the surveys’ own variation.';
  }

  const lossPhrases = {
    better: 'fewer replies went missing',
    same: null,
    worse: 'more replies went missing',
  };
  const phrases = [describeLatencyChange(formatters, probes), lossPhrases[lossChange]].filter(
    (phrase) => phrase !== null,
  );
  return `${capitalizeText(joinPhrases(phrases))}. That’s beyond the surveys’ own variation.`;
}

function describeRouteOutcome(formatters: Formatters, comparison: RouteComparison): string {
  const { outcome, cells, cellCounts, probes } = comparison;
  if (outcome === 'noOverlap')
    return 'They share too little ground with a known position. Follow the same route to see what changed.';

  const sharePhrases = (['better', 'worse'] as const)
    .filter((change) => cellCounts[change] > 0)
    .map(
      (change) =>
        `${formatters.formatPercent(cellCounts[change] / cells.length)} of the way is ${change}`,
    );
  const phrases = sharePhrases.concat(describeLatencyChange(formatters, probes) ?? []);
  if (phrases.length === 0)
    return 'Where the routes overlap, any difference is within their own variation.';

  const sentence = `Where the routes overlap, ${joinPhrases(phrases)}.`;
  return outcome === 'same' ? `${sentence} That little could be chance.` : sentence;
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
