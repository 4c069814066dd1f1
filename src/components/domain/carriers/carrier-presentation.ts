import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import type {
  CarrierComparison,
  CarrierSide,
} from '@/modules/analysis/carriers/carrier-comparison';
import type { Formatters } from '@/modules/format/formatters';

import { COMPARED_METRIC_PRESENTATIONS } from '../analysis/compared-metric-presentation';
import {
  describeOutcomeEvidence,
  getNamedTitle,
  OUTCOME_PRESENTATIONS,
  type SideNames,
} from '../analysis/comparison-presentation';
import { type ComparisonRow, listMetricRows } from '../analysis/metric-rows';

/** Trips on one road rarely start and end at the same position. */
const MIN_REPORTED_UNSHARED_RATIO = 0.05;

export function getCarrierNames({ before, after }: CarrierComparison): SideNames {
  return { before: before.carrier, after: after.carrier };
}

export function describeCarrierComparison(
  formatters: Formatters,
  comparison: CarrierComparison,
): ConclusionPresentation {
  const names = getCarrierNames(comparison);
  const { icon, tone } = OUTCOME_PRESENTATIONS[comparison.outcome];
  if (comparison.outcome === 'noOverlap') {
    const evidence = `Take the same route on ${names.before} and on ${names.after} to compare them.`;
    return { icon, tone, title: 'No road in common yet', evidence };
  }
  const title = getNamedTitle(comparison.outcome, names);
  return { icon, tone, title, evidence: describeOutcomeEvidence(formatters, comparison, names) };
}

/** "From 10 trips on 23 km that both carriers measured." */
export function describeCarrierBasis(
  formatters: Formatters,
  { before, after, distancesM }: CarrierComparison,
): string {
  const trips = formatters.formatCount(before.tripCount + after.tripCount, 'trip');
  const distance = formatters.formatDistance(
    distancesM.better + distancesM.same + distancesM.worse,
  );
  return `From ${trips} on ${distance.text} that both carriers measured.`;
}

/** The conclusion at the length of a list row. */
export function summarizeCarrierComparison(
  formatters: Formatters,
  comparison: CarrierComparison,
): { title: string; subtitle: string } {
  const { outcome, before, after, meanTripDurationMs } = comparison;
  const [decidingMetric] = comparison.evidence;
  if (outcome === 'better' && decidingMetric?.metric === 'outageRatio') {
    const [afterText, beforeText] = [decidingMetric.after, decidingMetric.before].map((estimate) =>
      formatters.formatDuration(
        1000 * Math.round(((estimate?.value ?? 0) * meanTripDurationMs) / 1000),
      ),
    );
    return {
      title: `${after.carrier} is offline less`,
      subtitle: `${afterText} a trip against ${beforeText} for ${before.carrier}, on the same roads`,
    };
  }
  const { title, evidence } = describeCarrierComparison(formatters, comparison);
  return outcome === 'better'
    ? { title, subtitle: evidence }
    : { title: `${after.carrier} against ${before.carrier}`, subtitle: title };
}

/** Returns the compared metrics, connection first, and then what each carrier's figures rest on. */
export function listCarrierRows(
  formatters: Formatters,
  { metrics, before, after }: Pick<CarrierComparison, 'metrics' | 'before' | 'after'>,
): ComparisonRow[] {
  function createRow(label: string, formatSide: (side: CarrierSide) => string): ComparisonRow {
    return { label, before: formatSide(before), after: formatSide(after) };
  }

  return [
    ...listMetricRows(formatters, metrics),
    createRow('Trips', ({ tripCount }) => formatters.formatInteger(tripCount)),
    createRow(
      'Travelled',
      ({ sharedDistanceM }) => formatters.formatDistance(sharedDistanceM).text,
    ),
  ];
}

/** Returns one sentence for each metric, and each carrier's distance, that was not compared. */
export function listCarrierOmissions(
  { formatDistance }: Formatters,
  { metrics, before, after }: CarrierComparison,
): string[] {
  const metricSentences = metrics
    .filter(({ change }) => change === 'inconclusive')
    .map(
      ({ metric }) => `${COMPARED_METRIC_PRESENTATIONS[metric].subject} has too few exact results.`,
    );
  if (!metrics.some(({ metric }) => metric === 'download')) {
    metricSentences.push(
      'Speed needs a drive with speed samples on each carrier, on the same road.',
    );
  }
  const distanceSentences = [before, after]
    .filter((side) => side.unsharedDistanceM > side.sharedDistanceM * MIN_REPORTED_UNSHARED_RATIO)
    .map(
      ({ carrier, unsharedDistanceM }) =>
        `You travelled ${formatDistance(unsharedDistanceM).text} where only ${carrier} measured.`,
    );
  return [...metricSentences, ...distanceSentences];
}
