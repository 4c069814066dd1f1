import type { Formatters } from '@/modules/format/formatters';
import type { SurveySummary } from '@/modules/model/survey-summary';

/** Says how failed and refused samples enter a drive's medians. Null when it has neither. */
export function describeIncompleteSpeedSamples(
  { formatInteger }: Formatters,
  { failedSpeedSampleCount: failedCount, refusedSpeedSampleCount: refusedCount }: SurveySummary,
): string | null {
  const formatSamples = (count: number): string =>
    count === 1 ? '1 sample' : `${formatInteger(count)} samples`;
  const sentences: string[] = [];
  if (failedCount)
    sentences.push(`Counts ${formatSamples(failedCount)} without a connection as 0.`);
  if (refusedCount)
    sentences.push(
      `Leaves out ${formatSamples(refusedCount)} that the server refused or didn’t finish.`,
    );
  return sentences.length === 0 ? null : sentences.join(' ');
}
