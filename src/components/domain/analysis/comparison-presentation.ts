import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleEqual from 'lucide-react-native/icons/circle-equal';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import RouteOff from 'lucide-react-native/icons/route-off';

import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import type { Tone } from '@/components/ui/theme';
import { isSameSpot } from '@/modules/analysis/assessment/spots';
import type { Comparison, ComparisonOutcome } from '@/modules/analysis/comparison/comparison';
import type { MetricComparison } from '@/modules/analysis/comparison/comparison-rule';
import type { FloorComparison } from '@/modules/analysis/comparison/floor-comparison';
import type { Formatters } from '@/modules/format/formatters';
import { getTestTitle } from '@/modules/format/test-title';
import { getDifferentCarriers } from '@/modules/model/carrier';

import { describePointChanges } from '../floor-plan/point-change-presentation';
import { NETWORK_PRESENTATIONS } from '../network-pill';
import { COMPARED_METRIC_PRESENTATIONS, formatEstimate } from './compared-metric-presentation';

export const OUTCOME_PRESENTATIONS: Record<
  ComparisonOutcome,
  { icon: LucideIcon; tone: Tone; label: string }
> = {
  better: { icon: CircleCheck, tone: 'good', label: 'Better' },
  same: { icon: CircleEqual, tone: 'none', label: 'No clear change' },
  worse: { icon: OctagonX, tone: 'poor', label: 'Worse' },
  mixed: { icon: ArrowUpDown, tone: 'accent', label: 'Partly better, partly worse' },
  inconclusive: { icon: CircleQuestionMark, tone: 'none', label: 'Not enough to compare' },
  noOverlap: { icon: RouteOff, tone: 'none', label: 'These routes don’t overlap' },
};

export type SideNames = { before: string; after: string };

/** Returns names for different carriers, spots, networks or sites, and null for a before and an after. */
export function getSideNames(comparison: Comparison): SideNames | null {
  const carriers = getDifferentCarriers(comparison.before, comparison.after);
  if (comparison.kind !== 'room') return carriers;
  const { before, after, siteNames = null } = comparison;
  if (!isSameSpot(before, after))
    return { before: getTestTitle(before), after: getTestTitle(after) };
  if (before.networkType === after.networkType) return siteNames ?? carriers;
  return {
    before: NETWORK_PRESENTATIONS[before.networkType].label,
    after: NETWORK_PRESENTATIONS[after.networkType].label,
  };
}

export function getNamedTitle(outcome: ComparisonOutcome, names: SideNames): string {
  if (outcome === 'better') return `${names.after} is better than ${names.before}`;
  if (outcome === 'worse') return `${names.after} is worse than ${names.before}`;
  return outcome === 'same' ? 'No clear difference' : OUTCOME_PRESENTATIONS[outcome].label;
}

function getTitle(comparison: Comparison, names: SideNames | null): string {
  if (names) return getNamedTitle(comparison.outcome, names);
  const { kind, outcome, after } = comparison;
  const subject = {
    speed: 'The connection',
    monitor: 'The connection',
    route: 'The route',
    floor: 'This floor',
    room: getTestTitle(after),
  }[kind];
  if (outcome === 'better') return `${subject} got better`;
  if (outcome === 'worse') return `${subject} got worse`;
  return OUTCOME_PRESENTATIONS[outcome].label;
}

function describeMetric(
  formatters: Formatters,
  { metric, before, after }: MetricComparison,
  names: SideNames | null,
): string {
  const { subject } = COMPARED_METRIC_PRESENTATIONS[metric];
  const beforeText = formatEstimate(formatters, metric, before);
  const afterText = formatEstimate(formatters, metric, after);
  return names
    ? `${subject} is ${afterText} for ${names.after} and ${beforeText} for ${names.before}.`
    : `${subject} went from ${beforeText} to ${afterText}.`;
}

function describeFloorEvidence(formatters: Formatters, comparison: FloorComparison): string {
  const { pointChanges, basis, evidence } = comparison;
  if (pointChanges.length === 0)
    return 'The surveys share no point. Use Survey again to repeat the same points.';
  const counts = describePointChanges(pointChanges);
  if (evidence[0] === undefined) return counts;

  const { metric, before, after } = evidence[0];
  const subject =
    metric === 'outageRatio'
      ? 'Points without a connection'
      : `${basis === 'weakest' ? 'The worst' : 'Typical'} ${COMPARED_METRIC_PRESENTATIONS[metric].label.toLowerCase()}`;
  return `${subject} went from ${formatEstimate(formatters, metric, before)} to ${formatEstimate(formatters, metric, after)}. ${counts}`;
}

export function describeOutcomeEvidence(
  formatters: Formatters,
  comparison: Pick<Comparison, 'outcome' | 'evidence'>,
  names: SideNames | null,
): string {
  const sentences = comparison.evidence
    .map((metric) => describeMetric(formatters, metric, names))
    .join(' ');
  const uncertainDifference = sentences && `${sentences} Only longer surveys can rule out chance.`;

  switch (comparison.outcome) {
    case 'better':
    case 'worse':
    case 'mixed':
      return sentences;
    case 'same':
      return uncertainDifference || 'Any difference is too small to notice, or could be chance.';
    case 'inconclusive':
      return (
        uncertainDifference || 'Some figures can’t be compared, and the others are about the same.'
      );
    case 'noOverlap':
      return 'Follow the same route with location on to see what changed.';
  }
}

function describeEvidence(
  formatters: Formatters,
  comparison: Comparison,
  names: SideNames | null,
): string {
  if (comparison.kind === 'floor' && names === null)
    return describeFloorEvidence(formatters, comparison);
  if (comparison.kind === 'route' && comparison.overlap?.isAmbiguous)
    return 'Part of a survey has no position, and the answer depends on where that was.';
  return describeOutcomeEvidence(formatters, comparison, names);
}

export function describeComparison(
  formatters: Formatters,
  comparison: Comparison,
): ConclusionPresentation {
  const { icon, tone } = OUTCOME_PRESENTATIONS[comparison.outcome];
  const names = getSideNames(comparison);
  const evidence = describeEvidence(formatters, comparison, names);
  return { icon, tone, title: getTitle(comparison, names), evidence };
}
